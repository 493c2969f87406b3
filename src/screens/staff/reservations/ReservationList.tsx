import { partition, sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { TextButton } from '../../../components/controls/TextButton';
import { RowGroup } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useToday } from '../../../hooks/device/useServerTime';
import type {
  ProposedStay,
  Reservation,
  TripReservations,
} from '../../../services/api/generatedApi';
import { MissingDriverRow } from './MissingDriverRow';
import { ReservationRow } from './ReservationRow';
import { ReservationSheet } from './ReservationSheet';
import { describeStay } from './reservationText';
import { buildDraft, type ReservationDraft } from './reservationValues';
import { SupplierRow } from './SupplierRow';
import {
  CONFIRM_ALL_KEY,
  getStayKey,
  useReservationActions,
} from './useReservationActions';

interface ReservationListProps {
  trip: TripReservations;
  onOpenDeparture?: (departureId: string) => void;
}

/** A private party's driver is its booking's, and a group's is its departure's. */
function needsDriver(trip: TripReservations): boolean {
  const hasDriver = trip.reservations.some(
    ({ driver, status }) => driver && status !== 'cancelled',
  );
  if (hasDriver || !trip.hasSavedDrivers) return false;
  if (trip.bookingId) return !trip.isGroup;
  return trip.isGroup && trip.parties.some((party) => !party.hasOwnDriver);
}

function isConfirmable({ status, outdatedReasons }: Reservation): boolean {
  return (
    ['to_request', 'requested'].includes(status) && outdatedReasons.length === 0
  );
}

export function ReservationList({
  trip,
  onOpenDeparture,
}: ReservationListProps): ReactNode {
  const today = useToday();
  const actions = useReservationActions(trip);
  const [draft, setDraft] = useState<ReservationDraft>();
  const [showsCancelled, setShowsCancelled] = useState(false);

  const isOwn = ({ bookingId }: Reservation): boolean =>
    bookingId === trip.bookingId;
  const [cancelled, live] = partition(
    trip.reservations,
    ({ status }) => status === 'cancelled',
  );
  const ownCancelled = cancelled.filter(isOwn);
  const [stays, transport] = partition(live, ({ kind }) => kind === 'stay');
  const unconfirmed = live.filter(isOwn).filter(isConfirmable);
  const unconfirmedCount = unconfirmed.length + trip.proposedStays.length;
  const isOpen = !trip.isCancelled && trip.endDate >= today;
  const showsMissingDriver = isOpen && needsDriver(trip);
  const showsGroupLink = trip.isGroup && trip.bookingId && live.every(isOwn);

  const renderReservation = (reservation: Reservation): ReactNode => (
    <ReservationRow
      key={reservation.id}
      reservation={reservation}
      isShared={!isOwn(reservation)}
      actions={actions}
      onPress={() =>
        isOwn(reservation)
          ? setDraft({ ...reservation, stored: reservation })
          : onOpenDeparture?.(trip.departureId)
      }
    />
  );
  const renderProposal = (stay: ProposedStay): ReactNode => (
    <SupplierRow
      key={getStayKey(stay)}
      isBusy={actions.busyKey === getStayKey(stay)}
      kind="stay"
      title={stay.hotel.name}
      subtitle={describeStay(stay)}
      badge={{ label: 'As sold', tone: 'neutral' }}
      action={{ label: 'Request', onPress: () => actions.requestStay(stay) }}
      onPress={() => setDraft({ ...buildDraft(trip, 'stay'), ...stay })}
    />
  );
  const rows = [
    ...sortBy([...stays, ...trip.proposedStays], ['startDate']).map((stay) =>
      'id' in stay ? renderReservation(stay) : renderProposal(stay),
    ),
    ...transport.map(renderReservation),
    showsMissingDriver && (
      <MissingDriverRow
        key="missingDriver"
        freeDrivers={trip.freeDrivers}
        busyDriverId={actions.busyKey}
        onAssign={actions.assignDriver}
        onChoose={() => setDraft(buildDraft(trip, 'transport'))}
      />
    ),
    showsGroupLink && (
      <ListRow
        key="group"
        icon="people-outline"
        title="The group's reservations"
        subtitle="Hotels and a driver for everyone on this date"
        onPress={() => onOpenDeparture?.(trip.departureId)}
      />
    ),
    ...(showsCancelled ? ownCancelled.map(renderReservation) : []),
  ].filter(Boolean);

  return (
    <Column gap={12}>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      {unconfirmedCount > 1 && (
        <Button
          compact
          needsNetwork
          variant="tonal"
          icon="checkmark-done"
          label={`Mark all ${unconfirmedCount} as confirmed`}
          loading={actions.busyKey === CONFIRM_ALL_KEY}
          onPress={() => actions.confirmAll(unconfirmed, trip.proposedStays)}
        />
      )}
      <Row wrap gap={20} justify="space-evenly">
        {!trip.isCancelled && (
          <TextButton
            icon="add"
            label="Add a stay"
            onPress={() => setDraft(buildDraft(trip, 'stay'))}
          />
        )}
        {!trip.isCancelled && !showsMissingDriver && (
          <TextButton
            icon="add"
            label="Add a driver"
            onPress={() => setDraft(buildDraft(trip, 'transport'))}
          />
        )}
        {ownCancelled.length > 0 && (
          <TextButton
            color="textSecondary"
            label={`${showsCancelled ? 'Hide' : 'Show'} ${ownCancelled.length} cancelled`}
            onPress={() => setShowsCancelled(!showsCancelled)}
          />
        )}
      </Row>
      {draft && (
        <ReservationSheet
          trip={trip}
          initialDraft={draft}
          onCancelled={() => setShowsCancelled(true)}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Column>
  );
}
