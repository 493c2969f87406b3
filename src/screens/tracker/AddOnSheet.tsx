import { useState, type ReactNode } from 'react';
import { formatLineLabel } from '../../../server/src/shared/bookingLines';
import { AmountRow } from '../../components/content/AmountRow';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Flex';
import { Sheet } from '../../components/layout/Sheet';
import { AddOnPicker } from '../../components/party/AddOnPicker';
import { useToast } from '../../hooks/device/useToast';
import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useLatestData } from '../../hooks/queries/useLatestData';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { getLocale, t } from '../../i18n/i18n';
import {
  api,
  useAddAddOnsMutation,
  type AddOnChoice,
  type ChangeOptions,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';

function getBookedQuantity(
  { selection }: ChangeOptions,
  addOnId: string,
): number {
  return (
    selection.addOns.find((choice) => choice.addOnId === addOnId)?.quantity ?? 0
  );
}

/** The add-ons that are still sold, and not yet booked for the whole party. */
export function listOpenAddOns(
  options: ChangeOptions,
): ChangeOptions['addOns'] {
  return options.addOns.filter(
    ({ id, unit }) =>
      !options.withdrawnIds.includes(id) &&
      getBookedQuantity(options, id) <
        (unit === 'party' ? 1 : options.selection.travellers),
  );
}

function listBookedNames(options: ChangeOptions): string[] {
  return options.addOns.flatMap(({ id, name, unit }) => {
    const quantity = getBookedQuantity(options, id);
    if (quantity === 0) return [];
    return unit === 'party' ? name : `${name} × ${quantity}`;
  });
}

interface AddOnSheetProps {
  bookingId: string;
  options: ChangeOptions;
  onClose: () => void;
}

export function AddOnSheet({
  bookingId,
  options: liveOptions,
  onClose,
}: AddOnSheetProps): ReactNode {
  // A copy, so that a row stays when the live update of this save arrives before its response.
  const [options] = useState(liveOptions);
  const [addOns, setAddOns] = useState<AddOnChoice[]>([]);
  const [addAddOns] = useAddAddOnsMutation();
  const { getKey } = useIdempotencyKey();
  const { showSuccess } = useToast();
  const query = useQuery(
    api.endpoints.previewAddOns,
    addOns.length > 0 ? { id: bookingId, addOns } : skipToken,
  );
  const latestPreview = useLatestData(query.data);
  const preview =
    addOns.length > 0 && !query.failure ? latestPreview : undefined;
  const bookedNames = listBookedNames(options);

  const { submit, isSubmitting, failure } = useSubmit(async () => {
    const addOnRequest = { addOns, expectedTotalPaise: query.data?.totalPaise };
    await addAddOns({
      id: bookingId,
      'Idempotency-Key': getKey(addOnRequest),
      addOnRequest,
    }).unwrap();
    showSuccess(t('tripDetails.added'));
    onClose();
  });

  // A quantity is the new total of its add-on, so it has to exceed the booked one.
  function chooseAddOns(choices: AddOnChoice[]): void {
    setAddOns(
      choices.map(({ addOnId, quantity }) => ({
        addOnId,
        quantity: Math.max(quantity, getBookedQuantity(options, addOnId) + 1),
      })),
    );
  }

  // A preview without lines means that the booking has every choice, as after a lost
  // response.
  if (query.data?.lines.length === 0) {
    return (
      <Sheet worksOffline title={t('tripDetails.addExtra')} onClose={onClose}>
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={t('tripDetails.added')}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('tripDetails.addExtra')} onClose={onClose}>
      {bookedNames.length > 0 && (
        <Text color="textSecondary">
          {t('tripDetails.alreadyBooked', { names: bookedNames.join(', ') })}
        </Text>
      )}
      <AddOnPicker
        terms={{ ...options, addOns: listOpenAddOns(options) }}
        party={{ ...options.selection, addOns }}
        onChange={(party) => chooseAddOns(party.addOns ?? [])}
      />
      {preview && (
        <Column gap={12}>
          {preview.lines.map((line, index) => (
            <AmountRow
              key={index}
              label={formatLineLabel(line, getLocale())}
              amountPaise={line.amountPaise}
            />
          ))}
          <AmountRow
            label={t('tripDetails.newTotal')}
            amountPaise={preview.totalPaise}
          />
          <AmountRow
            highlighted
            label={t('bookingMoney.leftToPay')}
            amountPaise={preview.duePaise}
          />
        </Column>
      )}
      <Text variant="caption" color="textSecondary">
        {t('tripDetails.addNote')}
      </Text>
      <FailureNotice failure={failure ?? query.failure} />
      <Button
        label={
          preview
            ? t('tripDetails.addFor', {
                amount: formatRupees(
                  preview.totalPaise - preview.previousTotalPaise,
                ),
              })
            : t('tripDetails.add')
        }
        needsNetwork
        disabled={!query.data || !preview}
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
