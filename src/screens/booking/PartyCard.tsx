import type { ReactNode } from 'react';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { TextButton } from '../../components/controls/TextButton';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import type { BookingRequest } from '../../services/api/generatedApi';
import { formatTypedPhone } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';

interface PartyCardProps {
  request: BookingRequest;
  onEdit: () => void;
}

/** The names and the phone number in full, since only staff can correct them later. */
export function PartyCard({ request, onEdit }: PartyCardProps): ReactNode {
  const { travellerNames, travellerAges, leadPhone } = request;
  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap={4}>
          {travellerNames.map((name, index) => (
            <Text key={index} variant="bodyStrong">
              {joinDetails(
                name,
                travellerAges && `Age ${travellerAges[index]}`,
              )}
            </Text>
          ))}
          <Row gap={6}>
            <Icon name="call-outline" size={16} />
            <Text color="textSecondary">{formatTypedPhone(leadPhone)}</Text>
          </Row>
        </Column>
        <TextButton label="Edit" onPress={onEdit} />
      </Row>
    </Card>
  );
}
