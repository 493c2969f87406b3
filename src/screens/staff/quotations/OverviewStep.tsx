import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_QUOTATION_NOTE_LENGTH } from '../../../../server/src/shared/enquiryRules';
import { CoverImage } from '../../../components/content/CoverImage';
import { ListRow } from '../../../components/controls/ListRow';
import { TextButton } from '../../../components/controls/TextButton';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { TextField } from '../../../components/forms/TextField';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { describePartySize } from '../../../components/operations/bookingLabels';
import type { Query } from '../../../hooks/queries/useQuery';
import type {
  Enquiry,
  QuotationOption,
  QuotationPreview,
  TravelPackage,
} from '../../../services/api/generatedApi';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { isResultUnknown } from '../../../services/api/requestFailure';
import { radii } from '../../../theme/metrics';
import { addCalendarDays, formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, getFirstName, joinDetails } from '../../../utils/text';
import { OptionsSection } from './OptionsSection';
import {
  type DraftProps,
  getDayCount,
  listEditedDays,
  type QuotationDraft,
} from './quotationDraft';
import type { Step } from './steps';
import { TermsSection } from './TermsSection';

function describeDays(
  draft: QuotationDraft,
  travelPackage: TravelPackage,
): string {
  const [firstDay, ...otherDays] = listEditedDays(draft, travelPackage);
  return joinDetails(
    formatCount(getDayCount(draft, travelPackage), 'day'),
    firstDay &&
      (otherDays.length === 0
        ? `day ${firstDay.day} changed`
        : `${otherDays.length + 1} changed`),
  );
}

function formatTotals(options: QuotationOption[]): string {
  return options.map(({ totalPaise }) => formatRupees(totalPaise)).join(', ');
}

interface OverviewStepProps extends DraftProps {
  title: string;
  enquiry: Enquiry;
  /** The customer's current options, while a revision has the same date, party and options. */
  sentOptions: QuotationOption[] | undefined;
  previewQuery: Query<QuotationPreview>;
  footer: ReactNode;
  onOpenStep: (step: Step) => void;
  onBack: () => void;
}

export function OverviewStep({
  title,
  enquiry,
  sentOptions,
  previewQuery,
  footer,
  onOpenStep,
  onBack,
  ...draftProps
}: OverviewStepProps): ReactNode {
  const { draft, travelPackage, onChange } = draftProps;
  const { data: preview, failure, isFetching, refetch } = previewQuery;
  const { party } = draft;
  // A quoted departure can have moved since the draft's date was chosen.
  const startDate = preview?.startDate ?? draft.startDate;
  const dayCount = getDayCount(draft, travelPackage);
  const hasNewRates =
    sentOptions &&
    preview &&
    formatTotals(sentOptions) !== formatTotals(preview.options);

  return (
    <Screen
      header={
        <Header
          title={title}
          onBack={onBack}
          actions={
            <TextButton
              label="Preview"
              color="onHeader"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              disabled={!preview}
              onPress={() => onOpenStep({ name: 'preview' })}
            />
          }
        />
      }
      footer={footer}
    >
      <ScrollBody>
        {enquiry.message !== '' && (
          <Notice icon="chatbubble-outline" message={`“${enquiry.message}”`} />
        )}
        {hasNewRates && (
          <Notice
            tone="warning"
            title="The rates have changed"
            message={`You quoted ${formatTotals(sentOptions)}. A revision uses today's rates, so add a discount to keep those prices.`}
          />
        )}
        <RowGroup>
          <ListRow
            leading={
              <CoverImage
                source={travelPackage.cover?.thumbUrl}
                style={styles.cover}
              />
            }
            title={travelPackage.title}
            subtitle={joinDetails(
              startDate
                ? formatDateRange(
                    startDate,
                    addCalendarDays(startDate, dayCount - 1),
                  )
                : 'Choose a date',
              describePartySize(party),
              preview &&
                dayCount > 1 &&
                formatCount(preview.roomCount, 'room').replace(' ', '\u00a0'),
            )}
            subtitleColor={startDate ? undefined : 'warning'}
            onPress={() => onOpenStep({ name: 'trip' })}
          />
          <ListRow
            icon="map-outline"
            title="Day by day"
            subtitle={describeDays(draft, travelPackage)}
            onPress={() => onOpenStep({ name: 'days' })}
          />
          <ListRow
            icon="checkmark-circle-outline"
            title="What's included"
            subtitle={
              draft.inclusionLists
                ? 'Changed for this quote'
                : 'As in the package'
            }
            onPress={() => onOpenStep({ name: 'inclusions' })}
          />
        </RowGroup>
        <FailureNotice
          failure={failure}
          onRetry={
            failure && isResultUnknown(failure)
              ? () => void refetch()
              : undefined
          }
        />
        <OptionsSection
          {...draftProps}
          preview={preview}
          isPricing={isFetching}
          onOpenOption={(index) => onOpenStep({ name: 'option', index })}
        />
        {startDate && (
          <TermsSection
            draft={draft}
            startDate={startDate}
            preview={preview}
            onChange={onChange}
          />
        )}
        <TextField
          multiline
          label={`A note for ${getFirstName(enquiry.name)} (optional)`}
          hint="Shown at the top of their page."
          maxLength={MAX_QUOTATION_NOTE_LENGTH}
          value={draft.note}
          onChangeText={(note) => onChange({ note })}
        />
        <RowGroup>
          <ListRow
            icon="copy-outline"
            title="Copy an earlier quote"
            subtitle="Its package, days and options"
            onPress={() => onOpenStep({ name: 'source', kind: 'quotation' })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: 48, height: 48, borderRadius: radii.field },
});
