import type { ReactNode } from 'react';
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
import { useCachedVouchers } from '../../hooks/sync/useVoucherSync';
import type { Voucher } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatPhone } from '../../utils/phoneNumbers';
import {
  listVoucherEntries,
  listVoucherFields,
  MAX_INLINE_NAME_COUNT,
  type VoucherEntry,
} from './voucherText';

export function VoucherCard({ voucher }: { voucher: Voucher }): ReactNode {
  const styles = useStyles();
  const isSingleColumn =
    useIsNarrow() || voucher.travellerNames.length > MAX_INLINE_NAME_COUNT;
  const isWishlisted = useCachedVouchers().some(
    ({ version }) => version === voucher.version,
  );
  return (
    <Card style={styles.card}>
      <CoverImage gradient source={voucher.cover?.cardUrl} style={styles.cover}>
        <Row justify="flex-end">
          {isWishlisted && (
            <Badge icon="checkmark-circle" label="Saved on this phone" />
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
        {!voucher.pickup && (
          <ListRow
            icon="time-outline"
            title="Pickup details to come"
            subtitle="We add them before your trip and tell you."
          />
        )}
        {listVoucherEntries(voucher).map((entry, index) => (
          <EntryRow key={index} {...entry} />
        ))}
      </View>
    </Card>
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
          label={`Call ${title}`}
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
