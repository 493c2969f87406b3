import type { ReactNode } from 'react';
import { useFormContext, type FieldPath } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { parseInteger } from '../../../server/src/shared/amounts';
import type { BookingRequest } from '../../services/api/generatedApi';
import { Notice } from '../feedback/Notice';
import { mobilePhoneField, nameField } from '../forms/fieldPresets';
import { FormTextField } from '../forms/FormTextField';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { describeAgeLimits, validateAge, type AgeLimits } from './ageLimits';
import { MAX_TRAVELLERS } from '../../../server/src/shared/bookingRules';

export interface TravellerValues {
  travellerNames: string[];
  travellerAges: string[];
  leadPhone: string;
}

/** A value for every possible traveller, so that a smaller party loses no typed text. */
export function buildTravellerValues(
  leadName = '',
  leadPhone = '',
): TravellerValues {
  return {
    travellerNames: [leadName, ...Array<string>(MAX_TRAVELLERS - 1).fill('')],
    travellerAges: Array<string>(MAX_TRAVELLERS).fill(''),
    leadPhone,
  };
}

export function toTravellerRequest(
  values: TravellerValues,
  travellers: number,
  limits: AgeLimits,
): Omit<BookingRequest, 'departureId'> {
  return {
    travellers,
    travellerNames: values.travellerNames.slice(0, travellers),
    travellerAges: describeAgeLimits(limits)
      ? values.travellerAges.slice(0, travellers).map(parseInteger)
      : undefined,
    leadPhone: values.leadPhone,
  };
}

interface TravellerFieldsProps {
  travellers: number;
  ageLimits: AgeLimits;
}

/** Needs a FormProvider whose values include TravellerValues. */
export function TravellerFields({
  travellers,
  ageLimits,
}: TravellerFieldsProps): ReactNode {
  const { control } = useFormContext<TravellerValues>();
  const ageRange = describeAgeLimits(ageLimits);
  return (
    <>
      {ageRange && (
        <Notice
          tone="warning"
          message={`This trip is for ages ${ageRange}. Enter each age on the day it starts.`}
        />
      )}
      <Card>
        <TravellerRow index={0} travellers={travellers} ageLimits={ageLimits} />
        <FormTextField
          {...mobilePhoneField}
          control={control}
          name="leadPhone"
          label="Mobile number"
          autoComplete="tel"
          hint="The driver calls this number on arrival."
        />
      </Card>
      {travellers > 1 && (
        <Card>
          {Array.from({ length: travellers - 1 }, (_, index) => (
            <TravellerRow
              key={index}
              index={index + 1}
              travellers={travellers}
              ageLimits={ageLimits}
            />
          ))}
        </Card>
      )}
    </>
  );
}

/** The field that follows the name at `index`; undefined after the last one. */
function getNextFieldName(
  index: number,
  { travellers, ageLimits }: TravellerFieldsProps,
): FieldPath<TravellerValues> | undefined {
  if (describeAgeLimits(ageLimits)) return `travellerAges.${index}`;
  if (index === 0) return 'leadPhone';
  return index + 1 < travellers ? `travellerNames.${index + 1}` : undefined;
}

function TravellerRow({
  index,
  travellers,
  ageLimits,
}: TravellerFieldsProps & { index: number }): ReactNode {
  const { control, setFocus } = useFormContext<TravellerValues>();
  const nextFieldName = getNextFieldName(index, { travellers, ageLimits });
  const label = index === 0 ? 'Lead traveller' : `Traveller ${index + 1}`;
  return (
    <Row gap={12} align="flex-start">
      <Column grow>
        <FormTextField
          {...nameField}
          control={control}
          name={`travellerNames.${index}`}
          label={label}
          placeholder="Name as on ID"
          autoComplete={index === 0 ? 'name' : 'off'}
          enterKeyHint={nextFieldName ? 'next' : 'done'}
          submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={nextFieldName && (() => setFocus(nextFieldName))}
        />
      </Column>
      {describeAgeLimits(ageLimits) && (
        <View style={styles.age}>
          <FormTextField
            control={control}
            name={`travellerAges.${index}`}
            rules={{ validate: (text) => validateAge(text, ageLimits) }}
            label="Age"
            aria-label={`${label}'s age`}
            inputMode="numeric"
            maxLength={3}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ age: { width: '26%' } });
