import { sortBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { describePartySize } from '../../../components/operations/bookingLabels';
import type { QuotationPreview } from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import {
  addCalendarDays,
  formatDate,
  formatDateRange,
} from '../../../utils/dates';
import { formatCount, isBlank, joinDetails } from '../../../utils/text';
import { InclusionsSection } from '../../package/InclusionsSection';
import { ItinerarySection } from '../../package/ItinerarySection';
import { HotelThumbnail } from '../hotels/HotelThumbnail';
import { OptionAmounts } from './OptionAmounts';
import {
  type DraftProps,
  getDayCount,
  getInclusionLists,
  listEditedDays,
} from './quotationDraft';
import { getOptionName } from './quotationText';

interface PreviewStepProps extends DraftProps {
  customerName: string;
  preview: QuotationPreview;
  footer: ReactNode;
  onBack: () => void;
}

/** What the customer's page will say, before anything is stored. */
export function PreviewStep({
  draft,
  travelPackage,
  customerName,
  preview: { startDate, validUntil, options },
  footer,
  onBack,
}: PreviewStepProps): ReactNode {
  const dayCount = getDayCount(draft, travelPackage);
  const itinerary = sortBy(
    uniqBy(
      [...listEditedDays(draft, travelPackage), ...travelPackage.itinerary],
      ({ day }) => day,
    ),
    ['day'],
  ).filter(({ day }) => day <= dayCount);

  return (
    <Screen header={<Header title="Preview" onBack={onBack} />} footer={footer}>
      <ScrollBody>
        <CoverImage
          source={travelPackage.cover?.cardUrl}
          style={styles.cover}
        />
        <Column gap={2}>
          <Text color="textSecondary">{`Made for ${customerName}`}</Text>
          <Text variant="heading">{travelPackage.title}</Text>
          <Text color="textSecondary">
            {joinDetails(
              formatDateRange(
                startDate,
                addCalendarDays(startDate, dayCount - 1),
              ),
              describePartySize(draft.party),
            )}
          </Text>
        </Column>
        {!isBlank(draft.note) && (
          <Notice
            tone="success"
            icon="chatbubble-outline"
            message={draft.note}
          />
        )}
        <Row>
          <Badge
            tone="warning"
            label={`Valid until ${formatDate(validUntil, 'd MMM')}`}
          />
        </Row>
        {options.map((option, index) => (
          <Card key={index}>
            <Text role="heading" variant="subheading">
              {getOptionName(option.tierName, index, options.length)}
            </Text>
            {option.stays.map(
              ({ image, name, location, nightCount }, stayIndex) => (
                <Row key={stayIndex} gap={12}>
                  <HotelThumbnail image={image} />
                  <Column grow>
                    <Text variant="bodyStrong">{name}</Text>
                    <Text variant="caption" color="textSecondary">
                      {joinDetails(location, formatCount(nightCount, 'night'))}
                    </Text>
                  </Column>
                </Row>
              ),
            )}
            <OptionAmounts option={option} />
          </Card>
        ))}
        <ItinerarySection itinerary={itinerary} />
        <InclusionsSection
          travelPackage={getInclusionLists(draft, travelPackage)}
        />
        <Text variant="caption" color="textSecondary" align="center">
          Their page also shows your refund policy.
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 150, borderRadius: radii.card },
});
