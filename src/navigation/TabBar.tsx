import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/content/Icon';
import { Text } from '../components/content/Text';
import { CountBubble } from '../components/content/CountBubble';
import { Touchable } from '../components/controls/Touchable';
import { t } from '../i18n/i18n';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

export interface TabAppearance {
  icon: IconName;
  selectedIcon: IconName;
  raised?: boolean;
}

interface TabBarProps extends BottomTabBarProps {
  appearances: Record<string, TabAppearance>;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  appearances,
}: TabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const appearance = appearances[name];
        return (
          appearance && (
            <TabButton
              key={key}
              {...appearance}
              label={descriptors[key]?.options.title ?? name}
              selected={index === state.index}
              badgeCount={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: key,
                  canPreventDefault: true,
                });
                navigation.navigate(name, undefined, { merge: true });
              }}
            />
          )
        );
      })}
    </View>
  );
}

interface TabButtonProps extends TabAppearance {
  label: string;
  selected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({
  icon,
  selectedIcon,
  raised,
  label,
  selected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={
        badgeCount > 0
          ? t('common.labelWithNewCount', { label, newCount: badgeCount })
          : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View style={raised && styles.raised}>
        <Icon
          name={selected ? selectedIcon : icon}
          size={24}
          color={raised ? 'onPrimary' : color}
        />
        <CountBubble count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  raised: {
    width: 64,
    height: 64,
    marginTop: -30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  badge: { top: -4, right: -10 },
}));
