import type { Resource } from '../../shared/locales.ts';

export const errors = {
  en: {
    accountErased: 'Your account has been deleted.',
    busy: "We're busy just now. Please try again.",
    tooLarge: 'That is too large to send.',
    unreadable: "We couldn't read that request.",
    internal: 'Something went wrong on our side. Please try again.',
    invalidInput: 'Check what you entered.',
    signIn: 'Please sign in to continue.',
    staffOnly: 'Only staff can do this.',
    rateLimited: 'Too many attempts. Wait a minute and try again.',
    idempotencyKeyReused:
      'Your earlier attempt was saved, with other details. Check it before you try again.',
    emptyValue: 'empty',
    editConflict: 'Another change was saved while you were editing:',
    editConflictAdvice: 'Save again to replace it with yours.',
    fieldConflict: 'Someone else has changed this.',
  },
  hi: {
    accountErased: 'आपका अकाउंट डिलीट हो चुका है।',
    busy: 'हमारा सर्वर अभी व्यस्त है। फिर से कोशिश करें।',
    tooLarge: 'यह भेजने के लिए बहुत बड़ा है।',
    unreadable: 'हम यह अनुरोध पढ़ नहीं पाए।',
    internal: 'हमारी तरफ़ से कुछ गड़बड़ हो गई। फिर से कोशिश करें।',
    invalidInput: 'आपने जो भरा है, उसे जाँच लें।',
    signIn: 'आगे बढ़ने के लिए साइन इन करें।',
    staffOnly: 'यह सिर्फ़ स्टाफ़ कर सकता है।',
    rateLimited: 'बहुत बार कोशिश हो चुकी है। एक मिनट रुककर फिर कोशिश करें।',
    idempotencyKeyReused:
      'आपकी पिछली कोशिश दूसरी जानकारी के साथ सेव हो चुकी है। दोबारा कोशिश करने से पहले उसे देख लें।',
    emptyValue: 'खाली',
    editConflict: 'आपके बदलाव करते समय एक और बदलाव सेव हुआ है:',
    editConflictAdvice: 'उसकी जगह अपना बदलाव रखने के लिए फिर से सेव करें।',
    fieldConflict: 'इसे किसी और ने बदल दिया है।',
  },
} as const satisfies Resource;
