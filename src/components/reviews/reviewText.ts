import {
  MAX_REVIEW_LENGTH,
  MIN_REVIEW_LENGTH,
} from '../../../server/src/shared/inputLimits';
import { t } from '../../i18n/i18n';
import { trimText } from '../../utils/text';

/** Counts code points after trimming, as the server does. */
function countCharacters(text: string): number {
  return [...trimText(text)].length;
}

function validateMaxLength(text: string): true | string {
  return (
    countCharacters(text) <= MAX_REVIEW_LENGTH ||
    t('reviews.tooLong', { maxLength: MAX_REVIEW_LENGTH })
  );
}

export function formatCharacterCount(text: string): string {
  return t('reviews.characterCount', {
    length: countCharacters(text),
    maxLength: MAX_REVIEW_LENGTH,
  });
}

export function validateReviewText(text: string): true | string {
  if (countCharacters(text) < MIN_REVIEW_LENGTH)
    return t('reviews.tooShort', { minLength: MIN_REVIEW_LENGTH });
  return validateMaxLength(text);
}

export function validateReplyText(text: string): true | string {
  return countCharacters(text) === 0
    ? t('reviews.replyMissing')
    : validateMaxLength(text);
}
