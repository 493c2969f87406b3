import { useState, type ReactNode } from 'react';
import { useToast } from '../../hooks/device/useToast';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useQuery } from '../../hooks/queries/useQuery';
import { useRetainedQuery } from '../../hooks/queries/useRetainedQuery';
import { t } from '../../i18n/i18n';
import {
  api,
  useRescheduleBookingMutation,
  type RescheduleCandidate,
  type RescheduleOptions,
  type RescheduleRequest,
} from '../../services/api/generatedApi';
import { formatDate, getMonth } from '../../utils/dates';
import { DepartureOption } from '../catalogue/DepartureOption';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { OptionRow } from '../controls/OptionRow';
import { FailureNotice, Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { RowGroup } from '../layout/Card';
import { Column } from '../layout/Flex';
import { Sheet } from '../layout/Sheet';
import { DateKindChips } from '../party/DateKindChips';
import { MonthCalendar } from '../party/MonthCalendar';

interface RescheduleSheetProps {
  bookingId: string;
  onClose: () => void;
}

interface Target extends Pick<
  RescheduleCandidate,
  'startDate' | 'balanceDueDate' | 'isUndo'
> {
  /** Undefined for a private date. */
  departure?: RescheduleCandidate;
}

/** Undefined when `choice` is not, or no longer, among `options`. */
function findTarget(
  options: RescheduleOptions | undefined,
  choice: RescheduleRequest,
): Target | undefined {
  const departure = options?.departures.find(
    ({ id }) => id === choice.departureId,
  );
  if (departure) return { ...departure, departure };
  const day = options?.calendar?.days.find(
    ({ date, status }) => date === choice.startDate && status === 'open',
  );
  return day && { ...day, startDate: day.date };
}

/** Moves a booking to another departure or private date of its package, at the same price. */
export function RescheduleSheet({
  bookingId,
  onClose,
}: RescheduleSheetProps): ReactNode {
  const [month, setMonth] = useState<string>();
  const options = useRetainedQuery(
    useQuery(api.endpoints.getRescheduleOptions, { id: bookingId, month }),
  );
  const [rescheduleBooking] = useRescheduleBookingMutation();
  const { showSuccess } = useToast();
  const [choice, setChoice] = useState<RescheduleRequest>({});
  const [prefersPrivate, setPrefersPrivate] = useState<boolean>();
  const target = findTarget(options.data, choice);

  const { submit, isSubmitting, failure } = useSubmit(
    async ({ startDate }: Target) => {
      await rescheduleBooking({
        id: bookingId,
        rescheduleRequest: choice,
      }).unwrap();
      showSuccess(t('reschedule.moved', { date: formatDate(startDate) }));
      onClose();
    },
  );

  function selectChoice(newChoice: RescheduleRequest): void {
    setChoice(newChoice);
    // The date of an undo can be in a month that is not loaded.
    if (
      newChoice.startDate &&
      getMonth(newChoice.startDate) !== options.data?.calendar?.month
    )
      setMonth(getMonth(newChoice.startDate));
  }

  function renderDates({ departures, calendar }: RescheduleOptions): ReactNode {
    if (!calendar)
      return <DepartureList departures={departures} onChoose={selectChoice} />;
    const isPrivate =
      departures.length === 0 || (prefersPrivate ?? calendar.isAnyDate);
    return (
      <>
        {departures.length > 0 && (
          <DateKindChips isPrivate={isPrivate} onChange={setPrefersPrivate} />
        )}
        {isPrivate ? (
          <MonthCalendar
            calendar={
              options.isStale && month ? { ...calendar, month } : calendar
            }
            isLoading={options.isStale}
            selectedDate={undefined}
            dayCount={1}
            onSelect={(startDate) => selectChoice({ startDate })}
            onMonthChange={setMonth}
          />
        ) : (
          <DepartureList departures={departures} onChoose={selectChoice} />
        )}
      </>
    );
  }

  function renderOptions(data: RescheduleOptions): ReactNode {
    if (data.departures.length === 0 && !data.calendar) {
      return (
        <Notice
          icon="calendar-outline"
          title={t('reschedule.noDatesTitle')}
          message={t('reschedule.noDatesMessage')}
        />
      );
    }
    return (
      <>
        {!target && <UndoButton options={data} onChoose={selectChoice} />}
        <Text color="textSecondary">
          {describeTerms(data.minimumFeePct, target)}
        </Text>
        {/* A whole season of dates would push the buttons off the screen. */}
        {target ? (
          <TargetRow target={target} onPress={() => setChoice({})} />
        ) : (
          renderDates(data)
        )}
      </>
    );
  }

  return (
    <Sheet title={t('reschedule.title')} onClose={onClose}>
      <FailureNotice failure={failure} />
      <QueryView inline query={options} skeletonHeights={[170]}>
        {renderOptions}
      </QueryView>
      {target && (
        <Column gap={8}>
          <Button
            label={t('reschedule.moveTo', {
              date: formatDate(target.startDate),
            })}
            needsNetwork
            loading={isSubmitting}
            onPress={() => submit(target)}
          />
          <Button
            label={t('reschedule.seeOtherDates')}
            variant="tonal"
            onPress={() => setChoice({})}
          />
        </Column>
      )}
    </Sheet>
  );
}

interface ChoiceProps {
  onChoose: (choice: RescheduleRequest) => void;
}

function UndoButton({
  options,
  onChoose,
}: ChoiceProps & { options: RescheduleOptions }): ReactNode {
  const departure = options.departures.find(({ isUndo }) => isUndo);
  const startDate = departure?.startDate ?? options.calendar?.undoDate;
  if (!startDate) return null;
  return (
    <Button
      label={t('reschedule.undo', { date: formatDate(startDate) })}
      variant="tonal"
      icon="arrow-undo-outline"
      onPress={() =>
        onChoose(departure ? { departureId: departure.id } : { startDate })
      }
    />
  );
}

function DepartureList({
  departures,
  onChoose,
}: ChoiceProps & { departures: RescheduleCandidate[] }): ReactNode {
  return (
    <RowGroup>
      {departures.map((departure) => (
        <DepartureOption
          key={departure.id}
          departure={departure}
          selected={false}
          onPress={() => onChoose({ departureId: departure.id })}
        />
      ))}
    </RowGroup>
  );
}

function TargetRow({
  target: { departure, startDate },
  onPress,
}: {
  target: Target;
  onPress: () => void;
}): ReactNode {
  return (
    <RowGroup>
      {departure ? (
        <DepartureOption selected departure={departure} onPress={onPress} />
      ) : (
        <OptionRow
          selected
          title={formatDate(startDate, 'EEE d MMM yyyy')}
          subtitle={t('reschedule.privateTrip')}
          onPress={onPress}
        />
      )}
    </RowGroup>
  );
}

function describeTerms(
  minimumFeePct: number,
  target: Target | undefined,
): string {
  if (target?.isUndo) return t('reschedule.undoTerms');
  return [
    t('reschedule.samePrice'),
    target &&
      t('reschedule.newDueDate', { date: formatDate(target.balanceDueDate) }),
    minimumFeePct > 0 && t('reschedule.minimumFee', { percent: minimumFeePct }),
  ]
    .filter(Boolean)
    .join(' ');
}
