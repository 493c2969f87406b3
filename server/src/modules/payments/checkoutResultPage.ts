import {
  renderNoticePage,
  type HtmlPage,
  type Notice,
} from '../../http/htmlPages.ts';
import type { PaymentRow } from './queries.ts';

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
  created: {
    tone: 'warning',
    title: 'Payment not finished',
    message:
      'If you have paid, the app shows it as soon as your bank confirms.',
  },
};

export function renderCheckoutResultPage(
  payment: PaymentRow,
  returnUrl: string,
): HtmlPage {
  return renderNoticePage({
    ...NOTICE_BY_STATUS[payment.status],
    action: { label: 'Back to the app', url: returnUrl },
  });
}
