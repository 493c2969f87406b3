import { use, useEffect, type ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { t } from '../../i18n/i18n';
import type { RequestFailure } from '../../services/api/requestFailure';
import { IsInSheetContext } from '../layout/Sheet';
import { SetBannerHiddenContext } from './ConnectionBanner';
import { EmptyState } from './EmptyState';
import { FailureNotice, Notice } from './Notice';

interface LoadFailureProps {
  failure: RequestFailure;
  /** For a part of a screen or a sheet. */
  inline?: boolean;
  onRetry: () => void;
}

/** Shown when a query has failed and has no cached data. */
export function LoadFailure({
  failure,
  inline,
  onRetry,
}: LoadFailureProps): ReactNode {
  const isUnreachable = failure.code === 'unreachable';
  const isOffline = !useIsOnline() && isUnreachable;
  const isInSheet = use(IsInSheetContext);
  const setBannerHidden = use(SetBannerHiddenContext);

  // The connection banner would repeat this message, and claim that cached content is shown.
  const replacesBanner = isUnreachable && (!inline || isInSheet);
  useEffect(() => {
    if (!replacesBanner) return;
    setBannerHidden(true);
    return () => setBannerHidden(false);
  }, [replacesBanner, setBannerHidden]);

  const action = { label: t('common.tryAgain'), onPress: onRetry };
  if (isOffline) {
    const OfflineMessage = inline ? Notice : EmptyState;
    return (
      <OfflineMessage
        title={t('failures.offlineTitle')}
        message={t('failures.offlineMessage')}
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
        title={t('failures.notFoundTitle')}
        message={failure.message}
      />
    );
  }
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('failures.loadFailedTitle')}
      message={failure.message}
      action={action}
    />
  );
}
