import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AddOn } from '../../../server/src/shared/rateCard';
import { getTier } from '../../../server/src/shared/selection';
import { t } from '../../i18n/i18n';
import type { StoredImage } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { formatRupees } from '../../utils/money';
import { CoverImage } from '../content/CoverImage';
import { IconCircle } from '../content/IconCircle';
import { OptionRow } from '../controls/OptionRow';
import { RowGroup } from '../layout/Card';
import { Column } from '../layout/Flex';
import {
  changeAddOn,
  getDefaultQuantity,
  type PartyPickerProps,
  type PartyTerms,
} from './party';
import { StepperRow } from './StepperRow';

interface AddOnTerms extends PartyTerms {
  addOns: (AddOn & { image?: StoredImage | null })[];
}

export function describeAddOnPrice(
  terms: PartyTerms,
  addOn: AddOn,
  tierId: string | undefined,
): string {
  const tierIndex = terms.tiers.indexOf(getTier(terms, tierId));
  const price = formatRupees(
    addOn.tierPricesPaise?.[tierIndex] ?? addOn.pricePaise,
  );
  return addOn.unit === 'person'
    ? t('party.pricePerPerson', { price })
    : t('party.pricePerParty', { price });
}

export function AddOnImage({
  image,
}: {
  image?: StoredImage | null;
}): ReactNode {
  if (!image) return <IconCircle icon="sparkles-outline" />;
  return <CoverImage source={image.thumbUrl} style={styles.picture} />;
}

/** A checkbox for each add-on, at the price of the party's tier. Renders nothing without add-ons. */
export function AddOnPicker({
  terms,
  party,
  onChange,
}: PartyPickerProps<AddOnTerms>): ReactNode {
  if (terms.addOns.length === 0) return null;
  return (
    <RowGroup>
      {terms.addOns.map((addOn) => {
        const choice = party.addOns?.find(
          ({ addOnId }) => addOnId === addOn.id,
        );
        const setQuantity = (quantity: number): void =>
          onChange(changeAddOn(terms, party, addOn.id, quantity));
        return (
          <Column key={addOn.id}>
            <OptionRow
              role="checkbox"
              leading={<AddOnImage image={addOn.image} />}
              title={addOn.name}
              subtitle={describeAddOnPrice(terms, addOn, party.tierId)}
              selected={choice !== undefined}
              onPress={() =>
                setQuantity(
                  choice ? 0 : getDefaultQuantity(terms, party, addOn),
                )
              }
            />
            {choice && addOn.unit === 'person' && party.travellers > 1 && (
              <StepperRow
                label={t('party.people')}
                hint={t('party.peopleHint', { name: addOn.name })}
                value={choice.quantity}
                min={1}
                max={party.travellers}
                onChange={setQuantity}
              />
            )}
          </Column>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, borderRadius: radii.field },
});
