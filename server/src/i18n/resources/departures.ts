import type { Resource } from '../../shared/locales.ts';

export const departures = {
  en: {
    ambiguous: 'Choose a departure or a date of your own, not both.',
    dateRequired: 'Choose a date.',
    packageRequired: 'Choose a package.',
    departureRequired: 'Choose a departure.',
    monthRequired: 'Choose a month.',
    outsideWindow: 'Choose a date from {{startDate}} to {{endDate}}.',
    noAvailability:
      "This trip can't be booked on a date of your own. Choose a departure, or ask us.",
    full: 'This date is fully booked. Please choose another.',
    closed: 'This date is no longer open for booking. Please choose another.',
    seatsLeft: 'Only {{seatCount}} seats left',
  },
  hi: {
    ambiguous: 'तय तारीख या अपनी तारीख में से एक ही चुनें।',
    dateRequired: 'तारीख चुनें।',
    packageRequired: 'पैकेज चुनें।',
    departureRequired: 'यात्रा की तारीख चुनें।',
    monthRequired: 'महीना चुनें।',
    outsideWindow: '{{startDate}} से {{endDate}} के बीच की तारीख चुनें।',
    noAvailability:
      'यह यात्रा अपनी पसंद की तारीख पर बुक नहीं हो सकती। तय तारीख चुनें, या हमसे पूछें।',
    full: 'यह तारीख पूरी भर चुकी है। कोई और तारीख चुनें।',
    closed: 'इस तारीख की बुकिंग बंद हो चुकी है। कोई और तारीख चुनें।',
    seatsLeft: 'बची हुई सीटें: सिर्फ़ {{seatCount}}',
  },
} as const satisfies Resource;
