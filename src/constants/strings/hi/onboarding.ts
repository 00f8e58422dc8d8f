import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'आपकी उधार बही और रोकड़',
  benefits: {
    credit: {
      title: 'जानें किस पर कितना बाकी है',
      detail: 'और एक टैप में याद दिलाएँ',
    },
    cash: { title: 'जानें गल्ले में कितना है', detail: 'नकद, UPI और खर्च, सब एक जगह' },
    offline: { title: 'बिना नेटवर्क के चलती है', detail: 'न साइन अप, न विज्ञापन' },
  },
  title: 'आपकी दुकान',
  nameHint: 'ग्राहक इसे संदेशों और रसीदों पर देखेंगे।',
  openingCash: 'अभी गल्ले में नकद (ज़रूरी नहीं)',
  start: 'मेरी बही शुरू करें',
  fromCloud: 'मेरे अकाउंट से लाएँ',
  fromCloudDetail: 'गल्लाबही में साइन इन करें',
  finish: 'मेरी बही खोलें',
};
