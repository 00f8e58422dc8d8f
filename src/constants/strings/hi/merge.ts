import type { merge as english } from '../en/merge';

export const merge: typeof english = {
  open: 'दूसरे खाते से मिलाएँ',
  openHelp: 'जब एक ही व्यक्ति दो बार लिखा गया हो।',
  choose: {
    customer: 'किस ग्राहक से मिलाना है?',
    supplier: 'किस सप्लायर से मिलाना है?',
  },
  title: 'दो खाते एक करें',
  result: {
    customer: 'मिलाने के बाद लेने हैं',
    supplier: 'मिलाने के बाद देने हैं',
    advance: 'मिलाने के बाद एडवांस',
    settled: 'मिलाने के बाद हिसाब बराबर',
  },
  entries_one: '{{count}} एंट्री',
  entries_other: '{{count}} एंट्री',
  keptName: 'कौन-सा नाम रहेगा?',
  effect:
    '{{source}} की हर एंट्री {{target}} के खाते में चली जाएगी। आपके नकद और खातों की रकम नहीं बदलेगी।',
  twoOpenings:
    'दोनों में शुरुआती बाकी है, और दोनों जोड़े गए हैं। अगर यह एक ही रकम है, तो मिलाने के बाद एक को हटा दें।',
  confirm: 'एक करें',
  progress: 'एंट्री ले जा रहे हैं',
  done: 'दोनों खाते एक हो गए',
  undone: 'दोनों खाते फिर अलग हो गए',
};
