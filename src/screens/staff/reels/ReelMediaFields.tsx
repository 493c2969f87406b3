import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { FieldError } from '../../../components/forms/FieldFrame';
import { Column, Row } from '../../../components/layout/Flex';
import { UploadPrompt } from '../../../components/media/UploadPrompt';
import { UploadStatus } from '../../../components/media/UploadStatus';
import { VideoPreview } from '../../../components/media/VideoPreview';
import type { ReelFormState } from './useReelForm';
import { VideoSizeNotice } from './VideoSizeNotice';

export function ReelMediaFields({
  form: { control },
  videoUpload,
  coverUpload,
  resetCover,
}: ReelFormState): ReactNode {
  const {
    field: { value: video },
    fieldState,
  } = useController({
    control,
    name: 'video',
    rules: { required: 'Choose a video.' },
  });
  const {
    field: { value: cover },
  } = useController({ control, name: 'cover' });
  const isUploading = videoUpload.isBusy || coverUpload.isBusy;
  return (
    <Column gap={8}>
      {video ? (
        <Row gap={12}>
          <VideoPreview url={video.url} coverUrl={cover?.cardUrl} />
          <Column grow gap={8}>
            <Text variant="caption" color="textSecondary">
              The cover shows on Home, and while the video loads.
            </Text>
            <Button
              compact
              needsNetwork
              variant="tonal"
              label={cover ? 'Change cover' : 'Add a cover'}
              disabled={isUploading}
              onPress={coverUpload.chooseFiles}
            />
            {resetCover && (
              <Button
                compact
                needsNetwork
                variant="tonal"
                label="Use first frame"
                accessibilityLabel="Use the video's first frame as the cover"
                disabled={isUploading}
                onPress={resetCover}
              />
            )}
            <Button
              compact
              needsNetwork
              variant="tonal"
              label="Replace video"
              disabled={isUploading}
              onPress={videoUpload.chooseFiles}
            />
          </Column>
        </Row>
      ) : (
        <UploadPrompt label="Choose a video" upload={videoUpload} />
      )}
      {video?.sizeBytes ? (
        <VideoSizeNotice sizeBytes={video.sizeBytes} />
      ) : null}
      <UploadStatus upload={videoUpload} />
      <UploadStatus upload={coverUpload} />
      {!isUploading && <FieldError message={fieldState.error?.message} />}
    </Column>
  );
}
