import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { parseInteger } from '../../../server/src/shared/amounts';
import { isPlaceholderName } from '../../../server/src/shared/travellerNames';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import { api, type Booking } from '../../services/api/generatedApi';
import { isBlank } from '../../utils/text';
import { Notice } from '../feedback/Notice';
import { nameField } from '../forms/fieldPresets';
import { FormTextField } from '../forms/FormTextField';
import { Column, Row } from '../layout/Flex';
import { AgeField } from './AgeField';
import { describeAgeLimits } from './ageLimits';

interface NameValues {
  travellerNames: string[];
  travellerAges: string[];
}

export function buildNameValues({ travellerNames }: Booking): NameValues {
  return { travellerNames, travellerAges: travellerNames.map(() => '') };
}

/** Undefined when no age was entered. */
export function parseAges(ageTexts: string[]): (number | null)[] | undefined {
  if (ageTexts.every((text) => isBlank(text))) return undefined;
  return ageTexts.map((text) => (isBlank(text) ? null : parseInteger(text)));
}

/**
 * A field for each name. On a package with age limits, an unnamed traveller without an age
 * also has a field for that. Needs a FormProvider whose values include `buildNameValues`.
 */
export function NameCorrectionFields({
  booking: { id, travellerNames },
}: {
  booking: Booking;
}): ReactNode {
  const { control, getValues } = useFormContext<NameValues>();
  const { data: options } = useQuery(
    api.endpoints.getChangeOptions,
    travellerNames.some(isPlaceholderName) ? { id } : skipToken,
  );
  const ages = options && describeAgeLimits(options);

  return (
    <>
      {ages && (
        <Notice tone="warning" message={t('party.ageNotice', { ages })} />
      )}
      {travellerNames.map((name, index) => {
        const label =
          index === 0
            ? t('tripDetails.leadTraveller')
            : t('tripDetails.travellerNumber', { number: index + 1 });
        const isAgeMissing =
          isPlaceholderName(name) && options?.party[index]?.age === null;
        return (
          <Row key={index} gap={12} align="flex-start">
            <Column grow>
              <FormTextField
                {...nameField}
                control={control}
                name={`travellerNames.${index}`}
                label={label}
              />
            </Column>
            {ages && isAgeMissing && (
              <AgeField
                index={index}
                nameLabel={label}
                ageLimits={options}
                isOptional={() =>
                  isPlaceholderName(getValues(`travellerNames.${index}`))
                }
              />
            )}
          </Row>
        );
      })}
    </>
  );
}
