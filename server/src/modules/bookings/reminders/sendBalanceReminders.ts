import { addHours } from 'date-fns/addHours';
import type { Context } from '../../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../../database/transaction.ts';
import { isDueOnArrival } from '../../../shared/paymentTerms.ts';
import {
  formatCalendarDate,
  getStartOfIndiaDay,
  toIndiaDate,
} from '../../../utils/calendarDates.ts';
import { formatRupees } from '../../../utils/money.ts';
import { notifyStaff, notifyUser } from '../../notifications/sendPush.ts';
import { claimDueReminders, type DueReminder } from './reminderQueries.ts';

const REMINDER_HOUR = 9;

/** Reminds the traveller 3 days and 1 day before the due date, and staff on it. */
export async function sendBalanceReminders({
  pool,
  clock,
}: Context): Promise<void> {
  const now = clock.now();
  const today = toIndiaDate(now);
  if (now < addHours(getStartOfIndiaDay(today), REMINDER_HOUR)) return;

  await runInTransaction(pool, async (transaction) => {
    for (const reminder of await claimDueReminders(transaction, today)) {
      await sendReminder(transaction, reminder);
    }
  });
}

function sendReminder(
  transaction: Transaction,
  reminder: DueReminder,
): Promise<void> {
  const amount = formatRupees(reminder.duePaise);
  if (reminder.daysBefore === 0) {
    return notifyStaff(transaction, {
      title: 'Balance due today',
      body: `${amount} is unpaid on ${reminder.code}, ${reminder.packageTitle}.`,
      path: `staff/bookings/${reminder.id}`,
    });
  }
  if (isDueOnArrival(reminder)) {
    return notifyUser(transaction, reminder.userId, {
      title: (t) => t('bookings.arrivalReminderTitle'),
      body: (t, locale) =>
        t('bookings.arrivalReminderBody', {
          amount,
          packageTitle: reminder.packageTitle,
          date: formatCalendarDate(reminder.startDate, locale),
        }),
      path: `bookings/${reminder.id}`,
    });
  }
  return notifyUser(transaction, reminder.userId, {
    title: (t) => t('bookings.reminderTitle', { count: reminder.daysBefore }),
    body: (t) =>
      t('bookings.reminderBody', {
        amount,
        packageTitle: reminder.packageTitle,
      }),
    path: `bookings/${reminder.id}`,
  });
}
