import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StepHeader } from '../../../components/layout/StepHeader';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  PackageInput,
  useCreatePackageMutation,
  useEditPackageMutation,
  type TravelPackage,
} from '../../../services/api/generatedApi';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { DraftPreview } from './PackagePreviewScreen';
import { NEW_PACKAGE_SECTION_NAMES, PACKAGE_SECTIONS } from './packageSections';
import { toPackageInput } from './packageValues';
import { ReviewFields } from './ReviewFields';
import { usePackageForm } from './usePackageForm';
import { useCreate } from '../../../hooks/forms/useCreate';

const STEPS = NEW_PACKAGE_SECTION_NAMES.map((name) => PACKAGE_SECTIONS[name]);
const STEP_TITLES = [...STEPS.map(({ title }) => title), 'Review'];

interface NewPackageFormProps {
  onBack: () => void;
  onCreated: (travelPackage: TravelPackage) => void;
}

export function NewPackageForm({
  onBack,
  onCreated,
}: NewPackageFormProps): ReactNode {
  const { form, imageUpload, hasUnsavedChanges } = usePackageForm();
  const [stepIndex, setStepIndex] = useState(0);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const isActive = useWatch({ control: form.control, name: 'active' });
  const { showSuccess } = useToast();
  const [createPackage] = useCreatePackageMutation();
  const [editPackage] = useEditPackageMutation();
  const createOnce = useCreate(
    (packageInput: PackageInput, key) =>
      createPackage({ packageInput, 'Idempotency-Key': key }).unwrap(),
    ({ id }, packageChanges) => editPackage({ id, packageChanges }).unwrap(),
  );

  function showPreviousStep(): void {
    if (isPreviewing) setIsPreviewing(false);
    else setStepIndex(stepIndex - 1);
  }
  const { discardSheet } = useLeaveGuard({
    hasUnsavedChanges,
    onStepBack: stepIndex > 0 ? showPreviousStep : undefined,
  });

  const submission = useSubmit(async () => {
    const created = await createOnce(toPackageInput(form.getValues()));
    showSuccess(created.active ? 'Package published' : 'Package saved');
    onCreated(created);
  });

  if (isPreviewing)
    return <DraftPreview values={form.getValues()} onBack={onBack} />;

  const header = (
    <StepHeader titles={STEP_TITLES} stepIndex={stepIndex} onBack={onBack} />
  );
  const step = STEPS[stepIndex];
  if (!step) {
    return (
      <EditorScreen
        header={header}
        submitLabel={isActive ? 'Publish package' : 'Save for later'}
        submission={submission}
      >
        <ReviewFields form={form} onPreview={() => setIsPreviewing(true)} />
      </EditorScreen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Continue"
          disabled={imageUpload.isBusy && step === PACKAGE_SECTIONS.images}
          onPress={form.handleSubmit(() => setStepIndex(stepIndex + 1))}
        />
      }
    >
      <ScrollBody key={stepIndex}>
        <step.Fields control={form.control} imageUpload={imageUpload} />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
