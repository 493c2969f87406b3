import { useCreate } from './useCreate';
import { useEdit, type Edit } from './useEdit';

interface SaveRecordOptions<Input, Result> {
  /** Undefined for a new record. */
  record: { id: string } | undefined;
  initialInput: Input;
  sendCreate: (input: Input, idempotencyKey: string) => Promise<Result>;
  sendEdit: (edit: Edit<Input>, id: string) => Promise<Result>;
}

/** For a form that both creates and edits: `useCreate` without a `record`, else `useEdit`. */
export function useSaveRecord<
  Input extends object,
  Result extends { id: string },
>({
  record,
  initialInput,
  sendCreate,
  sendEdit,
}: SaveRecordOptions<Input, Result>): (input: Input) => Promise<Result> {
  const createRecord = useCreate(sendCreate, ({ id }, changes) =>
    sendEdit(changes, id),
  );
  const saveEdit = useEdit(record ?? {}, initialInput, sendEdit);
  return (input) => (record ? saveEdit(input, record.id) : createRecord(input));
}
