import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { MIN_ADULT_AGE } from '../../../server/src/shared/selection';
import { t } from '../../i18n/i18n';
import { Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { Sheet } from '../layout/Sheet';
import { ChipOptions } from '../operations/ChipOptions';

interface ChildAgeSheetProps {
  /** From 1. */
  position: number;
  age: number | undefined;
  minAge: number;
  onSelect: (age: number) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function formatChildAge(age: number): string {
  return age === 0 ? t('party.underOne') : t('party.years', { count: age });
}

/** Has no default age, because an age that nobody chose would misprice the trip. */
export function ChildAgeSheet({
  position,
  age,
  minAge,
  onSelect,
  onRemove,
  onClose,
}: ChildAgeSheetProps): ReactNode {
  return (
    <Sheet
      worksOffline
      title={t('party.ageTitle', { position })}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('party.ageHint')}</Text>
      <ChipOptions
        options={range(minAge, MIN_ADULT_AGE).map((value) => ({
          value,
          label: formatChildAge(value),
        }))}
        selectedValue={age}
        onChange={onSelect}
      />
      {onRemove && (
        <TextButton
          label={t('party.removeChild')}
          color="error"
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
