import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { nameField } from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { Section } from '../../../components/layout/Section';
import { InheritedValue } from './InheritedValue';
import type { VoucherValues } from './voucherValues';

const MAX_STAYS = 15;

export function StayFields({
  inheritedStays,
}: {
  inheritedStays: VoucherValues['stays'];
}): ReactNode {
  const { control } = useFormContext<VoucherValues>();
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'stays',
  });
  // An override replaces the whole list, so changing one stay starts from a copy.
  const canCopy = fields.length === 0 && inheritedStays.length > 0;

  return (
    <Section
      title="Stays"
      action={
        canCopy
          ? { label: 'Copy and edit', onPress: () => replace(inheritedStays) }
          : undefined
      }
    >
      <InheritedValue
        text={inheritedStays.map(({ name }) => name).join(', ')}
      />
      {fields.map(({ id }, index) => (
        <StayCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_STAYS && (
        <Button
          compact
          label="Add a stay"
          icon="add"
          variant="tonal"
          onPress={() => append({ name: '', address: '', phone: '' })}
        />
      )}
    </Section>
  );
}

function StayCard({
  index,
  onRemove,
}: {
  index: number;
  onRemove: () => void;
}): ReactNode {
  const { control } = useFormContext<VoucherValues>();
  const title = `Stay ${index + 1}`;
  return (
    <Card>
      <Row>
        <Text grow variant="bodyStrong">
          {title}
        </Text>
        <TextButton
          label="Remove"
          accessibilityLabel={`Remove stay ${index + 1}`}
          color="error"
          onPress={onRemove}
        />
      </Row>
      <FormTextField
        {...nameField}
        control={control}
        name={`stays.${index}.name`}
        label="Name"
        aria-label={`${title} name`}
        placeholder="Hotel, houseboat or camp"
      />
      <FormTextField
        control={control}
        name={`stays.${index}.address`}
        label="Address (optional)"
        aria-label={`${title} address`}
        maxLength={160}
      />
      <FormTextField
        control={control}
        name={`stays.${index}.phone`}
        label="Phone (optional)"
        aria-label={`${title} phone`}
        inputMode="tel"
        hint="A mobile, or a landline with its area code."
      />
    </Card>
  );
}
