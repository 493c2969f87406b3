import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { Text } from '../../../components/content/Text';
import {
  ListRow,
  type ListRowProps,
} from '../../../components/controls/ListRow';
import { ImageFan } from '../../../components/feedback/ImageFan';
import { RowGroup } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { useIsManager } from '../../../hooks/session/useSession';

interface SetupCardProps {
  onAddPackage: () => void;
  onAddDeparture: (packageId: string) => void;
  onEditOperator: () => void;
  onAddBooking: () => void;
}

/** The steps from an empty database to the first booking. */
export function SetupCard({
  onAddPackage,
  onAddDeparture,
  onEditOperator,
  onAddBooking,
}: SetupCardProps): ReactNode {
  const packages = useQuery(api.endpoints.listStaffPackages, {});
  const schedule = useQuery(api.endpoints.listSchedule, { scope: 'all' });
  const operator = useQuery(api.endpoints.getOperator, undefined);
  const isManager = useIsManager();
  const firstPackage = packages.data?.items[0];
  const hasAnyDatePackage = (packages.data?.items ?? []).some(
    ({ firstOpenDate }) => firstOpenDate,
  );
  return (
    <RowGroup>
      <Column gap={4} align="center" style={styles.introduction}>
        <ImageFan icon="storefront" />
        <Text role="heading" variant="heading" align="center">
          Get ready to sell
        </Text>
        <Text color="textSecondary" align="center">
          After your first booking, arrivals and departures show here.
        </Text>
      </Column>
      <SetupRow
        icon="albums-outline"
        title="Add a package"
        subtitle="Photos, itinerary and price"
        isDone={firstPackage !== undefined}
        onPress={onAddPackage}
      />
      <SetupRow
        icon="calendar-outline"
        title="Put dates on sale"
        subtitle="Give a package its departures and seats"
        isDone={Boolean(schedule.data?.items.length) || hasAnyDatePackage}
        onPress={
          firstPackage ? () => onAddDeparture(firstPackage.id) : onAddPackage
        }
      />
      {isManager && (
        <SetupRow
          icon="call-outline"
          title="Add your helpline"
          subtitle="So that travellers can reach you"
          isDone={Boolean(operator.data?.helplinePhone)}
          onPress={onEditOperator}
        />
      )}
      <SetupRow
        icon="person-add-outline"
        title="Add a booking"
        subtitle="By phone or walk-in"
        isDone={false}
        onPress={onAddBooking}
      />
    </RowGroup>
  );
}

function SetupRow({
  icon,
  isDone,
  subtitle,
  ...rowProps
}: ListRowProps & { icon: IconName; isDone: boolean }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      subtitle={isDone ? 'Done' : subtitle}
      subtitleColor={isDone ? 'primary' : undefined}
      leading={
        <IconCircle
          size={36}
          icon={isDone ? 'checkmark' : icon}
          tone={isDone ? 'success' : 'neutral'}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.card } });
