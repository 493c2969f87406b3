import type { Resource } from '../../shared/locales.ts';

export const quotations = {
  en: {
    pushTitle: 'Your quotation is ready',
    pushBody: 'See your options for {{title}}.',
  },
  hi: {
    pushTitle: 'आपका कोटेशन तैयार है',
    pushBody: '{{title}} के लिए अपने विकल्प देखें।',
  },
} as const satisfies Resource;
