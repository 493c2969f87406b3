import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Chip } from '../../components/controls/Chip';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Flex';
import { Sheet } from '../../components/layout/Sheet';
import { t } from '../../i18n/i18n';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const MAX_DAYS_OPTIONS = [undefined, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 21];

interface MaxDaysPickerProps {
  maxDays: number | undefined;
  onChange: (maxDays: number | undefined) => void;
}

export function MaxDaysPicker({
  maxDays,
  onChange,
}: MaxDaysPickerProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = maxDays
    ? t('explore.upToDays', { count: maxDays })
    : t('budget.anyLength');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(days: number | undefined): void {
    onChange(days);
    setIsOpen(false);
  }

  return (
    <Row wrap justify="space-between">
      <Text aria-hidden variant="bodyStrong">
        {t('budget.days')}
      </Text>
      <Touchable
        aria-label={t('budget.daysLabel', { valueLabel })}
        onPress={openSheet}
        style={styles.button}
      >
        <Text variant="bodyStrong">{valueLabel}</Text>
        <Icon name="chevron-down" size={16} color="textPrimary" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('budget.daysTitle')} onClose={() => setIsOpen(false)}>
          <Row wrap>
            {MAX_DAYS_OPTIONS.map((days) => (
              <Chip
                key={days ?? 'any'}
                label={
                  days
                    ? t('common.dayCount', { count: days })
                    : t('budget.anyLength')
                }
                selected={days === maxDays}
                onPress={() => selectOption(days)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
