import type { MessageStrings } from './messageStrings';

export const gu: MessageStrings = {
  common: {
    months:
      'જાન્યુઆરી ફેબ્રુઆરી માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટેમ્બર ઑક્ટોબર નવેમ્બર ડિસેમ્બર',
    shortMonths: 'જાન્યુ ફેબ્રુ માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટે ઑક્ટો નવે ડિસે',
  },
  bills: {
    numbered: 'બિલ {{number}}',
    referenced: 'સંદર્ભ {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} દિવસ મોડું',
    daysLate_other: '{{count}} દિવસ મોડું',
  },
  messages: {
    templates: {
      bill: 'નમસ્તે {name},\n{shop} તરફથી તમારું {month} નું બિલ:\n{details}\nહવે ચૂકવવાના: {amount}\n{payment}\nઆભાર!',
      gentle:
        'નમસ્તે {name},\n{shop} તરફથી યાદ અપાવીએ છીએ: તમારા {amount} બાકી છે.\n{details}\nઅનુકૂળતાએ ચૂકવી આપશો. આભાર!\n{payment}',
      firm: 'માનનીય {name},\n{shop} માં તમારા ખાતાના {amount} હજી બાકી છે.\n{details}\nકૃપા કરીને મોડું કર્યા વિના ચૂકવો. આભાર.\n{payment}',
    },
    payByUpi: 'UPI થી ચૂકવો: {{upiId}}',
    taxId: 'ટેક્સ નંબર',
    reminder: {
      coming: '{{amount}} ચૂકવવાની છેલ્લી તારીખ {{day}} છે.',
      late: '{{amount}} ચૂકવવાની તારીખ {{day}} વીતી ગઈ છે.',
      lateOnSeveral:
        '{{amount}} ની મુદત વીતી ગઈ છે, સૌથી જૂનું બિલ {{day}} સુધીમાં ચૂકવવાનું હતું.',
      bill: '{{day}} નું બિલ {{number}}: {{amount}}',
      otherBills: 'બીજાં બિલ: {{amount}}',
      disputed: 'બાકી રકમમાંથી {{amount}} વિશે વાત ચાલે છે.',
    },
    entry: {
      events: {
        credit: '{{day}} ના રોજ {{amount}} બાકીમાં ઉમેર્યા{{details}}.',
        payment: '{{day}} ના રોજ {{amount}} મળ્યા{{details}}.',
        loan: '{{day}} ના રોજ {{amount}} ઉછીના આપ્યા{{details}}.',
        refund: '{{day}} ના રોજ {{amount}} પરત કર્યા{{details}}.',
        discount: '{{day}} ના રોજ {{amount}} વળતર આપ્યું{{details}}.',
        return: '{{day}} ના રોજ પરત કરેલા માલના {{amount}} બાદ કર્યા{{details}}.',
        write_off: '{{day}} ના રોજ {{amount}} માફ કર્યા{{details}}.',
        opening: '{{day}} સુધીની જૂની બાકી {{amount}}{{details}}.',
        openingAdvance: '{{day}} સુધીનું જૂનું એડવાન્સ {{amount}}{{details}}.',
      },
      paidNow: '{{amount}} ચૂકવ્યા.',
      discount: '{{amount}} વળતર આપ્યું.',
      owed: 'તમારી બાકી {{amount}} છે.',
      advance: 'તમારું એડવાન્સ {{amount}} છે.',
      settled: 'હવે કંઈ બાકી નથી.',
    },
    bill: {
      title: '{{month}} નું બિલ',
      payNow: 'હવે ચૂકવવાના',
      payBy: 'કૃપા કરીને {{day}} સુધીમાં ચૂકવો',
      rows: {
        previous: 'પાછલી બાકી',
        previousAdvance: 'પાછલું એડવાન્સ',
        opening: 'શરૂઆતની બાકી',
        purchases: 'ખરીદી',
        loans: 'ઉછીના અને પરત કરેલી રકમ',
        paid: 'તમે ચૂકવ્યા',
        adjusted: 'માલ પરત અને વળતર',
        closing: '{{day}} ના રોજ બાકી',
        closingAdvance: '{{day}} ના રોજ એડવાન્સ',
        addedSince: 'ત્યાર પછી ઉમેરાયા',
        paidSince: 'ત્યાર પછી ચૂકવ્યા',
        adjustedSince: 'ત્યાર પછી માલ પરત અને વળતર',
      },
      items: {
        credit: 'ખરીદી',
        payment: 'ચુકવણી',
        loan: 'ઉછીના',
        refund: 'રકમ પરત',
        discount: 'વળતર',
        return: 'માલ પરત',
        write_off: 'માફ',
        opening: 'શરૂઆતની બાકી',
      },
    },
  },
};
