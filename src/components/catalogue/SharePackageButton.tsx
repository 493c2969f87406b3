import type { ReactNode } from 'react';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { formatCount } from '../../utils/text';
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
      label={`Share ${title}`}
      variant={variant}
      onPress={() =>
        shareMessage(
          `${title}: ${formatCount(days, 'day')} in Kashmir. ${shareUrl}`,
        )
      }
    />
  );
}
