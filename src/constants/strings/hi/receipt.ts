import type { receipt as english } from '../en/receipt';

export const receipt: typeof english = {
  title: 'रसीद',
  open: 'रसीद भेजें',
  share: 'फ़ोटो बनाकर भेजें',
  headings: {
    customer: { credit: 'उधार बिक्री', payment: 'भुगतान मिला' },
    supplier: { credit: 'उधार खरीद', payment: 'भुगतान किया' },
  },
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
    customer: '{{amount}} बाकी',
    supplier: '{{amount}} हम पर बाकी',
    advance: '{{amount}} एडवांस',
    settled: 'कुछ बाकी नहीं',
  },
  thanks: 'धन्यवाद',
  card: {
    title: 'विज़िटिंग कार्ड',
    share: 'अपनी दुकान की जानकारी PDF में भेजें',
    bare: 'फ़ोन या पता छापने के लिए उसे प्रोफ़ाइल में जोड़ें',
    making: 'कार्ड बन रहा है…',
    phone: 'फ़ोन',
    upi: 'UPI',
    address: 'पता',
  },
};
