import type { ReactNode } from 'react';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { t } from '../../i18n/i18n';
import type { QuotationSummary } from '../../services/api/generatedApi';
import { formatDate, formatDateRange } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Badge } from '../content/Badge';
import { MediaCard } from '../content/MediaCard';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

/** Opens the quotation's page, where the traveller chooses an option and pays. */
export function QuotationCard({
  quotation,
}: {
  quotation: QuotationSummary;
}): ReactNode {
  const { openWebPage } = useExternalLinks();
  const { startDate, endDate, travellers, optionCount, validUntil } = quotation;
  const price = formatRupees(quotation.lowestTotalPaise);
  return (
    <MediaCard
      picture={quotation.cover}
      title={quotation.title}
      subtitle={joinDetails(
        formatDateRange(startDate, endDate, { withYear: true }),
        t('common.travellerCount', { count: travellers }),
      )}
      onPress={() => openWebPage(quotation.url)}
    >
      <Text variant="bodyStrong">
        {t('quotations.options', { count: optionCount, price })}
      </Text>
      <Row>
        <Badge
          tone="warning"
          label={t('quotations.validUntil', {
            date: formatDate(validUntil, 'd MMM'),
          })}
        />
      </Row>
    </MediaCard>
  );
}
