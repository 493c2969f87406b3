import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import type { Enquiry } from '../../../services/api/generatedApi';
import { formatCount, joinDetails } from '../../../utils/text';
import {
  buildGreeting,
  describeEnquiryTrip,
  isOpenEnquiry,
} from './describeEnquiry';
import { EnquiryBadge } from './EnquiryBadge';

interface EnquiryCardProps {
  enquiry: Enquiry;
  onOpen: () => void;
  onQuote: () => void;
}

export function EnquiryCard({
  enquiry,
  onOpen,
  onQuote,
}: EnquiryCardProps): ReactNode {
  const { callPhone, openWhatsApp } = useExternalLinks();
  const {
    name,
    phone,
    message,
    notes,
    lostReason,
    assigneeName,
    earlierCount,
  } = enquiry;
  const remark = lostReason ?? (notes || (message && `“${message}”`));
  const footnote = joinDetails(
    assigneeName && `With ${assigneeName}`,
    earlierCount > 0 &&
      formatCount(earlierCount, 'earlier enquiry', 'earlier enquiries'),
  );
  return (
    <Card>
      <Touchable onPress={onOpen} style={styles.summary}>
        <Row wrap justify="space-between">
          <Text variant="subheading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <EnquiryBadge enquiry={enquiry} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {describeEnquiryTrip(enquiry)}
        </Text>
        {remark !== '' && <Text numberOfLines={2}>{remark}</Text>}
        {footnote !== '' && (
          <Text variant="caption" color="textSecondary">
            {footnote}
          </Text>
        )}
      </Touchable>
      {isOpenEnquiry(enquiry) && (
        <Row>
          <IconButton
            icon="call-outline"
            label={`Call ${name}`}
            onPress={() => callPhone(phone)}
          />
          <IconButton
            icon="logo-whatsapp"
            label={`WhatsApp ${name}`}
            onPress={() => openWhatsApp(phone, buildGreeting(enquiry))}
          />
          <Button
            compact
            grow
            variant="tonal"
            label={enquiry.latestQuotation ? 'Open the quote' : 'Make a quote'}
            onPress={enquiry.latestQuotation ? onOpen : onQuote}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  name: { flexShrink: 1 },
});
