import type { ReactNode } from 'react';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useBookingQuery } from '../../../hooks/queries/useBookingQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useEditVoucherOverrideMutation,
} from '../../../services/api/generatedApi';
import { joinDetails } from '../../../utils/text';
import { VOUCHER_FORM_HEIGHTS, VoucherForm } from './VoucherForm';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';

const TITLE = "Booking's trip pass";

export function BookingVoucherEditorScreen({
  navigation,
  route,
}: ScreenProps<'BookingVoucherEditor'>): ReactNode {
  const id = route.params.bookingId;
  const query = useEditorQuery(api.endpoints.getVoucherOverride, { id });
  const booking = useBookingQuery(id).data;
  const [editOverride] = useEditVoucherOverrideMutation();
  const subtitle = joinDetails(booking?.travellerNames[0], booking?.code);
  return (
    <QueryScreen
      query={query}
      title={TITLE}
      onBack={navigation.goBack}
      skeletonHeights={VOUCHER_FORM_HEIGHTS}
    >
      {({ overrideDetails, departureDetails }) => (
        <VoucherForm
          header={
            <Header
              title={TITLE}
              subtitle={subtitle}
              onBack={navigation.goBack}
            />
          }
          details={overrideDetails}
          inheritedDetails={departureDetails}
          onOpenReservations={() =>
            navigation.navigate('Reservations', { bookingId: id })
          }
          onSave={(voucherChanges) =>
            editOverride({ id, voucherChanges }).unwrap()
          }
        />
      )}
    </QueryScreen>
  );
}
