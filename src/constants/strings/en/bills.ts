export const bills = {
  numbered: 'Bill {{number}}',
  referenced: 'Ref {{number}}',
  paidNow: 'paid now',
  forNumbers_one: 'for bill {{numbers}}',
  forNumbers_other: 'for bills {{numbers}}',
  forSeveral: 'for {{billCount}} bills',
  forDay: 'for the bill of {{day}}',
  forOpening: 'for the opening balance',
};
