import type { ReactNode } from 'react';
import { getCategoryLabel } from '../catalogue/categories';
import { Badge, type BadgeProps } from '../content/Badge';
import { MediaCard } from '../content/MediaCard';
import { Row } from '../layout/Flex';
import type { PackageSummary } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';

function describeAvailability({
  active,
  firstOpenDate,
  nextDepartureDate,
}: PackageSummary): BadgeProps {
  if (!active) return { label: 'Off sale', tone: 'neutral' };
  if (firstOpenDate) return { label: 'Any date' };
  if (!nextDepartureDate) return { label: 'No open dates', tone: 'warning' };
  return { label: `Next ${formatDate(nextDepartureDate, 'd MMM')}` };
}

export function describePackage({
  category,
  days,
  pricePerPersonPaise,
}: Pick<PackageSummary, 'category' | 'days' | 'pricePerPersonPaise'>): string {
  return joinDetails(
    getCategoryLabel(category),
    formatCount(days, 'day'),
    formatRupees(pricePerPersonPaise),
  );
}

function PackageBadges({
  travelPackage,
}: {
  travelPackage: PackageSummary;
}): ReactNode {
  const { deal, featured } = travelPackage;
  return (
    <Row wrap gap={4}>
      <Badge {...describeAvailability(travelPackage)} />
      {deal && (
        <Badge tone="deal" icon="flash" label={`${deal.discountPct}% off`} />
      )}
      {featured && <Badge tone="neutral" icon="star" label="Featured" />}
    </Row>
  );
}

export function StaffPackageCard({
  travelPackage,
  onPress,
}: {
  travelPackage: PackageSummary;
  onPress: () => void;
}): ReactNode {
  return (
    <MediaCard
      picture={travelPackage.cover}
      title={travelPackage.title}
      subtitle={describePackage(travelPackage)}
      onPress={onPress}
    >
      <PackageBadges travelPackage={travelPackage} />
    </MediaCard>
  );
}
