import { useState, type ReactNode } from 'react';
import {
  calculateCashTotal,
  CASH_LIMIT_PAISE,
} from '../../../../server/src/shared/paymentTerms';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import type {
  Booking,
  RecordedMethod,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';

interface CashLimitCheck {
  /** Resolves to false if the payment reaches `CASH_LIMIT_PAISE` and staff decline it. */
  confirmPayment: (
    method: RecordedMethod,
    amountPaise: number,
  ) => Promise<boolean>;
  /** Render this in the sheet. */
  cashLimitSheet: ReactNode;
}

export function useCashLimitCheck(
  { statement }: Booking,
  replacedPaymentId?: string,
): CashLimitCheck {
  const [prompt, setPrompt] = useState<{
    cashPaise: number;
    resolve: (isConfirmed: boolean) => void;
  }>();

  async function confirmPayment(
    method: RecordedMethod,
    amountPaise: number,
  ): Promise<boolean> {
    const cashPaise = calculateCashTotal(
      statement,
      amountPaise,
      replacedPaymentId,
    );
    if (method !== 'cash' || cashPaise < CASH_LIMIT_PAISE) return true;
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setPrompt({ cashPaise, resolve }),
    );
    setPrompt(undefined);
    return isConfirmed;
  }

  const cashLimitSheet = prompt && (
    <ConfirmSheet
      destructive
      title={`Take ${formatRupees(prompt.cashPaise)} in cash?`}
      message={`This counts all the cash on this booking. Income-tax law penalises receiving ${formatRupees(CASH_LIMIT_PAISE)} or more in cash for one trip, even in parts. Ask for a transfer or send a payment link instead.`}
      confirmLabel="Record the cash anyway"
      cancelLabel="Go back"
      onConfirm={() => prompt.resolve(true)}
      onClose={() => prompt.resolve(false)}
    />
  );
  return { confirmPayment, cashLimitSheet };
}
