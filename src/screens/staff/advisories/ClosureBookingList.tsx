import { useState, type ReactNode } from 'react';
import { describeAdvisory } from '../../../components/advisories/describeAdvisory';
import { CancelBookingSheet } from '../../../components/booking/CancelBookingSheet';
import { RescheduleSheet } from '../../../components/booking/RescheduleSheet';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import {
  api,
  type ClosureAnswer,
  type StaffAdvisory,
} from '../../../services/api/generatedApi';
import { AdvisoryCard } from './AdvisoryCard';
import { ClosureBookingCard } from './ClosureBookingCard';
import { SubstitutionCard } from './SubstitutionCard';

const ANSWERS: ClosureAnswer[] = [
  'pending',
  'substituted',
  'moved',
  'cancelled',
  'departed',
];

const ANSWER_TEXTS: Record<
  ClosureAnswer,
  { label: string; emptyTitle: string; emptyMessage: string }
> = {
  pending: {
    label: 'Not answered',
    emptyTitle: 'Nobody to call',
    emptyMessage: 'No booking is waiting for a choice.',
  },
  substituted: {
    label: 'Day replaced',
    emptyTitle: 'No day is replaced',
    emptyMessage: 'Bookings that have a new plan for the day appear here.',
  },
  moved: {
    label: 'Moved',
    emptyTitle: 'Nobody has moved',
    emptyMessage: 'Bookings that take another date appear here.',
  },
  cancelled: {
    label: 'Cancelled',
    emptyTitle: 'Nobody has cancelled',
    emptyMessage: 'Bookings cancelled with no fee appear here.',
  },
  departed: {
    label: 'Already left',
    emptyTitle: 'Nobody is on the road',
    emptyMessage: 'Trips that have already started appear here.',
  },
};

interface ClosureBookingListProps {
  advisory: StaffAdvisory;
  onRefresh: () => Promise<unknown>;
  onSubstitute: () => void;
  onOpenBooking: (bookingId: string) => void;
}

export function ClosureBookingList({
  advisory,
  onRefresh,
  onSubstitute,
  onOpenBooking,
}: ClosureBookingListProps): ReactNode {
  const [answer, setAnswer] = useState<ClosureAnswer>('pending');
  // The sheets are outside the list, which removes a booking once it is answered.
  const [reschedulingId, setReschedulingId] = useState<string>();
  const [cancellingId, setCancellingId] = useState<string>();
  const query = usePagedQuery(api.endpoints.listClosureBookings, {
    id: advisory.id,
    answer,
  });
  const { emptyTitle, emptyMessage } = ANSWER_TEXTS[answer];
  const answers = ANSWERS.filter(
    (option) => option !== 'substituted' || advisory.substitutedCount > 0,
  );

  return (
    <>
      <PagedList
        query={{
          ...query,
          refetch: () => Promise.all([query.refetch(), onRefresh()]),
        }}
        itemHeight={140}
        header={
          <>
            <AdvisoryCard advisory={advisory} />
            <SubstitutionCard advisory={advisory} onPress={onSubstitute} />
            <ChipScroller>
              {answers.map((option) => (
                <Chip
                  key={option}
                  label={`${ANSWER_TEXTS[option].label} ${advisory[`${option}Count`]}`}
                  selected={option === answer}
                  onPress={() => setAnswer(option)}
                />
              ))}
            </ChipScroller>
          </>
        }
        renderItem={(booking) => (
          <ClosureBookingCard
            booking={booking}
            onOpen={() => onOpenBooking(booking.id)}
            onReschedule={() => setReschedulingId(booking.id)}
            onCancel={() => setCancellingId(booking.id)}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            tone="neutral"
            title={emptyTitle}
            message={emptyMessage}
          />
        }
      />
      {reschedulingId && (
        <RescheduleSheet
          bookingId={reschedulingId}
          onClose={() => setReschedulingId(undefined)}
        />
      )}
      {cancellingId && (
        <CancelBookingSheet
          bookingId={cancellingId}
          cancelledBy="operator"
          reason={describeAdvisory(advisory).title}
          onClose={() => setCancellingId(undefined)}
        />
      )}
    </>
  );
}
