import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { t } from '../../i18n/i18n';
import { TONES, type Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { FirstLineIcon } from '../content/FirstLineIcon';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { Column, Row } from '../layout/Flex';

const MAX_CONFLICT_HEIGHT_RATIO = 0.3;

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = 'information-circle-outline',
  action,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      align="flex-start"
      gap={10}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <FirstLineIcon name={icon} size={20} color={foreground} />
      <Column grow gap={4} align="flex-start">
        {title ? (
          <Text variant="bodyStrong" style={styles.text}>
            {title}
          </Text>
        ) : null}
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.text}
        >
          {message}
        </Text>
        {children}
        {action && (
          <TextButton
            {...action}
            color={tone === 'neutral' ? 'primary' : foreground}
          />
        )}
      </Column>
    </Row>
  );
}

interface FailureNoticeProps {
  failure: { message: string; code?: string } | undefined;
  onRetry?: () => void;
}

/** Renders nothing without a failure. */
export function FailureNotice({
  failure,
  onRetry,
}: FailureNoticeProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  if (!failure) return null;
  const notice = (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={failure.message}
      action={onRetry && { label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
  if (failure.code !== 'edit_conflict') return notice;
  // A conflict lists any number of fields, and must leave room for the form and its button.
  return (
    <ScrollView
      nestedScrollEnabled
      style={[
        styles.scroller,
        { maxHeight: windowHeight * MAX_CONFLICT_HEIGHT_RATIO },
      ]}
    >
      {notice}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radii.button },
  scroller: { flexGrow: 0, borderRadius: radii.button },
  text: { alignSelf: 'stretch' },
});
