import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { isBlank } from '../../../utils/text';
import { DayDestinationsField } from './DayDestinationsField';
import { DayImageField } from './DayImageField';
import type { DayValues } from './packageValues';
import type { PackageFieldsProps } from './usePackageForm';

/** A day may stay blank, but its heading, image or destinations would be lost without a description. */
function validateDay(day: DayValues | undefined): true | string {
  const isStarted = Boolean(
    day?.title.trim() || day?.picture || day?.destinationIds.length,
  );
  return !isStarted || !isBlank(day?.text ?? '') || 'Describe this day.';
}

export function ItineraryFields({
  control,
  stored,
}: PackageFieldsProps): ReactNode {
  const dayCount = useWatch({ control, name: 'days' });
  const { fields, swap } = useFieldArray({ control, name: 'itinerary' });
  return (
    <>
      <Text color="textSecondary">
        Say what happens on each day. Travellers see only the days that you
        describe.
        {stored &&
          ' Mark every day that visits a destination, and its closure affects only those days.'}
      </Text>
      {fields.slice(0, dayCount).map(({ id }, index) => {
        const dayNumber = index + 1;
        return (
          <Card key={id}>
            <Row>
              <Text
                grow
                role="heading"
                variant="subheading"
              >{`Day ${dayNumber}`}</Text>
              <IconButton
                icon="arrow-up"
                label={`Move day ${dayNumber} earlier`}
                variant="muted"
                disabled={dayNumber === 1}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move day ${dayNumber} later`}
                variant="muted"
                disabled={dayNumber === dayCount}
                onPress={() => swap(index, index + 1)}
              />
            </Row>
            <FormTextField
              control={control}
              name={`itinerary.${index}.title`}
              hideLabel
              label={`Day ${dayNumber} heading`}
              placeholder="Heading"
              maxLength={80}
            />
            <FormTextField
              control={control}
              name={`itinerary.${index}.text`}
              hideLabel
              label={`Day ${dayNumber} description`}
              placeholder="What travellers do, and where they sleep"
              multiline
              maxLength={2000}
              rules={{
                validate: (_text, { itinerary }) =>
                  validateDay(itinerary[index]),
              }}
            />
            {stored && <DayDestinationsField control={control} index={index} />}
            <DayImageField control={control} index={index} />
          </Card>
        );
      })}
    </>
  );
}
