import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaUpload } from '../../hooks/forms/useMediaUpload';
import type { StoredImage } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { CoverImage } from '../content/CoverImage';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';
import { UploadPrompt } from '../media/UploadPrompt';
import { UploadStatus } from '../media/UploadStatus';

interface CoverImageFieldProps {
  image: StoredImage | null;
  /** Shown while `image` is null. */
  artwork?: StoredImage;
  upload: MediaUpload;
  onRemove: () => void;
}

/** The one image of a record, with its upload's progress. */
export function CoverImageField({
  image,
  artwork,
  upload,
  onRemove,
}: CoverImageFieldProps): ReactNode {
  const shownImage = image ?? artwork;
  return (
    <>
      {shownImage ? (
        <CoverImage source={shownImage.cardUrl} style={styles.image}>
          <Row wrap justify="space-between">
            <Button
              compact
              needsNetwork
              variant="overlay"
              icon="image-outline"
              label={image ? 'Change photo' : 'Add a photo'}
              disabled={upload.isBusy}
              onPress={upload.chooseFiles}
            />
            {image && (
              <IconButton
                icon="trash-outline"
                label="Remove photo"
                variant="overlay"
                onPress={onRemove}
              />
            )}
          </Row>
        </CoverImage>
      ) : (
        <UploadPrompt label="Add a photo" upload={upload} />
      )}
      {!image && artwork && (
        <Text color="textSecondary">
          Travellers see this illustration until you add a photo.
        </Text>
      )}
      <UploadStatus upload={upload} />
    </>
  );
}

const styles = StyleSheet.create({
  image: {
    minHeight: 210,
    justifyContent: 'flex-end',
    padding: 10,
    borderRadius: radii.card,
  },
});
