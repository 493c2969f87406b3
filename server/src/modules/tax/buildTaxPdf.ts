import { compact } from 'es-toolkit';
import { getGstinStateCode } from '../../shared/gstin.ts';
import { STATE_NAMES, UTGST_STATE_CODES } from '../../shared/gstStates.ts';
import { formatRupees } from '../../shared/rupees.ts';
import type { StatementRow } from '../../shared/statementRows.ts';
import {
  TAX_DOCUMENT_LABELS,
  type TaxDocumentKind,
} from '../../shared/taxDocuments.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import type {
  DetailRow,
  PdfContent,
  PdfSection,
} from '../receipts/pdfContent.ts';
import type { TaxDocumentDetail } from './documentQueries.ts';
import { SERVICE_CODE } from '../bookings/invoicing/rules/taxRecords.ts';

const WORDING_BY_KIND: Record<
  TaxDocumentKind,
  { buyer: string; original: string; total: string }
> = {
  receipt_voucher: {
    buyer: 'Received from',
    original: '',
    total: 'Advance received',
  },
  refund_voucher: {
    buyer: 'Refunded to',
    original: 'Receipt voucher',
    total: 'Amount refunded',
  },
  invoice: { buyer: 'Billed to', original: 'Replaces', total: 'Invoice total' },
  credit_note: {
    buyer: 'Issued to',
    original: 'Against invoice',
    total: 'Amount credited',
  },
  debit_note: {
    buyer: 'Issued to',
    original: 'Against invoice',
    total: 'Amount debited',
  },
};

// A condition of the 5% rate, in entry 23 of Notification 11/2017, Central Tax (Rate).
const GROSS_AMOUNT_NOTE =
  'The amount is the gross charge for the tour, including its accommodation and transport.';

function formatState(stateCode: string): string {
  return `${STATE_NAMES[stateCode]} (${stateCode})`;
}

/** The renderer wraps text, and reads a line break as a space. */
function formatAddress(address: string): string {
  return compact(address.split(/,?\s*\n\s*/)).join(', ');
}

function listDetails({
  kind,
  snapshot: { buyer, terms, trip },
  original,
}: TaxDocumentDetail): DetailRow[] {
  const wording = WORDING_BY_KIND[kind];
  return compact([
    { label: wording.buyer, text: buyer.name },
    buyer.address && { label: 'Address', text: formatAddress(buyer.address) },
    buyer.stateCode && { label: 'State', text: formatState(buyer.stateCode) },
    buyer.gstin && { label: 'GSTIN', text: buyer.gstin },
    { label: 'Place of supply', text: formatState(terms.placeOfSupply) },
    {
      label: 'Service',
      text: `Tour operator services, SAC ${SERVICE_CODE}`,
    },
    {
      label: 'Booking',
      text: `${trip.bookingCode} · ${formatCalendarDate(trip.startDate)} – ${formatCalendarDate(trip.endDate)}`,
    },
    original && {
      label: wording.original,
      text: `${original.number} of ${formatCalendarDate(original.issuedOn)}`,
    },
  ]);
}

function listTaxRows({
  amounts,
  snapshot: { terms },
}: TaxDocumentDetail): StatementRow[] {
  const { ratePercent, placeOfSupply, isInterState } = terms;
  if (isInterState)
    return [
      { label: `IGST at ${ratePercent}%`, amountPaise: amounts.igstPaise },
    ];
  const stateTax = UTGST_STATE_CODES.includes(placeOfSupply) ? 'UTGST' : 'SGST';
  return [
    { label: `CGST at ${ratePercent / 2}%`, amountPaise: amounts.cgstPaise },
    {
      label: `${stateTax} at ${ratePercent / 2}%`,
      amountPaise: amounts.sgstPaise,
    },
  ];
}

function buildAdvancesSection({
  kind,
  advances,
}: TaxDocumentDetail): PdfSection {
  return {
    title:
      kind === 'credit_note'
        ? 'Advances carried to the new invoice'
        : 'Advances adjusted',
    entries: advances.map(({ number, issuedOn, amounts }) => ({
      date: formatCalendarDate(issuedOn),
      title: `Receipt voucher ${number}`,
      detail: `Includes GST of ${formatRupees(Math.abs(amounts.totalPaise - amounts.taxablePaise))}`,
      amountPaise: Math.abs(amounts.totalPaise),
    })),
  };
}

/** The particulars of rules 46, 50, 51 and 53 of the CGST Rules, from the stored snapshot. */
export function buildTaxPdf(document: TaxDocumentDetail): PdfContent {
  const { kind, number, issuedOn, cancelledOn, amounts } = document;
  const { supplier, trip, items } = document.snapshot;
  return {
    title: TAX_DOCUMENT_LABELS[kind],
    reference: number,
    titleDetails: [number, formatCalendarDate(issuedOn)],
    issuerName: supplier.name,
    issuerDetails: [
      formatAddress(supplier.address),
      formatState(getGstinStateCode(supplier.gstin)),
      `GSTIN ${supplier.gstin}`,
    ],
    warning: cancelledOn
      ? `Cancelled on ${formatCalendarDate(cancelledOn)}. The payment was voided or corrected.`
      : undefined,
    heading: trip.packageTitle,
    details: listDetails(document),
    sections: [
      { title: 'Particulars, including GST', amounts: items },
      buildAdvancesSection(document),
    ],
    subtotals: [
      { label: 'Taxable value', amountPaise: amounts.taxablePaise },
      ...listTaxRows(document),
    ],
    total: {
      label: WORDING_BY_KIND[kind].total,
      amountPaise: amounts.totalPaise,
    },
    declaration: {
      notes: compact([
        'Tax is not payable on reverse charge.',
        kind === 'invoice' && GROSS_AMOUNT_NOTE,
      ]),
      signatory: `For ${supplier.name}`,
    },
    footnote: 'Original for the recipient.',
  };
}
