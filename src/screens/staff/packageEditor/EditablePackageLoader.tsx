import type { ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { api, type EditablePackage } from '../../../services/api/generatedApi';

interface EditablePackageLoaderProps {
  packageId: string;
  title: string;
  onBack: () => void;
  children: (stored: EditablePackage) => ReactNode;
}

/** The loading and failed states of a screen that edits a part of a package. */
export function EditablePackageLoader({
  packageId,
  ...screenProps
}: EditablePackageLoaderProps): ReactNode {
  const query = useEditorQuery(api.endpoints.getEditablePackage, {
    id: packageId,
  });
  return (
    <QueryScreen
      {...screenProps}
      query={query}
      skeletonHeights={[76, 122, 76, 76]}
    />
  );
}
