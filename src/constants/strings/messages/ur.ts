import type { MessageStrings } from './messageStrings';

export const ur: MessageStrings = {
  common: {
    months:
      'جنوری فروری مارچ اپریل مئی جون جولائی اگست ستمبر اکتوبر نومبر دسمبر',
    shortMonths:
      'جنوری فروری مارچ اپریل مئی جون جولائی اگست ستمبر اکتوبر نومبر دسمبر',
  },
  bills: {
    numbered: 'بل {{number}}',
    referenced: 'حوالہ {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} دن کی تاخیر',
    daysLate_other: '{{count}} دن کی تاخیر',
  },
  messages: {
    templates: {
      bill: 'آداب {name}،\nیہ {shop} کی طرف سے آپ کا {month} کا بل ہے:\n{details}\nاب واجب الادا: {amount}\n{payment}\nشکریہ!',
      gentle:
        'آداب {name}،\nیہ {shop} کی طرف سے یاد دہانی ہے: آپ کے ذمے {amount} باقی ہیں۔\n{details}\nسہولت کے مطابق ادائیگی کر دیں۔ شکریہ!\n{payment}',
      firm: 'محترم {name}،\nآپ کے {shop} کے کھاتے میں {amount} ابھی تک باقی ہیں۔\n{details}\nبراہ کرم بلا تاخیر ادائیگی کریں۔ شکریہ۔\n{payment}',
    },
    payByUpi: 'ادائیگی بذریعہ UPI: {{upiId}}',
    taxId: 'ٹیکس نمبر',
    reminder: {
      coming: 'رقم {{amount}} کی ادائیگی {{day}} تک کرنی ہے۔',
      late: 'رقم {{amount}} کی ادائیگی {{day}} تک ہونی تھی۔',
      lateOnSeveral:
        'رقم {{amount}} کی تاریخ گزر چکی ہے، سب سے پرانا بل {{day}} تک ادا کرنا تھا۔',
      bill: '{{day}} کا بل {{number}}: {{amount}}',
      otherBills: 'دیگر بل: {{amount}}',
      disputed: 'بقایا میں سے {{amount}} پر بات چل رہی ہے۔',
    },
    entry: {
      events: {
        credit: '{{day}} کو {{amount}} بقایا میں شامل ہوئے{{details}}۔',
        payment: '{{day}} کو {{amount}} وصول ہوئے{{details}}۔',
        loan: '{{day}} کو {{amount}} قرض دیے گئے{{details}}۔',
        refund: '{{day}} کو {{amount}} واپس کیے گئے{{details}}۔',
        discount: '{{day}} کو {{amount}} کی رعایت دی گئی{{details}}۔',
        return:
          '{{day}} کو واپس کیے گئے سامان کے {{amount}} کم کیے گئے{{details}}۔',
        write_off: '{{day}} کو {{amount}} معاف کیے گئے{{details}}۔',
        opening: '{{day}} تک پچھلا بقایا {{amount}}{{details}}۔',
        openingAdvance: '{{day}} تک پچھلی پیشگی رقم {{amount}}{{details}}۔',
      },
      paidNow: '{{amount}} ادا کیے گئے۔',
      discount: '{{amount}} کی رعایت دی گئی۔',
      owed: 'آپ کے ذمے {{amount}} باقی ہیں۔',
      advance: 'آپ کی پیشگی رقم {{amount}} ہے۔',
      settled: 'اب کچھ باقی نہیں ہے۔',
    },
    bill: {
      title: '{{month}} کا بل',
      payNow: 'اب واجب الادا',
      payBy: 'براہ کرم {{day}} تک ادائیگی کریں',
      rows: {
        previous: 'پچھلا بقایا',
        previousAdvance: 'پچھلی پیشگی رقم',
        opening: 'ابتدائی بقایا',
        purchases: 'خریداری',
        loans: 'قرض اور واپس کی گئی رقم',
        paid: 'آپ نے ادا کیے',
        adjusted: 'واپسی اور رعایت',
        closing: '{{day}} کو بقایا',
        closingAdvance: '{{day}} کو پیشگی رقم',
        addedSince: 'اس کے بعد شامل ہوئے',
        paidSince: 'اس کے بعد ادا کیے',
        adjustedSince: 'اس کے بعد واپسی اور رعایت',
      },
      items: {
        credit: 'خریداری',
        payment: 'ادائیگی',
        loan: 'قرض',
        refund: 'رقم کی واپسی',
        discount: 'رعایت',
        return: 'سامان کی واپسی',
        write_off: 'معاف',
        opening: 'ابتدائی بقایا',
      },
    },
  },
};
