import { dropRightWhile, takeWhile } from 'es-toolkit';
import { normalizePersonName } from '../../shared/personNames.ts';
import { listObsceneWords } from './obsceneWords.ts';

const ANONYMOUS_NAME = 'Traveller';

// "Md" and "Mohd" abbreviate Mohammed, which precedes the name that its bearer uses.
const TITLES = new Set(
  `adv brig ca capt captain cdr col colonel doctor dr er gen haji km kum late lt maj
  major md miss mohd mr mrs ms mx pandit prof professor pt rev sh shree shri shrimati
  sir smt sri swami wg डॉ डा डॉक्टर पं पंडित प्रो श्री श्रीमती सुश्री ڈاکٹر جناب حاجی محترمہ`.split(
    /\s+/,
  ),
);

const SUFFIXES = new Set(
  'ca esq ias ii iii ips ji jr mba mbbs md phd retd sahab sahib sr जी صاحب'.split(
    ' ',
  ),
);

/** A remark in brackets, an email address, a handle or a link. */
const NON_NAME_PATTERN = /\(.*?\)|\S*(@|:\/\/|www\.)\S*/gi;
/** Digits never match, so no part of a phone number is published. */
const WORD_PATTERN = /\p{L}(?:[\p{L}\p{M}]|\u200C|\u200D|['’-](?=\p{L}))*/gu;

const graphemeSegmenter = new Intl.Segmenter();

function listNameWords(text: string): string[] {
  const words = text.replace(/\bph\.d/gi, 'PhD').match(WORD_PATTERN) ?? [];
  return dropRightWhile(words, (word) => SUFFIXES.has(word.toLowerCase()));
}

/** Keeps the title before a single name, which is usually a surname: `Mrs Koul`. */
function removeTitles(words: string[]): string[] {
  const titles = takeWhile(words.slice(0, -2), (word) =>
    TITLES.has(word.toLowerCase()),
  );
  return words.slice(titles.length);
}

/** Returns the given names first, also for a directory's `Koul, Asha`. */
function parseNameWords(fullName: string): string[] {
  const [beforeComma = [], afterComma = []] = normalizePersonName(fullName)
    .replace(NON_NAME_PATTERN, ' ')
    .split(',')
    .map(listNameWords);
  return beforeComma.length > 1 ? beforeComma : [...afterComma, ...beforeComma];
}

/** In Indian scripts, the first letter can span several code points. */
function getFirstLetter(word: string): string {
  const [firstLetter] = graphemeSegmenter.segment(word);
  return firstLetter?.segment ?? '';
}

function formatInitial(word: string): string {
  return `${getFirstLetter(word).toUpperCase()}.`;
}

/** `Dr. Asha Koul` becomes `Asha K.`, and `A.K.Raina` `A. R.`; a single name stays whole. */
function formatAuthorName(fullName: string): string {
  const words = removeTitles(parseNameWords(fullName));
  const [firstName, ...otherNames] = words;
  // `fullName` can hide a word behind symbols, and dropping them can reveal another.
  const isObscene =
    listObsceneWords(`${fullName}, ${words.join(' ')}`).length > 0;
  if (!firstName || isObscene) return ANONYMOUS_NAME;

  const lastName = otherNames.at(-1);
  if (!lastName) return firstName;
  const isInitial = firstName === getFirstLetter(firstName);
  return `${isInitial ? formatInitial(firstName) : firstName} ${formatInitial(lastName)}`;
}

/** The schemas of the public responses drop `authorFullName`. */
export function addAuthorName<Row extends { authorFullName: string }>(
  row: Row,
): Row & { authorName: string } {
  return { ...row, authorName: formatAuthorName(row.authorFullName) };
}
