import type { Resource } from '../../../server/src/shared/locales';

export const wishlist = {
  en: {
    title: 'Wishlist',
    emptyTitle: 'Nothing saved yet',
    emptyMessage: 'Tap the heart on any trip to keep it here.',
    guestTitle: 'Keep your favourites',
    guestMessage: 'Sign in to save trips and find them on any phone.',
  },
  hi: {
    title: 'विशलिस्ट',
    emptyTitle: 'अभी कुछ सेव नहीं किया',
    emptyMessage: 'किसी यात्रा पर बने दिल के निशान को दबाएँ, वह यहाँ दिखेगी।',
    guestTitle: 'अपनी पसंद सँभालकर रखें',
    guestMessage: 'यात्राएँ सेव करने और किसी भी फ़ोन पर देखने के लिए साइन इन करें।',
  },
} as const satisfies Resource;
