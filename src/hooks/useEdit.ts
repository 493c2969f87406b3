import { isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { getFailure } from '../services/api/requestFailure';

export type Edit<Input> = Partial<Input> & {
  expected: Record<string, unknown>;
};

/**
 * Returns a function that saves the fields of `input` that differ from `initialInput`.
 * Each carries its value in `record`, as first rendered, so that the server can reject
 * a conflict. Saving again after that rejection replaces the other user's value.
 */
export function useEdit<Input extends object>(
  record: object,
  initialInput: Input,
  sendEdit: (edit: Edit<Input>) => Promise<unknown>,
): (input: Input) => Promise<void> {
  const [baseline] = useState(() => ({
    input: initialInput,
    expectedValues: new Map<string, unknown>(Object.entries(record)),
    // A request without a response can have been applied, so its fields are sent again.
    sentNames: new Set<keyof Input & string>(),
  }));

  return async (input) => {
    const { expectedValues, sentNames } = baseline;
    for (const name of Object.keys(input) as (keyof Input & string)[]) {
      if (!isEqual(input[name], baseline.input[name])) sentNames.add(name);
    }
    const names = [...sentNames];
    const expected = Object.fromEntries(
      names.map((name) => [name, expectedValues.get(name)]),
    );
    try {
      await sendEdit({ ...(pick(input, names) as Partial<Input>), expected });
    } catch (error) {
      const { code, fieldErrors = {} } = getFailure(error);
      if (code === 'edit_conflict')
        Object.keys(fieldErrors).forEach((name) => expectedValues.delete(name));
      throw error;
    }
  };
}
