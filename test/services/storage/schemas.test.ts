import * as fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import {
  parseHead,
  parseProgress,
  parseSettings,
  parseStats,
} from '../../../services/storage/schemas';
import { createTestAttempt } from '../../support/storeSession';

const LEVEL = {
  levelNumber: 2,
  bestStars: 2,
  bestScore: 17,
  lastPlayedAt: '2026-03-01T09:00:00.000Z',
};
const STAT = { attempts: 4, correct: 1, recentMisses: 2, incorrectAnswers: { M3: 3 } };

describe('parseSettings', () => {
  it('replaces only the invalid fields with defaults', () => {
    expect(parseSettings({ theme: 'sepia', autoPlay: 0, language: 'ru' })).toEqual({
      ...DEFAULT_SETTINGS,
      language: 'ru',
    });
  });

  it('keeps the distinct valid items of the practice setup', () => {
    const lastPracticeConfig = {
      intervals: ['P5', 'm2', 'm2', 'M9'],
      directions: [7, 'harm'],
      instrument: 'both',
      octaves: [3, 9],
    };
    expect(parseSettings({ lastPracticeConfig }).lastPracticeConfig).toEqual({
      intervals: ['m2', 'P5'],
      directions: ['harm'],
      instrument: 'both',
      octaves: [3],
    });
  });
});

describe('parseProgress', () => {
  it.each([null, 'three', {}, { bestStars: 4, bestScore: 21 }])(
    'drops the level entry %j and keeps the others',
    (entry) => {
      expect(parseProgress({ 1: entry, 2: LEVEL })).toEqual({ 2: LEVEL });
    },
  );

  it('drops a level that the course lacks', () => {
    expect(parseProgress({ 18: { ...LEVEL, levelNumber: 18 } })).toEqual({});
  });

  it.each(Object.keys(LEVEL))('keeps the stars of a level whose %s is invalid', (field) => {
    expect(parseProgress({ 2: { ...LEVEL, [field]: -1 } })[2].bestStars).toBe(2);
  });

  it.each(['yesterday', '2026-13-45T00:00:00.000Z', '2026-03-01T09:00:00+03', null])(
    'replaces the timestamp %j with a valid one',
    (lastPlayedAt) => {
      const level = parseProgress({ 2: { ...LEVEL, lastPlayedAt } })[2];
      expect(Date.parse(level.lastPlayedAt)).not.toBeNaN();
    },
  );
});

describe('parseStats', () => {
  const parseStatistics = (statistics) => parseStats({ statistics }).statistics;

  it.each([{ correct: 5 }, { attempts: -1 }, { attempts: 4.5 }, { correct: '1' }])(
    'drops the cell with %j and keeps the others',
    (fields) => {
      expect(parseStatistics({ 'm3:asc': STAT, 'P4:asc': { ...STAT, ...fields } })).toEqual({
        'm3:asc': STAT,
      });
    },
  );

  it('drops cells of unknown intervals and directions', () => {
    expect(parseStatistics({ 'M9:asc': STAT, 'm3:up': STAT })).toEqual({});
  });

  it('keeps the totals of a cell whose other fields are invalid', () => {
    expect(
      parseStatistics({ 'm3:asc': { ...STAT, recentMisses: 11, incorrectAnswers: 3 } }),
    ).toEqual({ 'm3:asc': { attempts: 4, correct: 1, recentMisses: 0, incorrectAnswers: {} } });
  });

  it('keeps only valid counts of other intervals as incorrect answers', () => {
    const incorrectAnswers = { M3: 3, m3: 1, M9: 1, P4: -1 };
    expect(parseStatistics({ 'm3:asc': { ...STAT, incorrectAnswers } })).toEqual({
      'm3:asc': STAT,
    });
  });
});

describe('parseHead', () => {
  it('keeps the valid attempts beside invalid ones', () => {
    const attempt = createTestAttempt();
    const attempts = [null, attempt, { ...attempt, answer: 'M9' }];
    expect(parseHead({ nextBatchIndex: 3, attempts })).toEqual({
      nextBatchIndex: 3,
      attempts: [attempt],
    });
  });

  it.each([-1, 0.5, '3', Number.MAX_SAFE_INTEGER])(
    'keeps the attempts beside the invalid batch index %j',
    (nextBatchIndex) => {
      const attempts = [createTestAttempt()];
      expect(parseHead({ nextBatchIndex, attempts })).toEqual({ nextBatchIndex: null, attempts });
    },
  );
});

describe.each([parseSettings, parseProgress, parseStats, parseHead])('%p', (parse) => {
  it('turns any JSON value into data that it accepts unchanged', () => {
    const keyArbitrary = fc.constantFrom(
      ...[DEFAULT_SETTINGS, LEVEL, STAT].flatMap(Object.keys),
      ...['2', 'statistics', 'm3:asc', 'nextBatchIndex', 'intervals', 'octaves', '__proto__'],
    );
    fc.assert(
      fc.property(fc.anything({ key: keyArbitrary, maxDepth: 3 }), (input) => {
        const data = parse(input);
        expect(parse(data)).toEqual(data);
      }),
    );
  });
});
