import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={12}>
      <Row>
        <Text grow role="heading" variant="heading">
          {title}
        </Text>
        {action && (
          <TextButton
            {...action}
            accessibilityLabel={`${action.label}: ${title}`}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}
