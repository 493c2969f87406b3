import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useToast } from '../../../hooks/device/useToast';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useLiftAdvisoryMutation,
  type StaffAdvisory,
} from '../../../services/api/generatedApi';
import { AdvisoryCard } from './AdvisoryCard';
import { ClosureBookingList } from './ClosureBookingList';

export function AdvisoryScreen({
  navigation,
  route,
}: ScreenProps<'Advisory'>): ReactNode {
  const { advisoryId } = route.params;
  const query = useQuery(api.endpoints.getStaffAdvisory, { id: advisoryId });
  const [isLifting, setIsLifting] = useState(false);

  return (
    <QueryScreen
      query={query}
      title="Advisory"
      onBack={navigation.goBack}
      skeletonHeights={[164, 36, 140]}
    >
      {(advisory) => (
        <Screen
          header={<Header title="Advisory" onBack={navigation.goBack} />}
          footer={
            advisory.status !== 'lifted' && (
              <Row gap={12} wrap>
                <Button
                  grow
                  label="Edit"
                  variant="tonal"
                  icon="create-outline"
                  needsNetwork
                  onPress={() =>
                    navigation.navigate('AdvisoryEditor', { advisoryId })
                  }
                />
                <Button
                  grow
                  variant="tonal"
                  label={advisory.isClosure ? 'Lift closure' : 'Lift notice'}
                  needsNetwork
                  onPress={() => setIsLifting(true)}
                />
              </Row>
            )
          }
        >
          {advisory.isClosure ? (
            <ClosureBookingList
              advisory={advisory}
              onRefresh={query.refetch}
              onSubstitute={() =>
                navigation.navigate('DaySubstitution', { advisoryId })
              }
              onOpenBooking={(bookingId) =>
                navigation.navigate('StaffBooking', { bookingId })
              }
            />
          ) : (
            <ScrollBody onRefresh={query.refetch}>
              <AdvisoryCard advisory={advisory} />
              {advisory.status === 'current' && (
                <Notice message="Travellers see this on the map, and on the packages, trackers and trip passes that it affects. Sales continue." />
              )}
            </ScrollBody>
          )}
          {isLifting && (
            <LiftSheet
              advisory={advisory}
              onClose={() => setIsLifting(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function LiftSheet({
  advisory,
  onClose,
}: {
  advisory: StaffAdvisory;
  onClose: () => void;
}): ReactNode {
  const [liftAdvisory] = useLiftAdvisoryMutation();
  const { showSuccess } = useToast();
  return (
    <ConfirmSheet
      title={advisory.isClosure ? 'Lift this closure?' : 'Lift this notice?'}
      message={
        advisory.isClosure
          ? "Sales reopen, and travellers who haven't answered keep their dates. Moved and cancelled bookings stay as they are."
          : 'Travellers will no longer see it.'
      }
      confirmLabel="Yes, lift it"
      onConfirm={async () => {
        await liftAdvisory({ id: advisory.id }).unwrap();
        showSuccess('Advisory lifted');
      }}
      onClose={onClose}
    />
  );
}
