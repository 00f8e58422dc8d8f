import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'गल्लाबही के बारे में',
  tagline: 'आपकी उधार बही और रोकड़, नेटवर्क हो या न हो।',
  version: 'वर्ज़न {{version}}',
  links: {
    support: 'मदद और संपर्क',
    privacyPolicy: 'गोपनीयता नीति',
    terms: 'उपयोग की शर्तें',
    accountDeletion: 'क्लाउड अकाउंट हटाने का अनुरोध',
  },
  cannotOpen: 'इस फ़ोन का कोई ऐप इसे नहीं खोल सकता: {{address}}',
  data: 'आपकी बही कहाँ रहती है',
  dataWithCloud:
    'आपकी बही इसी फ़ोन पर रहती है। साइन इन करने पर उसकी एक कॉपी आपके क्लाउड अकाउंट में भी रहती है। फ़ोन के अपने Google या iCloud बैकअप में बही नहीं जाती।',
  dataWithoutCloud:
    'आपकी बही सिर्फ़ इसी फ़ोन पर रहती है। फ़ोन के अपने Google या iCloud बैकअप में बही नहीं जाती।',
};
