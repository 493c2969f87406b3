import type { Resource } from '../../shared/locales.ts';

export const bookings = {
  en: {
    planPushTitle: 'Your trip plan has changed',
    planPushBody:
      'We updated the plan for {{packageTitle}}. Your price stays the same.',
    minAge: 'This trip is for ages {{minAge}} and over.',
    maxAge: 'This trip is for ages {{maxAge}} and under.',
    ageRange: 'This trip is for ages {{minAge}} to {{maxAge}}.',
    ageRequired: "Enter this traveller's age.",
    countAsChild: 'Count this traveller as a child.',
    childAgeDiffers: 'The price is for a child of {{age}}.',
    ageCount: 'Enter one age for each traveller.',
    noDates: 'This trip has no dates to choose from right now.',
    openHoldLimit:
      'You already have {{limit}} unpaid bookings. Pay for one or cancel one first.',
    heldSeatLimit:
      'You can hold {{limit}} unpaid seats on one date. Pay for the ones that you hold, or cancel them, first.',
    endedHoldLimit:
      '{{limit}} of your bookings ended unpaid today. Try again tomorrow, or chat with us.',
    choiceWithdrawn:
      'The hotels or an extra that you chose are no longer offered. The total is now {{total}}.',
    priceChanged: 'The price has changed. The total is now {{total}}.',
    reminderTitle_one: 'Balance due tomorrow',
    reminderTitle_other: 'Balance due in {{count}} days',
    reminderBody: '{{amount}} is left to pay for {{packageTitle}}.',
    arrivalReminderTitle: 'Balance due on arrival',
    arrivalReminderBody:
      'Pay the remaining {{amount}} for {{packageTitle}} when you arrive on {{date}}, or in the app before then.',
    travellerCount: 'Choose 1 to {{limit}} travellers.',
    age: 'Enter an age in years.',
    nameCount: 'Enter a name for each traveller.',
    childAge:
      'Enter an age from 0 to {{maxAge}}. From {{adultAge}}, a traveller counts as an adult.',
    roomCount: 'Choose the number of rooms.',
    addOnId: 'Choose an extra from the list.',
    tierId: 'Choose hotels from the list.',
    advancePaidPushTitle: 'Advance received',
    confirmedPushTitle: 'Your trip is confirmed',
    onTripPushTitle: 'Your trip has started',
    completedPushTitle: 'Welcome back! How was your trip?',
    cancelledPushTitle: 'Booking cancelled',
    expiredPushTitle: 'Your seat hold has ended',
    statusChanged:
      'This booking has changed since you opened it. Check its stage and try again.',
    startDatePassed:
      "This trip's start date has passed. Chat with us to change or cancel it.",
    adultRequired: 'At least one traveller must be an adult.',
    tooFewRooms:
      'A room sleeps {{guestLimit}} at most, so this party needs {{minRoomCount}} rooms or more.',
    tooManyRooms: 'There are more rooms than travellers with a bed.',
    unknownAddOn: "This trip doesn't have that extra.",
    duplicateAddOn: '{{name}} is already chosen.',
    partyAddOnQuantity: '{{name}} is booked once for the whole party.',
    personAddOnQuantity:
      '{{name}} is chosen for more people than are travelling.',
    unknownTier: "This trip doesn't have those hotels. Choose from its list.",
  },
  hi: {
    planPushTitle: 'आपकी यात्रा का प्लान बदला है',
    planPushBody: 'हमने {{packageTitle}} का प्लान बदला है। आपकी कीमत वही रहेगी।',
    minAge: 'यह यात्रा {{minAge}} साल या उससे ज़्यादा उम्र वालों के लिए है।',
    maxAge: 'यह यात्रा {{maxAge}} साल या उससे कम उम्र वालों के लिए है।',
    ageRange: 'यह यात्रा {{minAge}} से {{maxAge}} साल की उम्र वालों के लिए है।',
    ageRequired: 'इस यात्री की उम्र डालें।',
    countAsChild: 'इस यात्री को बच्चों में गिनें।',
    childAgeDiffers: 'कीमत {{age}} साल के बच्चे के लिए है।',
    ageCount: 'हर यात्री की एक उम्र डालें।',
    noDates: 'इस यात्रा के लिए अभी कोई तारीख नहीं है।',
    openHoldLimit:
      'आपकी {{limit}} बुकिंग का भुगतान पहले से बाकी है। पहले किसी एक का भुगतान करें या उसे रद्द करें।',
    heldSeatLimit:
      'एक तारीख पर आप बिना भुगतान {{limit}} सीटें ही होल्ड कर सकते हैं। पहले होल्ड की हुई सीटों का भुगतान करें या उन्हें रद्द करें।',
    endedHoldLimit:
      'आज आपकी {{limit}} बुकिंग बिना भुगतान खत्म हो गईं। कल फिर कोशिश करें, या हमसे चैट करें।',
    choiceWithdrawn:
      'आपके चुने हुए होटल या कोई एक्स्ट्रा सेवा अब उपलब्ध नहीं है। कुल रकम अब {{total}} है।',
    priceChanged: 'कीमत बदल गई है। कुल रकम अब {{total}} है।',
    reminderTitle_one: 'बाकी रकम कल तक देनी है',
    reminderTitle_other: 'बाकी रकम {{count}} दिन में देनी है',
    reminderBody: '{{packageTitle}} के लिए {{amount}} देना बाकी है।',
    arrivalReminderTitle: 'बाकी रकम पहुँचने पर देनी है',
    arrivalReminderBody:
      '{{packageTitle}} के बाकी {{amount}} {{date}} को पहुँचने पर दें, या उससे पहले ऐप में भुगतान करें।',
    travellerCount: '1 से {{limit}} यात्री चुनें।',
    age: 'उम्र सालों में डालें।',
    nameCount: 'हर यात्री का नाम लिखें।',
    childAge:
      '0 से {{maxAge}} तक उम्र डालें। {{adultAge}} साल से यात्री वयस्क गिना जाता है।',
    roomCount: 'कमरों की संख्या चुनें।',
    addOnId: 'सूची से एक्स्ट्रा सेवा चुनें।',
    tierId: 'सूची से होटल चुनें।',
    advancePaidPushTitle: 'एडवांस मिल गया',
    confirmedPushTitle: 'आपकी यात्रा पक्की हो गई',
    onTripPushTitle: 'आपकी यात्रा शुरू हो गई',
    completedPushTitle: 'वापसी पर स्वागत है! यात्रा कैसी रही?',
    cancelledPushTitle: 'बुकिंग रद्द हो गई',
    expiredPushTitle: 'आपकी सीटों का होल्ड खत्म हो गया',
    statusChanged:
      'आपके खोलने के बाद यह बुकिंग बदल गई है। इसकी स्थिति देखकर फिर कोशिश करें।',
    startDatePassed:
      'इस यात्रा के शुरू होने की तारीख निकल चुकी है। बदलने या रद्द करने के लिए हमसे चैट करें।',
    adultRequired: 'कम से कम एक यात्री वयस्क होना चाहिए।',
    tooFewRooms:
      'एक कमरे में ज़्यादा से ज़्यादा {{guestLimit}} लोग रह सकते हैं, इसलिए कम से कम {{minRoomCount}} कमरे चाहिए।',
    tooManyRooms: 'कमरे, बेड लेने वाले यात्रियों से ज़्यादा हैं।',
    unknownAddOn: 'इस यात्रा में वह एक्स्ट्रा सेवा नहीं है।',
    duplicateAddOn: '{{name}} पहले से चुना हुआ है।',
    partyAddOnQuantity: '{{name}} सभी यात्रियों के लिए एक ही बार बुक होता है।',
    personAddOnQuantity:
      '{{name}} यात्रियों की संख्या से ज़्यादा लोगों के लिए चुना गया है।',
    unknownTier: 'इस यात्रा में वे होटल नहीं हैं। इसकी सूची से चुनें।',
  },
} as const satisfies Resource;
