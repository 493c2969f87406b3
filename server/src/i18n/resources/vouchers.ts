import type { Resource } from '../../shared/locales.ts';

export const vouchers = {
  en: {
    updatedPushTitle: 'Your trip pass has been updated',
    updatedPushBody: 'Open it to save the latest details for {{title}}.',
    arrivalClosed: "This booking has ended, so its arrival can't be changed.",
  },
  hi: {
    updatedPushTitle: 'आपका ट्रिप पास अपडेट हुआ है',
    updatedPushBody: '{{title}} की नई जानकारी सेव करने के लिए इसे खोलें।',
    arrivalClosed:
      'यह बुकिंग खत्म हो चुकी है, इसलिए पहुँचने की जानकारी नहीं बदली जा सकती।',
  },
} as const satisfies Resource;
