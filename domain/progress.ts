import { calculateSum } from './collections';
import { LEVELS, type Level } from './levels';
import { calculateStars, MAX_STARS } from './scoring';

export interface LevelProgress {
  levelNumber: number;
  bestStars: number;
  bestScore: number;
  /** ISO 8601 timestamp of the latest completed run. */
  lastPlayedAt: string;
}

/** Keyed by level number. A level that was never completed has no entry. */
export type Progress = Partial<Record<number, LevelProgress>>;

export interface LevelResult {
  levelNumber: number;
  score: number;
  /** ISO 8601 timestamp. */
  playedAt: string;
}

export function getBestStars(progress: Progress, levelNumber: number): number {
  return progress[levelNumber]?.bestStars ?? 0;
}

export function applyLevelResult(progress: Progress, result: LevelResult): Progress {
  const { levelNumber, score, playedAt } = result;
  return {
    ...progress,
    [levelNumber]: {
      levelNumber,
      bestStars: Math.max(calculateStars(score), getBestStars(progress, levelNumber)),
      bestScore: Math.max(score, progress[levelNumber]?.bestScore ?? 0),
      lastPlayedAt: playedAt,
    },
  };
}

export function countStars(
  progress: Progress,
  levels: readonly Level[],
): { earned: number; total: number } {
  return {
    earned: calculateSum(levels.map((level) => getBestStars(progress, level.number))),
    total: levels.length * MAX_STARS,
  };
}

/** Returns the first level without a star, else the first below `MAX_STARS`, else undefined. */
export function findSuggestedLevel(progress: Progress): Level | undefined {
  const findLevelBelow = (starCount: number): Level | undefined =>
    LEVELS.find((level) => getBestStars(progress, level.number) < starCount);
  return findLevelBelow(1) ?? findLevelBelow(MAX_STARS);
}
