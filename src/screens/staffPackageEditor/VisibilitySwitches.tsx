import { useState, type ReactNode } from 'react';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  useEditPackageMutation,
  type EditablePackage,
} from '../../services/api/generatedApi';
import { FEATURED_ROW, ON_SALE_ROW } from './packageSections';

type Visibility = Partial<Pick<EditablePackage, 'active' | 'featured'>>;

interface VisibilitySwitchesProps {
  saved: EditablePackage;
  refetchPackage: () => Promise<unknown>;
}

/** A switch moves at once and saves. It moves back if the save fails. */
export function VisibilitySwitches({
  saved,
  refetchPackage,
}: VisibilitySwitchesProps): ReactNode {
  const isOnline = useIsOnline();
  const { showFailure } = useToast();
  const [editPackage] = useEditPackageMutation();
  const [pendingChange, setPendingChange] = useState<Visibility>();
  const { submit, isSubmitting } = useSubmit(async (change: Visibility) => {
    setPendingChange(change);
    await editPackage({ id: saved.id, packageChanges: change }).unwrap();
    await refetchPackage();
  }, showFailure);

  const shown = isSubmitting ? { ...saved, ...pendingChange } : saved;
  const isDisabled = !isOnline || isSubmitting;
  return (
    <RowGroup>
      <SwitchRow
        {...ON_SALE_ROW}
        value={shown.active}
        disabled={isDisabled}
        onChange={(active) => submit({ active })}
      />
      <SwitchRow
        {...FEATURED_ROW}
        value={shown.featured}
        disabled={isDisabled}
        onChange={(featured) => submit({ featured })}
      />
    </RowGroup>
  );
}
