import {
  addCalendarDays,
  toIndiaDate,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import { ceilPercentToRupee } from '../../utils/money.ts';
import type { RefundPolicy, RefundWindow } from './schemas.ts';

export interface RefundTerms {
  refundPolicy: RefundPolicy;
  startDate: CalendarDate;
  totalPaise: number;
  advancePaise: number;
  minimumFeePct?: number;
}

/** Converts the refund tiers to date ranges. The first window contains today. */
export function listRefundWindows(
  {
    refundPolicy,
    startDate,
    totalPaise,
    advancePaise,
    minimumFeePct = 0,
  }: RefundTerms,
  today: CalendarDate,
): RefundWindow[] {
  const windows = refundPolicy.map((tier): RefundWindow => {
    const feePct = Math.max(tier.feePct, minimumFeePct);
    const feePaise = Math.min(
      totalPaise,
      ceilPercentToRupee(totalPaise, feePct),
    );
    return {
      lastDate:
        tier.minDaysBefore > 0
          ? addCalendarDays(startDate, -tier.minDaysBefore)
          : null,
      feePct,
      feePaise,
      refundOfAdvancePaise: Math.max(0, advancePaise - feePaise),
      refundOfTotalPaise: totalPaise - feePaise,
    };
  });
  return windows.filter((window, index) => {
    const hasEnded = window.lastDate !== null && window.lastDate < today;
    const isSameAsNext = windows[index + 1]?.feePct === window.feePct;
    return !hasEnded && !isSameAsNext;
  });
}

export function getCurrentRefundWindow(
  terms: RefundTerms,
  now: Date,
): RefundWindow {
  const [window] = listRefundWindows(terms, toIndiaDate(now));
  if (window) return window;
  throw new Error(
    'getCurrentRefundWindow: refundPolicy has no tier with minDaysBefore 0',
  );
}
