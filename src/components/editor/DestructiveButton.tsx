import { useState, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { ConfirmSheet } from '../feedback/ConfirmSheet';

interface DestructiveButtonProps {
  label: string;
  question: string;
  consequence: string;
  onConfirm: () => Promise<void>;
}

/** Asks in a sheet before it runs `onConfirm`. */
export function DestructiveButton({
  label,
  question,
  consequence,
  onConfirm,
}: DestructiveButtonProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        compact
        needsNetwork
        variant="danger"
        label={label}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={question}
          message={consequence}
          confirmLabel={`Yes, ${label.toLowerCase()}`}
          onConfirm={onConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
