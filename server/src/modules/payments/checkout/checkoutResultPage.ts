import {
  renderNoticePage,
  type HtmlPage,
  type Notice,
} from '../../../http/htmlPages.ts';
import type { Locale } from '../../../shared/locales.ts';
import { formatRupees } from '../../../utils/money.ts';
import type { PaymentOutcomeRow, PaymentRow } from '../queries.ts';

const receivedNotice: Notice = {
  tone: 'success',
  title: (t) => t('paymentPages.receivedTitle'),
  message: (t) => t('paymentPages.receivedMessage'),
};

const NOTICE_BY_STATUS: Record<PaymentRow['status'], Notice> = {
  succeeded: receivedNotice,
  refunded: receivedNotice,
  failed: {
    tone: 'error',
    title: (t) => t('paymentPages.failedTitle'),
    message: (t) => t('paymentPages.failedMessage'),
  },
  voided: {
    tone: 'warning',
    title: (t) => t('paymentPages.voidedTitle'),
    message: (t) => t('paymentPages.voidedMessage'),
  },
  created: {
    tone: 'warning',
    title: (t) => t('paymentPages.unfinishedTitle'),
    message: (t) => t('paymentPages.unfinishedMessage'),
  },
};

function getResultNotice(payment: PaymentOutcomeRow): Notice {
  if (payment.refundedPaise === 0) return NOTICE_BY_STATUS[payment.status];
  return {
    tone: 'warning',
    title: (t) =>
      t('paymentPages.returnedTitle', {
        amount: formatRupees(payment.refundedPaise),
      }),
    message: (t) => t('paymentPages.returnedMessage'),
  };
}

export function renderCheckoutResultPage(
  payment: PaymentOutcomeRow,
  returnUrl: string,
  locale: Locale,
): HtmlPage {
  return renderNoticePage(
    {
      ...getResultNotice(payment),
      action: { label: (t) => t('paymentPages.backToApp'), url: returnUrl },
    },
    locale,
  );
}

/** Undefined when the page at `linkUrl` can show the result itself. */
export function renderLinkResultPage(
  payment: PaymentOutcomeRow,
  linkUrl: string,
  locale: Locale,
): HtmlPage | undefined {
  if (payment.refundedPaise > 0)
    return renderNoticePage(getResultNotice(payment), locale);
  if (payment.status !== 'created') return undefined;
  return renderNoticePage(
    {
      ...NOTICE_BY_STATUS.created,
      message: (t) => t('paymentPages.unfinishedLinkMessage'),
      action: { label: (t) => t('paymentPages.notPaidYet'), url: linkUrl },
    },
    locale,
  );
}
