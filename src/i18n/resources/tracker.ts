import type { Resource } from '../../../server/src/shared/locales';

export const tracker = {
  en: {
    title: 'Your booking',
    back: 'Back',
    live: 'Live',
    chat: 'Chat',
    bookAgain: 'Book again',
    viewSplit: 'View the split',
    payAdvance: 'Pay advance',
    payBalance: 'Pay balance',
    cancelBooking: 'Cancel booking',
    closureQuestion: 'What would you like to do?',
    closureMessage:
      "This trip can't run as planned. Another date costs the same, and cancelling is free.",
    chooseAnotherDate: 'Choose another date',
    cancelWithoutFee: 'Cancel with no fee',
    balanceOverdue_one: 'Balance {{count}} day overdue',
    balanceOverdue_other: 'Balance {{count}} days overdue',
    balanceDueToday: 'Balance due today',
    balanceDueTomorrow: 'Balance due tomorrow',
    balanceDueInDays: 'Balance due in {{dayCount}} days',
    balanceReminder:
      'Please pay the remaining {{amount}}, or chat with us if you need more time.',
    balanceDueOnArrival: 'Balance due on arrival',
    arrivalReminder:
      'Pay the remaining {{amount}} when you arrive, or here before then.',
    holdMessage: 'Pay the advance before the timer ends to keep them.',
    holdAttemptMessage:
      'If you have just paid, this page updates as soon as your bank confirms. If not, pay the advance to keep them.',
    openHoldTitle: 'Your seats are held',
    openHoldMessage:
      'Pay the advance to secure the trip, or chat with us if you have already paid.',
    holdEndedTitle: 'The seats were released',
    holdEndedMessage:
      "The advance wasn't paid within {{minuteCount}} minutes. You can book again.",
    dueNow: 'Due now',
    voucher: 'Trip pass',
    worksOffline: 'Works offline',
    getReady: 'Get ready',
    checklistProgress: '{{completedCount}} of {{itemCount}} done',
    receipt: 'Receipt',
    preparing: 'Preparing…',
  },
  hi: {
    title: 'आपकी बुकिंग',
    back: 'वापस',
    live: 'लाइव',
    chat: 'चैट',
    bookAgain: 'फिर से बुक करें',
    viewSplit: 'हिस्से देखें',
    payAdvance: 'एडवांस दें',
    payBalance: 'बाकी रकम दें',
    cancelBooking: 'बुकिंग रद्द करें',
    closureQuestion: 'आप क्या करना चाहेंगे?',
    closureMessage:
      'यह यात्रा तय योजना से नहीं हो सकती। दूसरी तारीख की कीमत वही रहेगी, और रद्द करने पर कोई शुल्क नहीं है।',
    chooseAnotherDate: 'दूसरी तारीख चुनें',
    cancelWithoutFee: 'बिना शुल्क रद्द करें',
    balanceOverdue_one: 'बाकी रकम में {{count}} दिन की देरी',
    balanceOverdue_other: 'बाकी रकम में {{count}} दिन की देरी',
    balanceDueToday: 'बाकी रकम आज देनी है',
    balanceDueTomorrow: 'बाकी रकम कल देनी है',
    balanceDueInDays: 'बाकी रकम {{dayCount}} दिन में देनी है',
    balanceReminder:
      'कृपया बाकी {{amount}} का भुगतान करें। और समय चाहिए तो हमसे चैट करें।',
    balanceDueOnArrival: 'बाकी रकम पहुँचने पर देनी है',
    arrivalReminder: 'बाकी {{amount}} पहुँचने पर दें, या उससे पहले यहीं भुगतान करें।',
    holdMessage: 'सीटें बचाए रखने के लिए समय खत्म होने से पहले एडवांस दें।',
    holdAttemptMessage:
      'अगर आपने अभी भुगतान किया है, तो बैंक की पुष्टि होते ही यह पेज अपडेट होगा। नहीं तो सीटें बचाए रखने के लिए एडवांस दें।',
    openHoldTitle: 'आपकी सीटें होल्ड पर हैं',
    openHoldMessage:
      'यात्रा पक्की करने के लिए एडवांस दें। भुगतान कर चुके हैं तो हमसे चैट करें।',
    holdEndedTitle: 'सीटें छोड़ दी गईं',
    holdEndedMessage:
      'एडवांस {{minuteCount}} मिनट में जमा नहीं हुआ। आप फिर से बुक कर सकते हैं।',
    dueNow: 'अभी देना है',
    voucher: 'ट्रिप पास',
    worksOffline: 'ऑफ़लाइन चलता है',
    getReady: 'तैयारी करें',
    checklistProgress: '{{itemCount}} में से {{completedCount}} पूरे',
    receipt: 'रसीद',
    preparing: 'तैयार हो रही है…',
  },
} as const satisfies Resource;
