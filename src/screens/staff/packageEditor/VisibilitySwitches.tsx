import { useState, type ReactNode } from 'react';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useEditPackageMutation,
  type EditablePackage,
} from '../../../services/api/generatedApi';
import { FEATURED_ROW, ON_SALE_ROW } from './packageSections';

type Visibility = Partial<Pick<EditablePackage, 'active' | 'featured'>>;

interface VisibilitySwitchesProps {
  stored: EditablePackage;
  refetchPackage: () => Promise<unknown>;
}

/** A switch moves at once and saves. It moves back if the save fails. */
export function VisibilitySwitches({
  stored,
  refetchPackage,
}: VisibilitySwitchesProps): ReactNode {
  const isOnline = useIsOnline();
  const { showFailure } = useToast();
  const [editPackage] = useEditPackageMutation();
  const [pendingChange, setPendingChange] = useState<Visibility>();
  const { submit, isSubmitting } = useSubmit(async (change: Visibility) => {
    setPendingChange(change);
    await editPackage({ id: stored.id, packageChanges: change }).unwrap();
    await refetchPackage();
  }, showFailure);

  const shown = isSubmitting ? { ...stored, ...pendingChange } : stored;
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
