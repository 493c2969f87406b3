import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';

interface LostResponseResultProps {
  title: string;
  onDone: () => void;
}

/** Replaces a sheet's form once `useLostResponse` has found the created item. */
export function LostResponseResult({
  title,
  onDone,
}: LostResponseResultProps): ReactNode {
  return (
    <>
      <Notice
        tone="success"
        icon="checkmark-circle"
        title={title}
        message="The connection dropped, but it was saved. Don't enter it again."
      />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
