interface Cost {
  costPaise: number | null;
  paidPaise: number;
  cancellationFeePaise: number | null;
}

/** Why `paidPaise` is too high. A cancellation fee replaces `costPaise` as its limit. */
export function findPaidError({
  costPaise,
  paidPaise,
  cancellationFeePaise,
}: Cost): string | undefined {
  if (paidPaise <= (cancellationFeePaise ?? costPaise ?? Infinity))
    return undefined;
  return cancellationFeePaise === null
    ? "What was paid can't be more than the cost."
    : "What was paid can't be more than the fee. Take off what they return.";
}
