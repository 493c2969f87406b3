import type { Resource } from '../../../server/src/shared/locales';

export const map = {
  en: {
    open: 'Map',
    title: 'Places to see',
    allDestinations: 'All destinations',
    noPackages:
      'No trips visit {{name}} yet. Try another place, or check back soon.',
    showMore: 'Show more trips',
    pinLabel: '{{name}} pin',
    hint: 'Tap a pin for its highlights and trips.',
  },
  hi: {
    open: 'नक्शा',
    title: 'घूमने की जगहें',
    allDestinations: 'सभी जगहें',
    noPackages:
      'अभी कोई यात्रा {{name}} नहीं जाती। कोई और जगह देखें, या कुछ दिन बाद फिर आएँ।',
    showMore: 'और यात्राएँ दिखाएँ',
    pinLabel: '{{name}} का पिन',
    hint: 'खास बातें और यात्राएँ देखने के लिए पिन पर टैप करें।',
  },
} as const satisfies Resource;
