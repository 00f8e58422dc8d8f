import type { dues as english } from '../en/dues';

export const dues: typeof english = {
  customer: {
    title: 'किससे वसूलना है',
    total: 'अभी वसूलने हैं',
  },
  supplier: {
    title: 'किसे चुकाना है',
    total: 'अभी चुकाने हैं',
  },
  why: {
    late: 'लेट',
    dueToday: 'तारीख आज है',
    quiet: '30 दिन से भुगतान नहीं',
  },
  bands: {
    notDue: 'तारीख अभी नहीं आई',
    upTo30: '30 दिन तक',
    upTo60: '31–60 दिन',
    upTo90: '61–90 दिन',
    over90: '90 दिन से ज़्यादा',
    disputed: 'विवाद में',
    noDueDate: 'कोई तारीख नहीं',
  },
  ageing: 'कब से बाकी है',
  ageingHelp: 'दिन भुगतान की तारीख से गिने हैं, और वह न हो तो बिल की तारीख से।',
  ageingEmptyHelp: 'बाकी बिल यहाँ दिखेंगे, इस हिसाब से कि वे कितने पुराने हैं।',
  openBills: 'बाकी बिल',
  dueOn: '{{day}} तक',
  overdueSince: '{{day}} से लेट',
  amountOverdue: '{{amount}} लेट',
  daysLate_one: '{{count}} दिन लेट',
  daysLate_other: '{{count}} दिन लेट',
  left: '{{amount}} बाकी',
  ofBill: 'कुल {{amount}}',
  leftAndLate: '{{amount}} बाकी, {{late}}',
  unpaidSince: '{{day}} से बाकी',
  pay: '{{name}} को चुकाएँ',
  remindEach: 'एक-एक करके याद दिलाएँ',
  nothingOwed: 'कुछ बाकी नहीं',
  nothingDue: 'न कुछ लेट है, न आज किसी की तारीख',
  nothingDueHelp:
    'बिल की तारीख आने पर, या 30 दिन भुगतान न होने पर, नाम यहाँ दिखेगा।',
};
