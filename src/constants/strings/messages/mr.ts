import type { MessageStrings } from './messageStrings';

export const mr: MessageStrings = {
  common: {
    months: 'जानेवारी फेब्रुवारी मार्च एप्रिल मे जून जुलै ऑगस्ट सप्टेंबर ऑक्टोबर नोव्हेंबर डिसेंबर',
    shortMonths: 'जाने फेब्रु मार्च एप्रि मे जून जुलै ऑग सप्टें ऑक्टो नोव्हें डिसें',
  },
  bills: {
    numbered: 'बिल {{number}}',
    referenced: 'संदर्भ {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} दिवस उशीर',
    daysLate_other: '{{count}} दिवस उशीर',
  },
  messages: {
    templates: {
      bill: 'नमस्कार {name},\n{shop} कडून आपले {month} चे बिल:\n{details}\nआता भरायची रक्कम: {amount}\n{payment}\nधन्यवाद!',
      gentle:
        'नमस्कार {name},\n{shop} कडून आठवण: आपली {amount} बाकी आहे.\n{details}\nसोयीनुसार पैसे भरावेत. धन्यवाद!\n{payment}',
      firm: 'आदरणीय {name},\n{shop} मधील आपल्या खात्यावर {amount} अजून बाकी आहेत.\n{details}\nकृपया उशीर न करता पैसे भरावेत. धन्यवाद.\n{payment}',
    },
    payByUpi: 'UPI ने पैसे भरा: {{upiId}}',
    taxId: 'कर क्रमांक',
    reminder: {
      coming: '{{amount}} भरण्याची मुदत {{day}} आहे.',
      late: '{{amount}} भरण्याची मुदत {{day}} रोजी संपली आहे.',
      lateOnSeveral: '{{amount}} थकीत आहेत, सर्वात जुन्या बिलाची मुदत {{day}} होती.',
      bill: '{{day}} चे बिल {{number}}: {{amount}}',
      otherBills: 'इतर बिले: {{amount}}',
      disputed: 'बाकीपैकी {{amount}} बद्दल चर्चा सुरू आहे.',
    },
    entry: {
      events: {
        credit: '{{day}} रोजी {{amount}} खात्यावर लिहिले{{details}}.',
        payment: '{{day}} रोजी {{amount}} मिळाले{{details}}.',
        loan: '{{day}} रोजी {{amount}} उसने दिले{{details}}.',
        refund: '{{day}} रोजी {{amount}} परत केले{{details}}.',
        discount: '{{day}} रोजी {{amount}} सूट दिली{{details}}.',
        return: '{{day}} रोजी परत केलेल्या मालाचे {{amount}} वजा केले{{details}}.',
        write_off: '{{day}} रोजी {{amount}} माफ केले{{details}}.',
        opening: '{{day}} पर्यंतची मागील बाकी {{amount}}{{details}}.',
        openingAdvance: '{{day}} पर्यंतची आगाऊ रक्कम {{amount}}{{details}}.',
      },
      paidNow: '{{amount}} भरले.',
      discount: '{{amount}} सूट दिली.',
      owed: 'आपली बाकी {{amount}} आहे.',
      advance: 'आपली आगाऊ रक्कम {{amount}} आहे.',
      settled: 'आता काहीही बाकी नाही.',
    },
    bill: {
      title: '{{month}} चे बिल',
      payNow: 'आता भरायची रक्कम',
      payBy: 'कृपया {{day}} पर्यंत पैसे भरा',
      rows: {
        previous: 'मागील बाकी',
        previousAdvance: 'मागील आगाऊ रक्कम',
        opening: 'सुरुवातीची बाकी',
        purchases: 'खरेदी',
        loans: 'उसने व परत केलेले पैसे',
        paid: 'आपण भरले',
        adjusted: 'माल परत व सूट',
        closing: '{{day}} रोजी बाकी',
        closingAdvance: '{{day}} रोजी आगाऊ',
        addedSince: 'त्यानंतर वाढले',
        paidSince: 'त्यानंतर भरले',
        adjustedSince: 'त्यानंतर माल परत व सूट',
      },
      items: {
        credit: 'खरेदी',
        payment: 'भरणा',
        loan: 'उसने',
        refund: 'पैसे परत',
        discount: 'सूट',
        return: 'माल परत',
        write_off: 'माफ',
        opening: 'सुरुवातीची बाकी',
      },
    },
  },
};
