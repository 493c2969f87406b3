import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { Notice } from '../../../components/feedback/Notice';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useToast } from '../../../hooks/device/useToast';
import {
  api,
  useApplyPackageToBookingsMutation,
} from '../../../services/api/generatedApi';
import { formatCount } from '../../../utils/text';

/** A package edit changes no booking's terms until staff apply it here. */
export function OutdatedBookingsNotice({
  packageId,
}: {
  packageId: string;
}): ReactNode {
  const { data } = useQuery(api.endpoints.countOutdatedBookings, {
    id: packageId,
  });
  const [applyPackage] = useApplyPackageToBookingsMutation();
  const { showSuccess } = useToast();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  if (!data?.bookingCount) return null;

  const bookingsText = formatCount(data.bookingCount, 'booking');
  return (
    <>
      <Notice
        icon="document-text-outline"
        title={`${bookingsText} on the earlier plan`}
        message="A booking keeps the title, itinerary, hotels and inclusions that it was sold with."
        action={{
          label: 'Apply the changes',
          onPress: () => setIsConfirmationOpen(true),
        }}
      />
      {isConfirmationOpen && (
        <ConfirmSheet
          title={`Update ${bookingsText}?`}
          message="They get this title, itinerary, hotels and inclusions, and travellers with the app are told. Their prices stay the same."
          confirmLabel="Update and tell them"
          onConfirm={async () => {
            await applyPackage({ id: packageId }).unwrap();
            showSuccess('Bookings updated');
          }}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
