import type { Resource } from '../../../server/src/shared/locales';

export const cancellation = {
  en: {
    question: 'Cancel this booking?',
    confirm: 'Yes, cancel booking',
    keep: 'Keep booking',
    done: 'Booking cancelled',
    nothingPaid: 'Nothing has been paid, and the seats are released at once.',
    paidSoFar: 'Paid so far',
    fee: 'Cancellation fee ({{percent}}%)',
    cappedFee: 'Cancellation fee ({{percent}}%, up to what is paid)',
    spentRewards: 'Rewards from this booking, already spent',
    rewardReversal:
      '{{amount}} of rewards from this booking will leave the wallet.',
    nothingMoreOwed:
      'Nothing more is owed, and the seats are released at once.',
    termsTitle: 'If you cancel',
    byDate: 'By {{date}}',
    untilStart: 'Until the trip starts',
    noFee: 'No fee',
    windowFee: '{{percent}}% fee ({{amount}})',
    amountBack: '{{amount}} back',
    noRefund: 'No refund',
    termsNote:
      'The fee comes out of what you have paid. You never owe more after cancelling.',
  },
  hi: {
    question: 'यह बुकिंग रद्द करें?',
    confirm: 'हाँ, बुकिंग रद्द करें',
    keep: 'बुकिंग रहने दें',
    done: 'बुकिंग रद्द हो गई',
    nothingPaid: 'कोई भुगतान नहीं हुआ है, और सीटें तुरंत छोड़ दी जाएँगी।',
    paidSoFar: 'अब तक जमा',
    fee: 'रद्द करने का शुल्क ({{percent}}%)',
    cappedFee: 'रद्द करने का शुल्क ({{percent}}%, जमा रकम से ज़्यादा नहीं)',
    spentRewards: 'इस बुकिंग के इनाम, जो खर्च हो चुके हैं',
    rewardReversal: 'इस बुकिंग के {{amount}} के इनाम वॉलेट से हट जाएँगे।',
    nothingMoreOwed: 'आगे कुछ नहीं देना होगा, और सीटें तुरंत छोड़ दी जाएँगी।',
    termsTitle: 'रद्द करने पर',
    byDate: '{{date}} तक',
    untilStart: 'यात्रा शुरू होने तक',
    noFee: 'कोई शुल्क नहीं',
    windowFee: '{{percent}}% शुल्क ({{amount}})',
    amountBack: '{{amount}} वापस',
    noRefund: 'कोई रिफ़ंड नहीं',
    termsNote:
      'शुल्क आपकी जमा रकम में से कटता है। रद्द करने के बाद आपको और कुछ नहीं देना होता।',
  },
} as const satisfies Resource;
