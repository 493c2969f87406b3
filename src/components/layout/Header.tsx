import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/i18n';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from './Flex';

interface HeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  /** Without it, the header is a tab's and has a larger title. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Extra space at the bottom, for a card that overlaps the header. */
  overlap?: number;
  children?: ReactNode;
}

export function Header({
  title,
  overline,
  subtitle,
  onBack,
  actions,
  overlap = 0,
  children,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + 12, paddingBottom: 18 + overlap },
      ]}
    >
      <Row gap={12} style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            isRepeatable
            variant="header"
            onPress={onBack}
          />
        )}
        <Column grow>
          {overline ? (
            <Text
              color="onHeaderSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              numberOfLines={1}
            >
              {overline}
            </Text>
          ) : null}
          <Text
            role="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            variant={onBack ? 'heading' : 'title'}
            color="onHeader"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              color="onHeaderSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              numberOfLines={2}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions ? <Row>{actions}</Row> : null}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 12,
    paddingHorizontal: spacing.screen,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.header,
  },
  titleRow: { minHeight: sizes.touchTarget },
}));
