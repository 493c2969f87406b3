import type { ReactNode } from 'react';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useEditDepartureVoucherMutation,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { VOUCHER_FORM_HEIGHTS, VoucherForm } from './VoucherForm';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';

const TITLE = "Departure's trip pass";

export function DepartureVoucherEditorScreen({
  navigation,
  route,
}: ScreenProps<'DepartureVoucherEditor'>): ReactNode {
  const id = route.params.departureId;
  const query = useEditorQuery(api.endpoints.getDepartureVoucher, { id });
  const departure = useQuery(api.endpoints.getManifest, { id }).data?.departure;
  const [editVoucher] = useEditDepartureVoucherMutation();
  return (
    <QueryScreen
      query={query}
      title={TITLE}
      onBack={navigation.goBack}
      skeletonHeights={VOUCHER_FORM_HEIGHTS}
    >
      {(details) => (
        <VoucherForm
          header={
            <Header
              title={TITLE}
              subtitle={
                departure &&
                joinDetails(
                  formatDate(departure.startDate),
                  departure.packageTitle,
                )
              }
              onBack={navigation.goBack}
            />
          }
          details={details}
          onOpenReservations={() =>
            navigation.navigate('Reservations', { departureId: id })
          }
          onSave={(voucherChanges) =>
            editVoucher({ id, voucherChanges }).unwrap()
          }
        />
      )}
    </QueryScreen>
  );
}
