import type { ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Stepper } from '../../components/controls/Stepper';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import {
  mobilePhoneField,
  rupeeField,
} from '../../components/forms/fieldPresets';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useRequestPushPermission } from '../../hooks/sync/usePushRegistration';
import { t } from '../../i18n/i18n';
import {
  useCreateSplitSharesMutation,
  type Booking,
  type PaymentOptions,
  type SplitShare,
} from '../../services/api/generatedApi';
import { formatAmount, formatRupees, parseRupees } from '../../utils/money';
import { formatPhone } from '../../utils/phoneNumbers';
import { useFontScale } from '../../hooks/device/useFontScale';

const MIN_SHARES = 2;
const MAX_SHARES = 5;
const MIN_PHONE_WIDTH = 170;
const MIN_AMOUNT_WIDTH = 110;

/** The typed text, keyed by the request's field names, so that `fieldErrors` map to the fields. */
type ShareValues = Record<'payerPhone' | 'amountPaise', string>;

type EqualSplits = PaymentOptions['equalSplits'];

function buildEqualShares(
  splits: EqualSplits,
  shareCount: number,
  phones: string[],
): ShareValues[] {
  const split = splits.find((candidate) => candidate.shareCount === shareCount);
  if (!split)
    throw new Error(`buildEqualShares: no split for shareCount ${shareCount}`);
  return Array.from({ length: shareCount }, (_, index) => ({
    payerPhone: phones[index] ?? '',
    amountPaise: formatAmount(
      index === 0 ? split.leadSharePaise : split.otherSharePaise,
    ),
  }));
}

function buildInitialShares({
  booking,
  currentShares,
  equalSplits,
}: SplitFormProps): ShareValues[] {
  if (currentShares.length > 0) {
    return currentShares.map((share) => ({
      payerPhone: formatPhone(share.payerPhone),
      amountPaise: formatAmount(share.amountPaise),
    }));
  }
  const shareCount = Math.min(
    Math.max(booking.travellers, MIN_SHARES),
    MAX_SHARES,
  );
  return buildEqualShares(equalSplits, shareCount, [
    formatPhone(booking.leadPhone),
  ]);
}

function describeDifference(differencePaise: number): string {
  if (differencePaise === 0) return t('split.sharesMatch');
  const amount = formatRupees(Math.abs(differencePaise));
  return differencePaise > 0
    ? t('split.sharesOver', { amount })
    : t('split.sharesShort', { amount });
}

interface SplitFormProps {
  booking: Booking;
  currentShares: SplitShare[];
  equalSplits: EqualSplits;
  onBack: () => void;
  /** While existing shares are open but unchanged, going back calls this instead of leaving. */
  onCancelEdit: (() => void) | undefined;
  onSaved: () => void;
}

export function SplitForm(props: SplitFormProps): ReactNode {
  const { booking, equalSplits, onBack, onCancelEdit, onSaved } = props;
  const fontScale = useFontScale();
  const [createShares] = useCreateSplitSharesMutation();
  const requestPushPermission = useRequestPushPermission();
  const form = useForm({
    defaultValues: { shares: buildInitialShares(props) },
  });
  const { control } = form;
  const { fields, replace } = useFieldArray({ control, name: 'shares' });
  const { discardSheet } = useLeaveGuard({
    hasUnsavedChanges: form.formState.isDirty,
    onStepBack: form.formState.isDirty ? undefined : onCancelEdit,
  });

  const shares = useWatch({ control, name: 'shares' }).map((share) => ({
    ...share,
    amountPaise: parseRupees(share.amountPaise) ?? 0,
  }));
  const differencePaise =
    shares.reduce((sum, share) => sum + share.amountPaise, 0) -
    booking.advancePaise;

  const { submit, isSubmitting, failure } = useFormSubmit(form, async () => {
    await createShares({ id: booking.id, splitRequest: { shares } }).unwrap();
    onSaved();
    void requestPushPermission();
  });

  function resetToEqualShares(shareCount: number): void {
    replace(
      buildEqualShares(
        equalSplits,
        shareCount,
        shares.map((share) => share.payerPhone),
      ),
    );
  }

  return (
    <Screen
      header={<Header title={t('split.title')} onBack={onBack} />}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Text
            aria-live="polite"
            variant="caption"
            align="center"
            color={differencePaise === 0 ? 'textSecondary' : 'error'}
          >
            {describeDifference(differencePaise)}
          </Text>
          <Button
            label={
              props.currentShares.length > 0
                ? t('split.saveShares')
                : t('split.createLinks')
            }
            needsNetwork
            disabled={differencePaise !== 0}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollBody>
        <Card>
          <Row wrap justify="space-between">
            <Column>
              <Text color="textSecondary">{t('split.advance')}</Text>
              <Text variant="title">{formatRupees(booking.advancePaise)}</Text>
            </Column>
            <HoldCountdown booking={booking} />
          </Row>
          <Stepper
            label={t('split.payerCount')}
            value={fields.length}
            min={MIN_SHARES}
            max={MAX_SHARES}
            onChange={resetToEqualShares}
          />
        </Card>
        <Section
          title={t('split.shares')}
          action={{
            label: t('split.splitEqually'),
            onPress: () => resetToEqualShares(fields.length),
          }}
        >
          <Card>
            {fields.map(({ id }, index) => {
              const isOwn = index === 0;
              return (
                <Row key={id} wrap gap={12} align="flex-start">
                  <Column
                    style={{
                      flexGrow: 2,
                      flexShrink: 1,
                      flexBasis: MIN_PHONE_WIDTH * fontScale,
                    }}
                  >
                    <FormTextField
                      {...mobilePhoneField}
                      control={control}
                      name={`shares.${index}.payerPhone`}
                      label={
                        isOwn
                          ? t('split.ownMobile')
                          : t('split.friendMobile', { index })
                      }
                    />
                  </Column>
                  <Column
                    style={{
                      flexGrow: 1,
                      flexBasis: MIN_AMOUNT_WIDTH * fontScale,
                    }}
                  >
                    <FormTextField
                      {...rupeeField}
                      control={control}
                      name={`shares.${index}.amountPaise`}
                      label={t('split.share')}
                      aria-label={
                        isOwn
                          ? t('split.ownShare')
                          : t('split.friendShare', { index })
                      }
                    />
                  </Column>
                </Row>
              );
            })}
          </Card>
        </Section>
        {props.currentShares.length > 0 && (
          <Notice message={t('split.changedShareNote')} />
        )}
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
