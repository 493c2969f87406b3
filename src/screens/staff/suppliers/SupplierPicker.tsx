import { useState, type ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Column, Row } from '../../../components/layout/Flex';

interface SupplierPickerProps {
  hasSavedSuppliers: boolean;
  prompt: string;
  createLabel: string;
  renderCreateForm: (closeForm: () => void) => ReactNode;
  onCancel: () => void;
  /** The search field and the saved suppliers. */
  children: ReactNode;
}

/** Switches between the saved suppliers and the form for a new one. */
export function SupplierPicker({
  hasSavedSuppliers,
  prompt,
  createLabel,
  renderCreateForm,
  onCancel,
  children,
}: SupplierPickerProps): ReactNode {
  const [isCreating, setIsCreating] = useState(!hasSavedSuppliers);
  if (isCreating)
    return renderCreateForm(
      hasSavedSuppliers ? () => setIsCreating(false) : onCancel,
    );
  return (
    <Column gap={12}>
      <Text color="textSecondary">{prompt}</Text>
      <Row wrap>
        <Button
          compact
          grow
          variant="tonal"
          icon="add"
          label={createLabel}
          onPress={() => setIsCreating(true)}
        />
        <Button
          compact
          grow
          variant="tonal"
          label="Cancel"
          onPress={onCancel}
        />
      </Row>
      {children}
    </Column>
  );
}
