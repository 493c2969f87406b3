import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import type { Enquiry } from '../../../services/api/generatedApi';
import { formatDate, formatInstant } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeEnquiryParty } from './describeEnquiry';
import { EnquiryBadge } from './EnquiryBadge';

const SOURCE_LABELS: Record<Enquiry['source'], string> = {
  app: 'From the app',
  site: 'From the website',
  staff: 'Added by staff',
};

export function RequestCard({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { packageTitle, startDate, children, message, source, createdAt } =
    enquiry;
  // Above a quotation, "No package chosen" would contradict it.
  const showsTrip =
    Boolean(packageTitle ?? startDate ?? describeEnquiryParty(enquiry)) ||
    !enquiry.latestQuotation;
  const ages = children.map(({ age }) => age).join(', ');
  return (
    <Card>
      <Row wrap justify="space-between">
        <EnquiryBadge enquiry={enquiry} />
        <Text variant="caption" color="textSecondary">
          {joinDetails(SOURCE_LABELS[source], formatInstant(createdAt))}
        </Text>
      </Row>
      {showsTrip && (
        <Column gap={2}>
          <Text variant="subheading">
            {packageTitle ?? 'No package chosen'}
          </Text>
          <Text color="textSecondary">
            {joinDetails(
              startDate ? formatDate(startDate) : 'No date yet',
              describeEnquiryParty(enquiry),
              ages && `aged ${ages}`,
            )}
          </Text>
        </Column>
      )}
      {message !== '' && (
        <Text selectable variant="bodyLarge">{`“${message}”`}</Text>
      )}
    </Card>
  );
}
