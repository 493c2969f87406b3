import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { IconCircle } from '../../../components/content/IconCircle';
import { Text } from '../../../components/content/Text';
import { ListRow } from '../../../components/controls/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { toSinglePageQuery } from '../../../hooks/queries/toSinglePageQuery';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/text';

export function SupplierBalancesScreen({
  navigation,
}: ScreenProps<'SupplierBalances'>): ReactNode {
  const query = useQuery(api.endpoints.listSupplierBalances, undefined);
  const balances = query.data?.items ?? [];
  const totalPaise = sumBy(balances, ({ owedPaise }) => owedPaise);
  return (
    <Screen
      header={
        <Header
          title="What we owe"
          subtitle={
            totalPaise > 0
              ? `${formatRupees(totalPaise)} for all trips`
              : undefined
          }
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={toSinglePageQuery(query, ({ items }) => items)}
        itemHeight={64}
        renderItem={({ id, kind, name, reservationCount, owedPaise }) => (
          <RowGroup>
            <ListRow
              leading={
                <IconCircle
                  size={36}
                  tone="success"
                  icon={kind === 'stay' ? 'bed-outline' : 'car-outline'}
                />
              }
              title={name}
              subtitle={formatCount(reservationCount, 'reservation')}
              canStack
              trailing={
                <Text variant="bodyStrong">{formatRupees(owedPaise)}</Text>
              }
              onPress={() =>
                navigation.navigate('UnpaidReservations', {
                  supplierId: id,
                  supplierName: name,
                })
              }
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="checkmark"
            tone="success"
            title="Nothing is owed"
            message="A hotel or driver appears here when a reservation costs more than you have paid."
          />
        }
      />
    </Screen>
  );
}
