import { trimText } from '../../utils/text';

const MIN_REVIEW_LENGTH = 10;
const MAX_TEXT_LENGTH = 1000;

/** Counts code points after trimming, as the server does. */
function countCharacters(text: string): number {
  return [...trimText(text)].length;
}

function validateMaxLength(text: string): true | string {
  return (
    countCharacters(text) <= MAX_TEXT_LENGTH ||
    `Use at most ${MAX_TEXT_LENGTH} characters.`
  );
}

export function formatCharacterCount(text: string): string {
  return `${countCharacters(text)} of ${MAX_TEXT_LENGTH} characters`;
}

export function validateReviewText(text: string): true | string {
  if (countCharacters(text) < MIN_REVIEW_LENGTH)
    return `Write at least ${MIN_REVIEW_LENGTH} characters.`;
  return validateMaxLength(text);
}

export function validateReplyText(text: string): true | string {
  return countCharacters(text) === 0
    ? 'Write a reply.'
    : validateMaxLength(text);
}
