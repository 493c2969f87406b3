import type { Resource } from '../../../server/src/shared/locales';

export const rewards = {
  en: {
    checkIn: 'Check in',
    checkedIn: 'Checked in',
    checkInDone: 'Day {{streakCount}} done. See you tomorrow.',
    checkInRewarded: 'Day {{streakCount}}! {{amount}} is in your wallet.',
    streakTitle: '{{streakCount}}-day streak',
    streakStartTitle: 'Start a streak',
    streakGuestHint: 'Visit daily to earn rewards',
    streakStartHint: '{{dayCount}} days in a row earn {{amount}}',
    streakRemainingHint_one: '{{count}} more day to earn {{amount}}',
    streakRemainingHint_other: '{{count}} more days to earn {{amount}}',
    streakEarnedHint: '{{amount}} earned. Keep it going',
    streakCardLabel: '{{title}}. {{hint}}. Open rewards',
  },
  hi: {
    checkIn: 'चेक-इन करें',
    checkedIn: 'चेक-इन हो गया',
    checkInDone: 'दिन {{streakCount}} पूरा हुआ। कल मिलते हैं।',
    checkInRewarded: 'दिन {{streakCount}}! {{amount}} आपके वॉलेट में आ गए।',
    streakTitle: 'लगातार {{streakCount}} दिन',
    streakStartTitle: 'रोज़ चेक-इन करें',
    streakGuestHint: 'रोज़ आएँ और इनाम पाएँ',
    streakStartHint: 'लगातार {{dayCount}} दिन पर {{amount}} पाएँ',
    streakRemainingHint_one: '{{amount}} पाने में {{count}} दिन बाकी है',
    streakRemainingHint_other: '{{amount}} पाने में {{count}} दिन बाकी हैं',
    streakEarnedHint: '{{amount}} मिल गए। ऐसे ही आते रहिए',
    streakCardLabel: '{{title}}। {{hint}}। इनाम खोलें',
  },
} as const satisfies Resource;
