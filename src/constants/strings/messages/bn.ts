import type { MessageStrings } from './messageStrings';

export const bn: MessageStrings = {
  common: {
    months:
      'জানুয়ারি ফেব্রুয়ারি মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্টেম্বর অক্টোবর নভেম্বর ডিসেম্বর',
    shortMonths: 'জানু ফেব্রু মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্টে অক্টো নভে ডিসে',
  },
  bills: {
    numbered: 'বিল {{number}}',
    referenced: 'রেফারেন্স {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} দিন দেরি',
    daysLate_other: '{{count}} দিন দেরি',
  },
  messages: {
    templates: {
      bill: 'প্রিয় {name},\n{shop} থেকে আপনার {month}-এর বিল:\n{details}\nএখন দিতে হবে: {amount}\n{payment}\nধন্যবাদ!',
      gentle:
        'প্রিয় {name},\n{shop} থেকে মনে করিয়ে দিচ্ছি: আপনার {amount} বাকি আছে।\n{details}\nসুবিধামতো পরিশোধ করবেন। ধন্যবাদ!\n{payment}',
      firm: 'মাননীয় {name},\n{shop}-এ আপনার হিসাবে {amount} এখনও বাকি আছে।\n{details}\nঅনুগ্রহ করে দেরি না করে পরিশোধ করুন। ধন্যবাদ।\n{payment}',
    },
    payByUpi: 'UPI-তে পরিশোধ করুন: {{upiId}}',
    taxId: 'ট্যাক্স নম্বর',
    reminder: {
      coming: '{{amount}} দেওয়ার শেষ তারিখ {{day}}।',
      late: '{{amount}} দেওয়ার তারিখ {{day}} পেরিয়ে গেছে।',
      lateOnSeveral:
        '{{amount}} দেওয়ার সময় পেরিয়ে গেছে, সবচেয়ে পুরোনো বিলের শেষ তারিখ ছিল {{day}}।',
      bill: '{{day}} তারিখের বিল {{number}}: {{amount}}',
      otherBills: 'অন্যান্য বিল: {{amount}}',
      disputed: 'বাকির মধ্যে {{amount}} নিয়ে আলোচনা চলছে।',
    },
    entry: {
      events: {
        credit: '{{day}} তারিখে {{amount}} যোগ হয়েছে{{details}}।',
        payment: '{{day}} তারিখে {{amount}} পেয়েছি{{details}}।',
        loan: '{{day}} তারিখে {{amount}} ধার দেওয়া হয়েছে{{details}}।',
        refund: '{{day}} তারিখে {{amount}} ফেরত দেওয়া হয়েছে{{details}}।',
        discount: '{{day}} তারিখে {{amount}} ছাড় দেওয়া হয়েছে{{details}}।',
        return:
          '{{day}} তারিখে ফেরত মালের জন্য {{amount}} বাদ দেওয়া হয়েছে{{details}}।',
        write_off: '{{day}} তারিখে {{amount}} মকুব করা হয়েছে{{details}}।',
        opening: '{{day}} পর্যন্ত আগের বাকি {{amount}}{{details}}।',
        openingAdvance: '{{day}} পর্যন্ত আগের অগ্রিম {{amount}}{{details}}।',
      },
      paidNow: '{{amount}} জমা হয়েছে।',
      discount: '{{amount}} ছাড় দেওয়া হয়েছে।',
      owed: 'আপনার বাকি {{amount}}।',
      advance: 'আপনার অগ্রিম {{amount}}।',
      settled: 'আর কিছু বাকি নেই।',
    },
    bill: {
      title: '{{month}}-এর বিল',
      payNow: 'এখন দিতে হবে',
      payBy: 'অনুগ্রহ করে {{day}} তারিখের মধ্যে পরিশোধ করুন',
      rows: {
        previous: 'আগের বাকি',
        previousAdvance: 'আগের অগ্রিম',
        opening: 'শুরুর বাকি',
        purchases: 'কেনাকাটা',
        loans: 'নগদ ধার ও ফেরত টাকা',
        paid: 'আপনি দিয়েছেন',
        adjusted: 'মাল ফেরত ও ছাড়',
        closing: '{{day}} তারিখে বাকি',
        closingAdvance: '{{day}} তারিখে অগ্রিম',
        addedSince: 'তারপর যোগ হয়েছে',
        paidSince: 'তারপর দিয়েছেন',
        adjustedSince: 'তারপর মাল ফেরত ও ছাড়',
      },
      items: {
        credit: 'কেনা',
        payment: 'জমা',
        loan: 'নগদ ধার',
        refund: 'টাকা ফেরত',
        discount: 'ছাড়',
        return: 'মাল ফেরত',
        write_off: 'মকুব',
        opening: 'শুরুর বাকি',
      },
    },
  },
};
