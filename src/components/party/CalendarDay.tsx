import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import type { DayStatus } from '../../services/api/generatedApi';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatDate, type CalendarDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { formatDayTotal } from './formatDayTotal';

// A no-break space keeps the caption's line height, which differs by script.
const EMPTY_LINE = '\u00a0';

export interface DayOffer {
  date: CalendarDate;
  status: DayStatus;
  totalPaise?: number;
  hasSurcharge?: boolean;
}

interface CalendarDayProps {
  date: CalendarDate;
  /** Undefined for a date that is not on sale. */
  offer: DayOffer | undefined;
  isSelectable: boolean;
  isSelected: boolean;
  /** The date is one of the selected trip's days. */
  isInTrip: boolean;
  onPress: () => void;
}

function describeOffer(
  offer: DayOffer | undefined,
  formatTotal: (totalPaise: number) => string,
): string {
  if (offer?.status === 'full') return t('party.dayFull');
  if (offer?.status === 'closed') return t('party.dayClosed');
  return offer?.totalPaise === undefined ? '' : formatTotal(offer.totalPaise);
}

function getColors({
  offer,
  isSelected,
}: CalendarDayProps): [day: ColorName, caption: ColorName] {
  if (isSelected) return ['onPrimary', 'onPrimary'];
  if (offer?.status !== 'open') return ['textSecondary', 'textSecondary'];
  return ['textPrimary', offer.hasSurcharge ? 'warning' : 'textSecondary'];
}

export function CalendarDay(props: CalendarDayProps): ReactNode {
  const { date, offer, isSelectable, isSelected, isInTrip, onPress } = props;
  const styles = useStyles();
  const [dayColor, captionColor] = getColors(props);
  const label = [
    formatDate(date, 'EEE d MMM yyyy'),
    describeOffer(offer, formatRupees),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      style={[
        styles.cell,
        isInTrip && styles.inTrip,
        isSelected && styles.tripStart,
      ]}
    >
      <Touchable
        isRepeatable
        role="radio"
        aria-checked={isSelected}
        aria-label={label}
        disabled={!isSelectable}
        onPress={onPress}
        style={[
          styles.day,
          isSelected && styles.selected,
          !offer && !isSelected && styles.offSale,
        ]}
      >
        <Text
          variant={offer?.status === 'open' ? 'bodyStrong' : 'body'}
          color={dayColor}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
        <Text
          variant="caption"
          color={captionColor}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.caption}
        >
          {describeOffer(offer, formatDayTotal) || EMPTY_LINE}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, minWidth: 0 },
  inTrip: { backgroundColor: colors.primaryContainer },
  tripStart: {
    borderTopLeftRadius: radii.field,
    borderBottomLeftRadius: radii.field,
  },
  day: { minHeight: 46, justifyContent: 'center', borderRadius: radii.field },
  selected: { backgroundColor: colors.primary },
  offSale: { opacity: 0.45 },
  caption: { fontSize: 11 },
}));
