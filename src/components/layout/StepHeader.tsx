import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from '../content/Text';
import { Row } from './Flex';
import { Header } from './Header';

interface StepHeaderProps {
  titles: readonly string[];
  stepIndex: number;
  onBack: () => void;
}

export function StepHeader({
  titles,
  stepIndex,
  onBack,
}: StepHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Header
      title={titles[stepIndex] ?? ''}
      onBack={onBack}
      actions={
        <Text
          variant="caption"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          color="onHeader"
        >
          {t('common.stepNumber', {
            stepNumber: stepIndex + 1,
            stepCount: titles.length,
          })}
        </Text>
      }
    >
      <Row gap={6} style={styles.segments}>
        {titles.map((title, index) => (
          <View
            key={title}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </Row>
    </Header>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { paddingHorizontal: 8 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  reached: { backgroundColor: colors.onHeaderSecondary },
}));
