import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { isTaxRegistered } from '../../shared/taxDocuments.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { describeRefundTiers } from './describeRefundTiers.ts';
import {
  deleteTaxRegistration,
  getOperatorForUpdate,
  insertTaxRegistration,
  updateOperator,
} from './queries.ts';
import type { Operator } from './schemas.ts';
import type { OperatorChanges } from './staffSchemas.ts';

export function changeOperator(
  { pool, clock }: Context,
  session: Session,
  { expected, ...changes }: OperatorChanges,
): Promise<Operator> {
  return runInTransaction(pool, async (transaction) => {
    const before = await getOperatorForUpdate(transaction);
    const after = { ...before, ...changes };
    await updateOperator(transaction, after);
    assertNoEditConflict(before, after, expected, summarizeOperator);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'updateOperator',
      description: 'Business settings edited',
      recordType: 'operator',
      recordId: 'operator',
      before: toAuditValues(before),
      after: toAuditValues(after),
    });
    if (isTaxRegistered(after))
      await insertTaxRegistration(transaction, toIndiaDate(clock.now()));
    else await deleteTaxRegistration(transaction);
    await publishInvalidation(transaction, { everyone: true }, [
      'Operator',
      'Packages',
    ]);
    return after;
  });
}

function toAuditValues(operator: Operator): object {
  const refundPolicy = describeRefundTiers(operator.refundPolicy).map(
    ({ period, fee }) => `${period}: ${fee}`,
  );
  return { ...operator, refundPolicy };
}

function summarizeOperator(stored: Operator): FieldSummaries<OperatorChanges> {
  const tierTexts = stored.refundPolicy.map(
    ({ minDaysBefore, feePct }) => `${feePct}% at ${minDaysBefore}+ days`,
  );
  return {
    name: ['Business name', stored.name],
    helplinePhone: ['Helpline', formatPhone(stored.helplinePhone ?? '')],
    whatsappPhone: ['WhatsApp number', formatPhone(stored.whatsappPhone ?? '')],
    email: ['Email', stored.email],
    address: ['Office address', stored.address],
    gstin: ['GSTIN', stored.gstin],
    gstRatePercent: ['GST rate', `${stored.gstRatePercent}%`],
    tourismRegistrationNumber: [
      'Tourism registration number',
      stored.tourismRegistrationNumber,
    ],
    aboutText: ['About your business', stored.aboutText],
    refundPolicy: ['Cancellation fees', tierTexts.join(', ')],
  };
}
