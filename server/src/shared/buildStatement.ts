import { isClosed, type BookingStatus } from './bookingStatuses.ts';
import { sumAmounts } from './rupees.ts';

export interface StatementEntry {
  id: number;
  kind: 'payment' | 'refund';
  channel: string;
  amountPaise: number;
  movedOn: string;
  paymentId: string;
}

/** charged − received + refunded + refundOwed − waived = due. */
export interface Statement {
  chargedPaise: number;
  feePaise: number;
  spentRewardsPaise: number;
  receivedPaise: number;
  refundedPaise: number;
  refundOwedPaise: number;
  waivedPaise: number;
  duePaise: number;
  entries: StatementEntry[];
}

export interface StatementSource {
  status: BookingStatus;
  totalPaise: number;
  paidPaise: number;
  duePaise: number;
  entries: StatementEntry[];
  refunds: {
    status: string;
    amountPaise: number;
    rewardDeductionPaise: number;
  }[];
}

/**
 * Derives every total of a booking from its lines and ledger entries. Callers compute no
 * sum of their own.
 */
export function buildStatement(booking: StatementSource): Statement {
  const { totalPaise, paidPaise, duePaise, entries, refunds } = booking;
  const receivedPaise = sumAmounts(
    entries.filter(({ kind }) => kind === 'payment'),
  );
  const refundedPaise = receivedPaise - sumAmounts(entries);
  // A requested refund enters the ledger, and leaves paidPaise, at its approval.
  const keptPaise =
    paidPaise -
    sumAmounts(refunds.filter(({ status }) => status === 'requested'));
  const movements = {
    receivedPaise,
    refundedPaise,
    refundOwedPaise: receivedPaise - refundedPaise - keptPaise,
    duePaise,
    entries,
  };

  if (!isClosed(booking)) {
    return {
      ...movements,
      chargedPaise: totalPaise,
      feePaise: 0,
      spentRewardsPaise: 0,
      waivedPaise: totalPaise - keptPaise - duePaise,
    };
  }
  const spentRewardsPaise = Math.min(
    keptPaise,
    refunds.reduce(
      (sumPaise, refund) => sumPaise + refund.rewardDeductionPaise,
      0,
    ),
  );
  return {
    ...movements,
    chargedPaise: keptPaise,
    feePaise: keptPaise - spentRewardsPaise,
    spentRewardsPaise,
    waivedPaise: 0,
  };
}
