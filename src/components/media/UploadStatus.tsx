import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import type { MediaUpload } from '../../hooks/forms/useMediaUpload';
import { Icon } from '../content/Icon';
import { ProgressBar } from '../content/ProgressBar';
import { Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { FailureNotice } from '../feedback/Notice';
import { Card } from '../layout/Card';
import { Row } from '../layout/Flex';

function describeProgress(
  { progress }: MediaUpload,
  isOnline: boolean,
): string {
  if (!progress) return 'Getting it ready…';
  // Without a connection, Android fails the upload and iOS suspends it.
  if (!isOnline) return 'Waiting for a connection…';
  const { fileNumber, fileCount, percent } = progress;
  return fileCount > 1
    ? `Uploading ${fileNumber} of ${fileCount} · ${percent}%`
    : `Uploading · ${percent}%`;
}

/** The progress or the failure of an upload. Renders nothing otherwise. */
export function UploadStatus({ upload }: { upload: MediaUpload }): ReactNode {
  const isOnline = useIsOnline();
  if (!upload.isBusy)
    return (
      <FailureNotice failure={upload.failure} onRetry={upload.retryUpload} />
    );
  return (
    <Card>
      <Row>
        <Icon name="cloud-upload-outline" color="primary" />
        <Text grow variant="bodyStrong">
          {describeProgress(upload, isOnline)}
        </Text>
        <TextButton
          label="Cancel"
          accessibilityLabel={`Cancel ${upload.kind} upload`}
          onPress={upload.cancelUpload}
        />
      </Row>
      <ProgressBar
        label={`Uploading ${upload.kind}`}
        value={upload.progress?.percent ?? 0}
        max={100}
      />
    </Card>
  );
}
