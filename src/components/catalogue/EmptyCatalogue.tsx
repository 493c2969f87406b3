import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { EmptyState } from '../feedback/EmptyState';

export function EmptyCatalogue({
  onOpenMap,
}: {
  onOpenMap: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon="compass"
      title={t('catalogue.emptyTitle')}
      message={t('catalogue.emptyMessage')}
      action={{ label: t('catalogue.seeDestinations'), onPress: onOpenMap }}
    />
  );
}
