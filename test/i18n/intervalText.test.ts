import { createI18n } from '../../i18n/createI18n';
import { formatDirectedInterval } from '../../i18n/musicText';
import { ALL_DIRECTIONS } from '../support/expectedNotes';

const english = createI18n('en');
const russian = createI18n('ru');

/** The key, English name, Russian name and Russian label. */
const INTERVAL_NAMES = [
  ['P1', 'Unison', 'Чистая прима', 'ч.1'],
  ['m2', 'Minor 2nd', 'Малая секунда', 'м.2'],
  ['M2', 'Major 2nd', 'Большая секунда', 'б.2'],
  ['m3', 'Minor 3rd', 'Малая терция', 'м.3'],
  ['M3', 'Major 3rd', 'Большая терция', 'б.3'],
  ['P4', 'Perfect 4th', 'Чистая кварта', 'ч.4'],
  ['TT', 'Tritone', 'Тритон', 'ув.4'],
  ['P5', 'Perfect 5th', 'Чистая квинта', 'ч.5'],
  ['m6', 'Minor 6th', 'Малая секста', 'м.6'],
  ['M6', 'Major 6th', 'Большая секста', 'б.6'],
  ['m7', 'Minor 7th', 'Малая септима', 'м.7'],
  ['M7', 'Major 7th', 'Большая септима', 'б.7'],
  ['P8', 'Octave', 'Чистая октава', 'ч.8'],
];

/** Feminine -ая, -а and -я become -ую, -у and -ю. The masculine «тритон» does not change. */
function convertToAccusative(name) {
  return name.toLowerCase().replace('ая ', 'ую ').replace(/а$/, 'у').replace(/я$/, 'ю');
}

function listDirectedNames({ t }, interval) {
  return ALL_DIRECTIONS.map((direction) => formatDirectedInterval(t, interval, direction));
}

describe.each(INTERVAL_NAMES)('%s', (interval, englishName, russianName, russianLabel) => {
  it('has its name and label in both languages', () => {
    const texts = [english, russian].flatMap(({ t }) => [
      t(`interval.name.${interval}`),
      t(`interval.label.${interval}`),
    ]);
    expect(texts).toEqual([englishName, interval, russianName, russianLabel]);
  });

  it('is named on its comparison button, in the accusative in Russian', () => {
    expect([english, russian].map(({ t }) => t(`interval.hear.${interval}`))).toEqual([
      `Hear ${englishName}`,
      `Послушать ${convertToAccusative(russianName)}`,
    ]);
  });
});

describe('an interval with its direction', () => {
  it.each(INTERVAL_NAMES.filter(([interval]) => interval !== 'TT'))(
    'takes a feminine Russian adjective for %s',
    (interval, _englishName, russianName) => {
      const name = russianName.toLowerCase();
      expect(listDirectedNames(russian, interval)).toEqual([
        `Восходящая ${name}`,
        `Нисходящая ${name}`,
        `Гармоническая ${name}`,
      ]);
    },
  );

  it('takes a masculine Russian adjective for the tritone', () => {
    expect(listDirectedNames(russian, 'TT')).toEqual([
      'Восходящий тритон',
      'Нисходящий тритон',
      'Гармонический тритон',
    ]);
  });

  it.each([
    ['m3', 'Minor 3rd'],
    ['TT', 'Tritone'],
  ])('puts the English direction before the name of %s', (interval, name) => {
    expect(listDirectedNames(english, interval)).toEqual([
      `Ascending ${name}`,
      `Descending ${name}`,
      `Harmonic ${name}`,
    ]);
  });
});

it('names both spellings of the tritone in Russian', () => {
  expect([russian.t('interval.augmentedFourth'), russian.t('interval.diminishedFifth')]).toEqual([
    'Увеличенная кварта',
    'Уменьшённая квинта',
  ]);
});

it('writes a Russian interval name in lower case inside a sentence', () => {
  expect(russian.t('confusions.answeredAs', { answer: 'Большая терция' })).toBe(
    'ваш ответ: большая терция',
  );
});
