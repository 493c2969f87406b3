import { useEffect, useEffectEvent, useState } from 'react';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useSubmit } from '../../hooks/forms/useSubmit';
import {
  api,
  useCreatePaymentMutation,
  type Payment,
  type PaymentOutcome,
  type PaymentRequest,
} from '../../services/api/generatedApi';
import type { RequestFailure } from '../../services/api/requestFailure';

const POLL_INTERVAL_MS = 2_000;

export interface PaymentAttempt {
  payment: Payment | undefined;
  /** The server's latest word on `payment`. */
  outcome: PaymentOutcome | undefined;
  startFailure: RequestFailure | undefined;
  startNewAttempt: () => void;
  /** Undefined until the payment exists. */
  reopenPaymentPage: (() => void) | undefined;
}

/**
 * Creates a payment on mount and polls its status. The browser session's result is
 * ignored: only the server verifies a payment.
 */
export function usePaymentAttempt(
  paymentRequest: PaymentRequest,
): PaymentAttempt {
  const { openPaymentPage } = useExternalLinks();
  const { getKey, resetKey } = useIdempotencyKey();
  const [createPayment] = useCreatePaymentMutation();
  const [payment, setPayment] = useState<Payment>();

  const args = payment ? { id: payment.id } : skipToken;
  const { data: outcome } = useQuery(api.endpoints.getPayment, args);
  const isWaiting = !outcome || outcome.status === 'created';
  api.endpoints.getPayment.useQuerySubscription(args, {
    pollingInterval: isWaiting ? POLL_INTERVAL_MS : 0,
  });

  const start = useSubmit(async () => {
    setPayment(undefined);
    const newPayment = await createPayment({
      'Idempotency-Key': getKey(paymentRequest),
      paymentRequest,
    }).unwrap();
    resetKey();
    setPayment(newPayment);
    openPaymentPage(newPayment.checkoutUrl);
  });

  const startFirstAttempt = useEffectEvent(start.submit);
  useEffect(() => startFirstAttempt(), []);

  return {
    payment,
    outcome,
    startFailure: start.failure,
    startNewAttempt: start.submit,
    reopenPaymentPage: payment && (() => openPaymentPage(payment.checkoutUrl)),
  };
}
