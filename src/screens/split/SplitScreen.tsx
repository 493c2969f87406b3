import { useState, type ReactNode } from 'react';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useBookingQuery } from '../../hooks/queries/useBookingQuery';
import { combineQueries, useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import {
  api,
  type Booking,
  type SplitShare,
} from '../../services/api/generatedApi';
import { SplitForm } from './SplitForm';
import { SplitProgress } from './SplitProgress';

export function SplitScreen({
  navigation,
  route,
}: ScreenProps<'Split'>): ReactNode {
  const { bookingId } = route.params;
  const split = combineQueries(
    useBookingQuery(bookingId),
    useQuery(api.endpoints.listSplitShares, { id: bookingId }),
  );
  const options = useQuery(api.endpoints.getPaymentOptions, { id: bookingId });
  const [isEditing, setIsEditing] = useState(false);
  const frameProps = {
    title: t('split.title'),
    onBack: navigation.goBack,
    skeletonHeights: [144, 260],
  };

  function renderSplit(booking: Booking, shares: SplitShare[]): ReactNode {
    const canEdit =
      booking.status === 'pending_payment' && booking.paidPaise === 0;
    if (canEdit && (isEditing || shares.length === 0)) {
      return (
        <QueryScreen {...frameProps} query={options}>
          {({ equalSplits }) => (
            <SplitForm
              booking={booking}
              currentShares={shares}
              equalSplits={equalSplits}
              onBack={navigation.goBack}
              onCancelEdit={isEditing ? () => setIsEditing(false) : undefined}
              onSaved={() => setIsEditing(false)}
            />
          )}
        </QueryScreen>
      );
    }
    return (
      <SplitProgress
        booking={booking}
        shares={shares}
        onBack={navigation.goBack}
        onEdit={canEdit ? () => setIsEditing(true) : undefined}
        onPayRemainder={() =>
          navigation.navigate('PaymentOptions', { bookingId })
        }
        onOpenTracker={() => navigation.popTo('Tracker', { bookingId })}
      />
    );
  }

  return (
    <QueryScreen {...frameProps} query={split}>
      {([booking, shares]) => renderSplit(booking, shares.items)}
    </QueryScreen>
  );
}
