import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToast } from '../../../hooks/device/useToast';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  api,
  useEditReservationMutation,
  type DaySheet,
  type DaySheetDriver,
  type DaySheetParty,
} from '../../../services/api/generatedApi';
import { getFailure } from '../../../services/api/requestFailure';
import { useAppDispatch } from '../../../store/store';
import { buildSupplierText } from '../reservations/reservationText';
import { buildDayDutyText } from './daySheetText';

type SendDuty = (
  daySheet: DaySheet,
  party: DaySheetParty,
  driver: DaySheetDriver,
) => void;

/**
 * Shares the whole duty, and saves a `to_request` reservation as requested. Without the
 * server it shares the sheet's own day, and saves nothing.
 */
export function useSendDuty(): SendDuty {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [editReservation] = useEditReservationMutation();
  const { shareMessage } = useExternalLinks();
  const { showFailure } = useToast();

  /** Undefined if the reservation has been cancelled or has left the trip. */
  async function requestDuty(
    party: DaySheetParty,
    driver: DaySheetDriver,
  ): Promise<string | undefined> {
    const { getBookingReservations, getDepartureReservations } = api.endpoints;
    const options = { subscribe: false, forceRefetch: true };
    const request = driver.isShared
      ? dispatch(
          getDepartureReservations.initiate({ id: party.departureId }, options),
        )
      : dispatch(getBookingReservations.initiate({ id: party.id }, options));
    const trip = await request.unwrap();
    const reservation = trip.reservations.find(({ id }) => id === driver.id);
    if (!reservation || reservation.status === 'cancelled') return undefined;

    if (reservation.status === 'to_request') {
      await editReservation({
        id: reservation.id,
        reservationChanges: {
          status: 'requested',
          expected: { status: 'to_request' },
        },
      }).unwrap();
    }
    return buildSupplierText(trip, reservation);
  }

  return useSubmit<Parameters<SendDuty>>(async (daySheet, party, driver) => {
    const dayText = buildDayDutyText(daySheet, driver);
    if (!isOnline) return shareMessage(dayText);
    try {
      const text = await requestDuty(party, driver);
      if (text) shareMessage(text);
      else
        showFailure({ message: `${driver.name} is no longer on this trip.` });
    } catch (error) {
      if (getFailure(error).code !== 'unreachable') throw error;
      shareMessage(dayText);
    }
  }, showFailure).submit;
}
