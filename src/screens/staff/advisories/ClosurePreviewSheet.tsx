import type { ReactNode } from 'react';
import { AmountRow } from '../../../components/content/AmountRow';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  api,
  type AdvisoryInput,
  type ClosurePreview,
} from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';

interface ClosurePreviewSheetProps {
  input: AdvisoryInput;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** A closure can be posted only once its impact is on the screen. */
export function ClosurePreviewSheet({
  input: { destinationId, startDate, endDate },
  onConfirm,
  onClose,
}: ClosurePreviewSheetProps): ReactNode {
  const query = useQuery(api.endpoints.getClosurePreview, {
    destinationId,
    startDate,
    endDate,
  });
  const { submit, isSubmitting, failure } = useSubmit(onConfirm);
  return (
    <Sheet title="This closure affects" onClose={onClose}>
      <QueryView inline query={query} skeletonHeights={[72, 110, 70]}>
        {(preview) => (
          <ClosureImpact preview={preview} isOneDay={startDate === endDate} />
        )}
      </QueryView>
      <FailureNotice failure={failure} />
      <Column gap={8}>
        <Button
          label="Post closure"
          variant="danger"
          needsNetwork
          disabled={!query.data}
          loading={isSubmitting}
          onPress={submit}
        />
        <Button label="Keep editing" variant="tonal" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

function ClosureImpact({
  preview,
  isOneDay,
}: {
  preview: ClosurePreview;
  isOneDay: boolean;
}): ReactNode {
  const { holdCount, onTripTravellerCount, packages } = preview;
  return (
    <>
      <Row wrap>
        <CountTile
          label={preview.anyDateCount > 0 ? 'Start dates' : 'Departures'}
          count={preview.departureCount + preview.anyDateCount}
        />
        <CountTile label="Bookings" count={preview.bookingCount} />
        <CountTile label="Travellers" count={preview.travellerCount} />
      </Row>
      {packages.length > 0 && (
        <RowGroup>
          {packages.map((impact) => (
            <ListRow
              key={impact.packageId}
              canStack
              title={impact.packageTitle}
              subtitle={joinDetails(
                (impact.departureCount > 0 || impact.anyDateCount === 0) &&
                  formatCount(impact.departureCount, 'departure'),
                impact.anyDateCount > 0 &&
                  formatCount(impact.anyDateCount, 'private start date'),
                formatCount(impact.bookingCount, 'booking'),
              )}
              trailing={
                <Text variant="bodyStrong">
                  {formatRupees(impact.paidPaise)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      )}
      <Column gap={12}>
        <AmountRow
          highlighted
          label="Refunds if all cancel"
          amountPaise={preview.paidPaise}
        />
        <AmountRow
          label="Balances not yet paid"
          amountPaise={preview.duePaise}
        />
      </Column>
      {onTripTravellerCount > 0 && (
        <Notice
          tone="warning"
          icon="call-outline"
          message={`${formatCount(onTripTravellerCount, 'traveller is', 'travellers are')} already on a trip. Call them to change their plans.`}
        />
      )}
      <Text variant="caption" color="textSecondary">
        Sales stop at once, and each booking is asked to move or cancel.
        {isOneDay && ' You can then replace the day for them instead.'}
        {holdCount > 0 &&
          ` ${formatCount(holdCount, 'unpaid seat hold')} will end.`}
      </Text>
    </>
  );
}

function CountTile({
  label,
  count,
}: {
  label: string;
  count: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column
      accessible
      aria-label={`${label}: ${count}`}
      align="center"
      style={styles.tile}
    >
      <Text variant="title">{count}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    padding: 10,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
