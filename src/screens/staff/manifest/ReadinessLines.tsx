import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { Row } from '../../../components/layout/Flex';
import type { BookingReadiness } from '../../../services/api/generatedApi';
import type { ColorName } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

interface ReadinessLine {
  icon: IconName;
  color: ColorName;
  text: string;
}

const READY = { icon: 'checkmark-circle', color: 'primary' } as const;
const NOT_READY = { icon: 'alert-circle', color: 'warning' } as const;
const UNKNOWN = {
  icon: 'information-circle-outline',
  color: 'textSecondary',
} as const;

const PASS_LINES: Record<BookingReadiness['voucherState'], ReadinessLine> = {
  latest: { ...READY, text: 'Has the latest trip pass' },
  outdated: { ...NOT_READY, text: 'Has an older trip pass' },
  missing: { ...NOT_READY, text: 'No trip pass on their phone yet' },
};

const EMPTY_PASS_LINE: ReadinessLine = {
  ...NOT_READY,
  text: 'Trip pass has no pickup, driver or stay yet',
};

function listAccountLines({
  voucherState,
  isVoucherEmpty,
  itemCount,
  missingItems,
}: BookingReadiness): ReadinessLine[] {
  const lines = [
    isVoucherEmpty ? EMPTY_PASS_LINE : PASS_LINES[voucherState],
    ...missingItems.map((item) => ({ ...NOT_READY, text: `Missing: ${item}` })),
  ];
  const isChecklistDone = itemCount > 0 && missingItems.length === 0;
  return isChecklistDone
    ? [...lines, { ...READY, text: 'Checklist done' }]
    : lines;
}

/** Without an account, no phone stores the pass, and staff tick the checklist. */
function listWalkInLines({
  isVoucherEmpty,
  missingItems,
}: BookingReadiness): ReadinessLine[] {
  return [
    ...(isVoucherEmpty ? [EMPTY_PASS_LINE] : []),
    { ...UNKNOWN, text: 'No app, so send the pass from their booking' },
    ...missingItems.map((item) => ({ ...UNKNOWN, text: `Ask about: ${item}` })),
  ];
}

interface ReadinessLinesProps {
  readiness: BookingReadiness;
  hasAccount: boolean;
}

export function ReadinessLines({
  readiness,
  hasAccount,
}: ReadinessLinesProps): ReactNode {
  const styles = useStyles();
  const lines = hasAccount
    ? listAccountLines(readiness)
    : listWalkInLines(readiness);
  return (
    <View style={styles.lines}>
      {lines.map(({ icon, color, text }, index) => (
        <Row key={index} gap={6} align="flex-start">
          <Icon name={icon} size={16} color={color} />
          <Text grow variant="caption">
            {text}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: {
    gap: 6,
    padding: 10,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
