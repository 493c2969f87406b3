import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { Column, Row } from '../layout/Flex';
import { FirstLineIcon } from './FirstLineIcon';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  label: string;
  state: 'done' | 'next' | 'later' | 'failed';
  detail?: string;
}

const MARKERS: Record<
  TimelineStep['state'],
  { icon: IconName; color: ColorName; spokenState: string }
> = {
  done: { icon: 'checkmark-circle', color: 'primary', spokenState: 'done' },
  next: { icon: 'radio-button-on', color: 'warning', spokenState: 'next' },
  later: {
    icon: 'ellipse-outline',
    color: 'textSecondary',
    spokenState: 'later',
  },
  failed: { icon: 'close-circle', color: 'error', spokenState: 'stopped' },
};

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {steps.map(({ label, state, detail = '' }, index) => {
        const { icon, color, spokenState } = MARKERS[state];
        return (
          <Row
            key={index}
            accessible
            aria-label={`${label}, ${spokenState}. ${detail}`}
            gap={12}
            align="stretch"
          >
            <Column align="center">
              <FirstLineIcon name={icon} size={24} color={color} />
              {index < steps.length - 1 && (
                <View
                  style={[
                    styles.connector,
                    state === 'done' && styles.doneConnector,
                  ]}
                />
              )}
            </Column>
            <Row
              grow
              wrap
              gap={4}
              justify="space-between"
              align="baseline"
              style={[
                styles.texts,
                index < steps.length - 1 && styles.spacedTexts,
              ]}
            >
              <Text
                variant="bodyStrong"
                color={state === 'later' ? 'textSecondary' : 'textPrimary'}
              >
                {label}
              </Text>
              <Text
                variant="caption"
                color={state === 'next' ? 'warning' : 'textSecondary'}
              >
                {detail}
              </Text>
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: {
    flexGrow: 1,
    width: 2,
    minHeight: 10,
    backgroundColor: colors.border,
  },
  doneConnector: { backgroundColor: colors.primary },
  texts: { paddingTop: 3 },
  spacedTexts: { paddingBottom: 8 },
}));
