/** Statements and receipts. "You" is the customer or the supplier who reads them. */
export const papers = {
  customer: {
    columns: {
      credit: 'Billed to you',
      payment: 'You paid',
      owed: 'You owe',
      advance: 'Your advance',
    },
    entries: {
      credit: 'Your purchase',
      payment: 'Your payment',
      loan: 'Loan to you',
      refund: 'Refund to you',
      discount: 'Discount for you',
      return: 'Goods you returned',
      write_off: 'Waived for you',
    },
  },
  supplier: {
    columns: {
      credit: 'You billed',
      payment: 'Paid to you',
      owed: 'Due to you',
      advance: 'Advance with you',
    },
    entries: {
      credit: 'Goods you supplied',
      payment: 'Payment to you',
      loan: 'Loan from you',
      refund: 'Refund from you',
      discount: 'Discount from you',
      return: 'Goods returned to you',
      write_off: 'Waived by you',
    },
  },
  payAsOn: 'To pay, as on {{day}}',
};
