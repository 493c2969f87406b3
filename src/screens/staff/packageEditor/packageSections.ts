import type { ComponentType } from 'react';
import type { IconName } from '../../../components/content/Icon';
import type { PackageSection } from '../../../routes/staffCatalogue';
import type { EditablePackage } from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { BasicsFields } from './BasicsFields';
import { InclusionFields } from './InclusionFields';
import { ItineraryFields } from './ItineraryFields';
import { GalleryFields } from './GalleryFields';
import { RequirementFields } from './RequirementFields';
import type { PackageFieldsProps } from './usePackageForm';
import { formatDateRange } from '../../../utils/dates';
import { AvailabilityFields } from './AvailabilityFields';
import { FactFields, describeFacts } from './FactFields';

interface SectionDefinition {
  title: string;
  icon: IconName;
  Fields: ComponentType<PackageFieldsProps>;
  describeContent: (stored: EditablePackage) => string;
}

function describeAges({ minAge, maxAge }: EditablePackage): string {
  if (maxAge !== null) return `Ages ${minAge ?? 0} to ${maxAge}`;
  return minAge === null ? 'Any age' : `Ages ${minAge} and up`;
}

/** The steps of a new package. The other sections are optional, and come after it is saved. */
export const NEW_PACKAGE_SECTION_NAMES: PackageSection[] = [
  'basics',
  'images',
  'itinerary',
  'inclusions',
  'requirements',
];

export const PACKAGE_SECTIONS: Record<PackageSection, SectionDefinition> = {
  basics: {
    title: 'Basics and price',
    icon: 'pricetag-outline',
    Fields: BasicsFields,
    describeContent: ({ pricePerPersonPaise, destinationIds }) =>
      joinDetails(
        `${formatRupees(pricePerPersonPaise)} a person`,
        formatCount(destinationIds.length, 'destination'),
      ),
  },
  images: {
    title: 'Photos',
    icon: 'images-outline',
    Fields: GalleryFields,
    describeContent: ({ images }) => formatCount(images.length, 'photo'),
  },
  itinerary: {
    title: 'Itinerary',
    icon: 'map-outline',
    Fields: ItineraryFields,
    describeContent: ({ itinerary, days }) =>
      `${itinerary.length} of ${formatCount(days, 'day')} described`,
  },
  inclusions: {
    title: "What's included",
    icon: 'checkmark-circle-outline',
    Fields: InclusionFields,
    describeContent: ({ inclusions, exclusions }) =>
      joinDetails(
        `${inclusions.length} included`,
        `${exclusions.length} not included`,
      ),
  },
  facts: {
    title: 'Meals and transport',
    icon: 'restaurant-outline',
    Fields: FactFields,
    describeContent: describeFacts,
  },
  availability: {
    title: 'Any date',
    icon: 'calendar-number-outline',
    Fields: AvailabilityFields,
    describeContent: ({ availability }) =>
      availability
        ? joinDetails(
            formatDateRange(availability.startDate, availability.endDate),
            `${formatCount(availability.maxBookingsPerDay, 'party', 'parties')} a day`,
          )
        : 'Let a party choose its own date',
  },
  requirements: {
    title: 'Ages and checklist',
    icon: 'clipboard-outline',
    Fields: RequirementFields,
    describeContent: (stored) =>
      joinDetails(
        describeAges(stored),
        formatCount(stored.checklist.length, 'checklist item'),
      ),
  },
};

export const ON_SALE_ROW = {
  icon: 'storefront-outline',
  title: 'On sale',
  subtitle: 'Travellers can book its dates',
} as const;

export const FEATURED_ROW = {
  icon: 'star-outline',
  title: 'Featured',
  subtitle: 'Shown on Home',
} as const;
