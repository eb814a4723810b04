import validEntries from '../fixtures/storageFormat1.json';

/** Returns the fixture's value of `key` with `fields` merged into its data. */
export function replaceStoredFields(key, fields) {
  const { version, data } = JSON.parse(validEntries[key]);
  return JSON.stringify({ version, data: { ...data, ...fields } });
}

const WRONGLY_TYPED_FIELDS = {
  settings: {
    defaultOctaves: 3,
    autoPlay: 'yes',
    theme: null,
    lastPracticeConfig: { intervals: 'm2', directions: {}, instrument: 1, octaves: null },
  },
  progress: { 1: 'three', 2: { bestStars: '2', bestScore: [], lastPlayedAt: 0 } },
  stats: { statistics: { 'm3:asc': { attempts: '4' }, 'P5:asc': null }, isResetPending: 'yes' },
  attempts: { nextBatchIndex: 'one', attempts: [null, 7, { id: 1 }] },
  'attempts:0': { attempts: 'none' },
};

const [validAttempt] = JSON.parse(validEntries.attempts).data.attempts;
const outOfRangeAttempt = { ...validAttempt, levelNumber: 18, interval: 'M9' };

const OUT_OF_RANGE_FIELDS = {
  settings: {
    defaultInstrument: 'violin',
    defaultOctaves: [-1, 9],
    language: 'de',
    lastPracticeConfig: {
      intervals: ['m2', 'm2', 'M9'],
      directions: ['sideways'],
      instrument: 'guitar',
      octaves: [6],
    },
  },
  progress: {
    1: { bestStars: 4, bestScore: 21, lastPlayedAt: '2026-13-45T00:00:00.000Z' },
    2: { bestStars: -1, bestScore: 17, lastPlayedAt: 'yesterday' },
    18: { levelNumber: 18, bestStars: 3, bestScore: 20, lastPlayedAt: validAttempt.createdAt },
  },
  stats: {
    statistics: {
      'm3:asc': { attempts: 1, correct: 5, recentMisses: 0, incorrectAnswers: {} },
      'M3:asc': { attempts: -2, correct: -3, recentMisses: 0, incorrectAnswers: {} },
      'P5:asc': { attempts: 4, correct: 1, recentMisses: 11, incorrectAnswers: { P5: 2, M9: 1 } },
      'M9:asc': { attempts: 1, correct: 1, recentMisses: 0, incorrectAnswers: {} },
    },
  },
  attempts: { nextBatchIndex: -1, attempts: [outOfRangeAttempt] },
  'attempts:0': { attempts: [outOfRangeAttempt] },
};

function createInvalidValues(key) {
  const text = validEntries[key];
  return {
    'an empty string': '',
    'truncated JSON': text.slice(0, text.length / 2),
    'JSON null': 'null',
    'a value without a version': JSON.stringify(JSON.parse(text).data),
    'data that is a string': JSON.stringify({ version: 1, data: 'text' }),
    'data that is an array': JSON.stringify({ version: 1, data: [null, 1] }),
    'wrongly typed fields': replaceStoredFields(key, WRONGLY_TYPED_FIELDS[key]),
    'out-of-range fields': replaceStoredFields(key, OUT_OF_RANGE_FIELDS[key]),
    'a newer version': JSON.stringify({ ...JSON.parse(text), version: 2 }),
  };
}

/** In each case, `entries` is the format 1 fixture with the value of `key` replaced. */
export const INVALID_VALUE_CASES = Object.keys(validEntries).flatMap((key) =>
  Object.entries(createInvalidValues(key)).map(([description, value]) => ({
    key,
    description,
    entries: { ...validEntries, [key]: value },
  })),
);
