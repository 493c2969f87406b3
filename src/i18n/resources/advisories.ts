import type { Resource } from '../../../server/src/shared/locales';

export const advisories = {
  en: {
    closureTitle: '{{destination}} is closed',
    noticeTitle: 'Travel update for {{destination}}',
  },
  hi: {
    closureTitle: '{{destination}} बंद है',
    noticeTitle: '{{destination}} के लिए यात्रा अपडेट',
  },
} as const satisfies Resource;
