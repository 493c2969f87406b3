import type { Resource } from '../../shared/locales.ts';

export const checklists = {
  en: {
    unknownItem: "This item isn't on the trip's list any more.",
    unknownTraveller: "This traveller isn't on the booking any more.",
  },
  hi: {
    unknownItem: 'यह चीज़ अब यात्रा की सूची में नहीं है।',
    unknownTraveller: 'यह यात्री अब इस बुकिंग में नहीं है।',
  },
} as const satisfies Resource;
