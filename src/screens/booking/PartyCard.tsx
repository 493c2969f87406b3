import type { ReactNode } from 'react';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { TextButton } from '../../components/controls/TextButton';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { t } from '../../i18n/i18n';
import type { BookingRequest } from '../../services/api/generatedApi';
import { formatTypedPhone } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';

interface PartyCardProps {
  request: BookingRequest;
  onEdit: () => void;
}

/** The names and the phone number in full, for a last check before payment. */
export function PartyCard({ request, onEdit }: PartyCardProps): ReactNode {
  const { travellerNames, travellerAges, leadPhone, children = [] } = request;
  const adultCount = travellerNames.length - children.length;

  function describeAge(index: number): string | undefined {
    const age = children[index - adultCount]?.age ?? travellerAges?.[index];
    return age === undefined
      ? undefined
      : t('bookingForm.travellerAge', { age });
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap={4}>
          {travellerNames.map((name, index) => (
            <Text key={index} variant="bodyStrong">
              {joinDetails(name, describeAge(index))}
            </Text>
          ))}
          <Row gap={6}>
            <Icon name="call-outline" size={16} />
            <Text color="textSecondary">{formatTypedPhone(leadPhone)}</Text>
          </Row>
        </Column>
        <TextButton label={t('bookingForm.edit')} onPress={onEdit} />
      </Row>
    </Card>
  );
}
