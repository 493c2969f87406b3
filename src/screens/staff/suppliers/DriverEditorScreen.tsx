import type { ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { skipToken } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useRemoveDriverMutation,
  type Driver,
} from '../../../services/api/generatedApi';
import { ignoreNotFound } from '../../../services/api/requestFailure';
import { DriverFields } from './DriverFields';
import { useDriverForm } from './useDriverForm';

export function DriverEditorScreen({
  navigation,
  route,
}: ScreenProps<'DriverEditor'>): ReactNode {
  const { driverId } = route.params;
  const query = useEditorQuery(
    api.endpoints.getDriver,
    driverId ? { id: driverId } : skipToken,
  );
  if (!driverId) return <DriverEditor onBack={navigation.goBack} />;
  return (
    <QueryScreen
      query={query}
      title="Edit driver"
      onBack={navigation.goBack}
      skeletonHeights={[76, 76, 76]}
    >
      {(stored) => <DriverEditor stored={stored} onBack={navigation.goBack} />}
    </QueryScreen>
  );
}

function DriverEditor({
  stored,
  onBack,
}: {
  stored?: Driver;
  onBack: () => void;
}): ReactNode {
  const { form, saveDriver } = useDriverForm(stored);
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const submission = useFormSubmit(form, async (values) => {
    const { name } = await saveDriver(values);
    finishEditing(`${name} saved`);
  });
  const [removeDriver] = useRemoveDriverMutation();
  const { callPhone } = useExternalLinks();
  return (
    <EditorScreen
      header={
        <Header
          title={stored ? 'Edit driver' : 'New driver'}
          subtitle="Shown on the trip pass"
          onBack={onBack}
          actions={
            stored && (
              <IconButton
                variant="header"
                icon="call"
                label={`Call ${stored.name}`}
                onPress={() => callPhone(stored.phone)}
              />
            )
          }
        />
      }
      submitLabel="Save driver"
      submission={submission}
    >
      <DriverFields control={form.control} />
      {stored && (
        <DestructiveButton
          label="Remove driver"
          question={`Remove ${stored.name}?`}
          consequence="They leave your list, and stay on their past trips. A driver with a coming trip can't be removed."
          onConfirm={async () => {
            await removeDriver({ id: stored.id })
              .unwrap()
              .catch(ignoreNotFound);
            finishEditing('Driver removed');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
