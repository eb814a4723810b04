import { hyphenateLongWords } from '../../i18n/hyphenation';

const showHyphens = (text) => text.replaceAll('\u00ad', '-');

it('leaves text alone at the default size', () => {
  expect(hyphenateLongWords('Поддержать разработчика', 16, 240)).toBe('Поддержать разработчика');
});

it.each([
  ['Ваш инструмент', 'Ваш ин-стру-мент'],
  ['Piano descending', 'Piano de-scend-ing'],
])('splits only the word of "%s" that exceeds the line into syllables', (text, expected) => {
  expect(showHyphens(hyphenateLongWords(text, 57, 240))).toBe(expected);
});
