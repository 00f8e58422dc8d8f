import type { reminder as english } from '../en/reminder';

export const reminder: typeof english = {
  remind: 'याद दिलाएँ',
  title: '{{name}} को याद दिलाएँ',
  tone: 'लहजा',
  message: 'संदेश',
  whatsApp: 'WhatsApp',
  sms: 'SMS',
  share: 'और तरीके',
  skip: 'छोड़ें',
  position: '{{total}} में से {{position}}',
  never: 'अभी याद नहीं दिलाया',
  openedToday: 'तकाज़ा आज खोला',
  openedOn: 'तकाज़ा {{day}} को खोला',
  noPhone: 'नंबर सेव नहीं है, इसलिए चैट आपको चुननी होगी।',
};
