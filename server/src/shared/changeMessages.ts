import { formatRupees } from './rupees.ts';

interface ChangeOutcome {
  previousTotalPaise: number;
  totalPaise: number;
  duePaise: number;
  refundPaise: number;
}

function describeAmounts({
  previousTotalPaise,
  totalPaise,
  duePaise,
  refundPaise,
}: ChangeOutcome): string {
  if (totalPaise === previousTotalPaise) return 'Your price stays the same.';
  const total = formatRupees(totalPaise);
  if (refundPaise > 0)
    return `The total is now ${total}, so we owe you ${formatRupees(refundPaise)}.`;
  if (duePaise > 0)
    return `The total is now ${total}, with ${formatRupees(duePaise)} left to pay.`;
  return `The total is now ${total}, and it is fully paid.`;
}

/** What a traveller is told, by push or by staff on WhatsApp. `newEndDate` is formatted. */
export function describeChangeOutcome(
  reason: string,
  outcome: ChangeOutcome,
  newEndDate?: string,
): string {
  const endLines = newEndDate ? [`Your trip now ends on ${newEndDate}.`] : [];
  return [reason, ...endLines, describeAmounts(outcome)].join('\n');
}
