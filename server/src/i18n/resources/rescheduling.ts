import type { Resource } from '../../shared/locales.ts';

export const rescheduling = {
  en: {
    pushTitle: 'Your trip has new dates',
    pushBody: '{{packageTitle}} now starts on {{date}}.',
    otherPackage: 'A booking can move only to another date of the same trip.',
    noClosure:
      'No closure affects this trip. Chat with us to change its dates.',
    tripStarted: "A trip that has started can't be moved.",
    bookingEnded: "This booking has ended, so it can't be moved.",
  },
  hi: {
    pushTitle: 'आपकी यात्रा की तारीखें बदली हैं',
    pushBody: '{{packageTitle}} अब {{date}} को शुरू होगी।',
    otherPackage: 'बुकिंग इसी यात्रा की किसी दूसरी तारीख पर ही बदली जा सकती है।',
    noClosure: 'इस यात्रा की कोई जगह बंद नहीं है। तारीख बदलने के लिए हमसे चैट करें।',
    tripStarted: 'शुरू हो चुकी यात्रा की तारीख नहीं बदल सकती।',
    bookingEnded: 'यह बुकिंग खत्म हो चुकी है, इसलिए इसकी तारीख नहीं बदल सकती।',
  },
} as const satisfies Resource;
