import { useState, type ReactNode } from 'react';
import { OptionRow } from '../../components/controls/OptionRow';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import {
  useUpdateChecklistItemMutation,
  type Checklist,
} from '../../services/api/generatedApi';

interface ChecklistItemRowProps {
  bookingId: string;
  item: Checklist['items'][number];
  disabled: boolean;
  /** Resolves once `item` is current. Until then the row shows the requested state. */
  onSaved: () => Promise<unknown>;
}

export function ChecklistItemRow({
  bookingId,
  item,
  disabled,
  onSaved,
}: ChecklistItemRowProps): ReactNode {
  const [updateItem] = useUpdateChecklistItemMutation();
  const { showFailure } = useToast();
  const [requestedState, setRequestedState] = useState(item.isCompleted);
  const { submit, isSubmitting } = useSubmit(async (isCompleted: boolean) => {
    setRequestedState(isCompleted);
    await updateItem({
      id: bookingId,
      checklistItemUpdate: { text: item.text, isCompleted },
    }).unwrap();
    await onSaved();
  }, showFailure);

  return (
    <OptionRow
      role="checkbox"
      title={item.text}
      selected={isSubmitting ? requestedState : item.isCompleted}
      disabled={disabled}
      onPress={() => submit(!item.isCompleted)}
    />
  );
}
