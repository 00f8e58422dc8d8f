export const upi = {
  payTo: 'Pay {{business}}',
  anyAmount: 'Any amount',
  scanOrPay: 'Scan with any UPI app, or pay to',
  setAmount: 'Set an amount',
  changeAmount: 'Change amount',
  noAmount: 'No amount',
  show: 'Show the QR',
  showFor: 'Show the QR for {{amount}}',
  share: 'Share',
  checkArrived:
    'See the money arrive in your own UPI app before you record it.',
  recordPayment: 'Record the payment',
  addUpiAccount: 'Add a UPI account to record it in',
  noUpiId: 'A QR needs your shop’s UPI id.',
  addUpiId: 'Add your UPI id',
};
