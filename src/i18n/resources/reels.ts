import type { Resource } from '../../../server/src/shared/locales';

export const reels = {
  en: {
    title: 'Reels',
    view: 'View',
    viewPackage: 'View {{title}}',
    playbackFailed: "This reel didn't load. Check your connection.",
    play: 'Play',
    pause: 'Pause',
    emptyTitle: 'No reels yet',
    emptyMessage: 'Short videos from the valley will play here.',
    unmute: 'Unmute',
    mute: 'Mute',
  },
  hi: {
    title: 'रील',
    view: 'देखें',
    viewPackage: '{{title}} देखें',
    playbackFailed: 'यह रील लोड नहीं हुई। अपना इंटरनेट देखें।',
    play: 'चलाएँ',
    pause: 'रोकें',
    emptyTitle: 'अभी कोई रील नहीं',
    emptyMessage: 'घाटी के छोटे वीडियो यहाँ चलेंगे।',
    unmute: 'आवाज़ चालू करें',
    mute: 'आवाज़ बंद करें',
  },
} as const satisfies Resource;
