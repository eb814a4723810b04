import * as fc from 'fast-check';
import { createRange } from '../../domain/collections';
import { createLevelQuestions } from '../../domain/levelDraw';
import { getLevel, LEVELS } from '../../domain/levels';
import { countItems } from '../support/countItems';
import { ALL_INTERVALS, isInOctaves, isPlayable, OFFERED_OCTAVES } from '../support/expectedNotes';
import { createSeededRandom } from '../support/seededRandom';

const SEEDS = createRange(1, 1000);

function drawLevel(level, seed) {
  const instrument = seed % 2 === 0 ? 'piano' : 'guitar';
  return createLevelQuestions(level, { instrument, octaves: [] }, createSeededRandom(seed));
}

const listIntervals = (questions) => questions.map(({ interval }) => interval);

describe.each(LEVELS)('level $number over 1,000 seeds', (level) => {
  let draws;

  beforeAll(() => {
    draws = SEEDS.map((seed) => drawLevel(level, seed));
  });

  it('asks every interval of the level and no other', () => {
    const intervalSets = draws.map((draw) => [...new Set(listIntervals(draw))].sort().join());
    expect(new Set(intervalSets)).toEqual(new Set([[...level.intervals].sort().join()]));
  });

  it('keeps both notes in range and playable', () => {
    expect(draws.flat().filter((question) => !isPlayable(question))).toEqual([]);
  });
});

describe('createLevelQuestions', () => {
  const optionsArbitrary = fc
    .constantFrom('piano', 'guitar')
    .chain((instrument) =>
      fc.subarray(OFFERED_OCTAVES[instrument]).map((octaves) => ({ instrument, octaves })),
    );

  function assertEveryDraw(assertDraw, levels = LEVELS) {
    fc.assert(
      fc.property(fc.constantFrom(...levels), optionsArbitrary, fc.nat(), (level, options, seed) =>
        assertDraw(createLevelQuestions(level, options, createSeededRandom(seed)), level, options),
      ),
      { numRuns: 300 },
    );
  }

  it('draws 20 questions', () => {
    assertEveryDraw((questions) => expect(questions).toHaveLength(20));
  });

  it('keeps the interval counts within one of each other', () => {
    assertEveryDraw((questions) => {
      const counts = Object.values(countItems(listIntervals(questions)));
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    });
  });

  it('never asks an interval three times in a row', () => {
    assertEveryDraw((questions) => {
      expect(listIntervals(questions).join(' ')).not.toMatch(/(\w\w) \1 \1/);
    });
  });

  it('uses the directions of the level', () => {
    assertEveryDraw((questions, level) => {
      expect(new Set(questions.map(({ direction }) => direction))).toEqual(
        new Set(level.directions),
      );
    });
  });

  it('splits the directions of the last level 7, 7 and 6', () => {
    assertEveryDraw(
      (questions) => {
        const counts = countItems(questions.map(({ direction }) => direction));
        expect(Object.values(counts).sort()).toEqual([6, 7, 7]);
      },
      [getLevel(17)],
    );
  });

  it('draws playable notes on the chosen instrument and in the chosen octaves', () => {
    assertEveryDraw((questions, _level, { instrument, octaves }) => {
      const isValid = (question) =>
        question.instrument === instrument &&
        isInOctaves(question, octaves) &&
        isPlayable(question);
      expect(questions.filter((question) => !isValid(question))).toEqual([]);
    });
  });

  it('spreads the surplus questions evenly over the intervals', () => {
    const counts = countItems(SEEDS.flatMap((seed) => listIntervals(drawLevel(getLevel(6), seed))));
    for (const interval of ALL_INTERVALS) {
      expect(counts[interval] / SEEDS.length).toBeCloseTo(20 / 13, 1);
    }
  });

  it('varies the order of two intervals between runs', () => {
    const orders = createRange(1, 50).map((seed) =>
      listIntervals(drawLevel(getLevel(1), seed)).join(),
    );
    expect(new Set(orders).size).toBeGreaterThan(45);
  });
});
