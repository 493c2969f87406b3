import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../components/content/IconCircle';
import { Photo } from '../../components/content/Photo';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Flex';
import { Sheet } from '../../components/layout/Sheet';
import { UploadPrompt } from '../../components/media/UploadPrompt';
import { UploadStatus } from '../../components/media/UploadStatus';
import { useMediaUpload } from '../../hooks/useMediaUpload';
import type { Picture } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import type { PackageValues } from './packageValues';

interface DayPictureFieldProps {
  control: Control<PackageValues>;
  index: number;
}

export function DayPictureField({
  control,
  index,
}: DayPictureFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const packagePictures = useWatch({ control, name: 'pictures' });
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
            <Photo source={picture.thumbUrl} style={styles.thumbnail} />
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
          <PictureOptions
            pictures={packagePictures}
            selectedId={picture?.id}
            onSelect={(newPicture) => {
              onChange(newPicture);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

interface PictureOptionsProps {
  pictures: Picture[];
  selectedId: string | undefined;
  onSelect: (picture: Picture | null) => void;
}

function PictureOptions({
  pictures,
  selectedId,
  onSelect,
}: PictureOptionsProps): ReactNode {
  const upload = useMediaUpload('picture', onSelect);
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
              <Photo source={picture.thumbUrl} style={styles.optionPhoto}>
                {picture.id === selectedId && (
                  <IconCircle icon="checkmark" size={32} />
                )}
              </Photo>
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
  optionPhoto: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.field,
  },
});
