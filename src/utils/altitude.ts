import { t } from '../i18n/i18n';

export function formatAltitude(altitudeMetres: number): string {
  return t('common.altitude', {
    metres: altitudeMetres.toLocaleString('en-IN'),
  });
}
