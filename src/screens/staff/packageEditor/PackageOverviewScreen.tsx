import type { ReactNode } from 'react';
import { DestinationAdvisories } from '../../../components/advisories/DestinationAdvisories';
import { describeSeats } from '../../../components/catalogue/SeatsBadge';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { HeroImage } from '../../../components/layout/HeroImage';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';
import { combineQueries, useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  EditablePackage,
  type TravelPackage,
} from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describePackage } from '../../../components/editor/StaffPackageCard';
import { formatDealPeriod } from '../deals/DealCard';
import { PackageActions } from './PackageActions';
import { NEW_PACKAGE_SECTION_NAMES, PACKAGE_SECTIONS } from './packageSections';
import { VisibilitySwitches } from './VisibilitySwitches';
import { OutdatedBookingsNotice } from './OutdatedBookingsNotice';
import { PackageSection } from '../../../routes/staffCatalogue';
import { PriceRows } from './PriceRows';

const DETAIL_SECTION_NAMES: PackageSection[] = [
  ...NEW_PACKAGE_SECTION_NAMES,
  'facts',
];

export function PackageOverviewScreen({
  navigation,
  route,
}: ScreenProps<'PackageOverview'>): ReactNode {
  const { packageId } = route.params;
  const query = combineQueries(
    useQuery(api.endpoints.getEditablePackage, { id: packageId }),
    useQuery(api.endpoints.previewPackage, { id: packageId }),
  );
  const openSection = (section: PackageSection): void =>
    navigation.navigate('PackageEditor', { packageId, section });
  return (
    <QueryScreen
      query={query}
      title="Package"
      onBack={navigation.goBack}
      skeletonHeights={[116, 116, 290]}
    >
      {([stored, travelPackage]) => (
        <Screen
          header={
            <OverviewHeader
              travelPackage={travelPackage}
              onBack={navigation.goBack}
              onPreview={() =>
                navigation.navigate('PackagePreview', { packageId })
              }
            />
          }
        >
          <ScrollBody onRefresh={query.refetch}>
            <DestinationAdvisories destinationIds={stored.destinationIds} />
            {!travelPackage.nextDepartureDate &&
              !travelPackage.firstOpenDate && (
                <Notice
                  tone="warning"
                  icon="calendar-outline"
                  message="Travellers can't book this until it has an open date."
                  action={{
                    label: 'Add a departure',
                    onPress: () =>
                      navigation.navigate('DepartureEditor', { packageId }),
                  }}
                />
              )}
            <RowGroup>
              <ListRow
                icon="calendar-outline"
                title="Departures"
                subtitle={describeNextDeparture(travelPackage)}
                onPress={() =>
                  navigation.navigate('PackageDepartures', { packageId })
                }
              />
              <SectionRow
                section="availability"
                stored={stored}
                onOpen={openSection}
              />
              <DealRow
                packageId={packageId}
                onOpen={(dealId) =>
                  navigation.navigate('DealEditor', { dealId, packageId })
                }
              />
            </RowGroup>
            <VisibilitySwitches
              stored={stored}
              refetchPackage={query.refetch}
            />
            <OutdatedBookingsNotice packageId={stored.id} />
            <Section title="Prices">
              <PriceRows
                travelPackage={travelPackage}
                onOpen={(screenName) =>
                  navigation.navigate(screenName, { packageId })
                }
              />
            </Section>
            <Section title="Details">
              <RowGroup>
                {DETAIL_SECTION_NAMES.map((section) => (
                  <SectionRow
                    key={section}
                    section={section}
                    stored={stored}
                    onOpen={openSection}
                  />
                ))}
              </RowGroup>
            </Section>
            <PackageActions
              stored={stored}
              onDuplicated={({ id }) =>
                navigation.replace('PackageOverview', { packageId: id })
              }
              onDeleted={navigation.goBack}
            />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}

interface SectionRowProps {
  section: PackageSection;
  stored: EditablePackage;
  onOpen: (section: PackageSection) => void;
}

function SectionRow({ section, stored, onOpen }: SectionRowProps): ReactNode {
  const { icon, title, describeContent } = PACKAGE_SECTIONS[section];
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={describeContent(stored)}
      onPress={() => onOpen(section)}
    />
  );
}

function describeNextDeparture({
  nextDepartureDate,
  seatsLeft,
}: TravelPackage): string {
  if (!nextDepartureDate) return 'No open dates';
  return joinDetails(
    `Next on ${formatDate(nextDepartureDate)}`,
    describeSeats(seatsLeft).label,
  );
}

interface DealRowProps {
  packageId: string;
  onOpen: (dealId: string | undefined) => void;
}

/** Opens the package's live or next deal, or else a new one. */
function DealRow({ packageId, onOpen }: DealRowProps): ReactNode {
  const deal = useQuery(api.endpoints.listDeals, { packageId }).data?.items[0];
  return (
    <ListRow
      icon="flash-outline"
      title="Flash deal"
      subtitle={
        deal
          ? joinDetails(`${deal.discountPct}% off`, formatDealPeriod(deal))
          : 'Lower the price for a while'
      }
      onPress={() => onOpen(deal?.id)}
    />
  );
}

interface OverviewHeaderProps {
  travelPackage: TravelPackage;
  onBack: () => void;
  onPreview: () => void;
}

function OverviewHeader({
  travelPackage,
  onBack,
  onPreview,
}: OverviewHeaderProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <HeroImage
      gradient
      source={travelPackage.cover?.cardUrl}
      style={[styles.hero, isNarrow && styles.shortHero]}
    >
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Back"
          isRepeatable
          variant="overlay"
          onPress={onBack}
        />
        <Button
          compact
          variant="overlay"
          icon="eye-outline"
          label="Preview"
          onPress={onPreview}
        />
      </Row>
      <Column>
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {travelPackage.title}
        </Text>
        <Text color="onHeader" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {describePackage(travelPackage)}
        </Text>
      </Column>
    </HeroImage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: 80,
    paddingBottom: 18,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    // Keeps the white title legible when the package has no cover.
    backgroundColor: colors.header,
  },
  // The hero does not scroll, so its height is taken from the content.
  shortHero: { gap: 24 },
}));
