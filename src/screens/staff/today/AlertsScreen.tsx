import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ScreenProps } from '../../../routes/screenProps';
import {
  FailingService,
  UnmatchedCapture,
  useResolveUnmatchedCaptureMutation,
} from '../../../services/api/generatedApi';
import { formatInstant } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { FAILING_SERVICE_TEXTS } from './failingServices';
import { useTodaySummary } from './useTodaySummary';
import { Text } from '../../../components/content/Text';
import { Screen } from '../../../components/layout/Screen';
import { ManagerNotice } from '../../../components/operations/ManagerNotice';
import { useIsManager } from '../../../hooks/session/useSession';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const query = useTodaySummary();
  return (
    <Screen header={<Header title="Alerts" onBack={navigation.goBack} />}>
      <QueryView query={query} skeletonHeights={[180, 180]}>
        {({ failingServices, unmatchedCaptures }) =>
          failingServices.length + unmatchedCaptures.length === 0 ? (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title="All is well"
              message="Payments, refunds and notifications are going through."
            />
          ) : (
            <ScrollBody onRefresh={query.refetch}>
              {failingServices.map((failure) => (
                <FailingServiceCard key={failure.service} failure={failure} />
              ))}
              {unmatchedCaptures.map((capture) => (
                <UnmatchedCaptureCard key={capture.id} capture={capture} />
              ))}
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

function FailingServiceCard({
  failure,
}: {
  failure: FailingService;
}): ReactNode {
  const { title, advice } = FAILING_SERVICE_TEXTS[failure.service];
  return (
    <Card>
      <Column gap={2}>
        <Text role="heading" variant="subheading" color="error">
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
        >{`Since ${formatInstant(failure.since)}`}</Text>
      </Column>
      <Text>{advice}</Text>
      <Text
        selectable
        variant="caption"
        color="textSecondary"
      >{`Last error: ${failure.reason}`}</Text>
    </Card>
  );
}

function UnmatchedCaptureCard({
  capture,
}: {
  capture: UnmatchedCapture;
}): ReactNode {
  const [resolveCapture] = useResolveUnmatchedCaptureMutation();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const isManager = useIsManager();
  const amount = formatRupees(capture.amountPaise);
  return (
    <Card>
      <Column gap={2}>
        <Text
          role="heading"
          variant="subheading"
        >{`${amount} has no booking`}</Text>
        <Text selectable variant="caption" color="textSecondary">
          {joinDetails(formatInstant(capture.createdAt), capture.captureRef)}
        </Text>
      </Column>
      <Text>
        {
          "Find this payment in the payment service's dashboard. Refund it there, or record it on the payer's booking."
        }
      </Text>
      {isManager ? (
        <Button
          compact
          needsNetwork
          variant="tonal"
          label="Mark as dealt with"
          onPress={() => setIsConfirmationOpen(true)}
        />
      ) : (
        <ManagerNotice task="mark it as dealt with" />
      )}
      {isManager && isConfirmationOpen && (
        <ConfirmSheet
          title={`Is the ${amount} dealt with?`}
          message="Confirm once it is refunded or recorded on a booking. This alert won't come back."
          confirmLabel="Yes, it is dealt with"
          onConfirm={() => resolveCapture({ id: capture.id }).unwrap()}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </Card>
  );
}
