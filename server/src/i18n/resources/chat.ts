import type { Resource } from '../../shared/locales.ts';

export const chat = {
  en: {
    pushTitle: 'New message from support',
    textRequired: 'Write a message.',
  },
  hi: {
    pushTitle: 'सहायता टीम का नया संदेश',
    textRequired: 'संदेश लिखें।',
  },
} as const satisfies Resource;
