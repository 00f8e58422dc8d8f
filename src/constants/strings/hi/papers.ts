import type { papers as english } from '../en/papers';

export const papers: typeof english = {
  customer: {
    columns: {
      credit: 'आपने लिया',
      payment: 'आपने चुकाया',
      owed: 'आपको देना है',
      advance: 'आपका एडवांस',
    },
    entries: {
      credit: 'आपकी खरीद',
      payment: 'आपका भुगतान',
      loan: 'आपको नकद उधार',
      refund: 'आपको रकम वापसी',
      discount: 'आपको छूट',
      return: 'आपने सामान लौटाया',
      write_off: 'आपकी बाकी माफ़',
    },
  },
  supplier: {
    columns: {
      credit: 'आपके बिल',
      payment: 'आपको चुकाया',
      owed: 'आपको लेना है',
      advance: 'आपके पास एडवांस',
    },
    entries: {
      credit: 'आपने माल दिया',
      payment: 'आपको भुगतान',
      loan: 'आपसे नकद उधार',
      refund: 'आपसे रकम वापसी',
      discount: 'आपसे छूट',
      return: 'आपको माल लौटाया',
      write_off: 'आपने माफ़ किया',
    },
  },
  payAsOn: '{{day}} तक की कुल बाकी',
};
