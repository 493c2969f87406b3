import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Notice } from '../../components/feedback/Notice';
import {
  mobilePhoneField,
  nameField,
} from '../../components/forms/fieldPresets';
import { FormTextField } from '../../components/forms/FormTextField';
import { useCurrentUser } from '../../hooks/session/useSession';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { useUpdateMeMutation } from '../../services/api/generatedApi';
import { formatPhone, validateMobilePhone } from '../../utils/phoneNumbers';
import { isBlank } from '../../utils/text';
import { SettingsForm } from './SettingsForm';
import { useEdit } from '../../hooks/forms/useEdit';

export function PersonalDetailsScreen({
  navigation,
}: ScreenProps<'PersonalDetails'>): ReactNode {
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const defaultValues = {
    name: user?.name ?? '',
    phone: formatPhone(user?.phone ?? ''),
  };
  const form = useForm({ defaultValues });
  const saveEdit = useEdit(user ?? {}, defaultValues, (userChanges) =>
    updateMe({ userChanges }).unwrap(),
  );

  return (
    <SettingsForm
      title={t('account.personalDetails')}
      form={form}
      onSave={saveEdit}
      onBack={navigation.goBack}
    >
      <FormTextField
        {...nameField}
        control={form.control}
        name="name"
        label={t('account.fullName')}
        hint={t('account.fullNameHint')}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        {...mobilePhoneField}
        control={form.control}
        name="phone"
        label={t('account.mobileNumber')}
        hint={t('account.mobileNumberHint')}
        autoComplete="tel"
        rules={{
          validate: (text) => isBlank(text) || validateMobilePhone(text),
        }}
      />
      <Notice
        icon="mail-outline"
        title={user?.email}
        message={t('account.emailNote')}
      />
    </SettingsForm>
  );
}
