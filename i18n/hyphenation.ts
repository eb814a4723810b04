import { hyphenateSync as hyphenateEnglish } from 'hyphen/en-us';
import { hyphenateSync as hyphenateRussian } from 'hyphen/ru';

/** The average width of a letter in a wide word, in ems. */
const LETTER_WIDTH = 0.62;

/**
 * Inserts soft hyphens into the words of `text` that may be wider than `lineWidth` at `fontSize`,
 * both in points. Without them such a word breaks after an arbitrary letter.
 */
export function hyphenateLongWords(text: string, fontSize: number, lineWidth: number): string {
  const maxLetterCount = lineWidth / (fontSize * LETTER_WIDTH);
  if (text.length <= maxLetterCount) return text;
  return text.replace(/[a-zа-яё]+/gi, (word) => {
    if (word.length <= maxLetterCount) return word;
    return /[a-z]/i.test(word) ? hyphenateEnglish(word) : hyphenateRussian(word);
  });
}
