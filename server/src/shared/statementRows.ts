import { formatLineLabel, type BookingLine } from './bookingLines.ts';
import { isClosed, type BookingStatus } from './bookingStatuses.ts';
import type { Statement } from './buildStatement.ts';

export interface StatementRow {
  label: string;
  amountPaise: number;
  /** The reason for a change, on the first of its rows. */
  heading?: string;
}

interface StatementSource {
  status: BookingStatus;
  lines: BookingLine[];
  statement: Statement;
}

export interface StatementRows {
  /** They sum to `total`. */
  charges: StatementRow[];
  total: StatementRow;
  settlements: StatementRow[];
}

function omitZeroRows(rows: StatementRow[]): StatementRow[] {
  return rows.filter((row) => row.amountPaise !== 0);
}

/** The rows of a booking's statement, as every screen, page and PDF shows them. */
export function listStatementRows(booking: StatementSource): StatementRows {
  const { lines, statement } = booking;
  const settlements = [
    { label: 'Total received', amountPaise: statement.receivedPaise },
    ...omitZeroRows([
      { label: 'Total refunded', amountPaise: statement.refundedPaise },
      { label: 'Refund pending', amountPaise: statement.refundOwedPaise },
      { label: 'Rounded off', amountPaise: statement.waivedPaise },
    ]),
  ];
  if (isClosed(booking)) {
    return {
      charges: omitZeroRows([
        { label: 'Cancellation fee', amountPaise: statement.feePaise },
        {
          label: 'Rewards already spent',
          amountPaise: statement.spentRewardsPaise,
        },
      ]),
      total: { label: 'Total charged', amountPaise: statement.chargedPaise },
      settlements,
    };
  }
  return {
    charges: lines.map((line, index) => ({
      label: formatLineLabel(line),
      amountPaise: line.amountPaise,
      heading:
        line.reason === lines[index - 1]?.reason ? undefined : line.reason,
    })),
    total: {
      label: 'Trip total, including GST',
      amountPaise: statement.chargedPaise,
    },
    settlements,
  };
}
