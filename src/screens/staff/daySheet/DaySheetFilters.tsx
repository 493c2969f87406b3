import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import type { DaySheetParty } from '../../../services/api/generatedApi';
import { PHASE_LABELS } from './daySheetText';

export type PartyFilter =
  'all' | 'flagged' | 'to_collect' | DaySheetParty['phase'];

const FILTER_OPTIONS: { filter: PartyFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'flagged', label: 'Needs you' },
  { filter: 'to_collect', label: 'To collect' },
  { filter: 'arriving', label: PHASE_LABELS.arriving },
  { filter: 'on_trip', label: PHASE_LABELS.on_trip },
  { filter: 'leaving', label: PHASE_LABELS.leaving },
];

export function filterParties(
  parties: DaySheetParty[],
  filter: PartyFilter,
): DaySheetParty[] {
  if (filter === 'all') return parties;
  if (filter === 'flagged')
    return parties.filter(({ flags }) => flags.length > 0);
  if (filter === 'to_collect')
    return parties.filter(({ duePaise }) => duePaise > 0);
  return parties.filter(({ phase }) => phase === filter);
}

interface DaySheetFiltersProps {
  parties: DaySheetParty[];
  selectedFilter: PartyFilter;
  onChange: (filter: PartyFilter) => void;
}

/** A filter that matches no party is omitted, unless it is selected. */
export function DaySheetFilters({
  parties,
  selectedFilter,
  onChange,
}: DaySheetFiltersProps): ReactNode {
  return (
    <ChipScroller>
      {FILTER_OPTIONS.map(({ filter, label }) => {
        const partyCount = filterParties(parties, filter).length;
        const isSelected = filter === selectedFilter;
        if (partyCount === 0 && !isSelected) return null;
        return (
          <Chip
            key={filter}
            label={`${label} ${partyCount}`}
            selected={isSelected}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipScroller>
  );
}
