import type { ReactNode } from 'react';
import { Header } from '../../../components/layout/Header';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import type { PackageSection } from '../../../routes/staffCatalogue';
import type { ScreenProps } from '../../../routes/screenProps';
import { type EditablePackage } from '../../../services/api/generatedApi';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { NewPackageForm } from './NewPackageForm';
import { PACKAGE_SECTIONS } from './packageSections';
import {
  buildPackageValues,
  toPackageInput,
  type PackageValues,
} from './packageValues';
import { usePackageForm } from './usePackageForm';
import { EditablePackageLoader } from './EditablePackageLoader';
import { usePackageEdit } from './usePackageEdit';

export function PackageEditorScreen({
  navigation,
  route,
}: ScreenProps<'PackageEditor'>): ReactNode {
  const { packageId, section = 'basics' } = route.params;
  if (!packageId) {
    return (
      <NewPackageForm
        onBack={navigation.goBack}
        onCreated={({ id }) =>
          navigation.replace('PackageOverview', { packageId: id })
        }
      />
    );
  }
  return (
    <EditablePackageLoader
      packageId={packageId}
      title={PACKAGE_SECTIONS[section].title}
      onBack={navigation.goBack}
    >
      {(stored) => (
        <SectionForm
          stored={stored}
          section={section}
          onBack={navigation.goBack}
        />
      )}
    </EditablePackageLoader>
  );
}

interface SectionFormProps {
  stored: EditablePackage;
  section: PackageSection;
  onBack: () => void;
}

function SectionForm({ stored, section, onBack }: SectionFormProps): ReactNode {
  const { title, Fields } = PACKAGE_SECTIONS[section];
  const { form, imageUpload, hasUnsavedChanges } = usePackageForm(stored);
  const { discardSheet, finishEditing } = useEditorExit(hasUnsavedChanges);
  const saveEdit = usePackageEdit(
    stored,
    toPackageInput(buildPackageValues(stored)),
  );

  async function saveSection(values: PackageValues): Promise<void> {
    await saveEdit(toPackageInput(values));
    finishEditing('Changes saved');
  }
  const submission = useSubmit(form.handleSubmit(saveSection));

  return (
    <EditorScreen
      header={<Header title={title} subtitle={stored.title} onBack={onBack} />}
      submitLabel="Save changes"
      submission={submission}
      isUploading={imageUpload.isBusy}
    >
      <Fields
        control={form.control}
        stored={stored}
        imageUpload={imageUpload}
      />
      {discardSheet}
    </EditorScreen>
  );
}
