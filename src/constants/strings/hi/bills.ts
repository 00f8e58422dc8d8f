import type { bills as english } from '../en/bills';

export const bills: typeof english = {
  numbered: 'बिल {{number}}',
  referenced: 'रेफ़. {{number}}',
  paidNow: 'साथ में भुगतान',
  forNumbers_one: 'बिल {{numbers}} के लिए',
  forNumbers_other: 'बिल {{numbers}} के लिए',
  forSeveral: '{{billCount}} बिलों के लिए',
  forDay: '{{day}} के बिल के लिए',
  forOpening: 'शुरुआती बाकी के लिए',
};
