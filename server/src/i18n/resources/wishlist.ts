import type { Resource } from '../../shared/locales.ts';

export const wishlist = {
  en: {
    itemLimit:
      'Your wishlist holds up to {{limit}} trips. Remove one to save this.',
  },
  hi: {
    itemLimit:
      'विशलिस्ट में {{limit}} यात्राएँ ही रह सकती हैं। इसे सेव करने के लिए कोई एक हटाएँ।',
  },
} as const satisfies Resource;
