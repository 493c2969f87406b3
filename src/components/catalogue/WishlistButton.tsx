import type { ReactNode } from 'react';
import { useWishlistToggle } from '../../hooks/useWishlistToggle';
import type { PackageSummary } from '../../services/api/generatedApi';
import { IconButton } from '../controls/IconButton';

export interface PackageActionProps {
  travelPackage: PackageSummary;
  variant: 'picture' | 'header';
}

export function WishlistButton({
  travelPackage,
  variant,
}: PackageActionProps): ReactNode {
  const { isSaved, toggleSaved } = useWishlistToggle(travelPackage);
  const { title } = travelPackage;
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      iconColor={isSaved && variant === 'picture' ? 'heart' : undefined}
      label={
        isSaved ? `Remove ${title} from wishlist` : `Save ${title} to wishlist`
      }
      variant={variant}
      isRepeatable
      onPress={toggleSaved}
    />
  );
}
