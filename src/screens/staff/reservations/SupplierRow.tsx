import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../../../components/content/Badge';
import { FirstLineIcon } from '../../../components/content/FirstLineIcon';
import { Icon } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { TextButton } from '../../../components/controls/TextButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsExtraNarrow } from '../../../hooks/device/useIsNarrow';
import type { Reservation } from '../../../services/api/generatedApi';
import { preventBreaksAfterNumbers } from '../../../utils/text';

export interface SupplierAction {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface SupplierRowProps {
  kind: Reservation['kind'];
  title: string;
  subtitle: string;
  badge: BadgeProps;
  /** Beside the badge. */
  detail?: string;
  warning?: string;
  action?: SupplierAction;
  isBusy: boolean;
  onPress: () => void;
}

export function SupplierRow({
  kind,
  title,
  subtitle,
  badge,
  detail,
  warning,
  action,
  isBusy,
  onPress,
}: SupplierRowProps): ReactNode {
  const isStacked = useIsExtraNarrow();
  const Layout = isStacked ? Column : Row;
  return (
    <Layout gap={isStacked ? 0 : 8} style={styles.row}>
      <Touchable
        role="button"
        onPress={onPress}
        style={[styles.content, !isStacked && styles.grow]}
      >
        <Row grow gap={12} align="flex-start">
          <FirstLineIcon
            name={kind === 'stay' ? 'bed-outline' : 'car-outline'}
          />
          <Column grow gap={2}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {preventBreaksAfterNumbers(subtitle)}
            </Text>
            <Row wrap style={styles.badges}>
              <Badge {...badge} />
              {detail ? (
                <Text variant="caption" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
            </Row>
            {warning ? (
              <Text variant="captionStrong" color="error">
                {warning}
              </Text>
            ) : null}
          </Column>
        </Row>
        {!action && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {action && (
        <Row style={isStacked && styles.stackedAction}>
          <TextButton
            {...action}
            loading={isBusy}
            accessibilityLabel={`${action.label}: ${title}`}
          />
        </Row>
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  grow: { flex: 1 },
  stackedAction: { paddingLeft: 34, paddingTop: 4, paddingBottom: 22 },
  badges: { marginVertical: 2, rowGap: 2 },
});
