import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { MAX_ENQUIRY_MESSAGE_LENGTH } from '../../../server/src/shared/enquiryRules';
import { MediaCard } from '../../components/content/MediaCard';
import { EditorScreen } from '../../components/editor/EditorScreen';
import {
  DEFAULT_ENQUIRY_PARTY,
  EnquiryPartyPicker,
} from '../../components/enquiries/EnquiryPartyPicker';
import { OptionalDateField } from '../../components/enquiries/OptionalDateField';
import { EmptyState } from '../../components/feedback/EmptyState';
import {
  mobilePhoneField,
  nameField,
} from '../../components/forms/fieldPresets';
import { FormTextField } from '../../components/forms/FormTextField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useKnownPhone } from '../../hooks/queries/useKnownPhone';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useCurrentUser, useIsSignedIn } from '../../hooks/session/useSession';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { api, useSubmitEnquiryMutation } from '../../services/api/generatedApi';
import { formatTypedPhone } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';
import { formatDestinationNames } from '../../utils/destinations';

const NO_BREAK_SPACE = '\u00A0';

export function EnquiryScreen(props: ScreenProps<'Enquiry'>): ReactNode {
  const isSignedIn = useIsSignedIn();
  const [sentPhone, setSentPhone] = useState<string>();
  if (sentPhone === undefined)
    return <EnquiryForm {...props} onSent={setSentPhone} />;

  const { goBack } = props.navigation;
  const phone = formatTypedPhone(sentPhone).replace(/ /g, NO_BREAK_SPACE);
  return (
    <Screen header={<Header title={t('enquiry.title')} onBack={goBack} />}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('enquiry.sentTitle')}
        message={
          isSignedIn
            ? t('enquiry.sentMessageSignedIn', { phone })
            : t('enquiry.sentMessage', { phone })
        }
        action={{ label: t('common.done'), onPress: goBack }}
      />
    </Screen>
  );
}

interface EnquiryFormProps extends ScreenProps<'Enquiry'> {
  onSent: (phone: string) => void;
}

function EnquiryForm({
  navigation,
  route,
  onSent,
}: EnquiryFormProps): ReactNode {
  const { packageId, startDate, travellers, children, message } =
    route.params ?? {};
  const user = useCurrentUser();
  const travelPackage = useQuery(
    api.endpoints.getPackage,
    packageId ? { id: packageId } : skipToken,
  ).data;
  const knownPhone = useKnownPhone();
  const form = useForm({
    values: {
      message: message ?? '',
      startDate: startDate ?? null,
      party: travellers
        ? { travellers, children: children ?? [] }
        : DEFAULT_ENQUIRY_PARTY,
      name: user?.name ?? '',
      phone: knownPhone,
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control } = form;
  const { discardSheet } = useLeaveGuard({
    hasUnsavedChanges: form.formState.isDirty,
  });
  const [submitEnquiry] = useSubmitEnquiryMutation();
  // The server answers a repeated request with the first one's id, so a retry needs no key.
  const submission = useFormSubmit(form, async ({ party, ...values }) => {
    await submitEnquiry({
      enquiryRequest: { ...values, ...party, packageId },
    }).unwrap();
    onSent(values.phone);
  });

  return (
    <EditorScreen
      header={
        <Header
          title={t('enquiry.title')}
          subtitle={t('enquiry.subtitle')}
          onBack={navigation.goBack}
        />
      }
      submitLabel={t('enquiry.send')}
      submission={submission}
    >
      {travelPackage && (
        <MediaCard
          picture={travelPackage.cover}
          title={travelPackage.title}
          subtitle={joinDetails(
            t('common.dayCount', { count: travelPackage.days }),
            formatDestinationNames(travelPackage.destinationNames),
          )}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="message"
        label={t('enquiry.messageLabel')}
        placeholder={t('enquiry.messagePlaceholder')}
        maxLength={MAX_ENQUIRY_MESSAGE_LENGTH}
      />
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <OptionalDateField
            label={t('enquiry.dateLabel')}
            placeholder={t('enquiry.datePlaceholder')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Section title={t('enquiry.partyTitle')}>
        <Controller
          control={control}
          name="party"
          render={({ field }) => (
            <EnquiryPartyPicker party={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
      <Section title={t('enquiry.contactTitle')}>
        <FormTextField
          {...nameField}
          control={control}
          name="name"
          label={t('enquiry.nameLabel')}
          autoComplete="name"
        />
        <FormTextField
          {...mobilePhoneField}
          control={control}
          name="phone"
          label={t('enquiry.phoneLabel')}
          hint={t('enquiry.phoneHint')}
          autoComplete="tel"
        />
      </Section>
      {discardSheet}
    </EditorScreen>
  );
}
