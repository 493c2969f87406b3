import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/content/Badge';
import { CoverImage } from '../../components/content/CoverImage';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { useToday } from '../../hooks/device/useServerTime';
import { useCachedVouchers } from '../../hooks/sync/useVoucherSync';
import type { Voucher } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatPhone } from '../../utils/phoneNumbers';
import { ArrivalSheet } from './ArrivalSheet';
import {
  buildArrivalEntry,
  listVoucherEntries,
  listVoucherFields,
  MAX_INLINE_NAME_COUNT,
  type VoucherEntry,
} from './voucherText';
import { t } from '../../i18n/i18n';

export function VoucherCard({ voucher }: { voucher: Voucher }): ReactNode {
  const styles = useStyles();
  const isSingleColumn =
    useIsNarrow() || voucher.travellerNames.length > MAX_INLINE_NAME_COUNT;
  const isSaved = useCachedVouchers().some(
    ({ version }) => version === voucher.version,
  );
  return (
    <Card style={styles.card}>
      <CoverImage gradient source={voucher.cover?.cardUrl} style={styles.cover}>
        <Row justify="flex-end">
          {isSaved && (
            <Badge icon="checkmark-circle" label={t('voucher.saved')} />
          )}
        </Row>
        <Text role="heading" variant="heading" color="onHeader">
          {voucher.packageTitle}
        </Text>
      </CoverImage>
      <Row wrap gap={12} align="flex-start" style={styles.fields}>
        {listVoucherFields(voucher).map(({ label, value }) => (
          <Column
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={isSingleColumn ? styles.fullField : styles.halfField}
          >
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
          </Column>
        ))}
      </Row>
      <View style={styles.dividerClip}>
        <View style={styles.divider} />
      </View>
      <View style={styles.entries}>
        <ArrivalRow voucher={voucher} />
        {!voucher.pickup && (
          <ListRow
            icon="time-outline"
            title={t('voucher.pickupPending')}
            subtitle={t('voucher.pickupPendingHint')}
          />
        )}
        {listVoucherEntries(voucher).map((entry, index) => (
          <EntryRow key={index} {...entry} />
        ))}
      </View>
    </Card>
  );
}

/** Asks for the arrival until the end of the first day. */
function ArrivalRow({ voucher }: { voucher: Voucher }): ReactNode {
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const { bookingId, startDate, arrival } = voucher;
  if (startDate < today) return null;
  const entry = arrival
    ? buildArrivalEntry(arrival)
    : { title: t('voucher.addArrival'), subtitle: t('voucher.addArrivalHint') };
  return (
    <>
      <ListRow
        icon="airplane-outline"
        title={entry.title}
        titleColor={arrival ? undefined : 'primary'}
        subtitle={entry.subtitle}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ArrivalSheet
          bookingId={bookingId}
          startDate={startDate}
          arrival={arrival}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function EntryRow({ icon, title, subtitle, phone }: VoucherEntry): ReactNode {
  const { callPhone } = useExternalLinks();
  if (!phone) return <ListRow icon={icon} title={title} subtitle={subtitle} />;
  return (
    <ListRow
      icon={icon}
      title={title}
      // A traveller whose SIM has no service dials the number from another phone.
      subtitle={[subtitle, formatPhone(phone)].filter(Boolean).join('\n')}
      trailing={
        <IconButton
          icon="call"
          label={t('voucher.call', { name: title })}
          onPress={() => callPhone(phone)}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0 },
  cover: {
    minHeight: 132,
    justifyContent: 'space-between',
    gap: 24,
    padding: 14,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  fields: { padding: 14 },
  fullField: { width: '100%' },
  halfField: { flexGrow: 1, flexBasis: '40%' },
  // iOS draws a dashed border only when all four sides have one.
  dividerClip: { height: 2, overflow: 'hidden' },
  divider: {
    height: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  entries: { paddingVertical: 6 },
}));
