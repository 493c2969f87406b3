import { useState, type ReactNode } from 'react';
import { isPlaceholderName } from '../../../server/src/shared/travellerNames';
import {
  canTravellerCancel,
  isClosed,
} from '../../components/booking/bookingStatus';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useToday } from '../../hooks/device/useServerTime';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import { api, type Booking } from '../../services/api/generatedApi';
import { joinDetails } from '../../utils/text';
import { AddOnSheet, listOpenAddOns } from './AddOnSheet';
import { NamesSheet } from './NamesSheet';

const MAX_LISTED_NAME_COUNT = 6;

function describeNames(travellerNames: string[]): string {
  const listedNames = travellerNames
    .filter((name) => !isPlaceholderName(name))
    .slice(0, MAX_LISTED_NAME_COUNT);
  const names = listedNames.join(', ');
  const otherCount = travellerNames.length - listedNames.length;
  return otherCount > 0
    ? t('tripDetails.namesAndMore', { names, otherCount })
    : names;
}

/** Who travels and where they stay, with the changes that a traveller can make before the trip. */
export function TripDetailsSection({
  booking,
}: {
  booking: Booking;
}): ReactNode {
  const { tierName, roomCount, stays } = booking;
  const today = useToday();
  const isOnline = useIsOnline();
  const canChange = canTravellerCancel(booking, today);
  const { data: options } = useQuery(
    api.endpoints.getChangeOptions,
    canChange ? { id: booking.id } : skipToken,
  );
  const openAddOns = options ? listOpenAddOns(options) : [];
  const [openSheet, setOpenSheet] = useState<'names' | 'addOns'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  if (isClosed(booking)) return null;

  return (
    <Section
      title={t('tripDetails.title')}
      action={
        canChange
          ? {
              label: t('tripDetails.editNames'),
              onPress: () => setOpenSheet('names'),
            }
          : undefined
      }
    >
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('tripDetails.travellers')}
          subtitle={describeNames(booking.travellerNames)}
        />
        {(tierName !== null || stays.length > 0) && (
          <ListRow
            icon="bed-outline"
            title={joinDetails(
              tierName,
              t('tripDetails.roomCount', { count: roomCount }),
            )}
            subtitle={stays
              .map(({ name, nightCount }) =>
                joinDetails(
                  name,
                  t('common.nightCount', { count: nightCount }),
                ),
              )
              .join('\n')}
          />
        )}
        {openAddOns.length > 0 && (
          <ListRow
            icon="sparkles-outline"
            title={t('tripDetails.addExtra')}
            subtitle={openAddOns.map(({ name }) => name).join(', ')}
            disabled={!isOnline}
            onPress={() => setOpenSheet('addOns')}
          />
        )}
      </RowGroup>
      {openSheet === 'names' && (
        <NamesSheet booking={booking} onClose={closeSheet} />
      )}
      {openSheet === 'addOns' && options && (
        <AddOnSheet
          bookingId={booking.id}
          options={options}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
