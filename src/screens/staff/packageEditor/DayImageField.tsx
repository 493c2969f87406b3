import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../../components/content/IconCircle';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { UploadPrompt } from '../../../components/media/UploadPrompt';
import { UploadStatus } from '../../../components/media/UploadStatus';
import { useMediaUpload } from '../../../hooks/forms/useMediaUpload';
import type { StoredImage } from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import type { PackageValues } from './packageValues';

interface DayImageFieldProps {
  control: Control<PackageValues>;
  index: number;
}

export function DayImageField({
  control,
  index,
}: DayImageFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const packageImages = useWatch({ control, name: 'pictures' });
  const {
    field: { value: picture, onChange },
  } = useController({ control, name: `itinerary.${index}.picture` });
  const label = picture ? 'Change photo' : 'Add a photo';
  return (
    <>
      <Touchable
        aria-label={`${label} for day ${index + 1}`}
        onPress={() => setIsOpen(true)}
      >
        <Row gap={12}>
          {picture ? (
            <CoverImage source={picture.thumbUrl} style={styles.thumbnail} />
          ) : (
            <IconCircle icon="image-outline" />
          )}
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet
          title={`Photo for day ${index + 1}`}
          onClose={() => setIsOpen(false)}
        >
          <ImageOptions
            pictures={packageImages}
            selectedId={picture?.id}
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
  pictures: StoredImage[];
  selectedId: string | undefined;
  onSelect: (picture: StoredImage | null) => void;
}

function ImageOptions({
  pictures,
  selectedId,
  onSelect,
}: ImageOptionsProps): ReactNode {
  const upload = useMediaUpload('image', onSelect);
  return (
    <>
      {pictures.length > 0 && (
        <Row wrap>
          {pictures.map((picture, index) => (
            <Touchable
              key={picture.id}
              role="radio"
              aria-label={`Photo ${index + 1}`}
              aria-checked={picture.id === selectedId}
              onPress={() => onSelect(picture)}
              style={styles.option}
            >
              <CoverImage source={picture.thumbUrl} style={styles.optionImage}>
                {picture.id === selectedId && (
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
