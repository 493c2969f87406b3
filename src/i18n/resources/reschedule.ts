import type { Resource } from '../../../server/src/shared/locales';

export const reschedule = {
  en: {
    title: 'Choose another date',
    moved: 'Moved to {{date}}',
    moveTo: 'Move to {{date}}',
    seeOtherDates: 'See other dates',
    privateTrip: 'Private trip',
    noDatesTitle: 'No other date has room',
    noDatesMessage:
      'No open date of this trip has seats for the whole party. New dates appear here as they are added.',
    undo: 'Undo the move: back to {{date}}',
    undoTerms:
      'This undoes the last move. The booking gets back its earlier due date and cancellation fees.',
    samePrice: 'The price stays the same, and everything paid carries over.',
    newDueDate: 'Any balance is then due on {{date}}.',
    minimumFee:
      'Cancelling after the move costs at least {{percent}}% of the total.',
  },
  hi: {
    title: 'दूसरी तारीख चुनें',
    moved: 'नई तारीख: {{date}}',
    moveTo: 'तारीख {{date}} करें',
    seeOtherDates: 'दूसरी तारीखें देखें',
    privateTrip: 'प्राइवेट यात्रा',
    noDatesTitle: 'किसी और तारीख पर जगह नहीं है',
    noDatesMessage:
      'इस यात्रा की किसी खुली तारीख पर सभी यात्रियों के लिए सीटें नहीं हैं। नई तारीखें जुड़ने पर यहाँ दिखेंगी।',
    undo: 'बदलाव वापस लें: फिर से {{date}}',
    undoTerms:
      'इससे पिछला बदलाव वापस हो जाएगा। भुगतान की तारीख और रद्द करने का शुल्क पहले जैसे हो जाएँगे।',
    samePrice: 'कीमत वही रहेगी और अब तक का पूरा भुगतान जुड़ा रहेगा।',
    newDueDate: 'कोई रकम बाकी हो, तो वह {{date}} तक देनी होगी।',
    minimumFee:
      'तारीख बदलने के बाद रद्द करने पर कुल रकम का कम से कम {{percent}}% कटेगा।',
  },
} as const satisfies Resource;
