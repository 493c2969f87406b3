import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { STATE_NAMES } from '../../../server/src/shared/gstStates';
import { t } from '../../i18n/i18n';
import { OptionRow } from '../controls/OptionRow';
import { Notice } from '../feedback/Notice';
import { SearchField } from '../forms/SearchField';
import { SelectField } from '../forms/SelectField';
import { RowGroup } from '../layout/Card';
import { Sheet } from '../layout/Sheet';
import { getStateNames } from './stateNames';

/** `search` is in lower case, and matches the shown name or the English one. */
function findStates(search: string): { code: string; name: string }[] {
  const matches = Object.entries(getStateNames())
    .map(([code, name]) => ({ code, name }))
    .filter(({ code, name }) =>
      [name, STATE_NAMES[code]].some((text) =>
        text?.toLowerCase().includes(search),
      ),
    );
  return sortBy(matches, ['name']);
}

interface StateFieldProps {
  stateCode: string;
  error: string | undefined;
  onChange: (stateCode: string) => void;
}

export function StateField({
  stateCode,
  error,
  onChange,
}: StateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('tax.state')}
        valueLabel={getStateNames()[stateCode]}
        placeholder={t('tax.chooseState')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          worksOffline
          title={t('tax.chooseState')}
          onClose={() => setIsOpen(false)}
        >
          <StateOptions
            stateCode={stateCode}
            onChange={(code) => {
              onChange(code);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function StateOptions({
  stateCode,
  onChange,
}: Omit<StateFieldProps, 'error'>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const states = findStates(searchText.trim().toLowerCase());
  return (
    <>
      <SearchField
        placeholder={t('tax.searchStates')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {states.length === 0 ? (
        <Notice message={t('tax.noStates')} />
      ) : (
        <RowGroup>
          {states.map(({ code, name }) => (
            <OptionRow
              key={code}
              title={name}
              selected={code === stateCode}
              onPress={() => onChange(code)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
