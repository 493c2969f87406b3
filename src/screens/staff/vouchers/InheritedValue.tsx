import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';

/** Shows the departure's value, which applies while the booking's own section is empty. */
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
