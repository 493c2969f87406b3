import type { ReactNode } from 'react';
import { getCategoryLabel } from '../../components/catalogue/categories';
import { Price } from '../../components/catalogue/Price';
import { MediaCard } from '../../components/content/MediaCard';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Row } from '../../components/layout/Flex';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { t } from '../../i18n/i18n';
import {
  api,
  type Destination,
  type PackageSummary,
} from '../../services/api/generatedApi';
import { formatDestinationText } from '../../utils/destinations';
import { joinDetails } from '../../utils/text';

interface DestinationPackagesProps {
  destination: Destination;
  onOpenPackage: (packageId: string) => void;
}

export function DestinationPackages({
  destination,
  onOpenPackage,
}: DestinationPackagesProps): ReactNode {
  const packages = usePagedQuery(api.endpoints.listPackages, {
    destinationId: destination.id,
  });
  return (
    <QueryView inline query={packages} skeletonHeights={[106, 106]}>
      {({ items }) => (
        <>
          {items.length === 0 && (
            <Notice
              icon="compass-outline"
              message={t('map.noPackages', {
                name: formatDestinationText(destination.name),
              })}
            />
          )}
          {items.map((item) => (
            <PackageRow
              key={item.id}
              travelPackage={item}
              onPress={() => onOpenPackage(item.id)}
            />
          ))}
          <FailureNotice failure={packages.nextPageFailure} />
          {packages.hasMore && (
            <Button
              label={t('map.showMore')}
              variant="tonal"
              onPress={packages.loadNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function PackageRow({
  travelPackage,
  onPress,
}: {
  travelPackage: PackageSummary;
  onPress: () => void;
}): ReactNode {
  const { cover, title, days, category, pricePerPersonPaise } = travelPackage;
  const deal = useActiveDeal(travelPackage.deal);
  return (
    <MediaCard
      picture={cover}
      title={title}
      subtitle={joinDetails(
        t('common.dayCount', { count: days }),
        getCategoryLabel(category),
      )}
      onPress={onPress}
    >
      <Row wrap gap={6} align="baseline">
        <Price
          variant="subheading"
          listPricePaise={pricePerPersonPaise}
          deal={deal}
        />
        <Text variant="caption" color="textSecondary">
          {t('catalogue.perPerson')}
        </Text>
      </Row>
    </MediaCard>
  );
}
