import type { Resource } from '../../../server/src/shared/locales';

export const tripDetails = {
  en: {
    title: 'Your trip',
    travellers: 'Travellers',
    namesAndMore: '{{names}} and {{otherCount}} more',
    roomCount_one: '{{count}} room',
    roomCount_other: '{{count}} rooms',
    correctNames: 'Correct the names',
    namesHint:
      'Write each name as it is on the ID. To add or remove someone, chat with us.',
    leadTraveller: 'Lead traveller',
    travellerNumber: 'Traveller {{number}}',
    saveNames: 'Save names',
    namesSaved: 'Names saved',
    addExtra: 'Add an extra',
    alreadyBooked: 'Already booked: {{names}}',
    newTotal: 'New total',
    add: 'Add to my booking',
    addFor: 'Add for {{amount}}',
    addNote:
      'It is added to what is left to pay. To take it off later, chat with us.',
    added: 'Added to your booking',
    editNames: 'Correct names',
  },
  hi: {
    title: 'आपकी यात्रा',
    travellers: 'यात्री',
    namesAndMore: '{{names}} और {{otherCount}} अन्य',
    roomCount_one: '{{count}} कमरा',
    roomCount_other: '{{count}} कमरे',
    correctNames: 'नाम सुधारें',
    namesHint:
      'हर नाम वैसे ही लिखें जैसे पहचान पत्र पर है। किसी को जोड़ने या हटाने के लिए हमसे चैट करें।',
    leadTraveller: 'मुख्य यात्री',
    travellerNumber: 'यात्री {{number}}',
    saveNames: 'नाम सेव करें',
    namesSaved: 'नाम सेव हो गए',
    addExtra: 'एक्स्ट्रा सेवा जोड़ें',
    alreadyBooked: 'पहले से बुक: {{names}}',
    newTotal: 'नई कुल रकम',
    add: 'मेरी बुकिंग में जोड़ें',
    addFor: '{{amount}} में जोड़ें',
    addNote: 'यह आपकी बाकी रकम में जुड़ जाएगा। बाद में हटाने के लिए हमसे चैट करें।',
    added: 'आपकी बुकिंग में जुड़ गया',
    editNames: 'नाम सुधारें',
  },
} as const satisfies Resource;
