import type { Advisory } from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import type { IconName } from '../content/Icon';
import { t } from '../../i18n/i18n';
import { formatDestinationText } from '../../utils/destinations';

interface AdvisoryDescription {
  title: string;
  dates: string;
  tone: 'error' | 'warning';
  icon: IconName;
}

export function describeAdvisory({
  destinationName,
  startDate,
  endDate,
  isClosure,
}: Advisory): AdvisoryDescription {
  const dates = formatDateRange(startDate, endDate, { withYear: true });
  const destination = formatDestinationText(destinationName);
  return isClosure
    ? {
        title: t('advisories.closureTitle', { destination }),
        dates,
        tone: 'error',
        icon: 'ban-outline',
      }
    : {
        title: t('advisories.noticeTitle', { destination }),
        dates,
        tone: 'warning',
        icon: 'megaphone-outline',
      };
}
