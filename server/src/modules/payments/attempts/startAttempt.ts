import { isEqual } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../../context.ts';
import type { Database } from '../../../database/query.ts';
import { type Transaction } from '../../../database/transaction.ts';
import {
  ConflictError,
  NotFoundError,
  UnavailableError,
} from '../../../http/errors.ts';
import { createOnce, findEarlierResult } from '../../../http/idempotency.ts';
import type {
  GatewayMethod,
  OrderRequest,
} from '../../../integrations/payments/paymentGateway.ts';
import { formatRupees } from '../../../utils/money.ts';
import { generateSecretToken } from '../../../utils/randomCodes.ts';
import { getBookingForUpdate } from '../../bookings/access.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { debitAvailableBalance } from '../../rewards/wallet.ts';
import {
  getAmountDue,
  getLinkAmountDue,
  selectPart,
  type AmountDue,
} from '../amountDue.ts';
import { failOpenAttempts } from './attempts.ts';
import { findPartLink, findSplitShare } from '../links/queries.ts';
import {
  calculateWalletLimitPaise,
  hasSameTarget,
  type PaymentTarget,
} from '../paymentRules.ts';
import { getPayment, insertPayment, type PaymentRow } from '../queries.ts';
import { monitorProviderCall } from '../../../integrations/providerFailures.ts';
import { consumeAttempt, restoreAttempt } from './attemptLimit.ts';
import { findMethodError } from '../../bookings/money/methodOffers.ts';

export interface AttemptRequest extends PaymentTarget {
  bookingId: string;
  method: GatewayMethod;
  emiMonths?: number;
  walletDebitPaise: number;
  expectedAmountPaise?: number;
  /** The part of the amount due that the payer chose; all of it when absent. */
  partPaise?: number;
  payerName: string;
  createdBy: string | null;
  pageToken?: string;
}

interface Charge extends AmountDue {
  /** `duePaise` minus the wallet debit. */
  amountPaise: number;
}

/**
 * Creates the gateway's order, then stores the attempt under the booking's lock.
 * An order whose attempt is not stored has no checkout page, so nobody can pay it.
 */
export async function startAttempt(
  context: Context,
  booking: BookingRow,
  request: AttemptRequest,
): Promise<PaymentRow> {
  const { pool, clock } = context;
  const earlierPaymentId = await findEarlierResult<string>(pool, context);
  if (earlierPaymentId) return getPayment(pool, earlierPaymentId);

  const paymentId = randomUUID();
  const charge = await calculateCharge(pool, booking, request, clock.now());
  const providerRef = await createOrder(context, {
    paymentId,
    bookingId: booking.id,
    amountPaise: charge.amountPaise,
    method: request.method,
    emiMonths: request.emiMonths,
  });

  const storedPaymentId = await createOnce(context, async (transaction) => {
    const now = clock.now();
    const lockedBooking = await getBookingForUpdate(transaction, booking.id);
    // Staff can undo the payer's claim during `createOrder`.
    if (request.createdBy && lockedBooking.userId !== booking.userId)
      throw new NotFoundError('notFound.booking');

    const currentCharge = await calculateCharge(
      transaction,
      lockedBooking,
      request,
      now,
    );
    if (!isEqual(currentCharge, charge))
      throw createAmountChangedError(currentCharge);

    await failOpenAttempts(transaction, lockedBooking, now, (attempt) =>
      hasSameTarget(attempt, request),
    );
    const payment = await insertPayment(transaction, {
      ...request,
      ...charge,
      id: paymentId,
      providerRef,
      emiMonths: request.emiMonths ?? null,
      checkoutToken: generateSecretToken(),
      createdAt: now,
    });
    await debitWallet(transaction, lockedBooking, payment);
    return payment.id;
  });
  return getPayment(pool, storedPaymentId);
}

async function calculateCharge(
  database: Database,
  booking: BookingRow,
  request: AttemptRequest,
  now: Date,
): Promise<Charge> {
  const share = await findSplitShare(database, request.splitShareId);
  const link = await findPartLink(database, request.partLinkId);
  const { purpose, duePaise } = link
    ? getLinkAmountDue(booking, now, link)
    : selectPart(getAmountDue(booking, now, share), request.partPaise);
  const charge = {
    purpose,
    duePaise,
    amountPaise: duePaise - request.walletDebitPaise,
  };

  const { expectedAmountPaise = charge.amountPaise } = request;
  if (expectedAmountPaise !== charge.amountPaise)
    throw createAmountChangedError(charge);
  if (request.walletDebitPaise > 0 && purpose === 'advance') {
    throw new ConflictError('wallet_not_allowed', (t) =>
      t('payments.walletForAdvance'),
    );
  }
  const walletLimitPaise = calculateWalletLimitPaise(duePaise);
  if (request.walletDebitPaise > walletLimitPaise) {
    throw new ConflictError('wallet_limit', (t) =>
      t('payments.walletLimit', { amount: formatRupees(walletLimitPaise) }),
    );
  }
  const methodError = findMethodError(request.method, charge.amountPaise);
  if (methodError) throw new ConflictError('method_unavailable', methodError);
  return charge;
}

function createAmountChangedError({
  purpose,
  duePaise,
}: AmountDue): ConflictError {
  return new ConflictError('amount_changed', (t) =>
    t(
      purpose === 'advance'
        ? 'payments.advanceChanged'
        : 'payments.balanceChanged',
      { amount: formatRupees(duePaise) },
    ),
  );
}

async function createOrder(
  context: Context,
  order: OrderRequest,
): Promise<string> {
  const { pool, clock, paymentGateway } = context;
  await consumeAttempt(pool, order.bookingId, clock.now());
  try {
    const { providerRef } = await monitorProviderCall(
      context,
      { service: 'payments', callKey: 'createOrder' },
      () => paymentGateway.createOrder(order),
    );
    return providerRef;
  } catch (error) {
    await restoreAttempt(pool, order.bookingId);
    throw new UnavailableError((t) => t('payments.gatewayUnavailable'), error);
  }
}

async function debitWallet(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
): Promise<void> {
  if (payment.walletDebitPaise === 0) return;
  if (!booking.userId) {
    throw new Error(
      `debitWallet: booking has no userId (bookingId=${booking.id})`,
    );
  }
  const debitPaise = await debitAvailableBalance(transaction, {
    userId: booking.userId,
    amountPaise: payment.walletDebitPaise,
    reason: 'redeem',
    refId: payment.id,
    bookingId: booking.id,
    createdAt: payment.createdAt,
  });
  if (debitPaise === payment.walletDebitPaise) return;
  throw new ConflictError('wallet_too_low', (t) =>
    t('payments.walletBalance', { amount: formatRupees(debitPaise) }),
  );
}
