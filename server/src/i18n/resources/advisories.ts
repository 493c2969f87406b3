import type { Resource } from '../../shared/locales.ts';

export const advisories = {
  en: {
    closureTitle: '{{destination}} is closed',
    closureChoiceBody:
      'Choose another date for {{packageTitle}}, or cancel with no fee. {{text}}',
    closureEditedTitle: 'Update on the closure of {{destination}}',
    noticeTitle: 'Travel update for {{destination}}',
    noticeEditedTitle: 'New travel update for {{destination}}',
    reopenedTitle: 'The closure no longer affects your trip',
    substitutionTitle: 'Day {{day}} of your trip has a new plan',
    substitutionBody: '{{destination}} is closed that day. Instead: {{plan}}',
  },
  hi: {
    closureTitle: '{{destination}} बंद है',
    closureChoiceBody:
      '{{packageTitle}} के लिए दूसरी तारीख चुनें, या बिना शुल्क रद्द करें। {{text}}',
    closureEditedTitle: '{{destination}} बंद होने पर नया अपडेट',
    noticeTitle: '{{destination}} के लिए यात्रा अपडेट',
    noticeEditedTitle: '{{destination}} के लिए नया यात्रा अपडेट',
    reopenedTitle: 'जगह बंद होने का असर अब आपकी यात्रा पर नहीं है',
    substitutionTitle: 'आपकी यात्रा के दिन {{day}} का प्लान बदल गया है',
    substitutionBody: 'उस दिन {{destination}} बंद है। नया प्लान: {{plan}}',
  },
} as const satisfies Resource;
