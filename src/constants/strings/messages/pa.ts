import type { MessageStrings } from './messageStrings';

export const pa: MessageStrings = {
  common: {
    months: 'ਜਨਵਰੀ ਫ਼ਰਵਰੀ ਮਾਰਚ ਅਪ੍ਰੈਲ ਮਈ ਜੂਨ ਜੁਲਾਈ ਅਗਸਤ ਸਤੰਬਰ ਅਕਤੂਬਰ ਨਵੰਬਰ ਦਸੰਬਰ',
    shortMonths: 'ਜਨ ਫ਼ਰ ਮਾਰਚ ਅਪ੍ਰੈ ਮਈ ਜੂਨ ਜੁਲਾ ਅਗ ਸਤੰ ਅਕਤੂ ਨਵੰ ਦਸੰ',
  },
  bills: {
    numbered: 'ਬਿੱਲ {{number}}',
    referenced: 'ਹਵਾਲਾ {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} ਦਿਨ ਲੇਟ',
    daysLate_other: '{{count}} ਦਿਨ ਲੇਟ',
  },
  messages: {
    templates: {
      bill: 'ਸਤਿ ਸ੍ਰੀ ਅਕਾਲ {name},\n{shop} ਵੱਲੋਂ ਤੁਹਾਡਾ {month} ਦਾ ਬਿੱਲ:\n{details}\nਹੁਣ ਦੇਣੇ ਹਨ: {amount}\n{payment}\nਧੰਨਵਾਦ!',
      gentle:
        'ਸਤਿ ਸ੍ਰੀ ਅਕਾਲ {name},\n{shop} ਵੱਲੋਂ ਯਾਦ ਕਰਵਾ ਰਹੇ ਹਾਂ: ਤੁਹਾਡੇ ਵੱਲ {amount} ਬਕਾਇਆ ਹਨ।\n{details}\nਸਹੂਲਤ ਮੁਤਾਬਕ ਭੁਗਤਾਨ ਕਰ ਦਿਓ। ਧੰਨਵਾਦ!\n{payment}',
      firm: '{name} ਜੀ,\n{shop} ਵਿੱਚ ਤੁਹਾਡੇ ਖਾਤੇ ਦੇ {amount} ਅਜੇ ਬਕਾਇਆ ਹਨ।\n{details}\nਕਿਰਪਾ ਕਰਕੇ ਬਿਨਾਂ ਦੇਰੀ ਭੁਗਤਾਨ ਕਰੋ। ਧੰਨਵਾਦ।\n{payment}',
    },
    payByUpi: 'UPI ਰਾਹੀਂ ਭੁਗਤਾਨ: {{upiId}}',
    taxId: 'ਟੈਕਸ ਨੰਬਰ',
    reminder: {
      coming: '{{amount}} ਦਾ ਭੁਗਤਾਨ {{day}} ਤੱਕ ਕਰਨਾ ਹੈ।',
      late: '{{amount}} ਦਾ ਭੁਗਤਾਨ {{day}} ਤੱਕ ਹੋਣਾ ਸੀ।',
      lateOnSeveral:
        '{{amount}} ਦੀ ਤਾਰੀਖ਼ ਲੰਘ ਚੁੱਕੀ ਹੈ, ਸਭ ਤੋਂ ਪੁਰਾਣਾ ਬਿੱਲ {{day}} ਤੱਕ ਭਰਨਾ ਸੀ।',
      bill: '{{day}} ਦਾ ਬਿੱਲ {{number}}: {{amount}}',
      otherBills: 'ਹੋਰ ਬਿੱਲ: {{amount}}',
      disputed: 'ਬਕਾਏ ਵਿੱਚੋਂ {{amount}} ਬਾਰੇ ਗੱਲ ਚੱਲ ਰਹੀ ਹੈ।',
    },
    entry: {
      events: {
        credit: '{{day}} ਨੂੰ {{amount}} ਬਕਾਏ ਵਿੱਚ ਜੋੜੇ{{details}}।',
        payment: '{{day}} ਨੂੰ {{amount}} ਮਿਲੇ{{details}}।',
        loan: '{{day}} ਨੂੰ {{amount}} ਉਧਾਰ ਦਿੱਤੇ{{details}}।',
        refund: '{{day}} ਨੂੰ {{amount}} ਵਾਪਸ ਕੀਤੇ{{details}}।',
        discount: '{{day}} ਨੂੰ {{amount}} ਦੀ ਛੋਟ ਦਿੱਤੀ{{details}}।',
        return: '{{day}} ਨੂੰ ਮੋੜੇ ਸਮਾਨ ਦੇ {{amount}} ਘਟਾਏ{{details}}।',
        write_off: '{{day}} ਨੂੰ {{amount}} ਮਾਫ਼ ਕੀਤੇ{{details}}।',
        opening: '{{day}} ਤੱਕ ਪਿਛਲਾ ਬਕਾਇਆ {{amount}}{{details}}।',
        openingAdvance: '{{day}} ਤੱਕ ਪਿਛਲੀ ਪੇਸ਼ਗੀ {{amount}}{{details}}।',
      },
      paidNow: '{{amount}} ਅਦਾ ਕੀਤੇ।',
      discount: '{{amount}} ਦੀ ਛੋਟ ਦਿੱਤੀ।',
      owed: 'ਤੁਹਾਡੇ ਵੱਲ {{amount}} ਬਕਾਇਆ ਹਨ।',
      advance: 'ਤੁਹਾਡੀ ਪੇਸ਼ਗੀ {{amount}} ਹੈ।',
      settled: 'ਹੁਣ ਕੁਝ ਬਕਾਇਆ ਨਹੀਂ ਹੈ।',
    },
    bill: {
      title: '{{month}} ਦਾ ਬਿੱਲ',
      payNow: 'ਹੁਣ ਦੇਣੇ ਹਨ',
      payBy: 'ਕਿਰਪਾ ਕਰਕੇ {{day}} ਤੱਕ ਭੁਗਤਾਨ ਕਰੋ',
      rows: {
        previous: 'ਪਿਛਲਾ ਬਕਾਇਆ',
        previousAdvance: 'ਪਿਛਲੀ ਪੇਸ਼ਗੀ',
        opening: 'ਸ਼ੁਰੂਆਤੀ ਬਕਾਇਆ',
        purchases: 'ਖਰੀਦਦਾਰੀ',
        loans: 'ਨਕਦ ਉਧਾਰ ਅਤੇ ਮੋੜੀ ਰਕਮ',
        paid: 'ਤੁਸੀਂ ਅਦਾ ਕੀਤੇ',
        adjusted: 'ਵਾਪਸੀ ਅਤੇ ਛੋਟ',
        closing: '{{day}} ਨੂੰ ਬਕਾਇਆ',
        closingAdvance: '{{day}} ਨੂੰ ਪੇਸ਼ਗੀ',
        addedSince: 'ਉਸ ਤੋਂ ਬਾਅਦ ਜੁੜੇ',
        paidSince: 'ਉਸ ਤੋਂ ਬਾਅਦ ਅਦਾ ਕੀਤੇ',
        adjustedSince: 'ਉਸ ਤੋਂ ਬਾਅਦ ਵਾਪਸੀ ਅਤੇ ਛੋਟ',
      },
      items: {
        credit: 'ਖਰੀਦ',
        payment: 'ਭੁਗਤਾਨ',
        loan: 'ਨਕਦ ਉਧਾਰ',
        refund: 'ਰਕਮ ਵਾਪਸੀ',
        discount: 'ਛੋਟ',
        return: 'ਸਮਾਨ ਵਾਪਸੀ',
        write_off: 'ਮਾਫ਼',
        opening: 'ਸ਼ੁਰੂਆਤੀ ਬਕਾਇਆ',
      },
    },
  },
};
