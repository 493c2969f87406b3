import type { Resource } from '../../shared/locales.ts';

export const accounts = {
  en: {
    openBalance:
      'Booking {{code}} has an open balance of {{amount}}. Pay it or cancel the booking before deleting the account.',
    deletionPushTitle: 'Your account will be deleted in {{dayCount}} days',
    deletionPushBody:
      'To keep it, withdraw the request in your profile or write to us.',
    deletionPending:
      'Your account is due to be deleted. Keep it, from your profile, to book again.',
    authorizedTitle: 'One last step',
    authorizedMessage: 'Go back to the app to finish signing in.',
    unauthorizedTitle: "Sign-in didn't finish",
    unauthorizedMessage: 'You can try again in the app.',
    backToApp: 'Back to the app',
    providerUnavailable:
      "We couldn't check your sign-in just now. Please try again.",
    identityRejected: "We couldn't verify that account. Please sign in again.",
    referralCodeInvalid:
      "That referral code isn't valid. Check it, or leave it empty.",
    nameLabel: 'Full name',
    phoneLabel: 'Mobile number',
  },
  hi: {
    openBalance:
      'बुकिंग {{code}} पर {{amount}} बाकी है। अकाउंट डिलीट करने से पहले इसे चुकाएँ या बुकिंग रद्द करें।',
    deletionPushTitle: 'आपका अकाउंट {{dayCount}} दिन में डिलीट हो जाएगा',
    deletionPushBody: 'इसे रखना हो तो प्रोफ़ाइल में अनुरोध वापस लें या हमें लिखें।',
    deletionPending:
      'आपका अकाउंट डिलीट होने वाला है। फिर से बुक करने के लिए प्रोफ़ाइल में जाकर अनुरोध वापस लें।',
    authorizedTitle: 'बस आखिरी कदम',
    authorizedMessage: 'साइन इन पूरा करने के लिए ऐप पर लौटें।',
    unauthorizedTitle: 'साइन इन पूरा नहीं हुआ',
    unauthorizedMessage: 'आप ऐप में फिर से कोशिश कर सकते हैं।',
    backToApp: 'ऐप पर लौटें',
    providerUnavailable: 'हम अभी आपका साइन इन जाँच नहीं पाए। फिर से कोशिश करें।',
    identityRejected: 'हम उस अकाउंट की पुष्टि नहीं कर पाए। फिर से साइन इन करें।',
    referralCodeInvalid: 'यह रेफ़रल कोड सही नहीं है। इसे जाँचें, या खाली छोड़ दें।',
    nameLabel: 'पूरा नाम',
    phoneLabel: 'मोबाइल नंबर',
  },
} as const satisfies Resource;
