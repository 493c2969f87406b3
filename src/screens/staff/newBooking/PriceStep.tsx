import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_GROUP_TRAVELLERS } from '../../../../server/src/shared/bookingRules';
import { DestinationAdvisories } from '../../../components/advisories/DestinationAdvisories';
import type { TripDate } from '../../../components/booking/tripDate';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { AddOnPicker } from '../../../components/party/AddOnPicker';
import {
  changeTravellers,
  countAdults,
  type Party,
  type PartyPickerProps,
} from '../../../components/party/party';
import { PartyPicker } from '../../../components/party/PartyPicker';
import { RoomPicker } from '../../../components/party/RoomPicker';
import { TierPicker } from '../../../components/party/TierPicker';
import { useActiveDeal } from '../../../hooks/catalogue/useActiveDeal';
import type { RetainedQuery } from '../../../hooks/queries/useRetainedQuery';
import type { Quote, TravelPackage } from '../../../services/api/generatedApi';
import { sizes } from '../../../theme/metrics';
import { formatRupees } from '../../../utils/money';
import { AgreedFields } from './AgreedFields';
import { StaffQuoteCard } from './StaffQuoteCard';
import { useStaffQuote } from './useStaffQuote';

const MIN_GROUP_SIZE = 5;
const GROUP_INCREMENT = 10;

interface PriceStepProps {
  header: ReactNode;
  travelPackage: TravelPackage;
  party: Party;
  tripDate: TripDate | undefined;
  /** Of a listed departure. A private date has them only in its quote. */
  seatsLeft: number | undefined;
  datePicker: ReactNode;
  onPartyChange: (party: Party) => void;
  onContinue: () => void;
}

/** The step with every input of the price, which precedes the names. */
export function PriceStep(props: PriceStepProps): ReactNode {
  const { header, travelPackage, party, tripDate, onPartyChange } = props;
  const deal = useActiveDeal(travelPackage.deal);
  const quote = useStaffQuote(tripDate, party);
  const pickerProps = { terms: travelPackage, party, onChange: onPartyChange };
  return (
    <Screen header={header} footer={<PriceFooter {...props} quote={quote} />}>
      <ScrollBody>
        <Section title={travelPackage.title}>
          <PartyPicker {...pickerProps} maxTravellers={MAX_GROUP_TRAVELLERS}>
            {party.travellers >= MIN_GROUP_SIZE && (
              <AddGroupRow {...pickerProps} />
            )}
          </PartyPicker>
          <TierPicker
            tiers={travelPackage.tiers}
            tierId={party.tierId}
            discountPercent={deal?.discountPct}
            onChange={(tierId) => onPartyChange({ ...party, tierId })}
          />
        </Section>
        {props.datePicker}
        <DestinationAdvisories destinationIds={travelPackage.destinationIds} />
        <RoomPicker {...pickerProps} />
        <AddOnPicker {...pickerProps} />
        {tripDate && (
          <Section title="Price">
            <QueryView inline query={quote} skeletonHeights={[140]}>
              {(data) => (
                <StaffQuoteCard
                  quote={data}
                  startDate={tripDate.startDate}
                  isStale={quote.isStale}
                />
              )}
            </QueryView>
            <AgreedFields />
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

/** The stepper alone would take 58 taps for the largest group. */
function AddGroupRow({ terms, party, onChange }: PartyPickerProps): ReactNode {
  const isAllowed = party.travellers + GROUP_INCREMENT <= MAX_GROUP_TRAVELLERS;
  const adultCount = countAdults(party) + GROUP_INCREMENT;
  return (
    <Touchable
      isRepeatable
      disabled={!isAllowed}
      onPress={() =>
        onChange(
          changeTravellers(terms, party, adultCount, party.children ?? []),
        )
      }
      style={styles.groupRow}
    >
      <Text
        variant="bodyStrong"
        color={isAllowed ? 'primary' : 'textSecondary'}
        align="center"
      >{`Add ${GROUP_INCREMENT} more`}</Text>
    </Touchable>
  );
}

function describeQuote({
  data,
  failure,
  isStale,
  isFetching,
}: RetainedQuery<Quote>): string {
  if (failure && !isFetching) return failure.message;
  if (!data || isStale) return 'Checking the price…';
  const total = formatRupees(data.totalPaise);
  if (data.advancePaise === data.totalPaise) return `${total}, all due now`;
  return `${total} in all, ${formatRupees(data.advancePaise)} now`;
}

function PriceFooter({
  party,
  tripDate,
  quote,
  onContinue,
  ...props
}: PriceStepProps & { quote: RetainedQuery<Quote> }): ReactNode {
  const currentQuote = quote.isStale ? undefined : quote.data;
  const seatsLeft = props.seatsLeft ?? currentQuote?.seatsLeft;
  if (seatsLeft !== undefined && seatsLeft < party.travellers) {
    return (
      <Notice
        tone="error"
        icon="people-outline"
        message={
          tripDate?.departureId
            ? `Only ${seatsLeft} seats left`
            : 'This date is fully booked. Choose another.'
        }
      />
    );
  }
  return (
    <>
      <Text
        aria-live="polite"
        variant={currentQuote ? 'subheading' : 'body'}
        color={currentQuote ? 'textPrimary' : 'textSecondary'}
        align="center"
      >
        {tripDate ? describeQuote(quote) : 'Choose a date to see the price.'}
      </Text>
      <Button label="Continue" disabled={!currentQuote} onPress={onContinue} />
    </>
  );
}

const styles = StyleSheet.create({
  groupRow: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
