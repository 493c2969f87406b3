import type { Resource } from '../../shared/locales.ts';

export const waitlist = {
  en: {
    seatsAvailable:
      'This date has enough seats now. You can book it straight away.',
    entryLimit:
      'You are already waiting for {{limit}} dates. Remove one first.',
    seatsPushBody_one:
      '{{packageTitle}} on {{date}} has room for you. Book before the seats go.',
    seatsPushBody_other:
      '{{packageTitle}} on {{date}} has room for your party of {{count}}. Book before the seats go.',
    datePushTitle: 'Your date has opened',
    datePushBody:
      '{{packageTitle}} can start on {{date}} again. Book before the date fills.',
    seatsPushTitle: 'Seats have opened',
  },
  hi: {
    seatsAvailable:
      'इस तारीख पर अब आपकी ज़रूरत जितनी सीटें खाली हैं। आप अभी बुक कर सकते हैं।',
    entryLimit: 'आप पहले से {{limit}} तारीखों की वेटलिस्ट में हैं। पहले कोई एक हटाएँ।',
    seatsPushBody_one:
      '{{date}} की {{packageTitle}} में आपके लिए जगह है। सीटें भरने से पहले बुक करें।',
    seatsPushBody_other:
      '{{date}} की {{packageTitle}} में आपके {{count}} यात्रियों के लिए जगह है। सीटें भरने से पहले बुक करें।',
    datePushTitle: 'आपकी तारीख खुल गई है',
    datePushBody:
      '{{packageTitle}} अब फिर से {{date}} को शुरू हो सकती है। तारीख भरने से पहले बुक करें।',
    seatsPushTitle: 'सीटें खाली हुई हैं',
  },
} as const satisfies Resource;
