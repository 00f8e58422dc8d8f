export const reminder = {
  remind: 'Remind',
  title: 'Remind {{name}}',
  tone: 'Tone',
  message: 'Message',
  whatsApp: 'WhatsApp',
  sms: 'SMS',
  share: 'Share',
  skip: 'Skip',
  position: '{{position}} of {{total}}',
  never: 'Not reminded yet',
  openedToday: 'Reminder opened today',
  openedOn: 'Reminder opened {{day}}',
  noPhone: 'No number is saved, so you will pick the chat yourself.',
  gentle: {
    name: 'Gentle',
    greeting: 'Hello {{name}},',
    balance:
      'A friendly reminder from {{business}}: your balance is {{amount}}.',
    request: 'Please pay when you can. Thank you!',
  },
  firm: {
    name: 'Firm',
    greeting: 'Dear {{name}},',
    balance: '{{amount}} is unpaid on your account with {{business}}.',
    request: 'Please clear it without delay. Thank you.',
  },
  part: {
    coming: '{{amount}} is due on {{day}}.',
    late: '{{amount}} is overdue: it was due on {{day}}.',
    lateOnSeveral:
      '{{amount}} is overdue, and the oldest bill was due on {{day}}.',
  },
  bill: 'Bill {{number}} of {{day}}: {{amount}}',
  otherBills: 'Other bills: {{amount}}',
  disputed: '{{amount}} of the balance is under discussion.',
  upi: 'Pay by UPI: {{upiId}}',
};
