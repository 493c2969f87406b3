import type { ReactNode } from 'react';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useEdit } from '../../hooks/useEdit';
import { skipToken } from '../../hooks/useQuery';
import { useSubmit } from '../../hooks/useSubmit';
import type { PackageSection } from '../../navigation/params/staffCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import {
  api,
  useEditPackageMutation,
  type EditablePackage,
} from '../../services/api/generatedApi';
import { EditorScreen } from '../staffCatalogue/EditorScreen';
import { useEditorExit } from '../staffCatalogue/useEditorExit';
import { NewPackageForm } from './NewPackageForm';
import { PACKAGE_SECTIONS } from './packageSections';
import {
  buildPackageValues,
  toPackageInput,
  type PackageValues,
} from './packageValues';
import { usePackageForm } from './usePackageForm';
import { useEditorQuery } from '../../hooks/useEditorQuery';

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
      {(saved) => (
        <SectionForm
          saved={saved}
          section={section}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}

interface SectionFormProps {
  saved: EditablePackage;
  section: PackageSection;
  onBack: () => void;
}

function SectionForm({ saved, section, onBack }: SectionFormProps): ReactNode {
  const { title, Fields } = PACKAGE_SECTIONS[section];
  const { form, photoUpload, hasUnsavedChanges } = usePackageForm(saved);
  const { discardSheet, finishEditing } = useEditorExit(hasUnsavedChanges);
  const [editPackage] = useEditPackageMutation();
  const saveEdit = useEdit(
    saved,
    toPackageInput(buildPackageValues(saved)),
    (packageChanges) => editPackage({ id: saved.id, packageChanges }).unwrap(),
  );

  async function saveSection(values: PackageValues): Promise<void> {
    await saveEdit(toPackageInput(values));
    finishEditing('Changes saved');
  }
  const submission = useSubmit(form.handleSubmit(saveSection));

  return (
    <EditorScreen
      header={<Header title={title} subtitle={saved.title} onBack={onBack} />}
      submitLabel="Save changes"
      submission={submission}
      isUploading={photoUpload.isBusy}
    >
      <Fields control={form.control} saved={saved} photoUpload={photoUpload} />
      {discardSheet}
    </EditorScreen>
  );
}
