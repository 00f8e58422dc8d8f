import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  remind: 'याद दिलाएँ',
  title: '{{name}} को याद दिलाएँ',
  tone: 'लहजा',
  message: 'संदेश',
  whatsApp: 'WhatsApp',
  sms: 'SMS',
  share: 'शेयर',
  skip: 'छोड़ें',
  position: '{{total}} में से {{position}}',
  never: 'अभी याद नहीं दिलाया',
  openedToday: 'तकाज़ा आज खोला',
  openedOn: 'तकाज़ा {{day}} को खोला',
  noPhone: 'नंबर सेव नहीं है, इसलिए चैट आपको चुननी होगी।',
  gentle: {
    name: 'नरम',
    greeting: 'नमस्ते {{name}},',
    balance: '{{business}} की ओर से याद दिला रहे हैं: आपके {{amount}} बाकी हैं।',
    request: 'सुविधा से भुगतान कर दें। धन्यवाद!',
  },
  firm: {
    name: 'सख़्त',
    greeting: '{{name}} जी,',
    balance: '{{business}} में आपके खाते के {{amount}} अभी तक बाकी हैं।',
    request: 'कृपया बिना देर किए भुगतान करें। धन्यवाद।',
  },
  part: {
    coming: '{{amount}} का भुगतान {{day}} तक करना है।',
    late: '{{amount}} का भुगतान {{day}} तक होना था।',
    lateOnSeveral:
      '{{amount}} की तारीख निकल चुकी है, सबसे पुराना बिल {{day}} तक चुकाना था।',
  },
  bill: '{{day}} का बिल {{number}}: {{amount}}',
  otherBills: 'दूसरे बिल: {{amount}}',
  disputed: 'बाकी रकम में से {{amount}} पर बात चल रही है।',
  upi: 'UPI से भुगतान: {{upiId}}',
};
