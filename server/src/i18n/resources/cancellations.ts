import type { Resource } from '../../shared/locales.ts';

export const cancellations = {
  en: {
    refundChanged: 'The refund is now {{amount}}. Check it before you go on.',
    refundChangedBeforeCancel:
      'The refund is now {{amount}}. Check it before you cancel.',
    alreadyCancelled: 'This booking is already cancelled.',
    alreadyExpired: 'This booking is already expired.',
    tripStarted: "A trip that has started can't be cancelled.",
    refundIssuedTitle: 'Refund on its way',
    refundIssuedBody: "We're returning {{amount}} for {{packageTitle}}.",
    refundSentTitle: 'Refund sent',
    refundSentBody: 'We have returned {{amount}} for {{packageTitle}}.',
  },
  hi: {
    refundChanged: 'रिफ़ंड अब {{amount}} है। आगे बढ़ने से पहले इसे देख लें।',
    refundChangedBeforeCancel: 'रिफ़ंड अब {{amount}} है। रद्द करने से पहले इसे देख लें।',
    alreadyCancelled: 'यह बुकिंग पहले ही रद्द हो चुकी है।',
    alreadyExpired: 'इस बुकिंग का समय पहले ही खत्म हो चुका है।',
    tripStarted: 'शुरू हो चुकी यात्रा रद्द नहीं की जा सकती।',
    refundIssuedTitle: 'रिफ़ंड भेजा जा रहा है',
    refundIssuedBody: 'हम {{packageTitle}} के {{amount}} लौटा रहे हैं।',
    refundSentTitle: 'रिफ़ंड भेज दिया गया',
    refundSentBody: 'हमने {{packageTitle}} के {{amount}} लौटा दिए हैं।',
  },
} as const satisfies Resource;
