import { compact } from 'es-toolkit';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import type { HtmlPage } from '../../http/htmlPages.ts';
import {
  getTranslator,
  renderText,
  type LocalizedText,
} from '../../i18n/i18n.ts';
import { getStatusLabel, isClosed } from '../../shared/bookingStatuses.ts';
import { translateDestinationText } from '../../shared/destinationText.ts';
import type { Locale } from '../../shared/locales.ts';
import { getMethodLabel } from '../../shared/paymentMethods.ts';
import { listStatementRows } from '../../shared/statementRows.ts';
import type { TaxDocumentKind } from '../../shared/taxDocuments.ts';
import { buildAndroidIntentLink, buildAppLink } from '../../utils/appLinks.ts';
import {
  formatCalendarDate,
  formatDateRange,
} from '../../utils/calendarDates.ts';
import { getBookingItinerary } from '../bookings/itinerary/queries.ts';
import { buildOptionalImage } from '../media/images.ts';
import { renderPrivatePage } from '../site/privatePage.ts';
import { readTaxOverview } from '../tax/readTaxDocuments.ts';
import { buildPaymentView } from './paymentView.ts';
import type { PageData } from './readPageData.ts';
import { listTripRows, type TripRow } from './tripRows.ts';

export interface PageRequest {
  locale: Locale;
  isAndroid: boolean;
  errorMessage?: LocalizedText;
  /** The text in the field for a part of the amount, and why it was rejected. */
  partText?: string;
  partError?: LocalizedText;
}

interface DocumentRow {
  icon: string;
  label: string;
  text: string;
  url: string;
}

const ROW_ICONS: Record<TripRow['kind'], string> = {
  arrival: 'airplane-outline',
  pickup: 'location-outline',
  transport: 'car-outline',
  stay: 'bed-outline',
  party: 'people-outline',
};

const TAX_DOCUMENT_KEYS = {
  receipt_voucher: 'bookingPage.receiptVoucher',
  refund_voucher: 'bookingPage.refundVoucher',
  invoice: 'bookingPage.invoice',
  credit_note: 'bookingPage.creditNote',
  debit_note: 'bookingPage.debitNote',
} as const satisfies Record<TaxDocumentKind, string>;

async function listDocumentRows(
  { pool }: Context,
  { token, booking, voucher }: PageData,
  locale: Locale,
): Promise<DocumentRow[]> {
  const t = getTranslator(locale);
  const path = `/booking/${token}`;
  const { items } = await readTaxOverview(pool, booking.id);
  return compact([
    voucher && {
      icon: 'ticket-outline',
      label: t('bookingPage.voucher'),
      text: t('bookingPage.voucherText'),
      url: `${path}/trip-pass`,
    },
    booking.statement.receivedPaise > 0 && {
      icon: 'receipt-outline',
      label: t('bookingPage.receipt'),
      text: t('bookingPage.receiptText'),
      url: `${path}/receipt`,
    },
    ...items.map(({ id, kind, number, issuedOn }) => ({
      icon: 'document-text-outline',
      label: t(TAX_DOCUMENT_KEYS[kind]),
      text: `${number}\n${formatCalendarDate(issuedOn, locale)}`,
      url: `${path}/tax-documents/${id}`,
    })),
  ]);
}

/**
 * Any app can register the `pamposh` scheme, so on Android the link is an intent for one
 * package name.
 */
function buildClaimLink(
  config: Config,
  token: string,
  isAndroid: boolean,
): string {
  const link = buildAppLink(config, `claim/${token}`);
  return isAndroid && config.androidPackageName
    ? buildAndroidIntentLink(new URL(link), config.androidPackageName)
    : link;
}

export async function renderBookingPage(
  context: Context,
  data: PageData,
  request: PageRequest,
): Promise<HtmlPage> {
  const { config, pool, clock } = context;
  const { token, row, booking, voucher } = data;
  const { locale } = request;
  const t = getTranslator(locale);
  const payment = buildPaymentView(data, locale, clock.now());
  const status =
    payment.closedNotice && !isClosed(booking) ? 'expired' : booking.status;
  const { itinerary } = await getBookingItinerary(pool, booking.id);
  const dates = formatDateRange(booking.startDate, booking.endDate, locale);
  const party =
    booking.travellers > 1
      ? `${row.leadName} + ${booking.travellers - 1}`
      : row.leadName;

  return renderPrivatePage(context, locale, 'private/booking', {
    title: booking.packageTitle,
    eyebrow: `${getStatusLabel(status, locale)} · ${booking.code}`,
    subtitle: `${dates} · ${party}`,
    description: t('bookingPage.preview'),
    coverImageId: row.coverImageId,
    stylesheet: 'booking-page.css',
    whatsappMessage: t('bookingPage.whatsappMessage', { code: booking.code }),
    ...payment,
    path: `/booking/${token}`,
    paidPaise: booking.paidPaise,
    totalPaise: booking.totalPaise,
    duePaise: booking.duePaise,
    holdExpiresAt: booking.holdExpiresAt,
    errorMessage: renderText(request.errorMessage ?? '', locale),
    partText: request.partText ?? '',
    partError: renderText(request.partError ?? '', locale),
    advisories: voucher?.advisories.map((advisory) => ({
      ...advisory,
      destinationName: translateDestinationText(
        advisory.destinationName,
        locale,
      ),
    })),
    notes: compact([voucher?.note, voucher?.earlierNote]),
    tripRows: listTripRows(data, locale).map((tripRow) => ({
      ...tripRow,
      icon: ROW_ICONS[tripRow.kind],
    })),
    documentRows: await listDocumentRows(context, data, locale),
    claimLink:
      row.userId === null &&
      row.ownerId === null &&
      !payment.closedNotice &&
      buildClaimLink(config, token, request.isAndroid),
    trackerLink: row.userId && buildAppLink(config, `bookings/${booking.id}`),
    statement: listStatementRows(booking, locale),
    entries: booking.statement.entries.map((entry) => ({
      ...entry,
      isRefund: entry.kind === 'refund',
      method: getMethodLabel(entry.channel, locale),
      amountPaise: Math.abs(entry.amountPaise),
    })),
    itinerary: payment.closedNotice
      ? []
      : itinerary.map((day) => ({
          ...day,
          picture: buildOptionalImage(config, day.imageId),
        })),
  });
}
