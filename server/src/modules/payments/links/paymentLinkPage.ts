import type { TFunction } from 'i18next';
import type { Context } from '../../../context.ts';
import {
  renderNoticePage,
  renderPage,
  type HtmlPage,
  type Notice,
} from '../../../http/htmlPages.ts';
import {
  getTranslator,
  renderText,
  type LocalizedText,
} from '../../../i18n/i18n.ts';
import type { Locale } from '../../../shared/locales.ts';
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

/** Says why a link cannot be paid; undefined when it can. */
function getClosedLinkNotice(
  { booking, share, part }: LinkTarget,
  now: Date,
): Notice | undefined {
  const title = booking.packageTitle;
  if (booking.status === 'cancelled') {
    return {
      tone: 'warning',
      title: (t) => t('paymentPages.cancelledTitle'),
      message: (t) => t('paymentPages.cancelledMessage', { title }),
    };
  }
  if (hasHoldEnded(booking, now)) {
    return {
      tone: 'warning',
      title: (t) => t('paymentPages.expiredTitle'),
      message: (t) => t('paymentPages.expiredMessage', { title }),
    };
  }
  if (share?.status === 'paid') {
    return {
      tone: 'success',
      title: (t) => t('paymentPages.sharePaidTitle'),
      message: (t) =>
        t('paymentPages.sharePaidMessage', {
          title,
          amount: formatRupees(share.amountPaise),
        }),
    };
  }
  if (share?.status === 'expired') {
    return {
      tone: 'warning',
      title: (t) => t('paymentPages.shareExpiredTitle'),
      message: (t) => t('paymentPages.shareExpiredMessage', { title }),
    };
  }
  if (booking.duePaise === 0) {
    return {
      tone: 'success',
      title: (t) => t('paymentPages.fullyPaidTitle'),
      message: (t) => t('paymentPages.fullyPaidMessage', { title }),
    };
  }
  if (part?.isPaid) {
    return {
      tone: 'success',
      title: (t) => t('paymentPages.linkPaidTitle'),
      message: (t) =>
        t('paymentPages.linkPaidMessage', {
          title,
          amount: formatRupees(booking.duePaise),
        }),
    };
  }
  return undefined;
}

function getAmountLabel(
  t: TFunction,
  { booking, share, part }: LinkTarget,
  { purpose, duePaise }: AmountDue,
): string {
  if (share) return t('paymentPages.yourShare');
  if (part && duePaise < booking.duePaise)
    return t('paymentPages.partOfDue', {
      amount: formatRupees(booking.duePaise),
    });
  return purpose === 'advance'
    ? t('paymentPages.advance')
    : t('paymentPages.balance');
}

export function renderPaymentLinkPage(
  { config, clock }: Context,
  target: LinkTarget,
  locale: Locale,
  form: {
    payerName?: string;
    nameError?: LocalizedText;
    errorMessage?: LocalizedText;
  },
): HtmlPage {
  const now = clock.now();
  const notice = getClosedLinkNotice(target, now);
  if (notice) return renderNoticePage(notice, locale);

  const { booking, share, part } = target;
  const amountDue = part
    ? getLinkAmountDue(booking, now, part)
    : getAmountDue(booking, now, share);
  const { duePaise } = amountDue;
  const imageUrl =
    buildOptionalImage(config, booking.coverImageId)?.cardUrl ?? null;
  const amount = formatRupees(duePaise);
  const t = getTranslator(locale);
  return renderPage(
    'payment-link',
    {
      title: booking.packageTitle,
      imageUrl,
      startDate: booking.startDate,
      endDate: booking.endDate,
      travellers: booking.travellers,
      code: booking.code,
      amountLabel: getAmountLabel(t, target, amountDue),
      amount,
      amountPaise: duePaise,
      paidAmount:
        !share && booking.paidPaise > 0
          ? formatRupees(booking.paidPaise)
          : null,
      progress: share
        ? {
            label: t('paymentPages.collected', {
              paid: formatRupees(booking.paidPaise),
              advance: formatRupees(booking.advancePaise),
            }),
            value: booking.paidPaise,
            max: booking.advancePaise,
          }
        : null,
      holdExpiresAt: booking.holdExpiresAt,
      payerName: form.payerName ?? '',
      nameError: renderText(form.nameError ?? '', locale),
      errorMessage: renderText(form.errorMessage ?? '', locale),
    },
    { locale },
  );
}
