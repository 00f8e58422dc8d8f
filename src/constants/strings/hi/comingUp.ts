import type { comingUp as english } from '../en/comingUp';

export const comingUp: typeof english = {
  title: 'आने वाला लेन-देन',
  settingsDetail: 'इस हफ़्ते क्या लेना और देना है',
  chip: 'इस हफ़्ते की बाकी',
  collectTotal: 'इस हफ़्ते लेना है',
  payTotal: 'इस हफ़्ते देना है',
  collect: 'लेना है',
  pay: 'देना है',
  tomorrow: 'आने वाला कल',
  late: 'तारीख निकल चुकी',
  parties: {
    customer_one: '{{count, number}} ग्राहक',
    customer_other: '{{count, number}} ग्राहक',
    supplier_one: '{{count, number}} सप्लायर',
    supplier_other: '{{count, number}} सप्लायर',
  },
  empty: 'इस हफ़्ते कुछ लेना या देना नहीं है',
  emptyHelp: 'भुगतान की तारीख वाले बिल और बंधे खर्च यहाँ दिखते हैं।',
  morning: {
    group: 'इस फ़ोन पर',
    title: 'सुबह की सूचना',
    detail: 'सिर्फ़ तब, जब कुछ लेना-देना या बंधी बाकी हो',
    time: 'सूचना का समय',
    denied:
      'इस फ़ोन में गल्लाबही की सूचनाएँ बंद हैं, इसलिए कोई सूचना नहीं आएगी। सेटिंग में इजाज़त दें।',
    failed: 'सूचना चालू नहीं हो सकी। फिर कोशिश करें।',
  },
  notification: {
    title: 'आज का लेन-देन',
    private: 'आपकी बही में कुछ बाकी है। देखने के लिए टैप करें।',
    customer: '{{names}} से {{amount}} लेना है',
    supplier: '{{names}} को {{amount}} देना है',
    andMore: '{{name}} और {{more, number}} अन्य',
    round: 'बंधी: {{count, number}} दर्ज करना बाकी',
  },
};
