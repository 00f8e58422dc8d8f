import type { MessageStrings } from './messageStrings';

export const kn: MessageStrings = {
  common: {
    months: 'ಜನವರಿ ಫೆಬ್ರವರಿ ಮಾರ್ಚ್ ಏಪ್ರಿಲ್ ಮೇ ಜೂನ್ ಜುಲೈ ಆಗಸ್ಟ್ ಸೆಪ್ಟೆಂಬರ್ ಅಕ್ಟೋಬರ್ ನವೆಂಬರ್ ಡಿಸೆಂಬರ್',
    shortMonths: 'ಜನ ಫೆಬ್ರ ಮಾರ್ಚ್ ಏಪ್ರಿ ಮೇ ಜೂನ್ ಜುಲೈ ಆಗ ಸೆಪ್ಟೆಂ ಅಕ್ಟೋ ನವೆಂ ಡಿಸೆಂ',
  },
  bills: {
    numbered: 'ಬಿಲ್ {{number}}',
    referenced: 'ಉಲ್ಲೇಖ {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} ದಿನ ತಡ',
    daysLate_other: '{{count}} ದಿನ ತಡ',
  },
  messages: {
    templates: {
      bill: 'ನಮಸ್ಕಾರ {name},\n{shop} ಕಡೆಯಿಂದ ನಿಮ್ಮ {month} ತಿಂಗಳ ಬಿಲ್:\n{details}\nಈಗ ಪಾವತಿಸಬೇಕಾದ್ದು: {amount}\n{payment}\nಧನ್ಯವಾದಗಳು!',
      gentle:
        'ನಮಸ್ಕಾರ {name},\n{shop} ಕಡೆಯಿಂದ ನೆನಪಿಸುತ್ತಿದ್ದೇವೆ: ನಿಮ್ಮ ಬಾಕಿ {amount}.\n{details}\nಅನುಕೂಲವಾದಾಗ ಪಾವತಿಸಿ. ಧನ್ಯವಾದಗಳು!\n{payment}',
      firm: '{name} ಅವರೇ,\n{shop} ನಲ್ಲಿ ನಿಮ್ಮ ಖಾತೆಯ {amount} ಇನ್ನೂ ಬಾಕಿ ಇದೆ.\n{details}\nದಯವಿಟ್ಟು ತಡಮಾಡದೆ ಪಾವತಿಸಿ. ಧನ್ಯವಾದಗಳು.\n{payment}',
    },
    payByUpi: 'UPI ಮೂಲಕ ಪಾವತಿಸಿ: {{upiId}}',
    taxId: 'ತೆರಿಗೆ ಸಂಖ್ಯೆ',
    reminder: {
      coming: '{{amount}} ಪಾವತಿಸಲು ಕೊನೆಯ ದಿನ {{day}}.',
      late: '{{amount}} ಪಾವತಿಸುವ ಗಡುವು {{day}} ರಂದು ಮುಗಿದಿದೆ.',
      lateOnSeveral: '{{amount}} ಪಾವತಿಯ ಗಡುವು ಮೀರಿದೆ, ಅತಿ ಹಳೆಯ ಬಿಲ್ಲಿನ ಗಡುವು {{day}}.',
      bill: '{{day}} ರ ಬಿಲ್ {{number}}: {{amount}}',
      otherBills: 'ಇತರ ಬಿಲ್ಲುಗಳು: {{amount}}',
      disputed: 'ಬಾಕಿಯಲ್ಲಿ {{amount}} ಬಗ್ಗೆ ಮಾತುಕತೆ ನಡೆಯುತ್ತಿದೆ.',
    },
    entry: {
      events: {
        credit: '{{day}} ರಂದು {{amount}} ಬಾಕಿಗೆ ಸೇರಿಸಲಾಗಿದೆ{{details}}.',
        payment: '{{day}} ರಂದು {{amount}} ಸ್ವೀಕರಿಸಲಾಗಿದೆ{{details}}.',
        loan: '{{day}} ರಂದು {{amount}} ಸಾಲ ನೀಡಲಾಗಿದೆ{{details}}.',
        refund: '{{day}} ರಂದು {{amount}} ಹಿಂತಿರುಗಿಸಲಾಗಿದೆ{{details}}.',
        discount: '{{day}} ರಂದು {{amount}} ರಿಯಾಯಿತಿ ನೀಡಲಾಗಿದೆ{{details}}.',
        return: '{{day}} ರಂದು ವಾಪಸ್ ಮಾಡಿದ ಸರಕಿಗೆ {{amount}} ಕಳೆಯಲಾಗಿದೆ{{details}}.',
        write_off: '{{day}} ರಂದು {{amount}} ಮನ್ನಾ ಮಾಡಲಾಗಿದೆ{{details}}.',
        opening: '{{day}} ವರೆಗಿನ ಹಳೆಯ ಬಾಕಿ {{amount}}{{details}}.',
        openingAdvance: '{{day}} ವರೆಗಿನ ಹಳೆಯ ಮುಂಗಡ {{amount}}{{details}}.',
      },
      paidNow: '{{amount}} ಪಾವತಿಸಲಾಗಿದೆ.',
      discount: '{{amount}} ರಿಯಾಯಿತಿ ನೀಡಲಾಗಿದೆ.',
      owed: 'ನಿಮ್ಮ ಬಾಕಿ {{amount}}.',
      advance: 'ನಿಮ್ಮ ಮುಂಗಡ {{amount}}.',
      settled: 'ಇನ್ನು ಯಾವುದೇ ಬಾಕಿ ಇಲ್ಲ.',
    },
    bill: {
      title: '{{month}} ತಿಂಗಳ ಬಿಲ್',
      payNow: 'ಈಗ ಪಾವತಿಸಬೇಕಾದ್ದು',
      payBy: 'ದಯವಿಟ್ಟು {{day}} ರೊಳಗೆ ಪಾವತಿಸಿ',
      rows: {
        previous: 'ಹಿಂದಿನ ಬಾಕಿ',
        previousAdvance: 'ಹಿಂದಿನ ಮುಂಗಡ',
        opening: 'ಆರಂಭದ ಬಾಕಿ',
        purchases: 'ಖರೀದಿಗಳು',
        loans: 'ಸಾಲ ಮತ್ತು ಹಿಂತಿರುಗಿಸಿದ ಹಣ',
        paid: 'ನೀವು ಪಾವತಿಸಿದ್ದು',
        adjusted: 'ವಾಪಸಾತಿ ಮತ್ತು ರಿಯಾಯಿತಿ',
        closing: '{{day}} ರಂದು ಬಾಕಿ',
        closingAdvance: '{{day}} ರಂದು ಮುಂಗಡ',
        addedSince: 'ನಂತರ ಸೇರಿದ್ದು',
        paidSince: 'ನಂತರ ಪಾವತಿಸಿದ್ದು',
        adjustedSince: 'ನಂತರದ ವಾಪಸಾತಿ ಮತ್ತು ರಿಯಾಯಿತಿ',
      },
      items: {
        credit: 'ಖರೀದಿ',
        payment: 'ಪಾವತಿ',
        loan: 'ಸಾಲ',
        refund: 'ಹಣ ವಾಪಸ್',
        discount: 'ರಿಯಾಯಿತಿ',
        return: 'ಸರಕು ವಾಪಸ್',
        write_off: 'ಮನ್ನಾ',
        opening: 'ಆರಂಭದ ಬಾಕಿ',
      },
    },
  },
};
