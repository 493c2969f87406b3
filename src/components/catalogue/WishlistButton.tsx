import type { ReactNode } from 'react';
import { useWishlistToggle } from '../../hooks/catalogue/useWishlistToggle';
import { t } from '../../i18n/i18n';
import type { PackageSummary } from '../../services/api/generatedApi';
import { IconButton } from '../controls/IconButton';

export interface PackageActionProps {
  travelPackage: PackageSummary;
  variant: 'overlay' | 'header';
}

export function WishlistButton({
  travelPackage,
  variant,
}: PackageActionProps): ReactNode {
  const { isWishlisted, toggleWishlisted } = useWishlistToggle(travelPackage);
  const { title } = travelPackage;
  return (
    <IconButton
      icon={isWishlisted ? 'heart' : 'heart-outline'}
      iconColor={isWishlisted && variant === 'overlay' ? 'heart' : undefined}
      label={
        isWishlisted
          ? t('catalogue.removeFromWishlist', { title })
          : t('catalogue.saveToWishlist', { title })
      }
      variant={variant}
      isRepeatable
      onPress={toggleWishlisted}
    />
  );
}
