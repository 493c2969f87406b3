import { useState, type ReactNode } from 'react';
import {
  mergePastedNames,
  parseNameList,
  type MergedNames,
} from '../../../server/src/shared/travellerNames';
import { formatCount } from '../../utils/text';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { TextField } from '../forms/TextField';

interface PasteNamesFieldProps {
  /** Returns one name for each traveller; a missing one is blank or a placeholder. */
  getNames: () => string[];
  onChange: (names: string[]) => void;
}

function describeMerge({ addedCount, surplusNames }: MergedNames): string {
  const added = `${formatCount(addedCount, 'name')} filled in.`;
  if (surplusNames.length > 0)
    return `${added} No seat is left for ${surplusNames.join(', ')}.`;
  return addedCount > 0
    ? `${added} Check them below.`
    : 'Those names are already listed.';
}

/** For staff: fills a party's missing names from a list, such as a WhatsApp message. */
export function PasteNamesField({
  getNames,
  onChange,
}: PasteNamesFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [merge, setMerge] = useState<MergedNames>();
  const pastedNames = parseNameList(text);

  function fillNames(): void {
    const newMerge = mergePastedNames(getNames(), pastedNames);
    onChange(newMerge.names);
    setMerge(newMerge);
    setText('');
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <>
        <Button
          compact
          label="Paste a list of names"
          icon="clipboard-outline"
          variant="tonal"
          onPress={() => setIsOpen(true)}
        />
        {merge && (
          <Notice
            tone={merge.surplusNames.length > 0 ? 'warning' : 'success'}
            message={describeMerge(merge)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <TextField
        multiline
        autoFocus
        label="Names, one to a line"
        hint="Numbers and blank lines are left out."
        placeholder={'1. Asma Wani\n2. Zoya Wani'}
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Button
        compact
        label={
          pastedNames.length > 0
            ? `Fill in ${formatCount(pastedNames.length, 'name')}`
            : 'Fill in the names'
        }
        variant="tonal"
        disabled={pastedNames.length === 0}
        onPress={fillNames}
      />
    </>
  );
}
