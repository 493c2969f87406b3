import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Column } from '../../../components/layout/Flex';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useDeletePackageMutation,
  useDuplicatePackageMutation,
  type EditablePackage,
  type TravelPackage,
} from '../../../services/api/generatedApi';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import { ignoreNotFound } from '../../../services/api/requestFailure';

interface PackageActionsProps {
  stored: EditablePackage;
  onDuplicated: (copy: TravelPackage) => void;
  onDeleted: () => void;
}

export function PackageActions({
  stored: { id, title, hasBookings },
  onDuplicated,
  onDeleted,
}: PackageActionsProps): ReactNode {
  const { showSuccess, showFailure } = useToast();
  const [duplicatePackage] = useDuplicatePackageMutation();
  const [deletePackage] = useDeletePackageMutation();
  const { getKey } = useIdempotencyKey();
  const duplication = useSubmit(async () => {
    const copy = await duplicatePackage({
      id,
      'Idempotency-Key': getKey(id),
    }).unwrap();
    showSuccess('Copied. The copy is off sale and has no dates.');
    onDuplicated(copy);
  }, showFailure);

  async function confirmDeletion(): Promise<void> {
    await deletePackage({ id }).unwrap().catch(ignoreNotFound);
    showSuccess('Package deleted');
    onDeleted();
  }

  return (
    <Column gap={8}>
      <Button
        compact
        needsNetwork
        variant="tonal"
        icon="copy-outline"
        label="Duplicate"
        loading={duplication.isSubmitting}
        onPress={duplication.submit}
      />
      {hasBookings ? (
        <Text variant="caption" color="textSecondary" align="center">
          {
            "This package has bookings, so it can't be deleted. Take it off sale instead."
          }
        </Text>
      ) : (
        <DestructiveButton
          label="Delete package"
          question={`Delete ${title}?`}
          consequence="Its departures and deals go with it. This can't be undone."
          onConfirm={confirmDeletion}
        />
      )}
    </Column>
  );
}
