import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Column, Row } from '../../../components/layout/Flex';
import { UploadPrompt } from '../../../components/media/UploadPrompt';
import { UploadStatus } from '../../../components/media/UploadStatus';
import type { StoredImage } from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import type { PackageFieldsProps } from './usePackageForm';

const MAX_IMAGE_COUNT = 12;

export function GalleryFields({
  control,
  imageUpload,
}: PackageFieldsProps): ReactNode {
  const {
    field: { value: pictures, onChange },
  } = useController({ control, name: 'pictures' });
  const freeSlotCount = MAX_IMAGE_COUNT - pictures.length;

  function listOtherImages(picture: StoredImage): StoredImage[] {
    return pictures.filter(({ id }) => id !== picture.id);
  }

  function moveImage(picture: StoredImage, newIndex: number): void {
    const reordered = listOtherImages(picture);
    reordered.splice(newIndex, 0, picture);
    onChange(reordered);
  }

  return (
    <>
      <Text color="textSecondary">{`Add up to ${MAX_IMAGE_COUNT}. The first is the cover, and travellers swipe through the rest in this order.`}</Text>
      {pictures.map((picture, index) => (
        <GalleryTile
          key={picture.id}
          picture={picture}
          index={index}
          isLast={index === pictures.length - 1}
          onMove={(newIndex) => moveImage(picture, newIndex)}
          onRemove={() => onChange(listOtherImages(picture))}
        />
      ))}
      {pictures.length === 0 && (
        <Text color="textSecondary">
          Until you add one, travellers see an illustration of a place on the
          trip.
        </Text>
      )}
      <UploadStatus upload={imageUpload} />
      {freeSlotCount > 0 && (
        <UploadPrompt
          label="Add photos"
          upload={imageUpload}
          maxCount={freeSlotCount}
        />
      )}
    </>
  );
}

interface GalleryTileProps {
  picture: StoredImage;
  index: number;
  isLast: boolean;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

function GalleryTile({
  picture,
  index,
  isLast,
  onMove,
  onRemove,
}: GalleryTileProps): ReactNode {
  const name = `photo ${index + 1}`;
  const isCover = index === 0;
  return (
    <CoverImage
      source={picture.cardUrl}
      style={[styles.tile, isCover && styles.cover]}
    >
      <Row justify="space-between" align="flex-start">
        {isCover ? (
          <Badge tone="deal" icon="star" label="Cover" />
        ) : (
          <Badge tone="neutral" label={`Photo ${index + 1}`} />
        )}
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          variant="overlay"
          onPress={onRemove}
        />
      </Row>
      <Row>
        <Column grow align="flex-start">
          {!isCover && (
            <Button
              compact
              variant="overlay"
              label="Make cover"
              accessibilityLabel={`Make ${name} the cover`}
              onPress={() => onMove(0)}
            />
          )}
        </Column>
        {!isCover && (
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            variant="overlay"
            onPress={() => onMove(index - 1)}
          />
        )}
        {!isLast && (
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            variant="overlay"
            onPress={() => onMove(index + 1)}
          />
        )}
      </Row>
    </CoverImage>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 140,
    justifyContent: 'space-between',
    gap: 8,
    padding: 10,
    borderRadius: radii.card,
  },
  cover: { minHeight: 210 },
});
