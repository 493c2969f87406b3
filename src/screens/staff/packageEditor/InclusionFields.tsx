import type { ReactNode } from 'react';
import { Section } from '../../../components/layout/Section';
import { PackageListField } from './PackageListField';
import type { PackageFieldsProps } from './usePackageForm';

export function InclusionFields({ control }: PackageFieldsProps): ReactNode {
  return (
    <>
      <Section title="In the price">
        <PackageListField
          control={control}
          name="inclusions"
          itemLabel="Inclusion"
          placeholder="Such as breakfast"
        />
      </Section>
      <Section title="Not in the price">
        <PackageListField
          control={control}
          name="exclusions"
          itemLabel="Exclusion"
          placeholder="Such as flights"
        />
      </Section>
    </>
  );
}
