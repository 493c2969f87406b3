import type { ReactNode } from 'react';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { t } from '../../i18n/i18n';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Column } from '../layout/Flex';
import { Sheet, type SheetProps } from '../layout/Sheet';
import { FailureNotice } from './Notice';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.notNow'),
  destructive,
  onConfirm,
  onClose,
  worksOffline,
  children,
}: ConfirmSheetProps): ReactNode {
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose} worksOffline={worksOffline}>
      <Text variant="bodyLarge" color="textSecondary">
        {message}
      </Text>
      {children}
      <FailureNotice failure={failure} />
      <Column gap={8}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={isSubmitting}
          onPress={submit}
        />
        <Button label={cancelLabel} variant="tonal" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
