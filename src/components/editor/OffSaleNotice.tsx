import type { ReactNode } from 'react';
import { Notice } from '../feedback/Notice';

/** `message` says what that means for the record in the form. */
export function OffSaleNotice({ message }: { message: string }): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="storefront-outline"
      title="This package is off sale"
      message={message}
    />
  );
}
