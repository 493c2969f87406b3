import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Text } from '../../components/content/Text';
import { Column } from '../../components/layout/Flex';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import type { TravelPackage } from '../../services/api/generatedApi';
import { DeparturesSection } from './DeparturesSection';
import { Gallery } from './Gallery';
import { InclusionsSection } from './InclusionsSection';
import { ItinerarySection } from './ItinerarySection';
import { PackageFacts } from './PackageFacts';
import { PackageOverview } from './PackageOverview';
import { RefundPolicySection } from './RefundPolicySection';
import { RequirementsSection } from './RequirementsSection';
import {
  useDepartureSelection,
  type DepartureSelection,
} from './useDepartureSelection';

interface PackageContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  travelPackage: TravelPackage;
  /** Without it, the component holds the selection itself. */
  departureSelection?: DepartureSelection;
  advisories?: ReactNode;
  reviews?: ReactNode;
  onOpenReviews?: () => void;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling part of the package screen, which is also the staff preview. */
export function PackageContent({
  travelPackage,
  departureSelection,
  advisories,
  reviews,
  onOpenReviews,
  ...scrollProps
}: PackageContentProps): ReactNode {
  const { pictures, cover, departures, summary, itinerary, refundPolicy } =
    travelPackage;
  const ownSelection = useDepartureSelection(departures);
  return (
    <ScrollBody
      {...scrollProps}
      top={
        <Gallery pictures={pictures.length > 0 ? pictures : compact([cover])} />
      }
    >
      <PackageOverview
        travelPackage={travelPackage}
        onOpenReviews={onOpenReviews}
      />
      <PackageFacts travelPackage={travelPackage} />
      <Column gap={28}>
        <DeparturesSection
          departures={departures}
          {...(departureSelection ?? ownSelection)}
        />
        {advisories}
        {summary ? (
          <Section title="About this trip">
            <Text variant="bodyLarge" color="textSecondary">
              {summary}
            </Text>
          </Section>
        ) : null}
        <ItinerarySection itinerary={itinerary} />
        <InclusionsSection travelPackage={travelPackage} />
        {reviews}
        <RequirementsSection travelPackage={travelPackage} />
        <RefundPolicySection refundPolicy={refundPolicy} />
      </Column>
    </ScrollBody>
  );
}
