import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useTypography } from '../../theme/typography';
import { Text } from '../content/Text';
import { BareInput } from '../forms/BareInput';

const MAX_MESSAGE_LENGTH = 2000;

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** An invisible copy of the text sets the height, so it follows a restored or cleared draft. */
export function MessageInput({
  value,
  onChangeText,
}: MessageInputProps): ReactNode {
  const styles = useStyles();
  const { lineHeight } = useTypography().bodyLarge;
  const placeholder = t('chat.placeholder');
  return (
    <View style={styles.frame}>
      <Text aria-hidden variant="bodyLarge" style={[styles.text, styles.sizer]}>
        {`${value || placeholder} `}
      </Text>
      <BareInput
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        maxLength={MAX_MESSAGE_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={[styles.text, styles.input, { lineHeight }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    maxHeight: 146,
    overflow: 'hidden',
    borderRadius: sizes.field / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: {
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  sizer: { opacity: 0 },
  input: { position: 'absolute', inset: 0, textAlignVertical: 'top' },
}));
