import type { Resource } from '../../../server/src/shared/locales';

export const quotations = {
  en: {
    title: 'Your quotations',
    options_one: '{{price}} in all',
    options_other: '{{count}} options from {{price}}',
    validUntil: 'Valid until {{date}}',
    emptyTitle: 'No open quotations',
    emptyMessage:
      'One that you have booked is with your trips. For one that has expired, chat with us.',
    seeTrips: 'See my trips',
  },
  hi: {
    title: 'आपके कोटेशन',
    options_one: 'कुल {{price}}',
    options_other: '{{count}} विकल्प, {{price}} से शुरू',
    validUntil: '{{date}} तक मान्य',
    emptyTitle: 'अभी कोई कोटेशन नहीं है',
    emptyMessage:
      'बुक किया हुआ कोटेशन आपकी यात्राओं में मिलेगा। समय खत्म हो गया हो, तो हमसे चैट करें।',
    seeTrips: 'मेरी यात्राएँ देखें',
  },
} as const satisfies Resource;
