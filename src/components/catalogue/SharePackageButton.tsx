import type { ReactNode } from 'react';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { t } from '../../i18n/i18n';
import { IconButton } from '../controls/IconButton';
import type { PackageActionProps } from './WishlistButton';

export function SharePackageButton({
  travelPackage: { title, days, shareUrl },
  variant,
}: PackageActionProps): ReactNode {
  const { shareMessage } = useExternalLinks();
  return (
    <IconButton
      icon="share-outline"
      label={t('catalogue.sharePackage', { title })}
      variant={variant}
      onPress={() =>
        shareMessage(
          t('catalogue.shareMessage', { title, count: days, shareUrl }),
        )
      }
    />
  );
}
