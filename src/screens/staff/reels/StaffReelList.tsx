import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../../../components/content/Badge';
import { Icon } from '../../../components/content/Icon';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { PagedList } from '../../../components/layout/PagedList';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { api, type Reel } from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import { formatInstant } from '../../../utils/dates';

interface StaffReelListProps {
  onAdd: () => void;
  onOpen: (reelId: string) => void;
}

export function StaffReelList({
  onAdd,
  onOpen,
}: StaffReelListProps): ReactNode {
  const query = usePagedQuery(api.endpoints.listStaffReels, {});
  return (
    <PagedList
      query={query}
      itemHeight={146}
      renderItem={(reel) => (
        <ReelRow reel={reel} onPress={() => onOpen(reel.id)} />
      )}
      empty={
        <EmptyState
          icon="play"
          title="No reels yet"
          message="Upload a short upright video, and link it to the trip that it shows."
          action={{ label: 'Upload a reel', onPress: onAdd }}
        />
      }
    />
  );
}

function describeLink({ travelPackage }: Reel): BadgeProps {
  if (!travelPackage) return { label: 'No package', tone: 'neutral' };
  if (travelPackage.active) return { label: travelPackage.title };
  return { label: `${travelPackage.title} is off sale`, tone: 'warning' };
}

function ReelRow({
  reel,
  onPress,
}: {
  reel: Reel;
  onPress: () => void;
}): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <CoverImage
        gradient
        source={reel.thumbUrl ?? undefined}
        style={styles.cover}
      >
        <Icon name="play" size={18} color="onHeader" />
      </CoverImage>
      <Column grow gap={4} align="flex-start" justify="center">
        {reel.title ? (
          <Text variant="subheading" numberOfLines={2}>
            {reel.title}
          </Text>
        ) : null}
        <Text numberOfLines={2}>{reel.caption}</Text>
        <Text
          variant="caption"
          color="textSecondary"
        >{`Added ${formatInstant(reel.createdAt, 'd MMM yyyy')}`}</Text>
        <Badge icon="link" {...describeLink(reel)} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 10 },
  cover: {
    width: 84,
    minHeight: 124,
    justifyContent: 'flex-end',
    padding: 8,
    borderRadius: radii.field,
  },
});
