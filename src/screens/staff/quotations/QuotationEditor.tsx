import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useToday } from '../../../hooks/device/useServerTime';
import { useToast } from '../../../hooks/device/useToast';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { skipToken, useQuery } from '../../../hooks/queries/useQuery';
import {
  api,
  type Enquiry,
  type Quotation,
  type TravelPackage,
} from '../../../services/api/generatedApi';
import { getFirstName } from '../../../utils/text';
import { DaysStep } from './DaysStep';
import { InclusionsStep } from './InclusionsStep';
import { OptionStep } from './OptionStep';
import { OverviewStep } from './OverviewStep';
import { PreviewStep } from './PreviewStep';
import {
  buildEnquiryDraft,
  buildPreviewRequest,
  buildQuotationInput,
  buildRevisionDraft,
  changePackage,
  copyQuotation,
  type DraftChangeHandler,
  hasSameSelection,
  type QuotationDraft,
} from './quotationDraft';
import { SendFooter } from './SendFooter';
import { SourceStep } from './SourceStep';
import type { Step } from './steps';
import { TripStep } from './TripStep';
import { useSendQuotation } from './useSendQuotation';

const OVERVIEW: Step = { name: 'overview' };

interface QuotationEditorProps {
  enquiry: Enquiry;
  /** Set for a revision. */
  quotation?: Quotation;
  onBack: () => void;
}

export function QuotationEditor({
  enquiry,
  quotation,
  onBack,
}: QuotationEditorProps): ReactNode {
  const today = useToday();
  const { showSuccess } = useToast();
  const [initialDraft] = useState(() =>
    quotation
      ? buildRevisionDraft(quotation, today)
      : buildEnquiryDraft(enquiry, today),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [step, setStep] = useState<Step>(() => getFirstStep(initialDraft));
  const { packageId, startDate } = draft;

  const packageQuery = useQuery(
    api.endpoints.previewPackage,
    packageId ? { id: packageId } : skipToken,
  );
  const loadedPackage = packageQuery.data;
  const hasPackage = packageId && packageQuery.failure?.code !== 'not_found';
  const previewQuery = useQuery(
    api.endpoints.previewQuotation,
    loadedPackage && startDate
      ? buildPreviewRequest(draft, loadedPackage, startDate)
      : skipToken,
  );

  const showOverview = (): void => setStep(OVERVIEW);
  const { discardSheet, leaveScreen } = useLeaveGuard({
    hasUnsavedChanges: !isEqual(draft, initialDraft),
    onStepBack:
      hasPackage && step.name !== 'overview' ? showOverview : undefined,
  });
  const submission = useSendQuotation({
    enquiryId: enquiry.id,
    quotation,
    input:
      loadedPackage && startDate
        ? buildQuotationInput(draft, loadedPackage, startDate)
        : undefined,
    onSent: () => {
      showSuccess(quotation ? 'Quotation revised' : 'Quotation saved');
      leaveScreen();
    },
  });

  const title = `Quote for ${getFirstName(enquiry.name)}`;
  const onChange: DraftChangeHandler = (changes) =>
    setDraft((current) => ({ ...current, ...changes }));

  function startFrom(newDraft: QuotationDraft): void {
    setDraft(newDraft);
    setStep(getFirstStep(newDraft));
  }

  function renderStep(travelPackage: TravelPackage): ReactNode {
    const draftProps = { draft, travelPackage, onChange, onBack };
    const footer = (
      <SendFooter
        submission={submission}
        isReady={Boolean(previewQuery.data) && !previewQuery.failure}
      />
    );
    if (step.name === 'trip') {
      return (
        <TripStep
          {...draftProps}
          onChangePackage={() => setStep({ name: 'source', kind: 'package' })}
          onDone={showOverview}
        />
      );
    }
    if (step.name === 'days')
      return <DaysStep {...draftProps} onDone={showOverview} />;
    if (step.name === 'inclusions')
      return <InclusionsStep {...draftProps} onDone={showOverview} />;
    if (step.name === 'option') {
      return (
        <OptionStep
          {...draftProps}
          index={step.index}
          previewQuery={previewQuery}
          onDone={showOverview}
        />
      );
    }
    if (step.name === 'preview' && previewQuery.data) {
      return (
        <PreviewStep
          {...draftProps}
          customerName={enquiry.name}
          preview={previewQuery.data}
          footer={footer}
        />
      );
    }
    return (
      <OverviewStep
        {...draftProps}
        title={title}
        enquiry={enquiry}
        sentOptions={
          hasSameSelection(draft, initialDraft) ? quotation?.options : undefined
        }
        previewQuery={previewQuery}
        footer={footer}
        onOpenStep={setStep}
      />
    );
  }

  return (
    <>
      {!hasPackage || step.name === 'source' ? (
        <SourceStep
          title={title}
          initialKind={step.name === 'source' ? step.kind : 'package'}
          onSelectPackage={(id) => startFrom(changePackage(draft, id))}
          onSelectQuotation={(source) =>
            startFrom(copyQuotation(draft, source, today))
          }
          onBack={onBack}
        />
      ) : (
        <QueryScreen
          query={packageQuery}
          title={title}
          onBack={onBack}
          skeletonHeights={[150, 200, 130]}
        >
          {renderStep}
        </QueryScreen>
      )}
      {discardSheet}
    </>
  );
}

function getFirstStep({ startDate }: QuotationDraft): Step {
  return startDate ? OVERVIEW : { name: 'trip' };
}
