import { LEVELS } from '../../domain/levels';
import {
  applyLevelResult,
  countStars,
  findSuggestedLevel,
  getBestStars,
} from '../../domain/progress';

const FIRST_TIMESTAMP = '2026-03-01T09:00:00.000Z';
const SECOND_TIMESTAMP = '2026-03-02T09:00:00.000Z';

/** `scores` holds the scores of the first levels, in course order. */
function createProgress(scores) {
  return scores
    .map((score, index) => ({ levelNumber: index + 1, score, playedAt: FIRST_TIMESTAMP }))
    .reduce(applyLevelResult, {});
}

describe('applyLevelResult', () => {
  const replayLevelTwo = (score) =>
    applyLevelResult(createProgress([20, 17]), {
      levelNumber: 2,
      score,
      playedAt: SECOND_TIMESTAMP,
    });

  it('records the stars, score and time of a first result', () => {
    expect(createProgress([17])).toEqual({
      1: { levelNumber: 1, bestStars: 2, bestScore: 17, lastPlayedAt: FIRST_TIMESTAMP },
    });
  });

  it('keeps the best result after a worse one', () => {
    expect(replayLevelTwo(10)[2]).toMatchObject({ bestStars: 2, bestScore: 17 });
  });

  it('replaces the best result with a better one', () => {
    expect(replayLevelTwo(19)[2]).toMatchObject({ bestStars: 3, bestScore: 19 });
  });

  it('updates the time even after a worse result', () => {
    expect(replayLevelTwo(10)[2].lastPlayedAt).toBe(SECOND_TIMESTAMP);
  });

  it('leaves other levels unchanged', () => {
    expect(replayLevelTwo(10)[1]).toEqual(createProgress([20])[1]);
  });
});

describe('getBestStars', () => {
  it('returns 0 for a level that was never completed', () => {
    expect(getBestStars(createProgress([20]), 2)).toBe(0);
  });
});

describe('countStars', () => {
  it('counts the stars of the course out of 51', () => {
    expect(countStars(createProgress([20, 17, 3]), LEVELS)).toEqual({ earned: 5, total: 51 });
  });

  it('counts only the given levels', () => {
    expect(countStars(createProgress([20, 17]), LEVELS.slice(1, 3))).toEqual({
      earned: 2,
      total: 6,
    });
  });
});

describe('findSuggestedLevel', () => {
  it('suggests level 1 on a fresh install', () => {
    expect(findSuggestedLevel({}).number).toBe(1);
  });

  it('suggests the first level without a star', () => {
    expect(findSuggestedLevel(createProgress([12, 20, 11, 20])).number).toBe(3);
  });

  it('suggests the first level below three stars when all have one', () => {
    expect(findSuggestedLevel(createProgress([20, 17, ...Array(15).fill(12)])).number).toBe(2);
  });

  it('suggests nothing at 51 stars', () => {
    expect(findSuggestedLevel(createProgress(Array(17).fill(19)))).toBeUndefined();
  });
});
