import {
  applyAttempt,
  calculateAccuracy,
  calculateTotal,
  findHardestInterval,
  getStat,
  listMissedIntervals,
  tallyByInterval,
} from '../../domain/statistics';
import { createStatistics } from '../support/createStatistics';
import { ALL_INTERVALS } from '../support/expectedNotes';

describe('applyAttempt', () => {
  it('counts attempts and correct answers per interval and direction', () => {
    const statistics = createStatistics(
      ['m3', 'asc', 'm3', 3],
      ['m3', 'asc', 'M3', 1],
      ['m3', 'desc', 'm3', 2],
    );
    expect(statistics).toMatchObject({
      'm3:asc': { attempts: 4, correct: 3 },
      'm3:desc': { attempts: 2, correct: 2 },
    });
  });

  it('counts each incorrect answer by interval', () => {
    const statistics = createStatistics(
      ['m3', 'asc', 'M3', 2],
      ['m3', 'asc', 'P4', 1],
      ['m3', 'asc', 'm3', 1],
    );
    expect(statistics['m3:asc'].incorrectAnswers).toEqual({ M3: 2, P4: 1 });
  });

  it.each([
    [3, 0, 3],
    [3, 1, 2],
    [3, 5, 0],
    [12, 0, 10],
    [12, 1, 9],
  ])(
    'after %i misses and %i correct answers has %i recent misses',
    (missCount, correctCount, expected) => {
      const statistics = createStatistics(
        ['m3', 'asc', 'M3', missCount],
        ['m3', 'asc', 'm3', correctCount],
      );
      expect(statistics['m3:asc'].recentMisses).toBe(expected);
    },
  );

  it('does not mutate the previous statistics', () => {
    const statistics = createStatistics(['m3', 'asc', 'M3', 1]);
    applyAttempt(statistics, { interval: 'm3', direction: 'asc', answer: 'M3' });
    expect(statistics).toEqual(createStatistics(['m3', 'asc', 'M3', 1]));
  });
});

describe('calculateAccuracy', () => {
  it.each([
    [3, 4, 75],
    [1, 3, 33],
    [2, 3, 67],
    [1, 8, 13],
    [0, 5, 0],
  ])('rounds %i of %i to %i%%', (correct, attempts, expected) => {
    expect(calculateAccuracy({ attempts, correct })).toBe(expected);
  });

  it('returns null for a cell without attempts', () => {
    expect(calculateAccuracy(getStat({}, 'm3', 'asc'))).toBeNull();
  });
});

describe('the summaries', () => {
  const statistics = createStatistics(
    ['m2', 'asc', 'M2', 1],
    ['P5', 'asc', 'P5', 6],
    ['P5', 'harm', 'P4', 3],
    ['P8', 'desc', 'P8', 2],
  );
  const findFifth = (tallies) => tallies.find(({ interval }) => interval === 'P5');

  it('tally all 13 intervals in order of size', () => {
    expect(tallyByInterval({}).map(({ interval }) => interval)).toEqual(ALL_INTERVALS);
  });

  it('sum an interval over all directions by default', () => {
    expect(findFifth(tallyByInterval(statistics))).toMatchObject({ attempts: 9, correct: 6 });
  });

  it('sum an interval over the given directions only', () => {
    const tally = findFifth(tallyByInterval(statistics, ['harm']));
    expect(tally).toMatchObject({ attempts: 3, correct: 0 });
  });

  it('total all cells', () => {
    expect(calculateTotal(statistics)).toEqual({ attempts: 12, correct: 8 });
  });

  it('list the missed intervals, most misses first', () => {
    expect(listMissedIntervals(statistics).map(({ interval }) => interval)).toEqual(['P5', 'm2']);
  });

  it('name the interval with the lowest accuracy as the hardest', () => {
    expect(findHardestInterval(statistics)).toBe('m2');
  });

  it('name no hardest interval without misses', () => {
    expect(findHardestInterval(createStatistics(['P8', 'desc', 'P8', 2]))).toBeUndefined();
  });
});
