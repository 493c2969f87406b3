import {
  queryOneRow,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Operator } from './schemas.ts';

const selectOperator = sql`
  SELECT name, helpline_phone, whatsapp_phone, email, address, gstin,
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
        tourism_registration_number = ${operator.tourismRegistrationNumber},
        about_text = ${operator.aboutText},
        refund_policy = ${JSON.stringify(operator.refundPolicy)}`,
  );
}
