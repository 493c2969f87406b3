import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { parseInteger } from '../../../../server/src/shared/amounts';
import {
  isFreeChild,
  MIN_ADULT_AGE,
} from '../../../../server/src/shared/selection';
import {
  describeAgeLimits,
  validateAge,
} from '../../../components/booking/ageLimits';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { FormChipField } from '../../../components/forms/FormChipField';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { nameField } from '../../../components/forms/fieldPresets';
import { RowGroup } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { offersChildPrices } from '../../../components/party/party';
import type { ChangeOptions } from '../../../services/api/generatedApi';
import type { DraftTraveller } from './changeDraft';

const AGE_GROUP_OPTIONS = [
  { value: false, label: 'Adult' },
  { value: true, label: `Child, under ${MIN_ADULT_AGE}` },
];

interface TravellerSheetProps {
  terms: ChangeOptions;
  traveller: DraftTraveller;
  isNew: boolean;
  isLead: boolean;
  /** A party keeps one adult, who can neither leave nor become a child. */
  isOnlyAdult: boolean;
  onSave: (traveller: DraftTraveller) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function TravellerSheet({
  terms,
  traveller,
  isNew,
  isLead,
  isOnlyAdult,
  onSave,
  onRemove,
  onClose,
}: TravellerSheetProps): ReactNode {
  const form = useForm({
    defaultValues: { ...traveller, age: String(traveller.age ?? '') },
  });
  const [isChild, ageText] = useWatch({
    control: form.control,
    name: ['isChild', 'age'],
  });
  const canBeChild =
    !isOnlyAdult && (offersChildPrices(terms) || traveller.isChild);
  const needsAge = isChild || describeAgeLimits(terms) !== undefined;
  const isFree = isChild && isFreeChild(terms, { age: parseInteger(ageText) });
  const ageLimits = {
    minAge: terms.minAge,
    maxAge: isChild
      ? Math.min(terms.maxAge ?? Infinity, MIN_ADULT_AGE - 1)
      : terms.maxAge,
  };

  const submit = form.handleSubmit(({ name, hasBed }) =>
    onSave({
      id: traveller.id,
      name: name.trim(),
      age: needsAge ? parseInteger(ageText) : null,
      hasBed: !isChild || (hasBed && !isFree),
      isChild,
    }),
  );

  return (
    <Sheet
      worksOffline
      title={isNew ? 'Add a traveller' : 'Edit this traveller'}
      onClose={onClose}
    >
      <FormTextField
        {...nameField}
        control={form.control}
        name="name"
        label="Name"
        hint={isLead ? undefined : 'It can be filled in later.'}
        rules={isLead ? nameField.rules : undefined}
      />
      {canBeChild && (
        <FormChipField
          control={form.control}
          name="isChild"
          label="Travels as"
          options={AGE_GROUP_OPTIONS}
        />
      )}
      {needsAge && (
        <FormTextField
          control={form.control}
          name="age"
          label="Age"
          hint={
            isFree ? 'Free, and shares a bed.' : 'On the day the trip starts.'
          }
          inputMode="numeric"
          maxLength={3}
          rules={{ validate: (text) => validateAge(text, ageLimits) }}
        />
      )}
      {isChild && !isFree && (
        <RowGroup>
          <FormSwitchRow
            control={form.control}
            name="hasBed"
            icon="bed-outline"
            title="Has a bed"
          />
        </RowGroup>
      )}
      <Column gap={8}>
        <Button
          label={isNew ? 'Add' : 'Update'}
          onPress={() => void submit()}
        />
        {!isNew && !isOnlyAdult && (
          <TextButton
            label="Remove from the trip"
            color="error"
            onPress={onRemove}
          />
        )}
      </Column>
    </Sheet>
  );
}
