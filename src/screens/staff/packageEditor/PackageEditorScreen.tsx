import type { ReactNode } from 'react';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useEdit } from '../../../hooks/forms/useEdit';
import { skipToken } from '../../../hooks/queries/useQuery';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import type { PackageSection } from '../../../routes/staffCatalogue';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useEditPackageMutation,
  type EditablePackage,
} from '../../../services/api/generatedApi';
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
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';

export function PackageEditorScreen({
  navigation,
  route,
}: ScreenProps<'PackageEditor'>): ReactNode {
  const { packageId, section = 'basics' } = route.params;
  const query = useEditorQuery(
    api.endpoints.getEditablePackage,
    packageId ? { id: packageId } : skipToken,
  );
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
    <QueryScreen
      query={query}
      title={PACKAGE_SECTIONS[section].title}
      onBack={navigation.goBack}
      skeletonHeights={[76, 122, 76, 76]}
    >
      {(stored) => (
        <SectionForm
          stored={stored}
          section={section}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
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
  const [editPackage] = useEditPackageMutation();
  const saveEdit = useEdit(
    stored,
    toPackageInput(buildPackageValues(stored)),
    (packageChanges) => editPackage({ id: stored.id, packageChanges }).unwrap(),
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
