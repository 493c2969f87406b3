import type { Session } from '../../context.ts';
import { assertManager } from '../../http/authorizer.ts';
import { ConflictError } from '../../http/errors.ts';
import { assertExpectedPrice } from '../bookings/creation/priceSelection.ts';
import { calculateVersion } from './changeSource.ts';
import type { ChangeRow } from './queries.ts';
import type { PriceChange } from './schemas.ts';

export function assertCanGrantCredit(
  session: Session,
  { adjustments = [], waiveFee }: PriceChange,
): void {
  if (waiveFee || adjustments.some(({ amountPaise }) => amountPaise < 0))
    assertManager(session);
}

export function assertExpectedVersion(
  row: ChangeRow,
  expectedVersion: string | undefined,
): void {
  if (
    expectedVersion === undefined ||
    expectedVersion === calculateVersion(row)
  )
    return;
  throw new ConflictError(
    'booking_changed',
    'The travellers, stay or days of this booking have changed since you opened it.',
  );
}

export function assertExpectedTotal(
  totalPaise: number,
  expectedTotalPaise: number | undefined,
): void {
  assertExpectedPrice(expectedTotalPaise, {
    totalPaise,
    hasWithdrawnChoice: false,
  });
}
