import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { ListRow } from '../../../components/controls/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function UnpaidReservationsScreen({
  navigation,
  route,
}: ScreenProps<'UnpaidReservations'>): ReactNode {
  const { supplierId, supplierName } = route.params;
  const query = usePagedQuery(api.endpoints.listUnpaidReservations, {
    id: supplierId,
  });
  return (
    <Screen
      header={
        <Header
          title={supplierName}
          subtitle="Still to pay"
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        itemHeight={64}
        renderItem={(reservation) => (
          <RowGroup>
            <ListRow
              title={reservation.tripName}
              subtitle={joinDetails(
                formatDate(reservation.startDate),
                reservation.owedPaise < reservation.costPaise &&
                  `${formatRupees(reservation.costPaise)} in all`,
              )}
              canStack
              trailing={
                <Text variant="bodyStrong">
                  {formatRupees(reservation.owedPaise)}
                </Text>
              }
              onPress={() =>
                navigation.navigate(
                  'Reservations',
                  reservation.bookingId
                    ? { bookingId: reservation.bookingId }
                    : { departureId: reservation.departureId },
                )
              }
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="checkmark"
            tone="success"
            title="All paid"
            message={`Nothing is owed to ${supplierName}.`}
          />
        }
      />
    </Screen>
  );
}
