import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../content/IconCircle';
import { CoverImage } from '../content/CoverImage';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';
import { Sheet } from '../layout/Sheet';
import { UploadPrompt } from '../media/UploadPrompt';
import { UploadStatus } from '../media/UploadStatus';
import { useMediaUpload } from '../../hooks/forms/useMediaUpload';
import type { StoredImage } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';

interface ImageChoiceFieldProps {
  /** Completes "Photo for", such as "day 2". */
  subject: string;
  image: StoredImage | null;
  /** Offered beside a new upload. */
  options: StoredImage[];
  onChange: (image: StoredImage | null) => void;
}

export function ImageChoiceField({
  subject,
  image,
  options,
  onChange,
}: ImageChoiceFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = image ? 'Change photo' : 'Add a photo';
  return (
    <>
      <Touchable
        aria-label={`${label} for ${subject}`}
        onPress={() => setIsOpen(true)}
      >
        <Row gap={12}>
          {image ? (
            <CoverImage source={image.thumbUrl} style={styles.thumbnail} />
          ) : (
            <IconCircle icon="image-outline" />
          )}
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={`Photo for ${subject}`} onClose={() => setIsOpen(false)}>
          <ImageOptions
            images={options}
            selectedId={image?.id}
            onSelect={(newImage) => {
              onChange(newImage);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

interface ImageOptionsProps {
  images: StoredImage[];
  selectedId: string | undefined;
  onSelect: (image: StoredImage | null) => void;
}

function ImageOptions({
  images,
  selectedId,
  onSelect,
}: ImageOptionsProps): ReactNode {
  const upload = useMediaUpload('image', onSelect);
  return (
    <>
      {images.length > 0 && (
        <Row wrap>
          {images.map((image, index) => (
            <Touchable
              key={image.id}
              role="radio"
              aria-label={`Photo ${index + 1}`}
              aria-checked={image.id === selectedId}
              onPress={() => onSelect(image)}
              style={styles.option}
            >
              <CoverImage source={image.thumbUrl} style={styles.optionImage}>
                {image.id === selectedId && (
                  <IconCircle icon="checkmark" size={32} />
                )}
              </CoverImage>
            </Touchable>
          ))}
        </Row>
      )}
      <UploadStatus upload={upload} />
      <UploadPrompt label="Upload a photo" upload={upload} />
      {selectedId !== undefined && (
        <Button
          compact
          variant="danger"
          label="Use no photo"
          onPress={() => onSelect(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 54, borderRadius: radii.badge },
  option: { width: '31%' },
  optionImage: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.field,
  },
});
