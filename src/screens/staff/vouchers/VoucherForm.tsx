import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useToast } from '../../../hooks/device/useToast';
import type {
  VoucherChanges,
  VoucherDetails,
} from '../../../services/api/generatedApi';
import { InheritedValue } from './InheritedValue';
import { PickupFields } from './PickupFields';
import { toVoucherInput, toVoucherValues } from './voucherValues';
import { useEdit } from '../../../hooks/forms/useEdit';

export const VOUCHER_FORM_HEIGHTS = [200, 180, 60];

interface VoucherFormProps {
  header: ReactNode;
  details: VoucherDetails;
  /** The departure's details, when `details` is a booking's override of them. */
  inheritedDetails?: VoucherDetails;
  onSave: (changes: VoucherChanges) => Promise<unknown>;
  onOpenReservations: () => void;
}

export function VoucherForm({
  header,
  details,
  inheritedDetails,
  onSave,
  onOpenReservations,
}: VoucherFormProps): ReactNode {
  const { showSuccess } = useToast();
  const defaultValues = toVoucherValues(details);
  const form = useForm({ defaultValues });
  const saveEdit = useEdit(details, toVoucherInput(defaultValues), onSave);
  const { isDirty, errors } = form.formState;
  const { discardSheet, leaveScreen } = useLeaveGuard({
    hasUnsavedChanges: isDirty,
  });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await saveEdit(toVoucherInput(values));
      showSuccess('Trip pass saved');
      leaveScreen();
    },
  );
  const inherited = inheritedDetails && toVoucherValues(inheritedDetails);
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={
          <>
            <FailureNotice failure={failure} />
            {hasErrors && (
              <Text variant="caption" color="error" align="center">
                Check the marked fields above.
              </Text>
            )}
            <Button
              label="Save trip pass"
              needsNetwork
              loading={isSubmitting}
              onPress={submit}
            />
          </>
        }
      >
        <ScrollBody>
          <Notice
            message={
              inherited
                ? 'Fill in only what differs for this booking. A part left empty follows the departure. The traveller is told when it changes.'
                : 'For every booking on this date. Travellers are told when it changes.'
            }
          />
          <PickupFields inherited={inherited} />
          <Section title="Update">
            <Card>
              <FormTextField
                control={form.control}
                name="note"
                label="Message to travellers"
                placeholder="A change of plan, or what to look for"
                hint={inherited && "Shown as well as the departure's message."}
                multiline
                maxLength={500}
              />
              <InheritedValue text={inherited?.note} />
            </Card>
          </Section>
          <RowGroup>
            <ListRow
              icon="bed-outline"
              title="Hotels and driver"
              subtitle="The pass shows the confirmed reservations"
              onPress={onOpenReservations}
            />
          </RowGroup>
        </ScrollBody>
        {discardSheet}
      </Screen>
    </FormProvider>
  );
}
