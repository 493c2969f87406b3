import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useFormContext, type FieldPath } from 'react-hook-form';
import { parseInteger } from '../../../server/src/shared/amounts';
import { MAX_GROUP_TRAVELLERS } from '../../../server/src/shared/bookingRules';
import { t } from '../../i18n/i18n';
import type { BookingRequest } from '../../services/api/generatedApi';
import { isBlank, validateName } from '../../utils/text';
import { Notice } from '../feedback/Notice';
import { mobilePhoneField, nameField } from '../forms/fieldPresets';
import { FormTextField } from '../forms/FormTextField';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { formatChildAge } from '../party/ChildAgeSheet';
import { countAdults, type Party } from '../party/party';
import { AgeField } from './AgeField';
import { describeAgeLimits, type AgeLimits } from './ageLimits';

export interface TravellerValues {
  travellerNames: string[];
  travellerAges: string[];
  leadPhone: string;
}

/**
 * Has a value for every possible index, so that lowering the traveller count keeps the
 * typed text.
 */
export function buildTravellerValues(
  leadName = '',
  leadPhone = '',
): TravellerValues {
  return {
    travellerNames: [
      leadName,
      ...Array<string>(MAX_GROUP_TRAVELLERS - 1).fill(''),
    ],
    travellerAges: Array<string>(MAX_GROUP_TRAVELLERS).fill(''),
    leadPhone,
  };
}

/** `travellerAges` has the adults' only: a child's age is in `party`. */
export function toTravellerRequest(
  values: TravellerValues,
  party: Party,
  limits: AgeLimits,
): Pick<BookingRequest, 'travellerNames' | 'travellerAges' | 'leadPhone'> {
  return {
    travellerNames: values.travellerNames.slice(0, party.travellers),
    travellerAges: describeAgeLimits(limits)
      ? values.travellerAges.slice(0, countAdults(party)).map(parseInteger)
      : undefined,
    leadPhone: values.leadPhone,
  };
}

interface TravellerFieldsProps {
  party: Party;
  ageLimits: AgeLimits;
  /** For staff, who need only the lead's name. */
  areNamesOptional?: boolean;
  /** Shown above the names that follow the lead's. */
  children?: ReactNode;
}

/** Needs a FormProvider whose values include TravellerValues. */
export function TravellerFields({
  children,
  ...props
}: TravellerFieldsProps): ReactNode {
  const { control } = useFormContext<TravellerValues>();
  const { travellers } = props.party;
  const ages = describeAgeLimits(props.ageLimits);
  return (
    <>
      {ages && (
        <Notice tone="warning" message={t('party.ageNotice', { ages })} />
      )}
      <Card>
        <TravellerRow {...props} index={0} />
        <FormTextField
          {...mobilePhoneField}
          control={control}
          name="leadPhone"
          label={t('party.mobileNumber')}
          autoComplete="tel"
          hint={t('party.mobileHint')}
        />
      </Card>
      {travellers > 1 && (
        <Card>
          {children}
          {range(1, travellers).map((index) => (
            <TravellerRow key={index} {...props} index={index} />
          ))}
        </Card>
      )}
    </>
  );
}

interface TravellerRowProps extends TravellerFieldsProps {
  index: number;
}

function isAgeAsked({ index, party, ageLimits }: TravellerRowProps): boolean {
  return (
    index < countAdults(party) && describeAgeLimits(ageLimits) !== undefined
  );
}

/** The field that follows the name at `index`; undefined after the last one. */
function getNextFieldName(
  props: TravellerRowProps,
): FieldPath<TravellerValues> | undefined {
  const { index, party } = props;
  if (isAgeAsked(props)) return `travellerAges.${index}`;
  if (index === 0) return 'leadPhone';
  return index + 1 < party.travellers
    ? `travellerNames.${index + 1}`
    : undefined;
}

function getNameLabel({ index, party }: TravellerRowProps): string {
  if (index === 0) return t('party.leadTraveller');
  const childIndex = index - countAdults(party);
  const child = party.children?.[childIndex];
  if (!child) return t('party.numberedTraveller', { position: index + 1 });
  return t('party.childWithAge', {
    position: childIndex + 1,
    age: formatChildAge(child.age),
  });
}

function TravellerRow(props: TravellerRowProps): ReactNode {
  const { index, ageLimits, areNamesOptional } = props;
  const { control, setFocus, getValues } = useFormContext<TravellerValues>();
  const nextFieldName = getNextFieldName(props);
  const label = getNameLabel(props);

  function isSkipped(): boolean {
    return (
      Boolean(areNamesOptional) &&
      index > 0 &&
      isBlank(getValues(`travellerNames.${index}`))
    );
  }

  return (
    <Row gap={12} align="flex-start">
      <Column grow>
        <FormTextField
          {...nameField}
          control={control}
          name={`travellerNames.${index}`}
          rules={{ validate: (text) => isSkipped() || validateName(text) }}
          label={label}
          placeholder={t('party.namePlaceholder')}
          autoComplete={index === 0 ? 'name' : 'off'}
          enterKeyHint={nextFieldName ? 'next' : 'done'}
          submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={nextFieldName && (() => setFocus(nextFieldName))}
        />
      </Column>
      {isAgeAsked(props) && (
        <AgeField
          index={index}
          nameLabel={label}
          ageLimits={ageLimits}
          isOptional={isSkipped}
        />
      )}
    </Row>
  );
}
