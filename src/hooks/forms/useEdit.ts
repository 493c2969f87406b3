import { isEqual, pick, union } from 'es-toolkit';
import { useState } from 'react';
import { getFailure, isResultUnknown } from '../../services/api/requestFailure';

export type Edit<Input> = Partial<Input> & {
  expected?: Record<string, unknown>;
};

type FieldName<Input> = keyof Input & string;

export function listChangedNames<Input extends object>(
  before: Input,
  after: Input,
): FieldName<Input>[] {
  const names = Object.keys(after) as FieldName<Input>[];
  return names.filter((name) => !isEqual(before[name], after[name]));
}

/**
 * Returns a function that saves the fields of `input` that differ from `initialInput`.
 * Each carries its value in `record`, as first rendered, so that the server can reject
 * a conflict. Saving again after that rejection replaces the value that it reported.
 */
export function useEdit<
  Input extends object,
  Result,
  Args extends unknown[] = [],
>(
  record: object,
  initialInput: Input,
  sendEdit: (edit: Edit<Input>, ...args: Args) => Promise<Result>,
): (input: Input, ...args: Args) => Promise<Result> {
  const [baseline] = useState(() => ({
    input: initialInput,
    expectedValues: { ...record } as Record<string, unknown>,
    // A request without a response can have been applied, so its fields are sent again.
    unconfirmedNames: new Set<FieldName<Input>>(),
  }));

  return async (input, ...args) => {
    const { expectedValues, unconfirmedNames } = baseline;
    const names = union(listChangedNames(baseline.input, input), [
      ...unconfirmedNames,
    ]);
    const changes = pick(input, names) as Partial<Input>;
    try {
      return await sendEdit(
        { ...changes, expected: pick(expectedValues, names) },
        ...args,
      );
    } catch (error) {
      const failure = getFailure(error);
      if (isResultUnknown(failure))
        names.forEach((name) => unconfirmedNames.add(name));
      Object.assign(expectedValues, failure.currentValues);
      throw error;
    }
  };
}
