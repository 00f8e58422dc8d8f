import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  templates: {
    bill: 'नमस्ते {name},\n{shop} की ओर से आपका {month} का बिल:\n{details}\nअब देना है: {amount}\n{payment}\nधन्यवाद!',
    gentle:
      'नमस्ते {name},\n{shop} की ओर से याद दिला रहे हैं: आपके {amount} बाकी हैं।\n{details}\nसुविधा से भुगतान कर दें। धन्यवाद!\n{payment}',
    firm: '{name} जी,\n{shop} में आपके खाते के {amount} अभी तक बाकी हैं।\n{details}\nकृपया बिना देर किए भुगतान करें। धन्यवाद।\n{payment}',
  },
  payByUpi: 'UPI से भुगतान: {{upiId}}',
  taxId: 'टैक्स नंबर',
  reminder: {
    coming: '{{amount}} का भुगतान {{day}} तक करना है।',
    late: '{{amount}} का भुगतान {{day}} तक होना था।',
    lateOnSeveral:
      '{{amount}} की तारीख निकल चुकी है, सबसे पुराना बिल {{day}} तक चुकाना था।',
    bill: '{{day}} का बिल {{number}}: {{amount}}',
    otherBills: 'दूसरे बिल: {{amount}}',
    disputed: 'बाकी रकम में से {{amount}} पर बात चल रही है।',
  },
  entry: {
    events: {
      credit: '{{day}} को {{amount}} जोड़े गए{{details}}।',
      payment: '{{day}} को {{amount}} मिले{{details}}।',
      loan: '{{day}} को {{amount}} उधार दिए{{details}}।',
      refund: '{{day}} को {{amount}} लौटाए{{details}}।',
      discount: '{{day}} को {{amount}} की छूट दी{{details}}।',
      return: '{{day}} को लौटाए सामान के {{amount}} घटाए{{details}}।',
      write_off: '{{day}} को {{amount}} माफ़ किए{{details}}।',
      opening: '{{day}} तक पिछली बाकी {{amount}}{{details}}।',
      openingAdvance: '{{day}} तक पिछला एडवांस {{amount}}{{details}}।',
    },
    paidNow: '{{amount}} चुकाए।',
    discount: '{{amount}} की छूट दी।',
    owed: 'आपकी बाकी {{amount}} है।',
    advance: 'आपका एडवांस {{amount}} है।',
    settled: 'अब कुछ बाकी नहीं है।',
  },
  bill: {
    title: '{{month}} का बिल',
    payNow: 'अब देना है',
    payBy: 'कृपया {{day}} तक भुगतान करें',
    rows: {
      previous: 'पिछली बाकी',
      previousAdvance: 'पिछला एडवांस',
      opening: 'शुरुआती बाकी',
      purchases: 'खरीदारी',
      loans: 'नकद उधार और लौटाई रकम',
      paid: 'आपने चुकाए',
      adjusted: 'वापसी और छूट',
      closing: '{{day}} को बाकी',
      closingAdvance: '{{day}} को एडवांस',
      addedSince: 'उसके बाद जुड़े',
      paidSince: 'उसके बाद चुकाए',
      adjustedSince: 'उसके बाद वापसी और छूट',
    },
    items: {
      credit: 'खरीद',
      payment: 'भुगतान',
      loan: 'नकद उधार',
      refund: 'रकम वापसी',
      discount: 'छूट',
      return: 'सामान वापसी',
      write_off: 'माफ़ किया',
      opening: 'शुरुआती बाकी',
    },
  },
};
