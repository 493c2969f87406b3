import { useState, type ReactNode } from 'react';
import { MAX_TRAVELLERS } from '../../../server/src/shared/bookingRules';
import type { Child, TierPrices } from '../../../server/src/shared/rateCard';
import {
  getTier,
  isFreeChild,
  MIN_ADULT_AGE,
} from '../../../server/src/shared/selection';
import { t } from '../../i18n/i18n';
import { formatRupees } from '../../utils/money';
import { ListRow } from '../controls/ListRow';
import { SwitchRow } from '../controls/SwitchRow';
import { RowGroup } from '../layout/Card';
import { Column } from '../layout/Flex';
import { ChildAgeSheet, formatChildAge } from './ChildAgeSheet';
import {
  changeTravellers,
  countAdults,
  offersChildPrices,
  type PartyPickerProps,
  type PartyTerms,
} from './party';
import { StepperRow } from './StepperRow';

interface Props extends PartyPickerProps {
  maxTravellers?: number;
  /** Asks for children even where they pay the adult price, as an enquiry does. */
  asksForChildren?: boolean;
  /** Further rows of the same card. */
  children?: ReactNode;
}

/** Adults, and children with their ages and beds. Without child prices, one count of travellers. */
export function PartyPicker({
  terms,
  party,
  onChange,
  maxTravellers = MAX_TRAVELLERS,
  asksForChildren = offersChildPrices(terms),
  children: extraRows,
}: Props): ReactNode {
  const { children = [] } = party;
  const adultCount = countAdults(party);
  const showsChildren = asksForChildren || children.length > 0;
  // `children.length` while a new child's age is being asked.
  const [editedIndex, setEditedIndex] = useState<number>();

  function setChildren(newChildren: Child[]): void {
    onChange(changeTravellers(terms, party, adultCount, newChildren));
  }

  function setChild(index: number, child: Child): void {
    setChildren([
      ...children.slice(0, index),
      child,
      ...children.slice(index + 1),
    ]);
  }

  function setAge(index: number, age: number): void {
    const child = children[index];
    const hadChoice = child && !isFreeChild(terms, child);
    const hasBed =
      !isFreeChild(terms, { age }) && (hadChoice ? child.hasBed : true);
    setChild(index, { age, hasBed });
    setEditedIndex(undefined);
  }

  return (
    <>
      <RowGroup>
        <StepperRow
          label={showsChildren ? t('party.adults') : t('party.travellers')}
          hint={
            showsChildren
              ? t('party.adultAges', { age: MIN_ADULT_AGE })
              : undefined
          }
          value={adultCount}
          min={1}
          max={maxTravellers - children.length}
          onChange={(count) =>
            onChange(changeTravellers(terms, party, count, children))
          }
        />
        {showsChildren && (
          <StepperRow
            label={t('party.children')}
            hint={
              terms.freeUnderAge
                ? t('party.freeUnder', { age: terms.freeUnderAge })
                : t('party.childAges', { age: MIN_ADULT_AGE })
            }
            value={children.length}
            min={0}
            max={maxTravellers - adultCount}
            onChange={(count) =>
              count > children.length
                ? setEditedIndex(children.length)
                : setChildren(children.slice(0, count))
            }
          />
        )}
        {children.map((child, index) => (
          <ChildRows
            key={index}
            terms={terms}
            tier={
              terms.tiers.length > 0 ? getTier(terms, party.tierId) : undefined
            }
            child={child}
            position={index + 1}
            onEditAge={() => setEditedIndex(index)}
            onBedChange={(hasBed) => setChild(index, { ...child, hasBed })}
          />
        ))}
        {extraRows}
      </RowGroup>
      {editedIndex !== undefined && (
        <ChildAgeSheet
          position={editedIndex + 1}
          age={children[editedIndex]?.age}
          minAge={terms.minAge ?? 0}
          onSelect={(age) => setAge(editedIndex, age)}
          onRemove={
            editedIndex < children.length
              ? () => {
                  setChildren(
                    children.filter((_, index) => index !== editedIndex),
                  );
                  setEditedIndex(undefined);
                }
              : undefined
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}

interface ChildRowsProps {
  terms: PartyTerms;
  tier: TierPrices | undefined;
  child: Child;
  /** From 1. */
  position: number;
  onEditAge: () => void;
  onBedChange: (hasBed: boolean) => void;
}

function ChildRows({
  terms,
  tier,
  child,
  position,
  onEditAge,
  onBedChange,
}: ChildRowsProps): ReactNode {
  const isFree = isFreeChild(terms, child);
  const withoutBedPaise = tier?.childWithoutBedPaise ?? null;
  const hasBedChoice = !isFree && (withoutBedPaise !== null || !child.hasBed);
  return (
    <Column>
      <ListRow
        icon="happy-outline"
        title={t('party.childWithAge', {
          position,
          age: formatChildAge(child.age),
        })}
        subtitle={isFree ? t('party.freeChild') : undefined}
        subtitleColor="primary"
        onPress={onEditAge}
      />
      {hasBedChoice && (
        <SwitchRow
          icon="bed-outline"
          title={t('party.bedForChild', { position })}
          subtitle={
            withoutBedPaise === null
              ? undefined
              : t('party.priceWithoutBed', {
                  price: formatRupees(withoutBedPaise),
                })
          }
          value={child.hasBed}
          onChange={onBedChange}
        />
      )}
    </Column>
  );
}
