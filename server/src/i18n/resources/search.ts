import type { Resource } from '../../shared/locales.ts';

export const search = {
  en: {
    category: 'Choose a category.',
    budget: 'Enter a budget between ₹1,000 and ₹10,00,000.',
    dayCount: 'Enter a number of days from 1 to 365.',
    priceOrder: "The highest price can't be below the lowest.",
    lengthOrder: "The longest trip can't be shorter than the shortest.",
    dateOrder: "The last date can't be before the first.",
  },
  hi: {
    category: 'श्रेणी चुनें।',
    budget: '₹1,000 से ₹10,00,000 के बीच बजट डालें।',
    dayCount: '1 से 365 तक दिन डालें।',
    priceOrder: 'सबसे ज़्यादा कीमत, सबसे कम कीमत से कम नहीं हो सकती।',
    lengthOrder: 'सबसे लंबी यात्रा, सबसे छोटी से छोटी नहीं हो सकती।',
    dateOrder: 'आखिरी तारीख पहली तारीख से पहले नहीं हो सकती।',
  },
} as const satisfies Resource;
