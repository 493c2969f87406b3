import type { Resource } from '../../shared/locales.ts';

export const tax = {
  en: {
    nameRequired: 'Enter the name for the invoice.',
    stateRequired: 'Choose a state.',
    gstinInvalid: "That GSTIN isn't valid. Check its 15 characters.",
    gstinOfOtherState: 'This GSTIN belongs to another state.',
    invoiceIssued:
      'The invoice has been issued. Chat with us to correct its details.',
  },
  hi: {
    nameRequired: 'इनवॉइस के लिए नाम लिखें।',
    stateRequired: 'राज्य चुनें।',
    gstinInvalid: 'यह GSTIN सही नहीं है। इसके 15 अक्षर जाँच लें।',
    gstinOfOtherState: 'यह GSTIN किसी दूसरे राज्य का है।',
    invoiceIssued:
      'इनवॉइस जारी हो चुका है। इसकी जानकारी ठीक कराने के लिए हमसे चैट करें।',
  },
} as const satisfies Resource;
