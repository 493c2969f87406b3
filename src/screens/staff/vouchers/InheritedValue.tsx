import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';

/** What applies to a booking while its own section is empty. */
export function InheritedValue({
  text,
}: {
  text: string | undefined;
}): ReactNode {
  if (!text) return null;
  return (
    <Text
      variant="caption"
      color="primary"
    >{`The departure has: ${text}`}</Text>
  );
}
