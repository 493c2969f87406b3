import { useState, type ReactNode } from 'react';
import { MAX_ADJUSTMENT_COUNT } from '../../../../server/src/shared/bookingRules';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ManagerNotice } from '../../../components/operations/ManagerNotice';
import { useIsManager } from '../../../hooks/session/useSession';
import { AdjustmentSheet } from './AdjustmentSheet';
import type { ChangeDraft } from './changeDraft';
import { DaysSheet } from './DaysSheet';
import {
  describeDays,
  describeStay,
  describeTravellers,
} from './describeDraft';
import { StaySheet } from './StaySheet';
import { TravellersSheet } from './TravellersSheet';

type SheetName = 'travellers' | 'stay' | 'days' | 'charge' | 'credit';

interface DraftEditorProps {
  draft: ChangeDraft;
  initialSheet: SheetName | undefined;
  onChange: (draft: ChangeDraft) => void;
}

/** A row or button for each kind of edit, and the sheet that it opens. */
export function DraftEditor({
  draft,
  initialSheet,
  onChange,
}: DraftEditorProps): ReactNode {
  const isManager = useIsManager();
  const [openSheet, setOpenSheet] = useState(initialSheet);
  const sheetProps = {
    draft,
    onChange,
    onClose: () => setOpenSheet(undefined),
  };
  const hasStayChoices =
    draft.base.tiers.length > 1 || draft.base.addOns.length > 0;
  const adjustmentProps = {
    variant: 'tonal',
    compact: true,
    grow: true,
    disabled: draft.adjustments.length >= MAX_ADJUSTMENT_COUNT,
  } as const;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="people-outline"
          title="Travellers"
          subtitle={describeTravellers(draft)}
          onPress={() => setOpenSheet('travellers')}
        />
        {hasStayChoices && (
          <ListRow
            icon="bed-outline"
            title="Stay and extras"
            subtitle={describeStay(draft)}
            onPress={() => setOpenSheet('stay')}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title="Days"
          subtitle={describeDays(draft)}
          onPress={() => setOpenSheet('days')}
        />
      </RowGroup>
      <Row align="stretch">
        <Button
          {...adjustmentProps}
          label="Charge"
          icon="add"
          onPress={() => setOpenSheet('charge')}
        />
        {isManager && (
          <Button
            {...adjustmentProps}
            label="Credit"
            icon="remove"
            onPress={() => setOpenSheet('credit')}
          />
        )}
      </Row>
      {!isManager && <ManagerNotice task="give a credit or waive a fee" />}
      {openSheet === 'travellers' && <TravellersSheet {...sheetProps} />}
      {openSheet === 'stay' && <StaySheet {...sheetProps} />}
      {openSheet === 'days' && <DaysSheet {...sheetProps} />}
      {(openSheet === 'charge' || openSheet === 'credit') && (
        <AdjustmentSheet {...sheetProps} kind={openSheet} />
      )}
    </>
  );
}
