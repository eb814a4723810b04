import { getItemAt } from './collections';
import { DIRECTIONS, INTERVALS, sortIntervals, type Direction, type Interval } from './intervals';

export type LevelTitleKey =
  | 'unisonAndOctave'
  | 'thirdAndFifth'
  | 'thirdAndFourth'
  | 'secondAndSixth'
  | 'secondAndSeventh'
  | 'firstFour'
  | 'addThirdAndFourth'
  | 'addSecondAndSixth'
  | 'addSecondAndSeventh'
  | 'allIntervals'
  | 'everything';

export interface Level {
  number: number;
  titleKey: LevelTitleKey;
  intervals: readonly Interval[];
  directions: readonly Direction[];
}

export interface CourseSection {
  key: Direction | 'mixed';
  levels: readonly Level[];
}

type LevelContent = Pick<Level, 'titleKey' | 'intervals'>;

const PAIRS: LevelContent[] = [
  { titleKey: 'unisonAndOctave', intervals: ['P1', 'P8'] },
  { titleKey: 'thirdAndFifth', intervals: ['M3', 'P5'] },
  { titleKey: 'thirdAndFourth', intervals: ['m3', 'P4'] },
  { titleKey: 'secondAndSixth', intervals: ['M2', 'M6'] },
  { titleKey: 'secondAndSeventh', intervals: ['m2', 'm7'] },
];

function mergePairs(pairCount: number): Interval[] {
  return sortIntervals(PAIRS.slice(0, pairCount).flatMap((pair) => pair.intervals));
}

const MERGED_PAIRS: LevelContent[] = [
  { titleKey: 'firstFour', intervals: mergePairs(2) },
  { titleKey: 'addThirdAndFourth', intervals: mergePairs(3) },
  { titleKey: 'addSecondAndSixth', intervals: mergePairs(4) },
  { titleKey: 'addSecondAndSeventh', intervals: mergePairs(5) },
];

const ALL_INTERVALS: LevelContent = { titleKey: 'allIntervals', intervals: INTERVALS };

function createSection(
  key: CourseSection['key'],
  firstNumber: number,
  contents: LevelContent[],
): CourseSection {
  const directions = key === 'mixed' ? DIRECTIONS : [key];
  return {
    key,
    levels: contents.map((content, index) => ({
      ...content,
      number: firstNumber + index,
      directions,
    })),
  };
}

export const COURSE_SECTIONS: readonly CourseSection[] = [
  createSection('asc', 1, [...PAIRS, ALL_INTERVALS]),
  createSection('desc', 7, [...MERGED_PAIRS, ALL_INTERVALS]),
  createSection('harm', 12, [...MERGED_PAIRS, ALL_INTERVALS]),
  createSection('mixed', 17, [{ titleKey: 'everything', intervals: INTERVALS }]),
];

export const LEVELS: readonly Level[] = COURSE_SECTIONS.flatMap((section) => section.levels);

export function getLevel(levelNumber: number): Level {
  return getItemAt(LEVELS, levelNumber - 1);
}
