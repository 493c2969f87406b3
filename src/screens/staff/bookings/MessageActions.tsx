import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { formatPhone } from '../../../utils/phoneNumbers';

interface MessageActionsProps {
  phone: string;
  message: string;
}

/** A message for a customer, and the ways to send it. */
export function MessageActions({
  phone,
  message,
}: MessageActionsProps): ReactNode {
  const { openWhatsApp, shareMessage } = useExternalLinks();
  return (
    <>
      <Card>
        <Text
          variant="caption"
          color="textSecondary"
        >{`To ${formatPhone(phone)}`}</Text>
        <Text selectable>{message}</Text>
      </Card>
      <Column gap={8}>
        <Button
          label="Send on WhatsApp"
          icon="logo-whatsapp"
          onPress={() => openWhatsApp(phone, message)}
        />
        <Button
          label="Share another way"
          icon="share-outline"
          variant="tonal"
          onPress={() => shareMessage(message)}
        />
      </Column>
    </>
  );
}
