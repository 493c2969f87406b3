export const TAX_DOCUMENT_KINDS = [
  'receipt_voucher',
  'refund_voucher',
  'invoice',
  'credit_note',
  'debit_note',
] as const;

export type TaxDocumentKind = (typeof TAX_DOCUMENT_KINDS)[number];

export const TAX_DOCUMENT_LABELS: Record<TaxDocumentKind, string> = {
  receipt_voucher: 'Receipt voucher',
  refund_voucher: 'Refund voucher',
  invoice: 'Tax invoice',
  credit_note: 'Credit note',
  debit_note: 'Debit note',
};

export const GST_RATE_PERCENTS = [5, 18] as const;

export const MAX_BUYER_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
const ADDRESS_THRESHOLD_PAISE = 50_000_00;

export function isTaxRegistered(operator: {
  gstin: string | null;
  address: string | null;
}): boolean {
  return Boolean(operator.gstin && operator.address);
}

/** Rule 46 of the CGST Rules: for a registered buyer, and for any buyer from ₹50,000. */
export function isBuyerAddressNeeded(
  totalPaise: number,
  gstin?: string | null,
): boolean {
  return Boolean(gstin) || totalPaise >= ADDRESS_THRESHOLD_PAISE;
}

/** `RV-26-27-0001.pdf`: a file name cannot hold the slashes of a `number`. */
export function formatTaxFileName(number: string): string {
  return `${number.replace(/\//g, '-')}.pdf`;
}
