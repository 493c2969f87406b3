import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api, type SeasonSummary } from '../../../services/api/generatedApi';
import { formatDateRange } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { useToday } from '../../../hooks/device/useServerTime';

export function PackageSeasonsScreen({
  navigation,
  route,
}: ScreenProps<'PackageSeasons'>): ReactNode {
  const { packageId } = route.params;
  const travelPackage = useQuery(api.endpoints.getEditablePackage, {
    id: packageId,
  }).data;
  const query = useQuery(api.endpoints.listSeasons, { packageId });
  const [ownSeasons, otherSeasons] = partition(
    query.data?.items ?? [],
    ({ hasPackage }) => hasPackage,
  );
  const openSeason = (seasonId: string): void =>
    navigation.navigate('SeasonEditor', { seasonId });
  return (
    <Screen
      header={
        <Header
          title="Seasons"
          subtitle={travelPackage?.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="add"
          label="Add a season"
          onPress={() => navigation.navigate('SeasonEditor', { packageId })}
        />
      }
    >
      <QueryView query={query} skeletonHeights={[130, 130]}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="snow"
              title="No seasons yet"
              message="Charge more for the nights when hotels do, such as New Year or the tulips."
            />
          ) : (
            <ScrollBody onRefresh={query.refetch}>
              <Section title="In this package">
                {ownSeasons.length === 0 ? (
                  <Text color="textSecondary">It costs the same all year.</Text>
                ) : (
                  <SeasonRows seasons={ownSeasons} onOpen={openSeason} />
                )}
              </Section>
              {otherSeasons.length > 0 && (
                <Section title="In other packages">
                  <Text color="textSecondary">
                    Open one to add this package to it.
                  </Text>
                  <SeasonRows seasons={otherSeasons} onOpen={openSeason} />
                </Section>
              )}
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

function SeasonRows({
  seasons,
  onOpen,
}: {
  seasons: SeasonSummary[];
  onOpen: (seasonId: string) => void;
}): ReactNode {
  const today = useToday();
  return (
    <RowGroup>
      {seasons.map(
        ({ id, name, startDate, endDate, surchargePercent, packageCount }) => (
          <ListRow
            key={id}
            canStack
            title={name}
            subtitle={joinDetails(
              formatDateRange(startDate, endDate),
              formatCount(packageCount, 'package'),
            )}
            trailing={
              endDate < today ? (
                <Badge tone="neutral" label="Ended" />
              ) : (
                <Badge tone="warning" label={`+${surchargePercent}%`} />
              )
            }
            onPress={() => onOpen(id)}
          />
        ),
      )}
    </RowGroup>
  );
}
