import { MAX_NAME_LENGTH, normalizePersonName } from './personNames.ts';

const PLACEHOLDER_PATTERN = /^Traveller \d+$/;
// `[10/01, 7:14 pm] Imran Wani: `, which WhatsApp adds when several messages are copied.
const MESSAGE_HEADER_PATTERN = /^\s*\[[^\]]*\d:\d\d[^\]]*\][^:]*:/;
// `1.`, `(2)`, `3 -`, `4️⃣`, `५.`, a bullet or a dash.
const LIST_MARKER_PATTERN = /^(?:[\s\p{N}.,:()#•·▪●◦–—-]|\uFE0F|\u20E3)+/u;
const TEXT_STYLE_PATTERN = /[*_~]/g;

export function isPlaceholderName(name: string): boolean {
  return PLACEHOLDER_PATTERN.test(name);
}

export function isNewlyNamed(storedName: string, name: string): boolean {
  return isPlaceholderName(storedName) && !isPlaceholderName(name);
}

/** Returns `travellerCount` names. A missing or blank one becomes `Traveller N`. */
export function fillTravellerNames(
  names: string[],
  travellerCount: number,
): string[] {
  return Array.from({ length: travellerCount }, (_, index) => {
    const name = names[index] ?? '';
    return normalizePersonName(name) === '' ? `Traveller ${index + 1}` : name;
  });
}

function parseLine(line: string): string {
  const text = normalizePersonName(line.replace(TEXT_STYLE_PATTERN, ''))
    .replace(MESSAGE_HEADER_PATTERN, '')
    .replace(LIST_MARKER_PATTERN, '')
    .replace(/[\s,;]+$/, '');
  return /\p{L}/u.test(text) && !text.endsWith(':')
    ? text.slice(0, MAX_NAME_LENGTH)
    : '';
}

/** Reads one name a line. List numbers, bullets, blank lines and headings that end in `:` are dropped. */
export function parseNameList(text: string): string[] {
  return text
    .split(/\r\n|[\n\r\u2028]/)
    .map(parseLine)
    .filter(Boolean);
}

export interface MergedNames {
  names: string[];
  addedCount: number;
  /** Pasted names for which no blank or placeholder was left. */
  surplusNames: string[];
}

/**
 * Writes `pastedNames` over the blanks and placeholders of `names`, in order. Each name in
 * `names` cancels one pasted copy of itself, so a list that repeats the lead adds no duplicate.
 */
export function mergePastedNames(
  names: string[],
  pastedNames: string[],
): MergedNames {
  const newNames = [...pastedNames];
  for (const name of names) {
    const key = normalizePersonName(name).toLowerCase();
    const index = newNames.findIndex((pasted) => pasted.toLowerCase() === key);
    if (index >= 0) newNames.splice(index, 1);
  }
  const newCount = newNames.length;
  const mergedNames = names.map((name) => {
    const isMissing =
      normalizePersonName(name) === '' || isPlaceholderName(name);
    return isMissing ? (newNames.shift() ?? name) : name;
  });
  return {
    names: mergedNames,
    addedCount: newCount - newNames.length,
    surplusNames: newNames,
  };
}
