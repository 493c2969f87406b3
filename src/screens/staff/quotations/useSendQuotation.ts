import { useRef } from 'react';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useCreate } from '../../../hooks/forms/useCreate';
import { type Submission, useSubmit } from '../../../hooks/forms/useSubmit';
import {
  type Quotation,
  type QuotationInput,
  useCreateQuotationMutation,
  useReviseQuotationMutation,
} from '../../../services/api/generatedApi';
import { buildQuotationMessage } from './quotationText';

export type SendChannel = 'whatsapp' | 'shareSheet';

interface SendOptions {
  enquiryId: string;
  /** The quotation that the editor opened, for a revision. */
  quotation: Quotation | undefined;
  /** Undefined until the draft has a package and a date. */
  input: QuotationInput | undefined;
  onSent: () => void;
}

/** Saves the quotation, then hands its message to WhatsApp or the share sheet. */
export function useSendQuotation({
  enquiryId,
  quotation,
  input,
  onSent,
}: SendOptions): Submission<[SendChannel]> {
  const { openWhatsApp, shareMessage } = useExternalLinks();
  const [sendCreate] = useCreateQuotationMutation();
  const [sendRevision] = useReviseQuotationMutation();
  const expectedRevision = useRef(quotation?.revision);

  function saveRevision(id: string): Promise<Quotation> {
    if (!input) throw new Error(`saveRevision: input is undefined (id=${id})`);
    return sendRevision({
      id,
      quotationRevision: {
        ...input,
        expectedRevision: expectedRevision.current,
      },
    }).unwrap();
  }

  const create = useCreate(
    (quotationInput: QuotationInput, idempotencyKey) =>
      sendCreate({
        id: enquiryId,
        'Idempotency-Key': idempotencyKey,
        quotationInput,
      }).unwrap(),
    ({ id }) => saveRevision(id),
  );

  return useSubmit(
    async (channel: SendChannel) => {
      if (!input) return;
      const saved = await (quotation
        ? saveRevision(quotation.id)
        : create(input));
      const message = buildQuotationMessage(saved);
      if (channel === 'whatsapp') openWhatsApp(saved.customerPhone, message);
      else shareMessage(message);
      onSent();
    },
    ({ currentValues }) => {
      // After an edit conflict, the next send replaces the colleague's revision.
      if (typeof currentValues?.revision === 'number')
        expectedRevision.current = currentValues.revision;
    },
  );
}
