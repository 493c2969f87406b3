import type { Resource } from '../../shared/locales.ts';

export const changes = {
  en: {
    bookingEnded: "This booking has ended, so it can't be changed.",
    tripStarted: 'This trip has started. Chat with us to change it.',
    addOnRemoval: 'To take off an extra that is booked, chat with us.',
    addOnWithdrawn: 'An extra that you chose is no longer offered.',
    addOnsUnchanged: 'Your booking already has these extras.',
    pushTitle: 'Your booking has changed',
    termsOnArrival:
      'The advance is {{advance}}, and the balance is due on arrival.',
    termsByDate:
      'The advance is {{advance}}, and the balance is due by {{date}}.',
    termsPushTitle: 'Your payment terms have changed',
  },
  hi: {
    bookingEnded: 'यह बुकिंग खत्म हो चुकी है, इसलिए बदली नहीं जा सकती।',
    tripStarted: 'यह यात्रा शुरू हो चुकी है। बदलाव के लिए हमसे चैट करें।',
    addOnRemoval: 'बुक की हुई एक्स्ट्रा सेवा हटाने के लिए हमसे चैट करें।',
    addOnWithdrawn: 'आपकी चुनी हुई एक एक्स्ट्रा सेवा अब उपलब्ध नहीं है।',
    addOnsUnchanged: 'ये एक्स्ट्रा सेवाएँ आपकी बुकिंग में पहले से हैं।',
    pushTitle: 'आपकी बुकिंग में बदलाव हुआ है',
    termsOnArrival: 'एडवांस {{advance}} है, और बाकी रकम पहुँचने पर देनी है।',
    termsByDate: 'एडवांस {{advance}} है, और बाकी रकम {{date}} तक देनी है।',
    termsPushTitle: 'आपके भुगतान की शर्तें बदली हैं',
  },
} as const satisfies Resource;
