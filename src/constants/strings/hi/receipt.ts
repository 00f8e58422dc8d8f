import type { receipt as english } from '../en/receipt';

export const receipt: typeof english = {
  title: 'रसीद',
  open: 'रसीद भेजें',
  share: 'फ़ोटो बनाकर भेजें',
  billNumber: 'बिल नं.',
  reference: 'रेफ़रेंस',
  paid: 'चुकाया',
  discount: 'छूट',
  date: 'तारीख',
  dueDate: 'भुगतान की तारीख',
  account: 'भुगतान का खाता',
  note: 'नोट',
  balance: 'हिसाब',
  balanceAfter: 'इसके बाद का हिसाब',
  standing: {
    customer: 'आपको {{amount}} देना है',
    supplier: 'आपको {{amount}} लेना है',
    advance: '{{amount}} एडवांस',
    settled: 'कुछ बाकी नहीं',
  },
  thanks: 'धन्यवाद',
  card: {
    title: 'विज़िटिंग कार्ड',
    about: 'दुकान की जानकारी और UPI QR भेजें',
    bare: 'फ़ोन या पता जोड़ें, ताकि ग्राहक आप तक पहुँच सकें।',
    edit: 'जानकारी बदलें',
    sharePdf: 'PDF बनाकर भेजें',
    printHelp: 'विज़िटिंग कार्ड के लिए PDF को 50% पर छापें।',
  },
};
