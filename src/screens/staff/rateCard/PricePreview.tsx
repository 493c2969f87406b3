import type { ReactNode } from 'react';
import { calculateListTotal } from '../../../../server/src/shared/calculateBookingLines';
import type { SelectionRequest } from '../../../../server/src/shared/rateCard';
import { MIN_ADULT_AGE } from '../../../../server/src/shared/selection';
import { AmountRow } from '../../../components/content/AmountRow';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import type { DraftTier } from './rateCardValues';

const OLDEST_CHILD_AGE = MIN_ADULT_AGE - 1;

const TYPICAL_PARTIES: [label: string, request: SelectionRequest][] = [
  ['One adult', { travellers: 1 }],
  ['A couple', { travellers: 2 }],
  [
    'Couple and child with a bed',
    { travellers: 3, children: [{ age: OLDEST_CHILD_AGE, hasBed: true }] },
  ],
  [
    'Couple and child, no bed',
    { travellers: 3, children: [{ age: OLDEST_CHILD_AGE, hasBed: false }] },
  ],
  ['Four adults', { travellers: 4 }],
  ['Six adults', { travellers: 6 }],
];

interface PricePreviewProps {
  tier: DraftTier;
  freeUnderAge: number | null;
}

export function PricePreview({
  tier,
  freeUnderAge,
}: PricePreviewProps): ReactNode {
  const partyPrices = tier.partyPrices.filter(
    ({ pricePerPersonPaise }) => pricePerPersonPaise > 0,
  );
  const terms = { tiers: [{ ...tier, id: '', partyPrices }], freeUnderAge };
  return (
    <Section title="What travellers will pay">
      <Card>
        {tier.pricePerPersonPaise > 0 ? (
          <>
            {TYPICAL_PARTIES.map(([label, request]) => (
              <AmountRow
                key={label}
                label={label}
                amountPaise={calculateListTotal(terms, request)}
              />
            ))}
            <Text variant="caption" color="textSecondary">
              With GST, before any season, deal or extra.
            </Text>
          </>
        ) : (
          <Text color="textSecondary">
            Enter the adult price to see what each party pays.
          </Text>
        )}
      </Card>
    </Section>
  );
}
