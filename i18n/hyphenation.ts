import { hyphenateSync as hyphenateEnglish } from 'hyphen/en-us';
import { hyphenateSync as hyphenateRussian } from 'hyphen/ru';

/** The narrowest column that holds text, in points, and the width of a wide letter, in ems. */
const MIN_COLUMN_WIDTH = 232;
const LETTER_WIDTH = 0.62;

/**
 * Inserts soft hyphens into the words of `text` that may be wider than a line at `fontSize` points.
 * Without them such a word breaks after an arbitrary letter.
 */
export function hyphenateLongWords(text: string, fontSize: number): string {
  const maxLetterCount = MIN_COLUMN_WIDTH / (fontSize * LETTER_WIDTH);
  if (text.length <= maxLetterCount) return text;
  return text.replace(/[a-zа-яё]+/gi, (word) => {
    if (word.length <= maxLetterCount) return word;
    return /[a-z]/i.test(word) ? hyphenateEnglish(word) : hyphenateRussian(word);
  });
}
