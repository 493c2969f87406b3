import { isEqual, pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { TextListField } from '../../../components/editor/TextListField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { LIST_LIMITS } from '../packageEditor/PackageListField';
import type { DraftProps, InclusionLists } from './quotationDraft';

interface InclusionsStepProps extends DraftProps {
  onDone: () => void;
  onBack: () => void;
}

export function InclusionsStep({
  draft,
  travelPackage,
  onChange,
  onDone,
  onBack,
}: InclusionsStepProps): ReactNode {
  const packageLists = pick(travelPackage, ['inclusions', 'exclusions']);
  const lists = draft.inclusionLists ?? packageLists;

  function changeLists(changes: Partial<InclusionLists>): void {
    const newLists = { ...lists, ...changes };
    onChange({
      inclusionLists: isEqual(newLists, packageLists) ? undefined : newLists,
    });
  }

  return (
    <Screen
      header={<Header title="What's included" onBack={onBack} />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ScrollBody>
        <Text color="textSecondary">
          For this quote only. The price stays the same.
        </Text>
        <Section title="In the price">
          <TextListField
            {...LIST_LIMITS}
            itemLabel="Inclusion"
            placeholder="Such as breakfast"
            items={lists.inclusions}
            onChange={(inclusions) => changeLists({ inclusions })}
          />
        </Section>
        <Section title="Not in the price">
          <TextListField
            {...LIST_LIMITS}
            itemLabel="Exclusion"
            placeholder="Such as flights"
            items={lists.exclusions}
            onChange={(exclusions) => changeLists({ exclusions })}
          />
        </Section>
        {draft.inclusionLists && (
          <TextButton
            label="Use the package's lists"
            onPress={() => changeLists(packageLists)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
