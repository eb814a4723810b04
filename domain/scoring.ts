export const QUESTIONS_PER_LEVEL = 20;
/** The lowest score for one, two and three stars. */
const STAR_THRESHOLDS = [12, 16, 19];
export const MAX_STARS = STAR_THRESHOLDS.length;

export function calculateStars(score: number): number {
  return STAR_THRESHOLDS.filter((threshold) => score >= threshold).length;
}

/** Returns how many more correct answers earn the next star, or null at `MAX_STARS`. */
export function countAnswersToNextStar(score: number): number | null {
  const threshold = STAR_THRESHOLDS[calculateStars(score)];
  return threshold === undefined ? null : threshold - score;
}
