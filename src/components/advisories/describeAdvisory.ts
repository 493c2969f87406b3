import type { Advisory } from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import type { IconName } from '../content/Icon';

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
  return isClosure
    ? {
        title: `${destinationName} is closed`,
        dates,
        tone: 'error',
        icon: 'ban-outline',
      }
    : {
        title: `Travel update for ${destinationName}`,
        dates,
        tone: 'warning',
        icon: 'megaphone-outline',
      };
}
