import { MAX_ENQUIRY_PARTY_SIZE } from '../../shared/enquiryRules.ts';
import type { Resource } from '../../shared/locales.ts';

export const enquiries = {
  en: {
    partySize: `Enter 1 to ${MAX_ENQUIRY_PARTY_SIZE} travellers.`,
    needsAdult: 'At least one traveller must be an adult.',
    packageMissing: 'This package no longer exists.',
    pastDate: 'Choose a date that is still to come.',
    dailyLimit:
      'We already have several requests from this number today, and will reply to them soon.',
  },
  hi: {
    partySize: `1 से ${MAX_ENQUIRY_PARTY_SIZE} यात्री लिखें।`,
    needsAdult: 'कम से कम एक यात्री वयस्क होना चाहिए।',
    packageMissing: 'यह पैकेज अब उपलब्ध नहीं है।',
    pastDate: 'आने वाली कोई तारीख चुनें।',
    dailyLimit: 'इस नंबर से आज हमें कई अनुरोध मिल चुके हैं। हम जल्द ही जवाब देंगे।',
  },
} as const satisfies Resource;
