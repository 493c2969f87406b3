import type { Context } from '../../../context.ts';
import {
  renderNoticePage,
  renderPage,
  type HtmlPage,
  type Notice,
} from '../../../http/htmlPages.ts';
import {
  formatCalendarDate,
  formatIndiaTime,
} from '../../../utils/calendarDates.ts';
import { formatRupees } from '../../../utils/money.ts';
import { hasHoldEnded } from '../../bookings/creation/holds.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { buildOptionalImage } from '../../media/images.ts';
import {
  getAmountDue,
  getLinkAmountDue,
  type AmountDue,
} from '../amountDue.ts';
import type { PartLink, PaymentLink, SplitShareRow } from './queries.ts';

export interface LinkTarget {
  booking: BookingRow;
  link: PaymentLink;
  share?: SplitShareRow;
  part?: PartLink;
}

const LABEL_BY_PURPOSE = { advance: 'Advance', balance: 'Balance' };

/** Says why a link cannot be paid; undefined when it can. */
function getClosedLinkNotice(
  { booking, share, part }: LinkTarget,
  now: Date,
): Notice | undefined {
  const title = booking.packageTitle;
  if (booking.status === 'cancelled') {
    return {
      tone: 'warning',
      title: 'This booking was cancelled',
      message: `There is nothing to pay for ${title}. Any refund goes back to the account that paid.`,
    };
  }
  if (hasHoldEnded(booking, now)) {
    return {
      tone: 'warning',
      title: 'This link has expired',
      message: `The seats on ${title} are no longer held. Anyone who paid gets their money back in 5 to 7 working days.`,
    };
  }
  if (share?.status === 'paid') {
    return {
      tone: 'success',
      title: 'Your share is paid',
      message: `Thank you. We received your ${formatRupees(share.amountPaise)} for ${title}.`,
    };
  }
  if (share?.status === 'expired') {
    return {
      tone: 'warning',
      title: 'This share is no longer needed',
      message: `The advance for ${title} was paid or split another way. If you paid here, you get your money back.`,
    };
  }
  if (booking.duePaise === 0) {
    return {
      tone: 'success',
      title: 'Fully paid',
      message: `Thank you. Nothing more is due for ${title}.`,
    };
  }
  if (part?.isPaid) {
    return {
      tone: 'success',
      title: 'This link is paid',
      message: `Thank you. We received this payment for ${title}. ${formatRupees(booking.duePaise)} is still due on the booking.`,
    };
  }
  return undefined;
}

function getAmountLabel(
  { booking, share, part }: LinkTarget,
  { purpose, duePaise }: AmountDue,
): string {
  if (share) return 'Your share';
  if (part && duePaise < booking.duePaise)
    return `Part of the ${formatRupees(booking.duePaise)} that is due`;
  return LABEL_BY_PURPOSE[purpose];
}

export function renderPaymentLinkPage(
  { config, clock }: Context,
  target: LinkTarget,
  form: { payerName?: string; nameError?: string; errorMessage?: string },
): HtmlPage {
  const now = clock.now();
  const notice = getClosedLinkNotice(target, now);
  if (notice) return renderNoticePage(notice);

  const { booking, share, part } = target;
  const amountDue = part
    ? getLinkAmountDue(booking, now, part)
    : getAmountDue(booking, now, share);
  const { duePaise } = amountDue;
  const imageUrl =
    buildOptionalImage(config, booking.coverImageId)?.cardUrl ?? null;
  const amount = formatRupees(duePaise);
  const { holdExpiresAt } = booking;
  return renderPage('payment-link', {
    title: booking.packageTitle,
    preview: {
      description: `Pay ${amount} securely. No app needed.`,
      imageUrl,
    },
    imageUrl,
    dates: `${formatCalendarDate(booking.startDate)} – ${formatCalendarDate(booking.endDate)}`,
    travellers:
      booking.travellers === 1
        ? '1 traveller'
        : `${booking.travellers} travellers`,
    code: booking.code,
    amountLabel: getAmountLabel(target, amountDue),
    amount,
    amountPaise: duePaise,
    paidAmount:
      !share && booking.paidPaise > 0 ? formatRupees(booking.paidPaise) : null,
    progress: share
      ? {
          label: `${formatRupees(booking.paidPaise)} of the ${formatRupees(booking.advancePaise)} advance collected`,
          value: booking.paidPaise,
          max: booking.advancePaise,
        }
      : null,
    deadline: holdExpiresAt && formatIndiaTime(holdExpiresAt),
    payerName: form.payerName ?? '',
    nameError: form.nameError ?? null,
    errorMessage: form.errorMessage ?? null,
  });
}
