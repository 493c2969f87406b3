import type { Resource } from '../../shared/locales.ts';

export const rewards = {
  en: {
    alreadyCheckedIn: "You've already checked in today. Come back tomorrow.",
    referralPushTitle: 'Referral reward',
    referralPushBody: '{{amount}} is in your wallet.',
  },
  hi: {
    alreadyCheckedIn: 'आप आज चेक-इन कर चुके हैं। कल फिर आइए।',
    referralPushTitle: 'रेफ़रल इनाम',
    referralPushBody: '{{amount}} आपके वॉलेट में आ गए हैं।',
  },
} as const satisfies Resource;
