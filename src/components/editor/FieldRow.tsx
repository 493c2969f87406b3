import { Children, type ReactNode } from 'react';
import { Column, Row } from '../layout/Flex';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';

/** Fields side by side. Large text stacks them, since a label that wraps would misalign them. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const isExtraNarrow = useIsExtraNarrow();
  if (isExtraNarrow) return <Column gap={12}>{children}</Column>;
  return (
    <Row gap={12} align="flex-start">
      {Children.map(
        children,
        (field) => field && <Column grow>{field}</Column>,
      )}
    </Row>
  );
}
