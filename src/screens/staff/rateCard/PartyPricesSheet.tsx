import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_PARTY_PRICE_COUNT } from '../../../../server/src/shared/rateCardRules';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { FieldRow } from '../../../components/editor/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import {
  isBlankPartyPrice,
  type PartyPriceValues,
  type RateCardValues,
} from './rateCardValues';

export const EMPTY_PARTY_PRICE: PartyPriceValues = {
  minGuestCount: '',
  pricePerPersonPaise: '',
};

export interface TierSheetProps {
  form: UseFormReturn<RateCardValues>;
  tierIndex: number;
  onClose: () => void;
}

export function PartyPricesSheet({
  form,
  tierIndex,
  onClose,
}: TierSheetProps): ReactNode {
  const { control } = form;
  const name = `tiers.${tierIndex}.partyPrices` as const;
  const { fields, append, remove } = useFieldArray({ control, name });

  function removeBlankRows(): void {
    remove(
      form
        .getValues(name)
        .flatMap((price, index) => (isBlankPartyPrice(price) ? index : [])),
    );
  }

  function closeSheet(): void {
    removeBlankRows();
    onClose();
  }

  async function closeIfValid(): Promise<void> {
    removeBlankRows();
    if (await form.trigger(name)) onClose();
  }

  return (
    <Sheet worksOffline title="Larger parties" onClose={closeSheet}>
      <Text color="textSecondary">
        A lower adult price from a number of guests. Adults and children with a
        bed count as guests.
      </Text>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start" gap={0}>
          <Column grow>
            <FieldRow>
              <FormTextField
                control={control}
                name={`${name}.${index}.minGuestCount`}
                label="From guests"
                inputMode="numeric"
              />
              <FormTextField
                control={control}
                name={`${name}.${index}.pricePerPersonPaise`}
                label="Each pays"
                prefix="₹"
                inputMode="decimal"
              />
            </FieldRow>
          </Column>
          <Column style={styles.removeButton}>
            <IconButton
              icon="close"
              label={`Remove party price ${index + 1}`}
              variant="plain"
              iconColor="textSecondary"
              onPress={() => remove(index)}
            />
          </Column>
        </Row>
      ))}
      {fields.length < MAX_PARTY_PRICE_COUNT && (
        <Row>
          <Button
            compact
            variant="tonal"
            icon="add"
            label="Add a party size"
            onPress={() => append(EMPTY_PARTY_PRICE)}
          />
        </Row>
      )}
      <Button label="Done" onPress={() => void closeIfValid()} />
    </Sheet>
  );
}

// Level with the inputs, below their labels.
const styles = StyleSheet.create({
  removeButton: { marginTop: 28, marginRight: -10 },
});
