import {
  formatLineLabel,
  translateLineText,
  type BookingLine,
} from './bookingLines.ts';
import { isClosed, type BookingStatus } from './bookingStatuses.ts';
import type { Statement } from './buildStatement.ts';
import type { Locale } from './locales.ts';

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

const ROW_LABELS = {
  en: {
    received: 'Total received',
    refunded: 'Total refunded',
    refundPending: 'Refund pending',
    roundedOff: 'Rounded off',
    fee: 'Cancellation fee',
    spentRewards: 'Rewards already spent',
    charged: 'Total charged',
    tripTotal: 'Trip total, including GST',
  },
  hi: {
    received: 'कुल जमा',
    refunded: 'कुल रिफ़ंड',
    refundPending: 'रिफ़ंड बाकी',
    roundedOff: 'राउंड ऑफ़',
    fee: 'रद्द करने का शुल्क',
    spentRewards: 'खर्च हो चुके इनाम',
    charged: 'कुल शुल्क',
    tripTotal: 'यात्रा की कुल रकम, GST सहित',
  },
};

function omitZeroRows(rows: StatementRow[]): StatementRow[] {
  return rows.filter((row) => row.amountPaise !== 0);
}

/** The rows of a booking's statement, as every screen, page and PDF shows them. */
export function listStatementRows(
  booking: StatementSource,
  locale: Locale = 'en',
): StatementRows {
  const labels = ROW_LABELS[locale];
  const { lines, statement } = booking;
  const settlements = [
    { label: labels.received, amountPaise: statement.receivedPaise },
    ...omitZeroRows([
      { label: labels.refunded, amountPaise: statement.refundedPaise },
      { label: labels.refundPending, amountPaise: statement.refundOwedPaise },
      { label: labels.roundedOff, amountPaise: statement.waivedPaise },
    ]),
  ];
  if (isClosed(booking)) {
    return {
      charges: omitZeroRows([
        { label: labels.fee, amountPaise: statement.feePaise },
        {
          label: labels.spentRewards,
          amountPaise: statement.spentRewardsPaise,
        },
      ]),
      total: { label: labels.charged, amountPaise: statement.chargedPaise },
      settlements,
    };
  }
  return {
    charges: lines.map((line, index) => ({
      label: formatLineLabel(line, locale),
      amountPaise: line.amountPaise,
      heading:
        line.reason && line.reason !== lines[index - 1]?.reason
          ? translateLineText(line.reason, locale)
          : undefined,
    })),
    total: {
      label: labels.tripTotal,
      amountPaise: statement.chargedPaise,
    },
    settlements,
  };
}
