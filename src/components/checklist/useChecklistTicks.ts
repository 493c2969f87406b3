import { union, without } from 'es-toolkit';
import { useState } from 'react';
import { useToast } from '../../hooks/device/useToast';
import { getFailure } from '../../services/api/requestFailure';
import {
  useUpdateChecklistItemMutation,
  type Checklist,
  type ChecklistItemUpdate,
} from '../../services/api/generatedApi';

export type ChecklistItem = Checklist['items'][number];

interface ChecklistTicks {
  /** The stored items, with the updates that are in flight applied. */
  items: ChecklistItem[];
  sendUpdate: (update: ChecklistItemUpdate) => void;
}

function applyUpdate(
  item: ChecklistItem,
  { text, isCompleted, travellerId }: ChecklistItemUpdate,
  partyIds: string[],
): ChecklistItem {
  if (text !== item.text) return item;
  if (!travellerId)
    return {
      text,
      isCompleted,
      completedTravellerIds: isCompleted ? partyIds : [],
    };
  const completedTravellerIds = isCompleted
    ? union(item.completedTravellerIds, [travellerId])
    : without(item.completedTravellerIds, travellerId);
  return {
    text,
    isCompleted: completedTravellerIds.length === partyIds.length,
    completedTravellerIds,
  };
}

/**
 * True when two updates touch the same tick; sent concurrently, they could be applied in
 * either order.
 */
function isOverlapping(
  left: ChecklistItemUpdate,
  right: ChecklistItemUpdate,
): boolean {
  if (left.text !== right.text) return false;
  return (
    !left.travellerId ||
    !right.travellerId ||
    left.travellerId === right.travellerId
  );
}

/** `refetch` resolves once `checklist` is current. */
export function useChecklistTicks(
  { bookingId, items, travellers }: Checklist,
  refetch: () => Promise<unknown>,
): ChecklistTicks {
  const [updateItem] = useUpdateChecklistItemMutation();
  const { showFailure } = useToast();
  const [pendingUpdates, setPendingUpdates] = useState<ChecklistItemUpdate[]>(
    [],
  );

  async function sendUpdate(update: ChecklistItemUpdate): Promise<void> {
    if (pendingUpdates.some((pending) => isOverlapping(pending, update)))
      return;
    setPendingUpdates((updates) => [...updates, update]);
    try {
      await updateItem({ id: bookingId, checklistItemUpdate: update }).unwrap();
      await refetch();
    } catch (error) {
      showFailure(getFailure(error));
    } finally {
      setPendingUpdates((updates) => without(updates, update));
    }
  }

  const partyIds = travellers.map(({ id }) => id);
  return {
    items: items.map((item) =>
      pendingUpdates.reduce(
        (current, update) => applyUpdate(current, update, partyIds),
        item,
      ),
    ),
    sendUpdate: (update) => void sendUpdate(update),
  };
}
