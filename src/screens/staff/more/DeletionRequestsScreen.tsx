import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useToast } from '../../../hooks/device/useToast';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useConfirmWebDeletionRequestMutation,
  useDismissWebDeletionRequestMutation,
  type WebDeletionRequest,
} from '../../../services/api/generatedApi';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionRequestsScreen({
  navigation,
}: ScreenProps<'DeletionRequests'>): ReactNode {
  const query = usePagedQuery(api.endpoints.listWebDeletionRequests, {});
  const { showSuccess } = useToast();
  const [confirmRequest] = useConfirmWebDeletionRequestMutation();
  const [dismissRequest] = useDismissWebDeletionRequestMutation();
  const [requestToConfirm, setRequestToConfirm] =
    useState<WebDeletionRequest>();
  const [requestToDismiss, setRequestToDismiss] =
    useState<WebDeletionRequest>();

  return (
    <Screen
      header={<Header title="Deletion requests" onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        itemHeight={190}
        header={
          Boolean(query.data?.items.length) && (
            <Notice
              tone="warning"
              icon="shield-outline"
              message="The web page can't check who sent a request. Ask the traveller before you confirm."
            />
          )
        }
        renderItem={(request) => (
          <DeletionRequestCard
            request={request}
            onConfirm={() => setRequestToConfirm(request)}
            onDismiss={() => setRequestToDismiss(request)}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="No requests waiting"
            message="When someone asks on the web page to delete their account, it appears here."
          />
        }
      />
      {requestToConfirm && (
        <ConfirmSheet
          destructive
          title={`Delete ${requestToConfirm.name}'s account?`}
          message="Go ahead only if they've told you that the request is theirs. The account is erased after 14 days."
          confirmLabel="Yes, delete the account"
          onConfirm={async () => {
            await confirmRequest({ id: requestToConfirm.id }).unwrap();
            showSuccess('Deletion scheduled');
          }}
          onClose={() => setRequestToConfirm(undefined)}
        />
      )}
      {requestToDismiss && (
        <ConfirmSheet
          title="Dismiss this request?"
          message={`${requestToDismiss.name}'s account stays as it is.`}
          confirmLabel="Yes, dismiss it"
          onConfirm={async () => {
            await dismissRequest({ id: requestToDismiss.id }).unwrap();
            showSuccess('Request dismissed');
          }}
          onClose={() => setRequestToDismiss(undefined)}
        />
      )}
    </Screen>
  );
}
