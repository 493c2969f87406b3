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

const STATES = sortBy(
  Object.entries(STATE_NAMES).map(([code, name]) => ({ code, name })),
  ['name'],
);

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
        valueLabel={STATE_NAMES[stateCode]}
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
  const search = searchText.trim().toLowerCase();
  const states = STATES.filter(({ name }) =>
    name.toLowerCase().includes(search),
  );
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
