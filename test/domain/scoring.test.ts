import { calculateStars, countAnswersToNextStar } from '../../domain/scoring';

describe('calculateStars', () => {
  it.each([
    [0, 0],
    [11, 0],
    [12, 1],
    [15, 1],
    [16, 2],
    [18, 2],
    [19, 3],
    [20, 3],
  ])('maps a score of %i to %i stars', (score, expected) => {
    expect(calculateStars(score)).toBe(expected);
  });
});

describe('countAnswersToNextStar', () => {
  it.each([
    [0, 12],
    [11, 1],
    [12, 4],
    [17, 2],
  ])('maps a score of %i to %i more answers', (score, expected) => {
    expect(countAnswersToNextStar(score)).toBe(expected);
  });

  it('returns null at three stars', () => {
    expect(countAnswersToNextStar(19)).toBeNull();
  });
});
