import type { ReactNode } from 'react';
import {
  useFieldArray,
  useForm,
  useWatch,
  type Control,
} from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useUpdateOperatorMutation,
  type RefundTier,
} from '../../../services/api/generatedApi';
import { SettingsForm } from '../../account/SettingsForm';
import { FieldRow } from '../../../components/editor/FieldRow';
import {
  describeTierPeriod,
  feeField,
  minDaysField,
  toRefundTier,
  toTierFields,
  type PolicyFields,
} from './refundTierFields';
import { useEdit } from '../../../hooks/forms/useEdit';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';

const TITLE = 'Refund policy';
const MAX_TIER_COUNT = 8;

export function RefundPolicyScreen({
  navigation,
}: ScreenProps<'RefundPolicy'>): ReactNode {
  const query = useEditorQuery(api.endpoints.getOperator, undefined);
  return (
    <QueryScreen
      query={query}
      title={TITLE}
      onBack={navigation.goBack}
      skeletonHeights={[72, 140, 140, 140]}
    >
      {({ refundPolicy }) => (
        <PolicyForm tiers={refundPolicy} onBack={navigation.goBack} />
      )}
    </QueryScreen>
  );
}

function PolicyForm({
  tiers,
  onBack,
}: {
  tiers: RefundTier[];
  onBack: () => void;
}): ReactNode {
  const [updateOperator] = useUpdateOperatorMutation();
  const form = useForm<PolicyFields>({
    defaultValues: { refundPolicy: tiers.map(toTierFields) },
  });
  const { fields, insert, remove } = useFieldArray({
    control: form.control,
    name: 'refundPolicy',
  });
  const cachedPolicy = { refundPolicy: tiers };
  const saveEdit = useEdit(cachedPolicy, cachedPolicy, (operatorChanges) =>
    updateOperator({ operatorChanges }).unwrap(),
  );
  const finalIndex = fields.length - 1;

  return (
    <SettingsForm
      title={TITLE}
      form={form}
      onSave={({ refundPolicy }) =>
        saveEdit({ refundPolicy: refundPolicy.map(toRefundTier) })
      }
      onBack={onBack}
    >
      <Notice message="The fee is the share of the total that you keep when a traveller cancels. Changes apply to new bookings only." />
      {fields.map(({ id }, index) => (
        <TierCard
          key={id}
          control={form.control}
          index={index}
          isFinal={index === finalIndex}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_TIER_COUNT && (
        <Button
          label="Add a period"
          icon="add"
          variant="tonal"
          onPress={() => insert(finalIndex, { minDaysBefore: '', feePct: '' })}
        />
      )}
    </SettingsForm>
  );
}

interface TierCardProps {
  control: Control<PolicyFields>;
  index: number;
  /** The final tier stays at 0 days, so that every cancellation is covered. */
  isFinal: boolean;
  onRemove: () => void;
}

function TierCard({
  control,
  index,
  isFinal,
  onRemove,
}: TierCardProps): ReactNode {
  const tiers = useWatch({ control, name: 'refundPolicy' }).map(toRefundTier);
  const periodName = `period ${index + 1}`;
  return (
    <Card>
      <Row>
        <Text grow role="heading" variant="bodyStrong">
          {describeTierPeriod(tiers, index)}
        </Text>
        {!isFinal && (
          <TextButton
            label="Remove"
            accessibilityLabel={`Remove ${periodName}`}
            color="error"
            onPress={onRemove}
          />
        )}
      </Row>
      <FieldRow>
        {!isFinal && (
          <FormTextField
            {...minDaysField}
            control={control}
            name={`refundPolicy.${index}.minDaysBefore`}
            label="At least (days)"
            aria-label={`At least (days), ${periodName}`}
          />
        )}

        <FormTextField
          {...feeField}
          control={control}
          name={`refundPolicy.${index}.feePct`}
          label="Fee (%)"
          aria-label={`Fee (%), ${periodName}`}
        />
      </FieldRow>
    </Card>
  );
}
