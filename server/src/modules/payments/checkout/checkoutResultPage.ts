import {
  renderNoticePage,
  type HtmlPage,
  type Notice,
} from '../../../http/htmlPages.ts';
import { formatRupees } from '../../../utils/money.ts';
import type { PaymentOutcomeRow, PaymentRow } from '../queries.ts';

const receivedNotice: Notice = {
  tone: 'success',
  title: 'Payment received',
  message: 'Go back to the app to see your booking.',
};

const NOTICE_BY_STATUS: Record<PaymentRow['status'], Notice> = {
  succeeded: receivedNotice,
  refunded: receivedNotice,
  failed: {
    tone: 'error',
    title: "Payment didn't go through",
    message: 'Go back to the app to try again or pay another way.',
  },
  voided: {
    tone: 'warning',
    title: 'Payment removed',
    message: 'Our team recorded this payment by mistake.',
  },
  created: {
    tone: 'warning',
    title: 'Payment not finished',
    message:
      'If you have paid, the app shows it as soon as your bank confirms.',
  },
};

function getResultNotice(payment: PaymentOutcomeRow): Notice {
  if (payment.refundedPaise === 0) return NOTICE_BY_STATUS[payment.status];
  return {
    tone: 'warning',
    title: `Your ${formatRupees(payment.refundedPaise)} is coming back`,
    message:
      'We received your payment, but the booking no longer needs this amount. It returns to your account in 5 to 7 working days.',
  };
}

export function renderCheckoutResultPage(
  payment: PaymentOutcomeRow,
  returnUrl: string,
): HtmlPage {
  return renderNoticePage({
    ...getResultNotice(payment),
    action: { label: 'Back to the app', url: returnUrl },
  });
}

/** Undefined when the page at `linkUrl` can show the result itself. */
export function renderLinkResultPage(
  payment: PaymentOutcomeRow,
  linkUrl: string,
): HtmlPage | undefined {
  if (payment.refundedPaise > 0)
    return renderNoticePage(getResultNotice(payment));
  if (payment.status !== 'created') return undefined;
  return renderNoticePage({
    ...NOTICE_BY_STATUS.created,
    message:
      "If money has left your account, don't pay again. Reload this page in a minute, when your bank has confirmed.",
    action: { label: "I haven't paid yet", url: linkUrl },
  });
}
