import { nativeApplicationVersion } from 'expo-application';
import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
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
    <SettingsGroup title={t('account.helpGroup')}>
      {helplinePhone ? (
        <SettingsRow
          icon="call-outline"
          title={t('account.callHelpline')}
          subtitle={formatPhone(helplinePhone)}
          onPress={() => callPhone(helplinePhone)}
        />
      ) : null}
      {whatsappPhone ? (
        <SettingsRow
          icon="logo-whatsapp"
          title={t('common.whatsApp')}
          subtitle={formatPhone(whatsappPhone)}
          onPress={() => openWhatsApp(whatsappPhone)}
        />
      ) : null}
      {email ? (
        <SettingsRow
          icon="mail-outline"
          title={t('account.emailUs')}
          subtitle={email}
          onPress={() => composeEmail(email)}
        />
      ) : null}
      {address ? (
        <SettingsRow
          icon="location-outline"
          title={t('account.office')}
          subtitle={address}
          onPress={() => openServerPage('/contact')}
        />
      ) : null}
      <SettingsRow
        icon="document-text-outline"
        title={t('account.terms')}
        onPress={() => openServerPage('/terms')}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        title={t('account.privacyPolicy')}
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
          t('account.tourismRegistration', {
            number: operator.tourismRegistrationNumber,
          }),
        operator?.gstin && t('account.gstin', { gstin: operator.gstin }),
        nativeApplicationVersion &&
          t('account.version', { version: nativeApplicationVersion }),
      )}
    </Text>
  );
}
