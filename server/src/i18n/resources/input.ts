import type { Resource } from '../../shared/locales.ts';

export const input = {
  en: {
    required: 'This is required.',
    invalid: 'This is not a valid value.',
  },
  hi: {
    required: 'यह भरना ज़रूरी है।',
    invalid: 'यह सही नहीं है।',
  },
} as const satisfies Resource;
