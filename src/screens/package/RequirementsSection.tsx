import type { ReactNode } from 'react';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import type { TravelPackage } from '../../services/api/generatedApi';
import { IconLine } from './IconLine';

function describeAgeLimits({
  minAge,
  maxAge,
}: TravelPackage): string | undefined {
  if (minAge !== null && maxAge !== null)
    return `For ages ${minAge} to ${maxAge}`;
  if (minAge !== null) return `For ages ${minAge} and over`;
  if (maxAge !== null) return `For ages up to ${maxAge}`;
  return undefined;
}

export function RequirementsSection({
  travelPackage,
}: {
  travelPackage: TravelPackage;
}): ReactNode {
  const ageLimits = describeAgeLimits(travelPackage);
  if (!ageLimits && travelPackage.checklist.length === 0) return null;
  return (
    <Section title="Before you go">
      <Card>
        {ageLimits ? (
          <IconLine
            icon="person-outline"
            iconColor="warning"
            textColor="textPrimary"
            text={ageLimits}
          />
        ) : null}
        {travelPackage.checklist.map((text, index) => (
          <IconLine
            key={index}
            icon="checkbox-outline"
            iconColor="primary"
            textColor="textPrimary"
            text={text}
          />
        ))}
      </Card>
    </Section>
  );
}
