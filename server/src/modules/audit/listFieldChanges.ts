import { isEqual, isPlainObject } from 'es-toolkit';
import { getFieldLabel, HIDDEN_FIELD_NAMES } from './fieldLabels.ts';
import {
  formatFieldValues,
  isReferenceField,
  type Scalar,
} from './formatFieldValue.ts';
import type { Values } from './recordAuditEvent.ts';
import type { FieldChange } from './schemas.ts';

/** A field with a scalar value or a list of them, at any depth. */
interface Leaf {
  /** Pairs a leaf before the change with the same leaf after it. */
  path: string;
  labels: string[];
  name: string;
  values: Scalar[];
}

type Location = Pick<Leaf, 'path' | 'labels'>;

const ROOT: Location = { path: '', labels: [] };

function getItemLabel(item: Values, index: number): string {
  if (typeof item.day === 'number') return `Day ${item.day}`;
  return typeof item.name === 'string' ? item.name : `Row ${index + 1}`;
}

function buildChildLocation(
  parent: Location,
  key: string,
  label: string,
): Location {
  return { path: `${parent.path}/${key}`, labels: [...parent.labels, label] };
}

function listLeaves(record: Values, parent = ROOT): Leaf[] {
  return Object.entries(record).flatMap(([name, value]) => {
    if (HIDDEN_FIELD_NAMES.has(name)) return [];
    const location = buildChildLocation(parent, name, getFieldLabel(name));
    if (isPlainObject(value)) return listLeaves(value, location);

    const items = [value].flat().filter((item) => item !== null && item !== '');
    if (!items.every(isPlainObject))
      return { ...location, name, values: items as Scalar[] };
    return items.flatMap((item: Values, index) => {
      const key = typeof item.id === 'string' ? item.id : String(index);
      return listLeaves(
        item,
        buildChildLocation(location, key, getItemLabel(item, index)),
      );
    });
  });
}

export function listReferencedIds(record: Values | null): string[] {
  return listLeaves(record ?? {})
    .filter(({ name }) => isReferenceField(name))
    .flatMap(({ values }) => values.map(String));
}

/** Lists each leaf that differs, with its label and values as staff read them. */
export function listFieldChanges(
  before: Values | null,
  after: Values | null,
  recordNames: Map<string, string>,
): FieldChange[] {
  const indexLeaves = (record: Values | null): Map<string, Leaf> =>
    new Map(listLeaves(record ?? {}).map((leaf) => [leaf.path, leaf]));
  const formatLeaf = (leaf: Leaf | undefined): string | null =>
    leaf ? formatFieldValues(leaf.name, leaf.values, recordNames) : null;

  const leavesBefore = indexLeaves(before);
  const leavesAfter = indexLeaves(after);
  return [...new Map([...leavesBefore, ...leavesAfter]).values()]
    .filter(
      ({ path }) =>
        !isEqual(leavesBefore.get(path)?.values, leavesAfter.get(path)?.values),
    )
    .map(({ path, labels }) => {
      const textBefore = formatLeaf(leavesBefore.get(path));
      const textAfter = formatLeaf(leavesAfter.get(path));
      return {
        label: labels.join(' · '),
        before: textBefore,
        // Replacing an image leaves the image count unchanged, so `textAfter` can equal
        // `textBefore`.
        after: textAfter === textBefore ? `${textAfter}, changed` : textAfter,
      };
    });
}
