import type { Resource } from '../../shared/locales.ts';

export const reviews = {
  en: {
    ownReview: "You can't do this with your own review.",
    obsceneWords: "We can't publish {{words}}. Please reword your review.",
    tripNotCompleted: 'You can write a review once your trip is completed.',
    duplicate: "You've already reviewed this trip.",
    replyPushTitle: 'We replied to your review',
    minLength: 'Write at least {{limit}} characters.',
  },
  hi: {
    ownReview: 'अपने ही रिव्यू पर आप यह नहीं कर सकते।',
    obsceneWords: 'हम {{words}} नहीं छाप सकते। अपना रिव्यू दूसरे शब्दों में लिखें।',
    tripNotCompleted: 'यात्रा पूरी होने के बाद आप रिव्यू लिख सकते हैं।',
    duplicate: 'आप इस यात्रा का रिव्यू लिख चुके हैं।',
    replyPushTitle: 'हमने आपके रिव्यू का जवाब दिया है',
    minLength: 'कम से कम {{limit}} अक्षर लिखें।',
  },
} as const satisfies Resource;
