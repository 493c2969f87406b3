import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import type { Booking } from '../../../services/api/generatedApi';

interface ContactBarProps {
  booking: Pick<Booking, 'leadPhone' | 'userId'>;
  onChat: (userId: string) => void;
}

export function ContactBar({
  booking: { leadPhone, userId },
  onChat,
}: ContactBarProps): ReactNode {
  const { callPhone, openWhatsApp } = useExternalLinks();
  if (!leadPhone) return null;
  return (
    <Row wrap>
      <BarButton
        label="Call"
        icon="call-outline"
        onPress={() => callPhone(leadPhone)}
      />
      <BarButton
        label="WhatsApp"
        icon="logo-whatsapp"
        onPress={() => openWhatsApp(leadPhone)}
      />
      {userId && (
        <BarButton
          label="Chat"
          icon="chatbubble-ellipses-outline"
          onPress={() => onChat(userId)}
        />
      )}
    </Row>
  );
}

interface BarButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function BarButton({ label, icon, onPress }: BarButtonProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.button}>
      <Icon name={icon} color="primary" />
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    padding: 8,
  },
});
