import * as fc from 'fast-check';
import { createRange } from '../../domain/collections';
import { calculateWeight, createPracticeDraw } from '../../domain/practiceDraw';
import { shuffleItems } from '../../domain/random';
import { applyAttempt } from '../../domain/statistics';
import { countItems } from '../support/countItems';
import { createStatistics } from '../support/createStatistics';
import {
  ALL_DIRECTIONS,
  ALL_INTERVALS,
  isInOctaves,
  isPlayable,
  OFFERED_OCTAVES,
} from '../support/expectedNotes';
import { createSeededRandom } from '../support/seededRandom';

const PAIR_CONFIG = {
  intervals: ['m2', 'M2'],
  directions: ['asc'],
  instrument: 'piano',
  octaves: [4],
};
/** Gives ascending m2 the maximum weight, 7. Every other cell has weight 1. */
const MISSED_MINOR_SECOND = createStatistics(['m2', 'asc', 'M2', 10]);

function drawQuestions(config, statistics, questionCount, seed = 1) {
  const drawQuestion = createPracticeDraw(config, createSeededRandom(seed));
  return Array.from({ length: questionCount }, () => drawQuestion(statistics));
}

const listIntervals = (questions) => questions.map(({ interval }) => interval);
const calculateShare = (items, predicate) => items.filter(predicate).length / items.length;

function createConfigArbitrary(minimumIntervalCount) {
  return fc.constantFrom('piano', 'guitar', 'both').chain((instrument) =>
    fc.record({
      intervals: fc.subarray(ALL_INTERVALS, { minLength: minimumIntervalCount }),
      directions: fc.subarray(ALL_DIRECTIONS, { minLength: 1 }),
      instrument: fc.constant(instrument),
      octaves: fc.subarray(OFFERED_OCTAVES[instrument]),
    }),
  );
}

describe('calculateWeight', () => {
  it.each([
    [1, { attempts: 0, correct: 0, recentMisses: 0 }],
    [1, { attempts: 8, correct: 8, recentMisses: 0 }],
    [2.35, { attempts: 4, correct: 3, recentMisses: 2 }],
    [7, { attempts: 10, correct: 0, recentMisses: 10 }],
  ])('returns %d for %j', (expected, stat) => {
    expect(calculateWeight(stat)).toBeCloseTo(expected);
  });
});

describe('a practice of any valid setup', () => {
  it('yields only playable questions that match the setup', () => {
    fc.assert(
      fc.property(createConfigArbitrary(2), fc.nat(), (config, seed) => {
        const isValid = (question) =>
          isPlayable(question) &&
          isInOctaves(question, config.octaves) &&
          config.intervals.includes(question.interval) &&
          config.directions.includes(question.direction) &&
          ['both', question.instrument].includes(config.instrument);
        const questions = drawQuestions(config, MISSED_MINOR_SECOND, 40, seed);
        expect(questions.filter((question) => !isValid(question))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  it('draws the direction by its weight for the drawn interval', () => {
    const config = { ...PAIR_CONFIG, directions: ['asc', 'harm'] };
    const questions = drawQuestions(config, MISSED_MINOR_SECOND, 5000);
    const minorSeconds = questions.filter(({ interval }) => interval === 'm2');
    expect(calculateShare(minorSeconds, ({ direction }) => direction === 'asc')).toBeCloseTo(
      7 / 8,
      1,
    );
  });

  it('uses the piano and the guitar equally often when both are selected', () => {
    const questions = drawQuestions({ ...PAIR_CONFIG, instrument: 'both' }, {}, 2000);
    expect(calculateShare(questions, ({ instrument }) => instrument === 'piano')).toBeCloseTo(
      0.5,
      1,
    );
  });
});

describe('a practice of three or more intervals', () => {
  it('never draws an interval twice in a row', () => {
    fc.assert(
      fc.property(createConfigArbitrary(3), fc.nat(), (config, seed) => {
        const intervals = listIntervals(drawQuestions(config, MISSED_MINOR_SECOND, 40, seed));
        expect(intervals.join(' ')).not.toMatch(/(\w\w) \1/);
      }),
    );
  });

  it('draws the other intervals in proportion to their weights', () => {
    const config = { ...PAIR_CONFIG, intervals: ['m2', 'M2', 'm3'] };
    const intervals = listIntervals(drawQuestions(config, MISSED_MINOR_SECOND, 5000));
    const successors = intervals.filter((_interval, index) => intervals[index - 1] === 'M2');
    expect(calculateShare(successors, (interval) => interval === 'm2')).toBeCloseTo(7 / 8, 1);
  });
});

describe('a practice of two intervals', () => {
  /** Misses 5 random m2 questions of the first 40, and answers all other questions correctly. */
  function simulatePractice(seed) {
    const random = createSeededRandom(seed);
    const drawQuestion = createPracticeDraw(PAIR_CONFIG, random);
    // The first 40 questions hold at least 20 minor seconds, as M2 is never the heavier interval.
    const missedOccurrences = shuffleItems(createRange(1, 20), random).slice(0, 5);
    let statistics = {};
    let occurrenceCount = 0;
    const intervals = createRange(1, 80).map(() => {
      const question = drawQuestion(statistics);
      const isMiss = question.interval === 'm2' && missedOccurrences.includes(++occurrenceCount);
      statistics = applyAttempt(statistics, {
        ...question,
        answer: isMiss ? 'M2' : question.interval,
      });
      return question.interval;
    });
    return countItems(intervals.slice(40));
  }

  it('draws m2 more often than M2 in the 40 questions after 5 misses in 40, in at least 99% of 1,000 seeds', () => {
    const counts = createRange(1, 1000).map(simulatePractice);
    expect(calculateShare(counts, ({ m2, M2 }) => m2 > M2)).toBeGreaterThanOrEqual(0.99);
  });

  it.each([
    [5, ['desc']],
    [9, ['asc']],
    [8, ['asc', 'desc']],
  ])(
    'gives a missed ascending m2 %i of every 10 questions for the directions %j',
    (expected, directions) => {
      const intervals = listIntervals(
        drawQuestions({ ...PAIR_CONFIG, directions }, MISSED_MINOR_SECOND, 30),
      );
      const batchCounts = [0, 10, 20].map(
        (start) => countItems(intervals.slice(start, start + 10)).m2,
      );
      expect(batchCounts).toEqual([expected, expected, expected]);
    },
  );

  it('splits a batch evenly between intervals with equal statistics', () => {
    fc.assert(
      fc.property(fc.nat(15), fc.nat(15), (missCount, correctCount) => {
        const statistics = createStatistics(
          ['m2', 'asc', 'M2', missCount],
          ['m2', 'asc', 'm2', correctCount],
          ['M2', 'asc', 'm2', missCount],
          ['M2', 'asc', 'M2', correctCount],
        );
        const intervals = listIntervals(drawQuestions(PAIR_CONFIG, statistics, 10));
        expect(countItems(intervals)).toEqual({ m2: 5, M2: 5 });
      }),
    );
  });

  it('gives a guesser who always switches little advantage', () => {
    const intervals = listIntervals(drawQuestions(PAIR_CONFIG, {}, 5000));
    const switchShare = calculateShare(
      intervals,
      (interval, index) => interval !== intervals[index - 1],
    );
    expect(switchShare).toBeLessThan(0.6);
  });
});
