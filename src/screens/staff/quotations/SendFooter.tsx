import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { FailureNotice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Flex';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import type { Submission } from '../../../hooks/forms/useSubmit';
import type { SendChannel } from './useSendQuotation';

interface SendFooterProps {
  submission: Submission<[SendChannel]>;
  /** The server has priced the draft as it is now. */
  isReady: boolean;
}

export function SendFooter({
  submission,
  isReady,
}: SendFooterProps): ReactNode {
  const isOnline = useIsOnline();
  const { submit, isSubmitting, failure } = submission;
  return (
    <>
      <FailureNotice failure={failure} />
      <Row>
        <IconButton
          icon="share-outline"
          label="Send another way"
          disabled={!isReady || !isOnline || isSubmitting}
          onPress={() => submit('shareSheet')}
        />
        <Button
          grow
          needsNetwork
          label="Send on WhatsApp"
          icon="logo-whatsapp"
          disabled={!isReady}
          loading={isSubmitting}
          onPress={() => submit('whatsapp')}
        />
      </Row>
    </>
  );
}
