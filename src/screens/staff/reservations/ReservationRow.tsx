import type { ReactNode } from 'react';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useIsManager } from '../../../hooks/session/useSession';
import type { Reservation } from '../../../services/api/generatedApi';
import {
  describeOverlaps,
  describeCost,
  describeOutdated,
  describeReservation,
  getSupplierName,
  STATUS_BADGES,
} from './reservationText';
import { SupplierRow, type SupplierAction } from './SupplierRow';
import type { ReservationActions } from './useReservationActions';

interface ReservationRowProps {
  reservation: Reservation;
  /** It belongs to the departure, and is shown on one of its bookings. */
  isShared: boolean;
  actions: ReservationActions;
  onPress: () => void;
}

function getNextAction(
  reservation: Reservation,
  actions: ReservationActions,
  isOnline: boolean,
): SupplierAction | undefined {
  const { status, hotel, driver, outdatedReasons } = reservation;
  const onPress = (): void => actions.sendMessage(reservation);
  if (outdatedReasons.length > 0 || (!hotel && !driver)) return undefined;
  if (status === 'cancelled') return { label: 'Tell them', onPress };
  if (status === 'requested')
    return {
      label: 'Confirm',
      disabled: !isOnline,
      onPress: () => actions.confirmReservation(reservation),
    };
  if (driver) return { label: 'Send duty', onPress };
  return status === 'to_request' ? { label: 'Request', onPress } : undefined;
}

export function ReservationRow({
  reservation,
  isShared,
  actions,
  onPress,
}: ReservationRowProps): ReactNode {
  const isOnline = useIsOnline();
  const isManager = useIsManager();
  const isOutdated = reservation.outdatedReasons.length > 0;
  const cost = isManager ? describeCost(reservation) : undefined;
  return (
    <SupplierRow
      kind={reservation.kind}
      title={getSupplierName(reservation)}
      subtitle={describeReservation(reservation)}
      badge={
        isOutdated
          ? { label: 'Check this', tone: 'error' }
          : STATUS_BADGES[reservation.status]
      }
      detail={isShared ? 'For the whole departure' : cost}
      warning={`${describeOutdated(reservation)} ${describeOverlaps(reservation)}`.trim()}
      action={
        isShared ? undefined : getNextAction(reservation, actions, isOnline)
      }
      isBusy={actions.busyKey === reservation.id}
      onPress={onPress}
    />
  );
}
