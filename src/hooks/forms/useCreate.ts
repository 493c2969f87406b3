import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  getFailure,
  buildUnknownResultFailure,
} from '../../services/api/requestFailure';
import { listChangedNames } from './useEdit';

/**
 * Returns a function that creates at most one record for the calling form, because
 * every attempt has the same `Idempotency-Key`. If an attempt with other input was
 * saved unanswered, `applyChanges` receives its record and the fields edited since.
 */
export function useCreate<Input extends object, Result>(
  sendCreate: (input: Input, idempotencyKey: string) => Promise<Result>,
  applyChanges: (created: Result, changes: Partial<Input>) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const [idempotencyKey] = useState(() => randomUUID());
  const [failedInputs] = useState<Input[]>([]);

  async function createRecord(input: Input): Promise<Result> {
    // For a used key, the server rejects every input except the stored one, whose response
    // it repeats.
    for (const candidate of [input, ...failedInputs]) {
      const created = await sendCreate(candidate, idempotencyKey).catch(
        (error: unknown) => {
          if (getFailure(error).code !== 'idempotency_key_reused') throw error;
        },
      );
      if (!created) continue;
      const names = listChangedNames(candidate, input);
      if (names.length === 0) return created;
      return applyChanges(created, pick(input, names) as Partial<Input>);
    }
    throw new Error(
      `createRecord: no attempted input matches idempotencyKey ${idempotencyKey}`,
    );
  }

  return async (input) => {
    try {
      return await createRecord(input);
    } catch (error) {
      failedInputs.push(input);
      const isUnreachable = getFailure(error).code === 'unreachable';
      throw isUnreachable ? buildUnknownResultFailure() : error;
    }
  };
}
