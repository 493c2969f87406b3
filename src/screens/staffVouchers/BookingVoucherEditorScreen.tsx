import type { ReactNode } from 'react';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useBookingQuery } from '../../hooks/useBookingQuery';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import {
  api,
  useSaveVoucherOverrideMutation,
} from '../../services/api/generatedApi';
import { joinDetails } from '../../utils/text';
import { VOUCHER_FORM_HEIGHTS, VoucherForm } from './VoucherForm';

const TITLE = "Booking's trip pass";

export function BookingVoucherEditorScreen({
  navigation,
  route,
}: ScreenProps<'BookingVoucherEditor'>): ReactNode {
  const id = route.params.bookingId;
  const query = useQuery(api.endpoints.getVoucherOverride, { id });
  const booking = useBookingQuery(id).data;
  const [saveOverride] = useSaveVoucherOverrideMutation();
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
          onSave={(voucherInput) => saveOverride({ id, voucherInput }).unwrap()}
        />
      )}
    </QueryScreen>
  );
}
