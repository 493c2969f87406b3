import { use, useEffect, type ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import type { RequestFailure } from '../../services/api/requestFailure';
import { IsInSheetContext } from '../layout/Sheet';
import { SetBannerHiddenContext } from './ConnectionBanner';
import { EmptyState } from './EmptyState';
import { FailureNotice, Notice } from './Notice';

const OFFLINE_TEXTS = {
  title: "You're offline",
  message: "This will load when you're back online.",
};

interface LoadFailureProps {
  failure: RequestFailure;
  /** For a part of a screen or a sheet. */
  inline?: boolean;
  onRetry: () => void;
}

/** Takes the place of data that neither the server nor the phone's storage supplied. */
export function LoadFailure({
  failure,
  inline,
  onRetry,
}: LoadFailureProps): ReactNode {
  const isUnreachable = failure.code === 'unreachable';
  const isOffline = !useIsOnline() && isUnreachable;
  const isInSheet = use(IsInSheetContext);
  const setBannerHidden = use(SetBannerHiddenContext);

  // The banner would repeat this message, and claim that saved content is showing.
  const replacesBanner = isUnreachable && (!inline || isInSheet);
  useEffect(() => {
    if (!replacesBanner) return;
    setBannerHidden(true);
    return () => setBannerHidden(false);
  }, [replacesBanner, setBannerHidden]);

  const action = { label: 'Try again', onPress: onRetry };
  if (isOffline) {
    const OfflineMessage = inline ? Notice : EmptyState;
    return (
      <OfflineMessage
        {...OFFLINE_TEXTS}
        icon="cloud-offline-outline"
        tone="warning"
        action={action}
      />
    );
  }
  if (inline) return <FailureNotice failure={failure} onRetry={onRetry} />;
  if (failure.code === 'not_found') {
    return (
      <EmptyState
        icon="search"
        title="No longer here"
        message={failure.message}
      />
    );
  }
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title="We couldn't load this"
      message={failure.message}
      action={action}
    />
  );
}
