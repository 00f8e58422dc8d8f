import type { MessageStrings } from './messageStrings';

export const ml: MessageStrings = {
  common: {
    months:
      'ജനുവരി ഫെബ്രുവരി മാർച്ച് ഏപ്രിൽ മേയ് ജൂൺ ജൂലൈ ഓഗസ്റ്റ് സെപ്റ്റംബർ ഒക്ടോബർ നവംബർ ഡിസംബർ',
    shortMonths: 'ജനു ഫെബ്രു മാർ ഏപ്രി മേയ് ജൂൺ ജൂലൈ ഓഗ സെപ്റ്റം ഒക്ടോ നവം ഡിസം',
  },
  bills: {
    numbered: 'ബിൽ {{number}}',
    referenced: 'റഫറൻസ് {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} ദിവസം വൈകി',
    daysLate_other: '{{count}} ദിവസം വൈകി',
  },
  messages: {
    templates: {
      bill: 'നമസ്കാരം {name},\n{shop} എന്ന കടയിലെ നിങ്ങളുടെ {month} മാസത്തെ ബിൽ:\n{details}\nഇപ്പോൾ അടയ്ക്കേണ്ടത്: {amount}\n{payment}\nനന്ദി!',
      gentle:
        'നമസ്കാരം {name},\n{shop} ഓർമ്മിപ്പിക്കുന്നു: നിങ്ങൾ {amount} അടയ്ക്കാനുണ്ട്.\n{details}\nസൗകര്യം പോലെ അടയ്ക്കുമല്ലോ. നന്ദി!\n{payment}',
      firm: 'പ്രിയപ്പെട്ട {name},\n{shop} എന്ന കടയിലെ നിങ്ങളുടെ കണക്കിൽ {amount} ഇനിയും അടയ്ക്കാനുണ്ട്.\n{details}\nദയവായി വൈകാതെ അടയ്ക്കുക. നന്ദി.\n{payment}',
    },
    payByUpi: 'UPI വഴി അടയ്ക്കാം: {{upiId}}',
    taxId: 'നികുതി നമ്പർ',
    reminder: {
      coming: '{{amount}} അടയ്ക്കേണ്ട അവസാന തീയതി {{day}}.',
      late: '{{amount}} അടയ്ക്കേണ്ട തീയതി {{day}} കഴിഞ്ഞു.',
      lateOnSeveral:
        '{{amount}} കുടിശ്ശികയാണ്, ഏറ്റവും പഴയ ബിൽ അടയ്ക്കേണ്ട തീയതി {{day}} ആയിരുന്നു.',
      bill: '{{day}} തീയതിയിലെ ബിൽ {{number}}: {{amount}}',
      otherBills: 'മറ്റ് ബില്ലുകൾ: {{amount}}',
      disputed: 'ബാക്കി തുകയിൽ {{amount}} സംബന്ധിച്ച് ചർച്ച നടക്കുന്നു.',
    },
    entry: {
      events: {
        credit: '{{day}} ന് {{amount}} പറ്റിൽ ചേർത്തു{{details}}.',
        payment: '{{day}} ന് {{amount}} ലഭിച്ചു{{details}}.',
        loan: '{{day}} ന് {{amount}} കടം നൽകി{{details}}.',
        refund: '{{day}} ന് {{amount}} തിരികെ നൽകി{{details}}.',
        discount: '{{day}} ന് {{amount}} കിഴിവ് നൽകി{{details}}.',
        return: '{{day}} ന് മടക്കിയ സാധനങ്ങൾക്ക് {{amount}} കുറച്ചു{{details}}.',
        write_off: '{{day}} ന് {{amount}} ഒഴിവാക്കി{{details}}.',
        opening: '{{day}} വരെയുള്ള പഴയ ബാക്കി {{amount}}{{details}}.',
        openingAdvance: '{{day}} വരെയുള്ള പഴയ അഡ്വാൻസ് {{amount}}{{details}}.',
      },
      paidNow: '{{amount}} അടച്ചു.',
      discount: '{{amount}} കിഴിവ് നൽകി.',
      owed: 'നിങ്ങൾ അടയ്ക്കാനുള്ളത് {{amount}}.',
      advance: 'നിങ്ങളുടെ അഡ്വാൻസ് {{amount}}.',
      settled: 'ഇനി ഒന്നും അടയ്ക്കാനില്ല.',
    },
    bill: {
      title: '{{month}} മാസത്തെ ബിൽ',
      payNow: 'ഇപ്പോൾ അടയ്ക്കേണ്ടത്',
      payBy: 'ദയവായി {{day}} തീയതിക്കകം അടയ്ക്കുക',
      rows: {
        previous: 'മുൻ ബാക്കി',
        previousAdvance: 'മുൻ അഡ്വാൻസ്',
        opening: 'തുടക്കത്തിലെ ബാക്കി',
        purchases: 'വാങ്ങിയവ',
        loans: 'കടവും തിരികെ നൽകിയ പണവും',
        paid: 'നിങ്ങൾ അടച്ചത്',
        adjusted: 'മടക്കിയവയും കിഴിവും',
        closing: '{{day}} ന് ബാക്കി',
        closingAdvance: '{{day}} ന് അഡ്വാൻസ്',
        addedSince: 'അതിനുശേഷം ചേർത്തത്',
        paidSince: 'അതിനുശേഷം അടച്ചത്',
        adjustedSince: 'അതിനുശേഷം മടക്കിയവയും കിഴിവും',
      },
      items: {
        credit: 'വാങ്ങിയത്',
        payment: 'അടച്ചത്',
        loan: 'കടം',
        refund: 'തിരികെ നൽകിയ പണം',
        discount: 'കിഴിവ്',
        return: 'മടക്കിയ സാധനം',
        write_off: 'ഒഴിവാക്കിയത്',
        opening: 'തുടക്കത്തിലെ ബാക്കി',
      },
    },
  },
};
