import type { Resource } from '../../shared/locales.ts';

export const paymentPages = {
  en: {
    checkoutTitle: 'Secure payment',
    checkoutLoadError:
      "We couldn't open the payment window. No money was taken. Check your connection and try again.",
    needsJavaScript: 'Turn on JavaScript in your browser to pay.',
    tryAgain: 'Try again',
    pay: 'Pay {{amount}}',
    leave: 'Leave without paying',
    invalidSignature:
      "We couldn't verify this result. If you paid, your booking updates within a few minutes.",
    receivedSoFar: '{{amount}} received so far. Thank you.',
    heldUntil: 'Seats held until {{time}} IST',
    yourName: 'Your name',
    methods: 'Pay by UPI or card.',
    splitRefundNote:
      'If time runs out, everyone who paid gets their money back.',
    noAppNeeded: "You don't need the app.",
    advance: 'Advance',
    balance: 'Balance',
    yourShare: 'Your share',
    partOfDue: 'Part of the {{amount}} that is due',
    collected: '{{paid}} of the {{advance}} advance collected',
    attemptFailed: "That payment didn't go through. You can try again.",
    cancelledTitle: 'This booking was cancelled',
    cancelledMessage:
      'There is nothing to pay for {{title}}. Any refund of an online payment goes back to the account that paid.',
    expiredTitle: 'This link has expired',
    expiredMessage:
      'The seats on {{title}} are no longer held. Anyone who paid gets their money back in 5 to 7 working days.',
    sharePaidTitle: 'Your share is paid',
    sharePaidMessage: 'Thank you. We received your {{amount}} for {{title}}.',
    shareExpiredTitle: 'This share is no longer needed',
    shareExpiredMessage:
      'The advance for {{title}} was paid or split another way. If you paid here, you get your money back.',
    fullyPaidTitle: 'Fully paid',
    fullyPaidMessage: 'Thank you. Nothing more is due for {{title}}.',
    linkPaidTitle: 'This link is paid',
    linkPaidMessage:
      'Thank you. We received this payment for {{title}}. {{amount}} is still due on the booking.',
    receivedTitle: 'Payment received',
    receivedMessage: 'Go back to the app to see your booking.',
    failedTitle: "Payment didn't go through",
    failedMessage: 'Go back to the app to try again or pay another way.',
    voidedTitle: 'Payment removed',
    voidedMessage: 'Our team recorded this payment by mistake.',
    unfinishedTitle: 'Payment not finished',
    unfinishedMessage:
      'If you have paid, the app shows it as soon as your bank confirms.',
    unfinishedLinkMessage:
      "If money has left your account, don't pay again. Reload this page in a minute, when your bank has confirmed.",
    notPaidYet: "I haven't paid yet",
    returnedTitle: 'Your {{amount}} is coming back',
    returnedMessage:
      'We received your payment, but the booking no longer needs this amount. It returns to your account in 5 to 7 working days.',
    backToApp: 'Back to the app',
  },
  hi: {
    checkoutTitle: 'सुरक्षित भुगतान',
    checkoutLoadError:
      'भुगतान की विंडो नहीं खुल पाई। कोई पैसा नहीं कटा है। इंटरनेट जाँचकर फिर से कोशिश करें।',
    needsJavaScript: 'भुगतान करने के लिए ब्राउज़र में JavaScript चालू करें।',
    tryAgain: 'फिर से कोशिश करें',
    pay: '{{amount}} का भुगतान करें',
    leave: 'बिना भुगतान किए लौटें',
    invalidSignature:
      'हम इस नतीजे की पुष्टि नहीं कर पाए। अगर आपने भुगतान किया है, तो बुकिंग कुछ मिनट में अपडेट हो जाएगी।',
    receivedSoFar: 'अब तक {{amount}} मिल चुके हैं। धन्यवाद।',
    heldUntil: 'सीटें {{time}} (भारतीय समय) तक होल्ड पर हैं',
    yourName: 'आपका नाम',
    methods: 'UPI या कार्ड से भुगतान करें।',
    splitRefundNote:
      'समय खत्म होने पर भुगतान करने वाले सभी लोगों को पैसे वापस मिल जाएँगे।',
    noAppNeeded: 'ऐप की ज़रूरत नहीं है।',
    advance: 'एडवांस',
    balance: 'बाकी रकम',
    yourShare: 'आपका हिस्सा',
    partOfDue: 'बाकी {{amount}} का एक हिस्सा',
    collected: '{{advance}} के एडवांस में से {{paid}} जमा हुए',
    attemptFailed: 'वह भुगतान नहीं हो पाया। आप फिर से कोशिश कर सकते हैं।',
    cancelledTitle: 'यह बुकिंग रद्द हो चुकी है',
    cancelledMessage:
      '{{title}} के लिए कुछ नहीं देना है। ऑनलाइन भुगतान का कोई रिफ़ंड बनता है, तो वह उसी खाते में जाएगा जिससे भुगतान हुआ था।',
    expiredTitle: 'इस लिंक का समय खत्म हो गया है',
    expiredMessage:
      '{{title}} की सीटें अब होल्ड पर नहीं हैं। जिन्होंने भुगतान किया है, उन्हें 5 से 7 कामकाजी दिनों में पैसे वापस मिल जाएँगे।',
    sharePaidTitle: 'आपके हिस्से का भुगतान हो गया',
    sharePaidMessage: 'धन्यवाद। {{title}} के लिए आपके {{amount}} हमें मिल गए हैं।',
    shareExpiredTitle: 'अब इस हिस्से की ज़रूरत नहीं है',
    shareExpiredMessage:
      '{{title}} का एडवांस किसी और तरीके से दिया या बाँटा गया है। अगर आपने यहाँ भुगतान किया है, तो पैसे वापस मिल जाएँगे।',
    fullyPaidTitle: 'पूरा भुगतान हो गया',
    fullyPaidMessage: 'धन्यवाद। {{title}} के लिए अब कुछ बाकी नहीं है।',
    linkPaidTitle: 'इस लिंक का भुगतान हो गया',
    linkPaidMessage:
      'धन्यवाद। {{title}} का यह भुगतान हमें मिल गया है। बुकिंग पर अभी {{amount}} बाकी हैं।',
    receivedTitle: 'भुगतान मिल गया',
    receivedMessage: 'अपनी बुकिंग देखने के लिए ऐप पर लौटें।',
    failedTitle: 'भुगतान नहीं हो पाया',
    failedMessage: 'फिर से कोशिश करने या दूसरे तरीके से भुगतान करने के लिए ऐप पर लौटें।',
    voidedTitle: 'भुगतान हटा दिया गया',
    voidedMessage: 'हमारी टीम ने यह भुगतान गलती से दर्ज किया था।',
    unfinishedTitle: 'भुगतान पूरा नहीं हुआ',
    unfinishedMessage:
      'अगर आपने भुगतान कर दिया है, तो बैंक की पुष्टि होते ही वह ऐप में दिखेगा।',
    unfinishedLinkMessage:
      'अगर खाते से पैसे कट गए हैं, तो दोबारा भुगतान न करें। एक मिनट बाद, बैंक की पुष्टि होने पर यह पेज फिर से खोलें।',
    notPaidYet: 'मैंने अभी भुगतान नहीं किया है',
    returnedTitle: 'आपके {{amount}} वापस आ रहे हैं',
    returnedMessage:
      'आपका भुगतान मिल गया, लेकिन बुकिंग के लिए अब इस रकम की ज़रूरत नहीं है। यह 5 से 7 कामकाजी दिनों में आपके खाते में लौट आएगी।',
    backToApp: 'ऐप पर लौटें',
  },
} as const satisfies Resource;
