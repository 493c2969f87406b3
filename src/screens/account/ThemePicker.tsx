import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Flex';
import type { ThemePreference } from '../../services/api/generatedApi';
import { themeChanged } from '../../store/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const OPTIONS: { theme: ThemePreference; label: string; icon: IconName }[] = [
  { theme: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { theme: 'light', label: 'Light', icon: 'sunny-outline' },
  { theme: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function ThemePicker(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector((state) => state.settings.theme);

  return (
    <Row wrap role="radiogroup" aria-label="Theme" style={styles.options}>
      {OPTIONS.map(({ theme, label, icon }) => {
        const isSelected = theme === selectedTheme;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-label={`${label} theme`}
            aria-checked={isSelected}
            onPress={() => dispatch(themeChanged(theme))}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon name={icon} size={20} color={color} />
            <Text variant="captionStrong" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { padding: 12 },
  option: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 4,
    padding: 10,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
