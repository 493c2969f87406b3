import type { ReactNode } from 'react';
import type { Advisory } from '../../services/api/generatedApi';
import { Text } from '../content/Text';
import { Notice } from '../feedback/Notice';
import { describeAdvisory } from './describeAdvisory';

export function AdvisoryNotice({
  advisory,
}: {
  advisory: Advisory;
}): ReactNode {
  const { title, dates, tone, icon } = describeAdvisory(advisory);
  return (
    <Notice tone={tone} icon={icon} title={title} message={advisory.text}>
      <Text variant="caption" color={tone}>
        {dates}
      </Text>
    </Notice>
  );
}
