import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { getTier } from '../../../server/src/shared/selection';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { DateKindChips } from '../../components/party/DateKindChips';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import { AddOnsSection } from './AddOnsSection';
import { DeparturesSection } from './DeparturesSection';
import { Gallery } from './Gallery';
import { InclusionsSection } from './InclusionsSection';
import { ItinerarySection } from './ItinerarySection';
import { PackageFacts } from './PackageFacts';
import { PackageOverview } from './PackageOverview';
import { PrivateDatesSection } from './PrivateDatesSection';
import { RefundPolicySection } from './RefundPolicySection';
import { RequirementsSection } from './RequirementsSection';
import { StaysSection } from './StaysSection';
import { useTripOptions, type TripOptions } from './useTripOptions';

interface PackageContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  travelPackage: TravelPackage;
  /** Without it, the component holds the choices itself. */
  options?: TripOptions;
  advisories?: ReactNode;
  reviews?: ReactNode;
  onAsk?: () => void;
  onOpenReviews?: () => void;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling part of the package screen, which is also the staff preview. */
export function PackageContent({
  travelPackage,
  options,
  onAsk,
  advisories,
  reviews,
  onOpenReviews,
  ...scrollProps
}: PackageContentProps): ReactNode {
  const { pictures, cover, departures, summary, itinerary, refundPolicy } =
    travelPackage;
  const ownOptions = useTripOptions(travelPackage);
  const {
    tierId,
    selectTier,
    isAnyDateOffered,
    isPrivate,
    setIsPrivate,
    departureSelection,
  } = options ?? ownOptions;
  return (
    <ScrollBody
      {...scrollProps}
      top={
        <Gallery pictures={pictures.length > 0 ? pictures : compact([cover])} />
      }
    >
      <PackageOverview
        travelPackage={travelPackage}
        stays={getTier(travelPackage, tierId).stays}
        isAnyDateOffered={isAnyDateOffered}
        onOpenReviews={onOpenReviews}
      />
      <PackageFacts travelPackage={travelPackage} />
      <Column gap={28}>
        <StaysSection
          travelPackage={travelPackage}
          tierId={tierId}
          onSelectTier={selectTier}
        />
        <Column gap={16}>
          {isAnyDateOffered && departures.length > 0 && (
            <DateKindChips isPrivate={isPrivate} onChange={setIsPrivate} />
          )}
          {isPrivate ? (
            <PrivateDatesSection travelPackage={travelPackage} />
          ) : (
            <DeparturesSection
              departures={departures}
              {...departureSelection}
            />
          )}
          {onAsk && (
            <RowGroup>
              <ListRow
                leading={<IconCircle icon="chatbubble-ellipses-outline" />}
                title={t('travelPackage.ask')}
                subtitle={t('travelPackage.askHint')}
                onPress={onAsk}
              />
            </RowGroup>
          )}
        </Column>
        {advisories}
        {summary ? (
          <Section title={t('travelPackage.about')}>
            <Text variant="bodyLarge" color="textSecondary">
              {summary}
            </Text>
          </Section>
        ) : null}
        <ItinerarySection itinerary={itinerary} />
        <InclusionsSection travelPackage={travelPackage} />
        <AddOnsSection travelPackage={travelPackage} tierId={tierId} />
        {reviews}
        <RequirementsSection travelPackage={travelPackage} />
        <RefundPolicySection refundPolicy={refundPolicy} />
      </Column>
    </ScrollBody>
  );
}
