import { nativeApplicationVersion } from 'expo-application';
import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useQuery } from '../../hooks/queries/useQuery';
import { api } from '../../services/api/generatedApi';
import { formatPhone } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function OperatorGroup(): ReactNode {
  const { helplinePhone, whatsappPhone, email, address } =
    useQuery(api.endpoints.getOperator, undefined).data ?? {};
  const { callPhone, openWhatsApp, composeEmail, openServerPage } =
    useExternalLinks();
  return (
    <SettingsGroup title="Help and policies">
      {helplinePhone ? (
        <SettingsRow
          icon="call-outline"
          title="Call our helpline"
          subtitle={formatPhone(helplinePhone)}
          onPress={() => callPhone(helplinePhone)}
        />
      ) : null}
      {whatsappPhone ? (
        <SettingsRow
          icon="logo-whatsapp"
          title="WhatsApp"
          subtitle={formatPhone(whatsappPhone)}
          onPress={() => openWhatsApp(whatsappPhone)}
        />
      ) : null}
      {email ? (
        <SettingsRow
          icon="mail-outline"
          title="Email us"
          subtitle={email}
          onPress={() => composeEmail(email)}
        />
      ) : null}
      {address ? (
        <SettingsRow
          icon="location-outline"
          title="Our office"
          subtitle={address}
          onPress={() => openServerPage('/contact')}
        />
      ) : null}
      <SettingsRow
        icon="document-text-outline"
        title="Terms"
        onPress={() => openServerPage('/terms')}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        title="Privacy policy"
        onPress={() => openServerPage('/privacy')}
      />
    </SettingsGroup>
  );
}

export function OperatorFootnote(): ReactNode {
  const operator = useQuery(api.endpoints.getOperator, undefined).data;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {joinDetails(
        operator?.name,
        operator?.tourismRegistrationNumber &&
          `Tourism registration ${operator.tourismRegistrationNumber}`,
        operator?.gstin && `GSTIN\u00a0${operator.gstin}`,
        nativeApplicationVersion && `Version ${nativeApplicationVersion}`,
      )}
    </Text>
  );
}
