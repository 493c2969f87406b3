import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { api, type PackageInput } from '../../../services/api/generatedApi';
import { radii, spacing } from '../../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { describePackage } from '../../../components/editor/StaffPackageCard';
import { FEATURED_ROW, ON_SALE_ROW } from './packageSections';
import {
  findDraftCover,
  toPackageInput,
  type PackageValues,
} from './packageValues';
import { useQuery } from '../../../hooks/queries/useQuery';

interface ReviewFieldsProps {
  form: UseFormReturn<PackageValues>;
  onPreview: () => void;
}

function listMissingParts({
  images,
  itinerary,
  inclusions,
  destinationIds,
}: PackageInput): string[] {
  const itemsByPartName = {
    photos: images,
    'an itinerary': itinerary,
    inclusions,
    destinations: destinationIds,
  };
  return Object.entries(itemsByPartName)
    .filter(([, items]) => items.length === 0)
    .map(([partName]) => partName);
}

export function ReviewFields({
  form,
  onPreview,
}: ReviewFieldsProps): ReactNode {
  const destinations = useQuery(api.endpoints.listDestinations, undefined).data;
  const values = form.getValues();
  const input = toPackageInput(values);
  const missingParts = listMissingParts(input);
  return (
    <>
      <CoverImage
        gradient
        source={findDraftCover(values, destinations?.items ?? [])?.cardUrl}
        style={styles.cover}
      >
        <Text
          variant="heading"
          color="onHeader"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {input.title}
        </Text>
        <Text color="onHeader" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {describePackage(input)}
        </Text>
      </CoverImage>
      <Button
        compact
        variant="tonal"
        icon="eye-outline"
        label="Preview as a traveller"
        onPress={onPreview}
      />
      {missingParts.length > 0 && (
        <Notice
          tone="warning"
          message={`Still missing: ${missingParts.join(', ')}. You can go back now, or finish later.`}
        />
      )}
      <RowGroup>
        <FormSwitchRow {...ON_SALE_ROW} control={form.control} name="active" />
        <FormSwitchRow
          {...FEATURED_ROW}
          control={form.control}
          name="featured"
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 220,
    justifyContent: 'flex-end',
    padding: spacing.card,
    borderRadius: radii.card,
  },
});
