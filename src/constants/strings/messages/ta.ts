import type { MessageStrings } from './messageStrings';

export const ta: MessageStrings = {
  common: {
    months:
      'ஜனவரி பிப்ரவரி மார்ச் ஏப்ரல் மே ஜூன் ஜூலை ஆகஸ்ட் செப்டம்பர் அக்டோபர் நவம்பர் டிசம்பர்',
    shortMonths: 'ஜன பிப் மார் ஏப் மே ஜூன் ஜூலை ஆக செப் அக் நவ டிச',
  },
  bills: {
    numbered: 'பில் {{number}}',
    referenced: 'குறிப்பு எண் {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} நாள் தாமதம்',
    daysLate_other: '{{count}} நாட்கள் தாமதம்',
  },
  messages: {
    templates: {
      bill: 'வணக்கம் {name},\n{shop} கடையில் உங்கள் {month} மாத பில்:\n{details}\nஇப்போது செலுத்த வேண்டியது: {amount}\n{payment}\nநன்றி!',
      gentle:
        'வணக்கம் {name},\n{shop} சார்பாக ஒரு நினைவூட்டல்: உங்கள் பாக்கி {amount}.\n{details}\nமுடிந்தபோது செலுத்துங்கள். நன்றி!\n{payment}',
      firm: 'மதிப்பிற்குரிய {name},\n{shop} கடையில் உங்கள் கணக்கில் {amount} இன்னும் பாக்கி உள்ளது.\n{details}\nதயவுசெய்து தாமதமின்றிச் செலுத்துங்கள். நன்றி.\n{payment}',
    },
    payByUpi: 'UPI மூலம் செலுத்த: {{upiId}}',
    taxId: 'வரி எண்',
    reminder: {
      coming: '{{amount}} செலுத்தக் கடைசி நாள் {{day}}.',
      late: '{{amount}} செலுத்த வேண்டிய நாள் {{day}} கடந்துவிட்டது.',
      lateOnSeveral:
        '{{amount}} செலுத்தும் கெடு முடிந்துவிட்டது, மிகப் பழைய பில்லின் கெடு {{day}}.',
      bill: '{{day}} தேதியிட்ட பில் {{number}}: {{amount}}',
      otherBills: 'மற்ற பில்கள்: {{amount}}',
      disputed: 'பாக்கியில் {{amount}} குறித்துப் பேச்சு நடக்கிறது.',
    },
    entry: {
      events: {
        credit: '{{day}} அன்று {{amount}} பாக்கியில் சேர்க்கப்பட்டது{{details}}.',
        payment: '{{day}} அன்று {{amount}} பெறப்பட்டது{{details}}.',
        loan: '{{day}} அன்று {{amount}} கடனாகத் தரப்பட்டது{{details}}.',
        refund: '{{day}} அன்று {{amount}} திருப்பித் தரப்பட்டது{{details}}.',
        discount: '{{day}} அன்று {{amount}} தள்ளுபடி தரப்பட்டது{{details}}.',
        return:
          '{{day}} அன்று திருப்பிய பொருட்களுக்கு {{amount}} கழிக்கப்பட்டது{{details}}.',
        write_off: '{{day}} அன்று {{amount}} பாக்கி ரத்து செய்யப்பட்டது{{details}}.',
        opening: '{{day}} வரை பழைய பாக்கி {{amount}}{{details}}.',
        openingAdvance: '{{day}} வரை பழைய முன்பணம் {{amount}}{{details}}.',
      },
      paidNow: '{{amount}} செலுத்தப்பட்டது.',
      discount: '{{amount}} தள்ளுபடி தரப்பட்டது.',
      owed: 'உங்கள் பாக்கி {{amount}}.',
      advance: 'உங்கள் முன்பணம் {{amount}}.',
      settled: 'பாக்கி எதுவும் இல்லை.',
    },
    bill: {
      title: '{{month}} மாத பில்',
      payNow: 'இப்போது செலுத்த வேண்டியது',
      payBy: '{{day}} தேதிக்குள் செலுத்துங்கள்',
      rows: {
        previous: 'முந்தைய பாக்கி',
        previousAdvance: 'முந்தைய முன்பணம்',
        opening: 'தொடக்கப் பாக்கி',
        purchases: 'வாங்கியவை',
        loans: 'கடன், திருப்பித் தந்த பணம்',
        paid: 'நீங்கள் செலுத்தியது',
        adjusted: 'திருப்பியவை, தள்ளுபடி',
        closing: '{{day}} அன்று பாக்கி',
        closingAdvance: '{{day}} அன்று முன்பணம்',
        addedSince: 'அதன்பின் சேர்ந்தது',
        paidSince: 'அதன்பின் செலுத்தியது',
        adjustedSince: 'அதன்பின் திருப்பியவை, தள்ளுபடி',
      },
      items: {
        credit: 'வாங்கியது',
        payment: 'செலுத்தியது',
        loan: 'கடன்',
        refund: 'திருப்பித் தந்த பணம்',
        discount: 'தள்ளுபடி',
        return: 'திருப்பிய பொருள்',
        write_off: 'பாக்கி ரத்து',
        opening: 'தொடக்கப் பாக்கி',
      },
    },
  },
};
