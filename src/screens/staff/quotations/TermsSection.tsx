import { useState, type ReactNode } from 'react';
import {
  ADVANCE_PERCENT,
  BALANCE_DUE_DAYS,
} from '../../../../server/src/shared/bookingRules';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useToday } from '../../../hooks/device/useServerTime';
import type { QuotationPreview } from '../../../services/api/generatedApi';
import { type CalendarDate, formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import type { DraftChangeHandler, QuotationDraft } from './quotationDraft';
import { TermsSheet } from './TermsSheet';
import { describeValidity, ValiditySheet } from './ValiditySheet';

function describeTerms(
  { advancePaise, dueDays = BALANCE_DUE_DAYS }: QuotationDraft,
  preview: QuotationPreview | undefined,
): string {
  const isAllDue = preview?.options.every(
    (option) => option.advancePaise === option.totalPaise,
  );
  if (isAllDue) return 'The whole amount now';
  const advance =
    advancePaise === undefined
      ? `${ADVANCE_PERCENT}%`
      : formatRupees(advancePaise);
  return dueDays === 0
    ? `${advance} now, the rest on arrival`
    : `${advance} now, the rest ${formatCount(dueDays, 'day')} before`;
}

interface TermsSectionProps {
  draft: QuotationDraft;
  startDate: CalendarDate;
  preview: QuotationPreview | undefined;
  onChange: DraftChangeHandler;
}

export function TermsSection({
  draft,
  startDate,
  preview,
  onChange,
}: TermsSectionProps): ReactNode {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'terms' | 'validity'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const validUntil = draft.validUntil ?? preview?.validUntil;
  return (
    <Section title="Terms">
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          title={describeTerms(draft, preview)}
          onPress={() => setOpenSheet('terms')}
        />
        <ListRow
          icon="time-outline"
          title={validUntil ? describeValidity(validUntil, today) : 'Validity'}
          subtitle={validUntil && `Until ${formatDate(validUntil)}`}
          onPress={() => setOpenSheet('validity')}
        />
      </RowGroup>
      {openSheet === 'terms' && (
        <TermsSheet
          draft={draft}
          startDate={startDate}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'validity' && (
        <ValiditySheet
          validUntil={validUntil}
          startDate={startDate}
          onSelect={(date) => onChange({ validUntil: date })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
