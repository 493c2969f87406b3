import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InitialCircle } from '../../components/content/InitialCircle';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { t } from '../../i18n/i18n';
import type { User } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatPhone } from '../../utils/phoneNumbers';

export function AccountHeader({
  user,
  onEdit,
}: {
  user: User | null;
  onEdit: () => void;
}): ReactNode {
  const styles = useStyles();
  if (!user) return <GuestHeader />;
  const contacts = user.phone
    ? [user.email, formatPhone(user.phone)]
    : [user.email];
  return (
    <Header
      title={t('account.title')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('account.editDetails')}
          variant="header"
          onPress={onEdit}
        />
      }
    >
      <Row gap={14}>
        <View style={styles.ring}>
          <InitialCircle name={user.name} />
        </View>
        <Column grow>
          <Text
            variant="heading"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {user.name}
          </Text>
          {contacts.map((contact) => (
            <Text
              key={contact}
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {contact}
            </Text>
          ))}
        </Column>
      </Row>
    </Header>
  );
}

function GuestHeader(): ReactNode {
  const styles = useStyles();
  const runSignedIn = useSignInGate();
  return (
    <Header title={t('account.title')}>
      <Row gap={14}>
        <View style={styles.ring}>
          <IconCircle icon="person" size={40} />
        </View>
        <Text
          grow
          variant="bodyLarge"
          color="onHeader"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('account.guestMessage')}
        </Text>
      </Row>
      <Button
        compact
        label={t('common.signIn')}
        variant="header"
        onPress={runSignedIn}
      />
    </Header>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    padding: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
}));
