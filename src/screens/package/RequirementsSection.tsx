import type { ReactNode } from 'react';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import { IconLine } from './IconLine';

export function RequirementsSection({
  travelPackage,
}: {
  travelPackage: TravelPackage;
}): ReactNode {
  if (travelPackage.checklist.length === 0) return null;
  return (
    <Section title={t('travelPackage.requirements')}>
      <Card>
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
