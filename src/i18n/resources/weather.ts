import type { Resource } from '../../../server/src/shared/locales';

export const weather = {
  en: {
    readingAge: 'Weather from {{ageLabel}}',
    sunny: 'sunny',
    clear: 'clear',
    partlyCloudy: 'partly cloudy',
    cloudy: 'cloudy',
    fog: 'fog',
    rain: 'rain',
    snow: 'snow',
    thunderstorm: 'thunderstorm',
    noReport: 'no weather report',
    ago: '{{duration}} ago',
  },
  hi: {
    readingAge: '{{ageLabel}} का मौसम',
    sunny: 'धूप',
    clear: 'साफ़ आसमान',
    partlyCloudy: 'हल्के बादल',
    cloudy: 'बादल',
    fog: 'कोहरा',
    rain: 'बारिश',
    snow: 'बर्फ़बारी',
    thunderstorm: 'आँधी-तूफ़ान',
    noReport: 'मौसम की जानकारी नहीं',
    ago: '{{duration}} पहले',
  },
} as const satisfies Resource;
