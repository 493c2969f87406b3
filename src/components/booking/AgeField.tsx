import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/i18n';
import { isBlank } from '../../utils/text';
import { FormTextField } from '../forms/FormTextField';
import { validateAge, type AgeLimits } from './ageLimits';

interface AgeFieldProps {
  index: number;
  /** The label of the traveller's name field. */
  nameLabel: string;
  ageLimits: AgeLimits;
  /** Called at validation. True accepts a blank age. */
  isOptional: () => boolean;
}

/** Sits beside a name in a Row. Needs a FormProvider whose values include `travellerAges`. */
export function AgeField({
  index,
  nameLabel,
  ageLimits,
  isOptional,
}: AgeFieldProps): ReactNode {
  const { control } = useFormContext<{ travellerAges: string[] }>();
  return (
    <View style={styles.age}>
      <FormTextField
        control={control}
        name={`travellerAges.${index}`}
        rules={{
          validate: (text) =>
            (isOptional() && isBlank(text)) || validateAge(text, ageLimits),
        }}
        label={t('party.age')}
        aria-label={t('party.ageOf', { label: nameLabel })}
        inputMode="numeric"
        maxLength={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({ age: { width: '26%' } });
