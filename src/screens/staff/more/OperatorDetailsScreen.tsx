import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { nameField } from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useUpdateOperatorMutation,
  type Operator,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { SettingsForm } from '../../account/SettingsForm';
import { useEdit } from '../../../hooks/forms/useEdit';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { MAX_ADDRESS_LENGTH } from '../../../../server/src/shared/taxDocuments';
import { isBlank } from '../../../utils/text';
import { GstRateField } from './GstRateField';

const TITLE = 'Operator details';

export function OperatorDetailsScreen({
  navigation,
}: ScreenProps<'OperatorDetails'>): ReactNode {
  const query = useEditorQuery(api.endpoints.getOperator, undefined);
  return (
    <QueryScreen
      query={query}
      title={TITLE}
      onBack={navigation.goBack}
      skeletonHeights={[88, 88, 88, 88]}
    >
      {(operator) => (
        <OperatorForm operator={operator} onBack={navigation.goBack} />
      )}
    </QueryScreen>
  );
}

function OperatorForm({
  operator,
  onBack,
}: {
  operator: Operator;
  onBack: () => void;
}): ReactNode {
  const [updateOperator] = useUpdateOperatorMutation();
  const defaultValues = {
    name: operator.name,
    helplinePhone: formatPhone(operator.helplinePhone ?? ''),
    whatsappPhone: formatPhone(operator.whatsappPhone ?? ''),
    email: operator.email ?? '',
    address: operator.address ?? '',
    gstin: operator.gstin ?? '',
    gstRatePercent: operator.gstRatePercent,
    tourismRegistrationNumber: operator.tourismRegistrationNumber ?? '',
    aboutText: operator.aboutText ?? '',
  };
  const form = useForm({ defaultValues });
  const [gstin, address, gstRatePercent] = useWatch({
    control: form.control,
    name: ['gstin', 'address', 'gstRatePercent'],
  });
  const saveEdit = useEdit(operator, defaultValues, (operatorChanges) =>
    updateOperator({ operatorChanges }).unwrap(),
  );

  return (
    <SettingsForm title={TITLE} form={form} onSave={saveEdit} onBack={onBack}>
      <FormTextField
        {...nameField}
        control={form.control}
        name="name"
        label="Business name"
        hint="Shown on your website and printed on receipts."
      />
      <FormTextField
        control={form.control}
        name="helplinePhone"
        label="Helpline"
        hint="A mobile, or a landline with its area code. It's on every trip pass."
        inputMode="tel"
      />
      <FormTextField
        control={form.control}
        name="whatsappPhone"
        label="WhatsApp number"
        hint="Leave it empty to hide the WhatsApp button."
        inputMode="tel"
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hint="Shown on your website and in the app."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="address"
        label="Office address"
        hint="With the PIN code. Shown on your website and in the app."
        autoCapitalize="words"
        multiline
        maxLength={MAX_ADDRESS_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="tourismRegistrationNumber"
        label="Tourism registration number"
        hint="From your Department of Tourism certificate."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
      />
      <FormTextField
        control={form.control}
        name="gstin"
        label="GSTIN"
        hint="15 characters. With it, bookings get GST invoices. Leave it empty if you have none."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!isBlank(gstin) && (
        <GstRateField
          ratePercent={gstRatePercent}
          hasAddress={!isBlank(address)}
          onChange={(ratePercent) =>
            form.setValue('gstRatePercent', ratePercent, { shouldDirty: true })
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="aboutText"
        label="About your business"
        hint="A few lines for your website's About page."
        multiline
        maxLength={2000}
      />
    </SettingsForm>
  );
}
