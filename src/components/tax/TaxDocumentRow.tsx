import type { ReactNode } from 'react';
import { formatTaxFileName } from '../../../server/src/shared/taxDocuments';
import { t } from '../../i18n/i18n';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Text } from '../content/Text';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useShareFile } from '../../hooks/device/useShareFile';
import { Badge } from '../content/Badge';
import { ListRow } from '../controls/ListRow';
import type { TaxDocument } from '../../services/api/generatedApi';

function AmountOrStatus({ document }: { document: TaxDocument }): ReactNode {
  if (document.cancelledOn)
    return <Badge tone="neutral" label={t('tax.cancelled')} />;
  if (document.isReplaced)
    return <Badge tone="neutral" label={t('tax.replaced')} />;
  return <Text variant="bodyStrong">{formatRupees(document.totalPaise)}</Text>;
}

const KIND_KEYS = {
  receipt_voucher: 'tax.receipt_voucher',
  refund_voucher: 'tax.refund_voucher',
  invoice: 'tax.invoice',
  credit_note: 'tax.credit_note',
  debit_note: 'tax.debit_note',
} as const;

/** Opens the share sheet on the document's PDF. */
export function TaxDocumentRow({
  document,
}: {
  document: TaxDocument;
}): ReactNode {
  const { id, kind, number, issuedOn } = document;
  const isOnline = useIsOnline();
  const { submit, isSubmitting } = useShareFile();
  return (
    <ListRow
      canStack
      title={t(KIND_KEYS[kind])}
      subtitle={
        isSubmitting
          ? t('tax.preparing')
          : joinDetails(number, formatDate(issuedOn, 'd\u00a0MMM\u00a0yyyy'))
      }
      trailing={<AmountOrStatus document={document} />}
      disabled={!isOnline}
      onPress={() =>
        submit({
          path: `/tax-documents/${id}`,
          fileName: formatTaxFileName(number),
          mimeType: 'application/pdf',
        })
      }
    />
  );
}
