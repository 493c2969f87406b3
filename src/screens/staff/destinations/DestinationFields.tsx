import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { createIntegerField } from '../../../components/editor/integerField';
import {
  removeBlankItems,
  TextListField,
} from '../../../components/editor/TextListField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Section } from '../../../components/layout/Section';
import { isBlank } from '../../../utils/text';
import {
  validateCoordinates,
  type DestinationValues,
} from './destinationValues';

const altitudeField = createIntegerField({
  min: 0,
  max: 9000,
  message: 'Enter a height of up to 9,000 metres.',
});

export function DestinationFields({
  control,
}: {
  control: Control<DestinationValues>;
}): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Yusmarg"
        autoCapitalize="words"
        maxLength={30}
        rules={{ validate: (text) => !isBlank(text) || 'Enter the name.' }}
      />
      <Section title="Highlights">
        <Controller
          control={control}
          name="highlights"
          rules={{
            validate: (items) =>
              removeBlankItems(items).length > 0 ||
              'Add at least one highlight.',
          }}
          render={({ field, fieldState }) => (
            <TextListField
              itemLabel="Highlight"
              placeholder="Such as shikara rides"
              items={field.value}
              maxItemCount={8}
              maxItemLength={40}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Section title="On the map">
        <FormTextField
          control={control}
          name="coordinates"
          label="Latitude and longitude"
          placeholder="33.83, 74.66"
          hint="Press and hold the place in a maps app, then copy the two numbers."
          autoCorrect={false}
          rules={{ validate: validateCoordinates }}
        />
        <FormTextField
          {...altitudeField}
          control={control}
          name="altitudeMetres"
          label="Height, in metres"
        />
        <FormTextField
          control={control}
          name="bestSeason"
          label="When to go"
          placeholder="Such as Best from May to October"
          maxLength={60}
          rules={{ validate: (text) => !isBlank(text) || 'Say when to go.' }}
        />
      </Section>
      <Section title="Other spellings">
        <Text color="textSecondary">
          A search for any of these finds its packages. Small typos are
          understood already.
        </Text>
        <Controller
          control={control}
          name="alternativeNames"
          render={({ field }) => (
            <TextListField
              itemLabel="Spelling"
              placeholder="Such as the name in Hindi"
              items={field.value}
              maxItemCount={12}
              maxItemLength={30}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </>
  );
}
