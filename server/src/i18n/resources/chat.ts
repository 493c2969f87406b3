import type { Resource } from '../../shared/locales.ts';

export const chat = {
  en: {
    pushTitle: 'New message from support',
    textRequired: 'Write a message.',
  },
  hi: {
    pushTitle: 'सपोर्ट का नया मैसेज',
    textRequired: 'मैसेज लिखें।',
  },
} as const satisfies Resource;
