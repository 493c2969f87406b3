import type { Resource } from '../../shared/locales.ts';

export const payments = {
  en: {
    bookingCancelled: 'This booking was cancelled, so there is nothing to pay.',
    holdEnded: 'The seat hold has ended. Please book again.',
    fullyPaid: 'This booking is fully paid.',
    shareClosed: 'This share no longer needs to be paid.',
    advanceIndivisible: 'The advance of {{amount}} is paid in one go.',
    linkPaid: 'This link has already been paid.',
    attemptLimit:
      'This booking has had too many payment attempts. Try again in {{minuteCount}} minutes, or contact us.',
    walletForAdvance:
      'Your wallet can pay part of a balance, but not an advance.',
    walletLimit: 'Your wallet can pay up to {{amount}} of this balance.',
    gatewayUnavailable:
      "The payment service isn't answering. No money was taken. Please try again.",
    walletBalance: 'Your wallet holds only {{amount}}.',
    advanceChanged:
      'A payment or a change has just reached this booking. The advance to pay is now {{amount}}.',
    balanceChanged:
      'A payment or a change has just reached this booking. The balance to pay is now {{amount}}.',
    shareCount:
      'Split the advance between {{minCount}} and {{maxCount}} people.',
    minShare: 'A share is at least ₹1.',
    duplicateShare: 'This number already has a share.',
    splitClosed: 'Only the advance can be split, and it is already paid.',
    sharesFixed: "Someone has already paid, so the shares can't be changed.",
    shareSum: 'The shares add up to {{sum}}, but the advance is {{advance}}.',
    correctionPushTitle: 'Payment record corrected',
    voidPushBody:
      'We removed {{amount}} that we had recorded by mistake for {{packageTitle}}.',
    correctionPushBody:
      'We corrected a payment for {{packageTitle}} from {{oldAmount}} to {{newAmount}}.',
    method: 'Choose UPI, card or EMI.',
    emiMonths: 'Choose EMI to pay in instalments on a card.',
    minAmount: 'Enter at least ₹1.',
    upiLimit: 'UPI is for payments up to {{amount}}',
    emiMinimum: 'EMI is for payments of {{amount}} or more',
  },
  hi: {
    bookingCancelled: 'यह बुकिंग रद्द हो चुकी है, इसलिए कुछ नहीं देना है।',
    holdEnded: 'सीटों का होल्ड खत्म हो गया। फिर से बुक करें।',
    fullyPaid: 'इस बुकिंग का पूरा भुगतान हो चुका है।',
    shareClosed: 'अब यह हिस्सा देने की ज़रूरत नहीं है।',
    advanceIndivisible: '{{amount}} का एडवांस एक बार में देना होगा।',
    linkPaid: 'इस लिंक का भुगतान हो चुका है।',
    attemptLimit:
      'इस बुकिंग पर भुगतान की बहुत कोशिशें हो चुकी हैं। {{minuteCount}} मिनट बाद कोशिश करें, या हमसे संपर्क करें।',
    walletForAdvance: 'वॉलेट से बाकी रकम का कुछ हिस्सा दिया जा सकता है, एडवांस नहीं।',
    walletLimit: 'इस बाकी रकम में से {{amount}} तक वॉलेट से दिया जा सकता है।',
    gatewayUnavailable:
      'भुगतान सेवा जवाब नहीं दे रही। कोई पैसा नहीं कटा है। फिर से कोशिश करें।',
    walletBalance: 'आपके वॉलेट में सिर्फ़ {{amount}} हैं।',
    advanceChanged:
      'इस बुकिंग पर अभी कोई भुगतान या बदलाव हुआ है। अब {{amount}} एडवांस देना है।',
    balanceChanged:
      'इस बुकिंग पर अभी कोई भुगतान या बदलाव हुआ है। अब बाकी रकम {{amount}} है।',
    shareCount: 'एडवांस को {{minCount}} से {{maxCount}} लोगों में बाँटें।',
    minShare: 'हर हिस्सा कम से कम ₹1 होना चाहिए।',
    duplicateShare: 'इस नंबर का हिस्सा पहले से है।',
    splitClosed: 'सिर्फ़ एडवांस बाँटा जा सकता है, और वह दिया जा चुका है।',
    sharesFixed: 'किसी ने अपना हिस्सा दे दिया है, इसलिए हिस्से अब नहीं बदल सकते।',
    shareSum: 'हिस्सों का जोड़ {{sum}} है, जबकि एडवांस {{advance}} है।',
    correctionPushTitle: 'भुगतान का रिकॉर्ड सुधारा गया',
    voidPushBody:
      '{{packageTitle}} के लिए गलती से दर्ज हुए {{amount}} हमने रिकॉर्ड से हटा दिए हैं।',
    correctionPushBody:
      'हमने {{packageTitle}} का एक भुगतान {{oldAmount}} से सुधारकर {{newAmount}} कर दिया है।',
    method: 'UPI, कार्ड या EMI चुनें।',
    emiMonths: 'कार्ड से किस्तों में देने के लिए EMI चुनें।',
    minAmount: 'कम से कम ₹1 डालें।',
    upiLimit: 'UPI से {{amount}} तक का भुगतान हो सकता है',
    emiMinimum: 'EMI {{amount}} या उससे ज़्यादा के भुगतान पर मिलती है',
  },
} as const satisfies Resource;
