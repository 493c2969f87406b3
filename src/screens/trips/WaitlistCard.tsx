import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/content/Badge';
import { MediaCard } from '../../components/content/MediaCard';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import {
  useJoinWaitlist,
  useLeaveWaitlist,
} from '../../hooks/catalogue/useWaitlist';
import { t } from '../../i18n/i18n';
import type { WaitlistEntry } from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

function describeEntry(entry: WaitlistEntry): BadgeProps {
  if (entry.isBookable) return { label: t('trips.seatsOpen'), tone: 'success' };
  if (!entry.isOnSale) return { label: t('trips.notOnSale'), tone: 'neutral' };
  if (entry.notifiedAt)
    return { label: t('trips.seatsTaken'), tone: 'neutral' };
  return { label: t('trips.waiting'), tone: 'warning' };
}

interface WaitlistCardProps {
  entry: WaitlistEntry;
  onBook: () => void;
}

export function WaitlistCard({ entry, onBook }: WaitlistCardProps): ReactNode {
  const { travellers, packageTitle, isBookable } = entry;
  const isOnline = useIsOnline();
  const joinSubmission = useJoinWaitlist(entry, travellers);
  const leaveSubmission = useLeaveWaitlist(entry);
  const canRejoin = entry.notifiedAt !== null && entry.isOnSale && !isBookable;

  return (
    <MediaCard
      picture={entry.cover}
      title={packageTitle}
      subtitle={joinDetails(
        formatDateRange(entry.startDate, entry.endDate, { withYear: true }),
        t('common.seatCount', { count: travellers }),
      )}
    >
      <Column gap={10}>
        <Row wrap gap={10} justify="space-between">
          <Badge {...describeEntry(entry)} />
          <TextButton
            label={t('trips.remove')}
            accessibilityLabel={t('trips.removeFromWaitlist', {
              title: packageTitle,
            })}
            color="error"
            disabled={!isOnline || leaveSubmission.isSubmitting}
            onPress={leaveSubmission.submit}
          />
        </Row>
        {isBookable && (
          <Button
            compact
            label={t('trips.bookNow')}
            needsNetwork
            onPress={onBook}
          />
        )}
        {canRejoin && (
          <Button
            compact
            label={t('trips.rejoin')}
            variant="tonal"
            needsNetwork
            loading={joinSubmission.isSubmitting}
            onPress={joinSubmission.submit}
          />
        )}
      </Column>
    </MediaCard>
  );
}
