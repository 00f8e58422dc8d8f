import type { MessageStrings } from './messageStrings';

export const te: MessageStrings = {
  common: {
    months: 'జనవరి ఫిబ్రవరి మార్చి ఏప్రిల్ మే జూన్ జులై ఆగస్టు సెప్టెంబర్ అక్టోబర్ నవంబర్ డిసెంబర్',
    shortMonths: 'జన ఫిబ్ర మార్చి ఏప్రి మే జూన్ జులై ఆగ సెప్టెం అక్టో నవం డిసెం',
  },
  bills: {
    numbered: 'బిల్లు {{number}}',
    referenced: 'రిఫరెన్స్ {{number}}',
  },
  dues: {
    daysLate_one: '{{count}} రోజు ఆలస్యం',
    daysLate_other: '{{count}} రోజులు ఆలస్యం',
  },
  messages: {
    templates: {
      bill: 'నమస్కారం {name},\n{shop} నుండి మీ {month} బిల్లు:\n{details}\nఇప్పుడు చెల్లించాల్సింది: {amount}\n{payment}\nధన్యవాదాలు!',
      gentle:
        'నమస్కారం {name},\n{shop} నుండి గుర్తు చేస్తున్నాము: మీ బాకీ {amount}.\n{details}\nవీలైనప్పుడు చెల్లించండి. ధన్యవాదాలు!\n{payment}',
      firm: '{name} గారికి,\n{shop} లో మీ ఖాతాలో {amount} ఇంకా బాకీ ఉంది.\n{details}\nదయచేసి ఆలస్యం చేయకుండా చెల్లించండి. ధన్యవాదాలు.\n{payment}',
    },
    payByUpi: 'UPI ద్వారా చెల్లించండి: {{upiId}}',
    taxId: 'పన్ను సంఖ్య',
    reminder: {
      coming: '{{amount}} చెల్లించడానికి గడువు {{day}}.',
      late: '{{amount}} చెల్లించే గడువు {{day}} న ముగిసింది.',
      lateOnSeveral: '{{amount}} గడువు దాటింది, అన్నిటికంటే పాత బిల్లు గడువు {{day}}.',
      bill: '{{day}} నాటి బిల్లు {{number}}: {{amount}}',
      otherBills: 'ఇతర బిల్లులు: {{amount}}',
      disputed: 'బాకీలో {{amount}} గురించి చర్చ జరుగుతోంది.',
    },
    entry: {
      events: {
        credit: '{{day}} న {{amount}} బాకీకి కలిపాము{{details}}.',
        payment: '{{day}} న {{amount}} అందింది{{details}}.',
        loan: '{{day}} న {{amount}} అప్పుగా ఇచ్చాము{{details}}.',
        refund: '{{day}} న {{amount}} తిరిగి ఇచ్చాము{{details}}.',
        discount: '{{day}} న {{amount}} తగ్గింపు ఇచ్చాము{{details}}.',
        return: '{{day}} న వాపసు చేసిన సరుకుకు {{amount}} తగ్గించాము{{details}}.',
        write_off: '{{day}} న {{amount}} మాఫీ చేశాము{{details}}.',
        opening: '{{day}} నాటికి పాత బాకీ {{amount}}{{details}}.',
        openingAdvance: '{{day}} నాటికి పాత అడ్వాన్స్ {{amount}}{{details}}.',
      },
      paidNow: '{{amount}} చెల్లించారు.',
      discount: '{{amount}} తగ్గింపు ఇచ్చాము.',
      owed: 'మీ బాకీ {{amount}}.',
      advance: 'మీ అడ్వాన్స్ {{amount}}.',
      settled: 'ఇక బాకీ ఏమీ లేదు.',
    },
    bill: {
      title: '{{month}} బిల్లు',
      payNow: 'ఇప్పుడు చెల్లించాల్సింది',
      payBy: 'దయచేసి {{day}} లోపు చెల్లించండి',
      rows: {
        previous: 'పాత బాకీ',
        previousAdvance: 'పాత అడ్వాన్స్',
        opening: 'ప్రారంభ బాకీ',
        purchases: 'కొనుగోళ్లు',
        loans: 'అప్పులు, తిరిగి ఇచ్చిన డబ్బు',
        paid: 'మీరు చెల్లించింది',
        adjusted: 'వాపసులు, తగ్గింపులు',
        closing: '{{day}} నాటికి బాకీ',
        closingAdvance: '{{day}} నాటికి అడ్వాన్స్',
        addedSince: 'ఆ తర్వాత కలిపింది',
        paidSince: 'ఆ తర్వాత చెల్లించింది',
        adjustedSince: 'ఆ తర్వాత వాపసులు, తగ్గింపులు',
      },
      items: {
        credit: 'కొనుగోలు',
        payment: 'చెల్లింపు',
        loan: 'అప్పు',
        refund: 'డబ్బు వాపసు',
        discount: 'తగ్గింపు',
        return: 'సరుకు వాపసు',
        write_off: 'మాఫీ',
        opening: 'ప్రారంభ బాకీ',
      },
    },
  },
};
