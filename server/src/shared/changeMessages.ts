import { formatRupees } from './rupees.ts';
import type { Locale } from './locales.ts';

interface ChangeOutcome {
  previousTotalPaise: number;
  totalPaise: number;
  duePaise: number;
  refundPaise: number;
}

const OUTCOME_TEXT = {
  en: {
    samePrice: 'Your price stays the same.',
    refund: (total: string, amount: string) =>
      `The total is now ${total}, so we owe you ${amount}.`,
    due: (total: string, amount: string) =>
      `The total is now ${total}, with ${amount} left to pay.`,
    paid: (total: string) => `The total is now ${total}, and it is fully paid.`,
    endDate: (date: string) => `Your trip now ends on ${date}.`,
  },
  hi: {
    samePrice: 'आपकी कीमत वही रहेगी।',
    refund: (total: string, amount: string) =>
      `कुल रकम अब ${total} है, इसलिए हम आपको ${amount} लौटाएँगे।`,
    due: (total: string, amount: string) =>
      `कुल रकम अब ${total} है, जिसमें से ${amount} देना बाकी है।`,
    paid: (total: string) => `कुल रकम अब ${total} है, और पूरा भुगतान हो चुका है।`,
    endDate: (date: string) => `आपकी यात्रा अब ${date} को खत्म होगी।`,
  },
};

function describeAmounts(
  { previousTotalPaise, totalPaise, duePaise, refundPaise }: ChangeOutcome,
  locale: Locale,
): string {
  const text = OUTCOME_TEXT[locale];
  if (totalPaise === previousTotalPaise) return text.samePrice;
  const total = formatRupees(totalPaise);
  if (refundPaise > 0) return text.refund(total, formatRupees(refundPaise));
  if (duePaise > 0) return text.due(total, formatRupees(duePaise));
  return text.paid(total);
}

/** What a traveller is told, by push or by staff on WhatsApp. `newEndDate` is formatted. */
export function describeChangeOutcome(
  reason: string,
  outcome: ChangeOutcome,
  newEndDate?: string,
  locale: Locale = 'en',
): string {
  const endLines = newEndDate ? [OUTCOME_TEXT[locale].endDate(newEndDate)] : [];
  return [reason, ...endLines, describeAmounts(outcome, locale)].join('\n');
}
