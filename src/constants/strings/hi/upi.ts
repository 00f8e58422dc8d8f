import type { upi as english } from '../en/upi';

export const upi: typeof english = {
  payTo: '{{business}} को भुगतान करें',
  anyAmount: 'कोई भी रकम',
  scanOrPay: 'किसी भी UPI ऐप से स्कैन करें, या इस पर भेजें',
  setAmount: 'रकम डालें',
  changeAmount: 'रकम बदलें',
  noAmount: 'बिना रकम',
  show: 'QR दिखाएँ',
  showFor: '{{amount}} का QR दिखाएँ',
  share: 'भेजें',
  checkArrived: 'दर्ज करने से पहले अपने UPI ऐप में देख लें कि पैसे आ गए।',
  recordPayment: 'भुगतान दर्ज करें',
  addUpiAccount: 'दर्ज करने के लिए UPI खाता जोड़ें',
  noUpiId: 'QR के लिए दुकान की UPI आईडी चाहिए।',
  addUpiId: 'UPI आईडी जोड़ें',
};
