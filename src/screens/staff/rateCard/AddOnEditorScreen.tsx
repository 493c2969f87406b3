import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { MAX_ADD_ON_COUNT } from '../../../../server/src/shared/rateCardRules';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { Notice } from '../../../components/feedback/Notice';
import { Header } from '../../../components/layout/Header';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import type { ScreenProps } from '../../../routes/screenProps';
import type { EditablePackage } from '../../../services/api/generatedApi';
import { EditablePackageLoader } from '../packageEditor/EditablePackageLoader';
import { usePackageEdit } from '../packageEditor/usePackageEdit';
import { AddOnCard } from './AddOnCard';
import { buildAddOnValues, buildEmptyAddOn, toAddOnInput } from './addOnValues';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';

export function AddOnEditorScreen({
  navigation,
  route,
}: ScreenProps<'AddOnEditor'>): ReactNode {
  return (
    <EditablePackageLoader
      packageId={route.params.packageId}
      title="Extras"
      onBack={navigation.goBack}
    >
      {(stored) => <AddOnForm stored={stored} onBack={navigation.goBack} />}
    </EditablePackageLoader>
  );
}

function AddOnForm({
  stored,
  onBack,
}: {
  stored: EditablePackage;
  onBack: () => void;
}): ReactNode {
  const defaultValues = buildAddOnValues(stored);
  const form = useForm({ defaultValues });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'addOns',
  });
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const saveEdit = usePackageEdit(
    stored,
    toAddOnInput(defaultValues, stored.tiers),
  );
  const submission = useFormSubmit(form, async (values) => {
    await saveEdit(toAddOnInput(values, stored.tiers));
    finishEditing('Extras saved');
  });

  const header = (
    <Header title="Extras" subtitle={stored.title} onBack={onBack} />
  );
  const addAction = {
    label: 'Add an extra',
    onPress: () => append(buildEmptyAddOn(stored.tiers)),
  };
  if (fields.length === 0 && stored.addOns.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="gift"
          title="No extras yet"
          message="Offer a gondola ride, a local cab or a candlelit dinner. Travellers tick what they want as they book."
          action={addAction}
        />
        {discardSheet}
      </Screen>
    );
  }

  return (
    <EditorScreen
      header={header}
      submitLabel="Save extras"
      submission={submission}
    >
      {fields.length === 0 && (
        <Notice tone="warning" message="Saving removes every extra." />
      )}
      {fields.map(({ id }, index) => (
        <AddOnCard
          key={id}
          form={form}
          index={index}
          stored={stored}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_ADD_ON_COUNT && (
        <Button compact variant="tonal" icon="add" {...addAction} />
      )}
      {fields.length > 0 && (
        <Text color="textSecondary">
          {
            "With GST. Seasons and deals don't change these prices, and existing bookings keep theirs."
          }
        </Text>
      )}
      {discardSheet}
    </EditorScreen>
  );
}
