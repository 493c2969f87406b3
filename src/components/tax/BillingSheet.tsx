import type { ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import {
  getGstinStateCode,
  isValidGstin,
  normalizeGstin,
} from '../../../server/src/shared/gstin';
import {
  isBuyerAddressNeeded,
  MAX_ADDRESS_LENGTH,
  MAX_BUYER_NAME_LENGTH,
} from '../../../server/src/shared/taxDocuments';
import { t } from '../../i18n/i18n';
import { isBlank, trimText } from '../../utils/text';
import { Text } from '../content/Text';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { Button } from '../controls/Button';
import { TextButton } from '../controls/TextButton';
import { FailureNotice } from '../feedback/Notice';
import { nameField } from '../forms/fieldPresets';
import { FormTextField } from '../forms/FormTextField';
import { SheetProps, Sheet } from '../layout/Sheet';
import { ChipOptions } from '../operations/ChipOptions';
import { StateField } from './StateField';
import type { Billing } from '../../services/api/generatedApi';
import { getStateNames } from './stateNames';

/** Each kind of buyer has its own name, so that switching between them loses no text. */
interface BillingValues {
  isCompany: boolean;
  personName: string;
  companyName: string;
  stateCode: string;
  gstin: string;
  address: string;
}

function toValues(billing: Billing | null, leadName: string): BillingValues {
  const company = billing?.gstin ? billing : undefined;
  const person = company ? undefined : billing;
  return {
    isCompany: company !== undefined,
    personName: person?.name ?? leadName,
    companyName: company?.name ?? '',
    stateCode: person?.stateCode ?? '',
    gstin: company?.gstin ?? '',
    address: billing?.address ?? '',
  };
}

function toBilling(values: BillingValues): Billing {
  const gstin = values.isCompany ? normalizeGstin(values.gstin) : null;
  return {
    name: trimText(gstin ? values.companyName : values.personName),
    stateCode: gstin ? getGstinStateCode(gstin) : values.stateCode,
    address: trimText(values.address) || null,
    gstin,
  };
}

const buyerNameField = { ...nameField, maxLength: MAX_BUYER_NAME_LENGTH };

interface BillingSheetProps extends Omit<SheetProps, 'title'> {
  billing: Billing | null;
  leadName: string;
  totalPaise: number;
  saveLabel?: string;
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onSave: (billing: Billing) => unknown;
  onRemove?: () => void;
}

/** Asks who the buyer on a booking's tax documents is. `children` come before the fields. */
export function BillingSheet({
  billing,
  leadName,
  totalPaise,
  saveLabel = t('tax.save'),
  onSave,
  onRemove,
  onClose,
  worksOffline,
  children,
}: BillingSheetProps): ReactNode {
  const form = useForm({ defaultValues: toValues(billing, leadName) });
  const { control } = form;
  const isCompany = useWatch({ control, name: 'isCompany' });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await onSave(toBilling(values));
      onClose();
    },
    { name: isCompany ? 'companyName' : 'personName' },
  );

  return (
    <Sheet
      title={t('tax.billingTitle')}
      onClose={onClose}
      worksOffline={worksOffline}
    >
      {children}
      <ChipOptions
        options={[
          { value: false, label: t('tax.forPerson') },
          { value: true, label: t('tax.forCompany') },
        ]}
        selectedValue={isCompany}
        onChange={(value) => {
          form.setValue('isCompany', value);
          form.clearErrors();
        }}
      />
      {isCompany ? (
        <CompanyFields control={control} />
      ) : (
        <PersonFields control={control} totalPaise={totalPaise} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('tax.priceUnchanged')}
      </Text>
      <FailureNotice failure={failure} />
      <Button
        label={saveLabel}
        needsNetwork={!worksOffline}
        loading={isSubmitting}
        onPress={submit}
      />
      {onRemove && (
        <TextButton label={t('tax.remove')} color="error" onPress={onRemove} />
      )}
    </Sheet>
  );
}

interface FieldsProps {
  control: Control<BillingValues>;
}

function PersonFields({
  control,
  totalPaise,
}: FieldsProps & { totalPaise: number }): ReactNode {
  return (
    <>
      <FormTextField
        {...buyerNameField}
        control={control}
        name="personName"
        label={t('tax.personName')}
      />
      <Controller
        control={control}
        name="stateCode"
        rules={{ required: t('tax.stateRequired') }}
        render={({ field, fieldState }) => (
          <StateField
            stateCode={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <AddressField
        control={control}
        requirement={
          isBuyerAddressNeeded(totalPaise)
            ? t('tax.largeAddressHint')
            : undefined
        }
      />
    </>
  );
}

function CompanyFields({ control }: FieldsProps): ReactNode {
  const gstin = normalizeGstin(useWatch({ control, name: 'gstin' }));
  const state =
    isValidGstin(gstin) && getStateNames()[getGstinStateCode(gstin)];
  return (
    <>
      <FormTextField
        {...buyerNameField}
        control={control}
        name="companyName"
        label={t('tax.companyName')}
      />
      <FormTextField
        control={control}
        name="gstin"
        label={t('tax.gstin')}
        hint={state ? t('tax.gstinState', { state }) : t('tax.gstinHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        rules={{
          validate: (text) =>
            isValidGstin(normalizeGstin(text)) || t('tax.gstinInvalid'),
        }}
      />
      <AddressField
        control={control}
        requirement={t('tax.companyAddressHint')}
      />
    </>
  );
}

/** Optional without a `requirement`, which is shown as its hint. */
function AddressField({
  control,
  requirement,
}: FieldsProps & { requirement?: string }): ReactNode {
  return (
    <FormTextField
      control={control}
      name="address"
      label={requirement ? t('tax.address') : t('tax.optionalAddress')}
      hint={requirement}
      autoCapitalize="words"
      autoComplete="street-address"
      multiline
      maxLength={MAX_ADDRESS_LENGTH}
      rules={{
        validate: (text) =>
          !requirement || !isBlank(text) || t('tax.addressRequired'),
      }}
    />
  );
}
