import { set, type FieldErrors, type Resolver } from 'react-hook-form';
import {
  findTierErrors,
  MAX_PARTY_GUEST_COUNT,
  MIN_PARTY_GUEST_COUNT,
} from '../../../../server/src/shared/rateCardRules';
import { MIN_ADULT_AGE } from '../../../../server/src/shared/selection';
import { createIntegerField } from '../../../components/editor/integerField';
import {
  validateAdultPrice,
  validateOptionalPrice,
} from '../../../components/editor/priceField';
import { isBlank } from '../../../utils/text';
import {
  toDraftTier,
  type RateCardValues,
  type TierValues,
} from './rateCardValues';

type Result = [path: string, result: true | string];

const partySizeField = createIntegerField({
  min: MIN_PARTY_GUEST_COUNT,
  max: MAX_PARTY_GUEST_COUNT,
  message: `Enter ${MIN_PARTY_GUEST_COUNT} to ${MAX_PARTY_GUEST_COUNT} guests.`,
});

const freeAgeField = createIntegerField({
  min: 0,
  max: MIN_ADULT_AGE,
  isOptional: true,
  message: `Enter an age of up to ${MIN_ADULT_AGE}.`,
});

function validateTier(tier: TierValues, index: number): Result[] {
  const path = `tiers.${index}`;
  return [
    [`${path}.name`, !isBlank(tier.name) || 'Name this tier.'],
    [
      `${path}.pricePerPersonPaise`,
      validateAdultPrice(tier.pricePerPersonPaise),
    ],
    [`${path}.extraBedPaise`, validateOptionalPrice(tier.extraBedPaise)],
    [
      `${path}.childWithoutBedPaise`,
      validateOptionalPrice(tier.childWithoutBedPaise),
    ],
    [
      `${path}.singleSupplementPaise`,
      validateOptionalPrice(tier.singleSupplementPaise),
    ],
    ...tier.partyPrices.flatMap((price, priceIndex): Result[] => [
      [
        `${path}.partyPrices.${priceIndex}.minGuestCount`,
        partySizeField.rules.validate(price.minGuestCount),
      ],
      [
        `${path}.partyPrices.${priceIndex}.pricePerPersonPaise`,
        validateAdultPrice(price.pricePerPersonPaise),
      ],
    ]),
  ];
}

/** A field's `rules` run only while it is mounted, and the editor mounts one tier at a time. */
export function createRateCardResolver(days: number): Resolver<RateCardValues> {
  return (values) => {
    // A field's own error comes last, and so replaces an error across fields.
    const results: Result[] = [
      ...Object.entries(findTierErrors(values.tiers.map(toDraftTier), days)),
      ...values.tiers.flatMap(validateTier),
      ['freeUnderAge', freeAgeField.rules.validate(values.freeUnderAge)],
    ];
    const errors: FieldErrors<RateCardValues> = {};
    for (const [path, message] of results) {
      if (message !== true) set(errors, path, { type: 'validate', message });
    }
    return Object.keys(errors).length > 0
      ? { values: {}, errors }
      : { values, errors: {} };
  };
}
