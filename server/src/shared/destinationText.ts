import type { Locale } from './locales.ts';

/** The names, seasons and highlights that the migrations insert, by their stored text. */
const HINDI_BY_ENGLISH = new Map(
  Object.entries({
    Srinagar: 'श्रीनगर',
    'Dal Lake': 'डल झील',
    Gulmarg: 'गुलमर्ग',
    Pahalgam: 'पहलगाम',
    Sonmarg: 'सोनमर्ग',
    Doodhpathri: 'दूधपथरी',
    'Gurez Valley': 'गुरेज़ घाटी',
    'Amarnath Cave': 'अमरनाथ गुफा',

    'Good all year': 'पूरे साल घूमने लायक',
    'Best from April to October': 'अप्रैल से अक्टूबर सबसे अच्छा',
    'Best from May to July': 'मई से जुलाई सबसे अच्छा',
    'Best from May to October': 'मई से अक्टूबर सबसे अच्छा',
    'Snow from December to March': 'दिसंबर से मार्च तक बर्फ़',
    'Open in July and August': 'जुलाई और अगस्त में खुलती है',

    'Shalimar Bagh': 'शालीमार बाग़',
    'Nishat Bagh': 'निशात बाग़',
    'Shankaracharya Temple': 'शंकराचार्य मंदिर',
    'Tulip Garden': 'ट्यूलिप गार्डन',
    'Shikara rides': 'शिकारा की सैर',
    Houseboats: 'हाउसबोट',
    'Floating market': 'तैरता बाज़ार',
    'Char Chinar': 'चार चिनार',
    'Gondola ride': 'गोंडोला की सवारी',
    'Apharwat Peak': 'अफ़रवट चोटी',
    Skiing: 'स्कीइंग',
    Golf: 'गोल्फ़',
    'Lidder River': 'लिद्दर नदी',
    'Betaab Valley': 'बेताब घाटी',
    Aru: 'अरु',
    Chandanwari: 'चंदनवाड़ी',
    'Thajiwas Glacier': 'थाजीवास ग्लेशियर',
    'Zoji La': 'ज़ोजी ला',
    'Lake treks': 'झीलों के ट्रेक',
    'Shaliganga River': 'शालीगंगा नदी',
    Tangnar: 'तंगनार',
    Palmaidan: 'पालमैदान',
    Diskhal: 'दिसखल',
    'Habba Khatoon peak': 'हब्बा ख़ातून चोटी',
    'Kishanganga River': 'किशनगंगा नदी',
    Dawar: 'दावर',
    Tulail: 'तुलैल',
    'Ice lingam': 'बर्फ़ का शिवलिंग',
    Sheshnag: 'शेषनाग',
    Panchtarni: 'पंचतरणी',
  }),
);

/** Translates a destination's name, season or highlight. Text that staff typed is returned as typed. */
export function translateDestinationText(text: string, locale: Locale): string {
  return locale === 'hi' ? (HINDI_BY_ENGLISH.get(text) ?? text) : text;
}
