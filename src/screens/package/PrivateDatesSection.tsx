import type { ReactNode } from 'react';
import { Column } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import {
  addCalendarDays,
  formatDate,
  formatDateRange,
} from '../../utils/dates';
import { IconLine } from './IconLine';

/** When a private trip can start, and which nights cost more. The booking form has the calendar. */
export function PrivateDatesSection({
  travelPackage: { availability, firstOpenDate, seasons, freeUnderAge, days },
}: {
  travelPackage: TravelPackage;
}): ReactNode {
  if (!availability) return null;
  const lastDate = formatDate(availability.endDate, 'd MMM');
  const lastNightDate = addCalendarDays(
    availability.endDate,
    Math.max(0, days - 2),
  );
  const reachableSeasons = seasons.filter(
    ({ startDate, endDate }) =>
      startDate <= lastNightDate && endDate >= availability.startDate,
  );
  return (
    <Section title={t('travelPackage.yourDates')}>
      <Column gap={8}>
        {firstOpenDate ? (
          <IconLine
            icon="calendar-outline"
            iconColor="primary"
            text={t('travelPackage.startsAnyDay', {
              firstDate: formatDate(firstOpenDate, 'd MMM'),
              lastDate,
            })}
          />
        ) : (
          <IconLine
            icon="notifications-outline"
            iconColor="warning"
            text={t('travelPackage.allDaysFull')}
          />
        )}
        <IconLine
          icon="people-outline"
          iconColor="primary"
          text={t('travelPackage.onlyYourParty')}
        />
        {freeUnderAge ? (
          <IconLine
            icon="happy-outline"
            iconColor="primary"
            text={t('travelPackage.childrenFree', { age: freeUnderAge })}
          />
        ) : null}
        {reachableSeasons.map(
          ({ name, startDate, endDate, surchargePercent }) => (
            <IconLine
              key={startDate}
              icon="trending-up-outline"
              iconColor="warning"
              text={t('travelPackage.seasonSurcharge', {
                name,
                dates: formatDateRange(startDate, endDate),
                percent: surchargePercent,
              })}
            />
          ),
        )}
      </Column>
    </Section>
  );
}
