import type { ReactNode } from 'react';
import { MAX_UPLOAD_MEGABYTES } from '../../../server/src/shared/inputLimits';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import type { MediaUpload } from '../../hooks/forms/useMediaUpload';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { IconCircle } from '../content/IconCircle';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

const ICONS = { image: 'images-outline', video: 'videocam-outline' } as const;
const FORMAT_NAMES = {
  image: 'JPEG, PNG, WebP or HEIC',
  video: 'MP4 or MOV',
};

interface UploadPromptProps {
  label: string;
  upload: MediaUpload;
  maxCount?: number;
}

/** A large target that opens the phone's library. It is hidden during an upload. */
export function UploadPrompt({
  label,
  upload,
  maxCount,
}: UploadPromptProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { kind, isBusy, chooseFiles } = upload;
  if (isBusy) return null;
  return (
    <Touchable
      aria-label={label}
      disabled={!isOnline}
      onPress={() => chooseFiles(maxCount)}
      style={[styles.prompt, !isOnline && styles.disabled]}
    >
      <IconCircle
        icon={ICONS[kind]}
        tone={isOnline ? 'success' : 'neutral'}
        size={52}
      />
      <Text
        variant="subheading"
        align="center"
        color={isOnline ? 'primary' : 'textSecondary'}
      >
        {label}
      </Text>
      <Text variant="caption" align="center" color="textSecondary">
        {isOnline
          ? `${FORMAT_NAMES[kind]}, up to ${MAX_UPLOAD_MEGABYTES[kind]} MB`
          : 'Uploads need a connection'}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    paddingVertical: 24,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.textSecondary },
}));
