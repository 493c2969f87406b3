import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { FailureNotice } from '../feedback/Notice';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import type { Submission } from '../../hooks/forms/useSubmit';

interface EditorScreenProps {
  header: ReactNode;
  submitLabel: string;
  submission: Submission<[]>;
  /** Disables saving, which would omit the file. */
  isUploading?: boolean;
  children: ReactNode;
}

/** A form with its save button, and any failure, fixed below it. */
export function EditorScreen({
  header,
  submitLabel,
  submission,
  isUploading,
  children,
}: EditorScreenProps): ReactNode {
  return (
    <Screen
      header={header}
      footer={
        <>
          <FailureNotice failure={submission.failure} />
          <Button
            needsNetwork
            label={submitLabel}
            disabled={isUploading}
            loading={submission.isSubmitting}
            onPress={submission.submit}
          />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
