import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatLineLabel } from '../../../../server/src/shared/bookingLines';
import { AmountRow } from '../../../components/content/AmountRow';
import { Text } from '../../../components/content/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { FailureNotice } from '../../../components/feedback/Notice';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useLatestData } from '../../../hooks/queries/useLatestData';
import type { Query } from '../../../hooks/queries/useQuery';
import type {
  Booking,
  ChangePreview,
} from '../../../services/api/generatedApi';
import { isResultUnknown } from '../../../services/api/requestFailure';
import { TONES, type Tone } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { formatRupees } from '../../../utils/money';
import { hasEdits, type ChangeDraft } from './changeDraft';
import { listEditSummaries } from './describeDraft';

interface Outcome {
  label: string;
  amountPaise: number;
  tone: Tone;
}

function describeOutcome(
  { duePaise, refundPaise }: ChangePreview,
  firstName: string,
): Outcome {
  if (refundPaise > 0)
    return {
      label: `We will owe ${firstName}`,
      amountPaise: refundPaise,
      tone: 'success',
    };
  if (duePaise > 0)
    return {
      label: `${firstName} will owe`,
      amountPaise: duePaise,
      tone: 'warning',
    };
  return { label: 'Left to pay', amountPaise: 0, tone: 'neutral' };
}

interface PreviewCardProps {
  draft: ChangeDraft;
  booking: Booking;
  firstName: string;
  query: Query<ChangePreview>;
  onChange: (draft: ChangeDraft) => void;
}

export function PreviewCard({
  draft,
  booking,
  firstName,
  query,
  onChange,
}: PreviewCardProps): ReactNode {
  const styles = useStyles();
  const latestPreview = useLatestData(query.data);
  const preview = query.failure ? undefined : latestPreview;

  if (!hasEdits(draft)) {
    return (
      <Card>
        <AmountRow label="Total so far" amountPaise={booking.totalPaise} />
        <AmountRow label="Paid" amountPaise={booking.paidPaise} />
        <Text variant="caption" color="textSecondary">
          Nothing changes yet. The new total appears here before you save.
        </Text>
      </Card>
    );
  }

  // Adjustments come from the draft, so that one which the server rejects can be removed.
  const pricedLines = preview?.lines.filter(
    ({ kind }) => kind !== 'charge' && kind !== 'credit',
  );
  const summaries = listEditSummaries(draft);
  return (
    <Card>
      {summaries.map((summary) => (
        <Text key={summary} variant="bodyStrong">
          {summary}
        </Text>
      ))}
      {summaries.length > 0 && <View style={styles.divider} />}
      <AmountRow
        label="Total so far"
        amountPaise={preview?.previousTotalPaise ?? booking.totalPaise}
      />
      {pricedLines?.map((line, index) => (
        <DifferenceRow
          key={index}
          label={formatLineLabel(line)}
          amountPaise={line.amountPaise}
        />
      ))}
      {draft.adjustments.map(({ description, amountPaise }, index) => (
        <DifferenceRow
          key={index}
          label={description}
          amountPaise={amountPaise}
          onRemove={() =>
            onChange({
              ...draft,
              adjustments: draft.adjustments.filter(
                (_, otherIndex) => otherIndex !== index,
              ),
            })
          }
        />
      ))}
      <View style={styles.divider} />
      {preview && (
        <Column
          gap={12}
          aria-live="polite"
          style={!query.data && styles.outdated}
        >
          <Totals preview={preview} firstName={firstName} />
        </Column>
      )}
      {!preview && !query.failure && <Skeleton heights={[100]} />}
      <FailureNotice
        failure={query.failure}
        onRetry={
          query.failure && isResultUnknown(query.failure)
            ? () => void query.refetch()
            : undefined
        }
      />
    </Card>
  );
}

interface DifferenceRowProps {
  label: string;
  amountPaise: number;
  onRemove?: () => void;
}

function DifferenceRow({
  label,
  amountPaise,
  onRemove,
}: DifferenceRowProps): ReactNode {
  const styles = useStyles();
  const amount = `${amountPaise < 0 ? '−' : '+'} ${formatRupees(Math.abs(amountPaise))}`;
  return (
    <Row gap={0}>
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            icon="close-circle"
            iconColor="textSecondary"
            variant="plain"
            label={`Remove ${label}`}
            onPress={onRemove}
          />
        </View>
      )}
      <Row grow accessible aria-label={`${label}: ${amount}`} gap={12}>
        <Text grow color="textSecondary">
          {label}
        </Text>
        <Text
          variant="bodyStrong"
          color={amountPaise < 0 ? 'primary' : 'textPrimary'}
        >
          {amount}
        </Text>
      </Row>
    </Row>
  );
}

function Totals({
  preview,
  firstName,
}: {
  preview: ChangePreview;
  firstName: string;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, amountPaise, tone } = describeOutcome(preview, firstName);
  const { foreground, background } = TONES[tone];
  const total = formatRupees(preview.totalPaise);
  const amount = formatRupees(amountPaise);
  return (
    <>
      <Row
        accessible
        wrap
        aria-label={`New total: ${total}`}
        justify="space-between"
      >
        <Text variant="heading">New total</Text>
        <Text variant="heading">{total}</Text>
      </Row>
      <AmountRow label="Paid" amountPaise={preview.paidPaise} />
      <Row
        accessible
        wrap
        aria-label={`${label}: ${amount}`}
        justify="space-between"
        style={[styles.outcome, { backgroundColor: colors[background] }]}
      >
        <Text variant="bodyStrong" color={foreground}>
          {label}
        </Text>
        <Text variant="heading" color={foreground}>
          {amount}
        </Text>
      </Row>
      {preview.refundPaise > 0 && (
        <Text variant="caption" color="textSecondary">
          {"It becomes a refund, which awaits a manager's approval."}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  outdated: { opacity: 0.4 },
  remove: { marginVertical: -6, marginLeft: -12, marginRight: -4 },
  outcome: {
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
}));
