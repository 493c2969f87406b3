import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { ChipOptions } from '../operations/ChipOptions';

interface DateKindChipsProps {
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
}

/** For a package that sells both private dates and listed departures. */
export function DateKindChips({
  isPrivate,
  onChange,
}: DateKindChipsProps): ReactNode {
  return (
    <ChipOptions
      options={[
        { value: true, label: t('party.ownDate') },
        { value: false, label: t('party.fixedDepartures') },
      ]}
      selectedValue={isPrivate}
      onChange={onChange}
    />
  );
}
