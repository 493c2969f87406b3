import { hash } from 'node:crypto';
import type { Context } from '../../context.ts';
import {
  recordProviderFailure,
  clearProviderFailure,
} from '../../integrations/providerFailures.ts';
import type { PushReceipt } from '../../integrations/push/pushSender.ts';
import { deletePushToken } from './queries.ts';

/** Deletes an unregistered token, and tracks the failures of any other. */
export async function recordPushResult(
  context: Context,
  token: string,
  result: PushReceipt,
): Promise<void> {
  const call = { service: 'pushes', callKey: hash('sha256', token) } as const;
  if (result.status === 'failed') {
    context.logger.warn({ reason: result.reason }, 'Push delivery failed');
    return recordProviderFailure(context, call, result.reason);
  }
  if (result.status === 'unregistered')
    await deletePushToken(context.pool, token);
  await clearProviderFailure(context.pool, call);
}
