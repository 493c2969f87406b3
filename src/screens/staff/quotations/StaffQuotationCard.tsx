import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../../components/content/AmountRow';
import { Badge } from '../../../components/content/Badge';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { describePartySize } from '../../../components/operations/bookingLabels';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import {
  type Quotation,
  useWithdrawQuotationMutation,
} from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { MessageActions } from '../bookings/MessageActions';
import { AcceptQuotationSheet } from './AcceptQuotationSheet';
import {
  buildQuotationMessage,
  describeStatus,
  getOptionName,
} from './quotationText';

interface StaffQuotationCardProps {
  quotation: Quotation;
  onRevise: () => void;
  onOpenBooking: (bookingId: string) => void;
}

export function StaffQuotationCard({
  quotation,
  onRevise,
  onOpenBooking,
}: StaffQuotationCardProps): ReactNode {
  const { id, status, options, bookingId, bookedOptionIndex } = quotation;
  const { openWebPage } = useExternalLinks();
  const [withdraw] = useWithdrawQuotationMutation();
  const [openSheet, setOpenSheet] = useState<'send' | 'accept' | 'withdraw'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isOpen = status === 'open';

  return (
    <Card>
      <Row gap={12}>
        <CoverImage source={quotation.cover?.thumbUrl} style={styles.cover} />
        <Column grow gap={4} align="flex-start">
          <Text variant="subheading">{quotation.title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              formatDateRange(quotation.startDate, quotation.endDate),
              describePartySize(quotation),
              quotation.revision > 1 && 'revised',
            )}
          </Text>
          <Badge {...describeStatus(quotation)} />
        </Column>
      </Row>
      {options.map(({ tierName, totalPaise }, index) => (
        <AmountRow
          key={index}
          highlighted={index === bookedOptionIndex}
          label={getOptionName(tierName, index, options.length)}
          amountPaise={totalPaise}
        />
      ))}
      {bookingId ? (
        <Button
          compact
          variant="tonal"
          label="Open the booking"
          onPress={() => onOpenBooking(bookingId)}
        />
      ) : (
        <Row wrap>
          {isOpen && (
            <Button
              compact
              grow
              variant="tonal"
              label="Send again"
              onPress={() => setOpenSheet('send')}
            />
          )}
          <Button
            compact
            grow
            needsNetwork
            variant="tonal"
            label={isOpen ? 'Revise' : 'Revise and reopen'}
            onPress={onRevise}
          />
        </Row>
      )}
      {isOpen && (
        <Button
          compact
          needsNetwork
          label="Book it for them"
          onPress={() => setOpenSheet('accept')}
        />
      )}
      <Row wrap justify="space-between">
        <TextButton
          icon="open-outline"
          label="See their page"
          onPress={() => openWebPage(quotation.url)}
        />
        {isOpen && (
          <TextButton
            label="Withdraw"
            color="error"
            onPress={() => setOpenSheet('withdraw')}
          />
        )}
      </Row>
      {openSheet === 'send' && (
        <Sheet worksOffline title="Send the quote" onClose={closeSheet}>
          <MessageActions
            phone={quotation.customerPhone}
            message={buildQuotationMessage(quotation)}
          />
        </Sheet>
      )}
      {openSheet === 'accept' && (
        <AcceptQuotationSheet
          quotation={quotation}
          onHeld={onOpenBooking}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'withdraw' && (
        <ConfirmSheet
          destructive
          title="Withdraw this quote?"
          message="Its page stops showing the prices and taking payments. You can reopen it by revising it."
          confirmLabel="Yes, withdraw"
          onConfirm={() => withdraw({ id }).unwrap()}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 72, height: 72, borderRadius: radii.field },
});
