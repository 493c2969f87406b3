import type { ReactNode } from 'react';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import {
  api,
  useSaveDepartureVoucherMutation,
} from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { VOUCHER_FORM_HEIGHTS, VoucherForm } from './VoucherForm';

const TITLE = "Departure's trip pass";

export function DepartureVoucherEditorScreen({
  navigation,
  route,
}: ScreenProps<'DepartureVoucherEditor'>): ReactNode {
  const id = route.params.departureId;
  const query = useQuery(api.endpoints.getDepartureVoucher, { id });
  const departure = useQuery(api.endpoints.getManifest, { id }).data?.departure;
  const [saveVoucher] = useSaveDepartureVoucherMutation();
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
          onSave={(voucherInput) => saveVoucher({ id, voucherInput }).unwrap()}
        />
      )}
    </QueryScreen>
  );
}
