import type { Resource } from '../../../server/src/shared/locales';

export const claim = {
  en: {
    header: 'Add your trip',
    title: 'Keep your trip in the app',
    messageGuest: 'Sign in, and the trip from your link joins your account.',
    message:
      'The trip from your link joins {{email}}. It can be in one account only.',
    passBenefit: 'A trip pass that works without a signal',
    updatesBenefit: 'Live updates and payment reminders',
    chatBenefit: 'Chat with our team',
    add: 'Add to my trips',
    signInToAdd: 'Sign in to add it',
    added: 'Trip added',
    rejectedTitle: "We couldn't add this trip",
  },
  hi: {
    header: 'अपनी यात्रा जोड़ें',
    title: 'अपनी यात्रा ऐप में रखें',
    messageGuest: 'साइन इन करें, फिर लिंक वाली यात्रा आपके अकाउंट में जुड़ जाएगी।',
    message: 'लिंक वाली यात्रा {{email}} में जुड़ेगी। यह सिर्फ़ एक अकाउंट में रह सकती है।',
    passBenefit: 'बिना नेटवर्क के चलने वाला ट्रिप पास',
    updatesBenefit: 'लाइव अपडेट और भुगतान के रिमाइंडर',
    chatBenefit: 'हमारी टीम से चैट',
    add: 'मेरी यात्राओं में जोड़ें',
    signInToAdd: 'जोड़ने के लिए साइन इन करें',
    added: 'यात्रा जुड़ गई',
    rejectedTitle: 'यह यात्रा नहीं जुड़ पाई',
  },
} as const satisfies Resource;
