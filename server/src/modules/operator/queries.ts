import {
  queryOneRow,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { Operator } from './schemas.ts';

const selectOperator = sql`
  SELECT name, helpline_phone, whatsapp_phone, email, address, gstin, gst_rate_percent,
    tourism_registration_number, about_text, refund_policy
  FROM operator_settings`;

export function getOperator(database: Database): Promise<Operator> {
  return queryOneRow(database, selectOperator);
}

export function getOperatorForUpdate(
  transaction: Transaction,
): Promise<Operator> {
  return queryOneRow(transaction, sql`${selectOperator} FOR NO KEY UPDATE`);
}

export function updateOperator(
  database: Database,
  operator: Operator,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      UPDATE operator_settings
      SET name = ${operator.name},
        helpline_phone = ${operator.helplinePhone},
        whatsapp_phone = ${operator.whatsappPhone},
        email = ${operator.email},
        address = ${operator.address},
        gstin = ${operator.gstin},
        gst_rate_percent = ${operator.gstRatePercent},
        tourism_registration_number = ${operator.tourismRegistrationNumber},
        about_text = ${operator.aboutText},
        refund_policy = ${JSON.stringify(operator.refundPolicy)}`,
  );
}

/** Marks the point from which tax documents are issued. An existing mark stays. */
export async function insertTaxRegistration(
  transaction: Transaction,
  startedOn: CalendarDate,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      INSERT INTO tax_registration (started_on, last_ledger_entry_id, last_status_change_id)
      VALUES (
        ${startedOn},
        (SELECT coalesce(max(id), 0) FROM ledger_entries),
        (SELECT coalesce(max(id), 0) FROM booking_status_changes)
      )
      ON CONFLICT DO NOTHING`,
  );
}

export async function deleteTaxRegistration(
  transaction: Transaction,
): Promise<void> {
  await writeRows(transaction, sql`DELETE FROM tax_registration`);
}
