import { createRange } from '../../domain/collections';
import { COURSE_SECTIONS, getLevel, LEVELS } from '../../domain/levels';
import { ALL_DIRECTIONS, ALL_INTERVALS } from '../support/expectedNotes';

describe('the course', () => {
  it('has 17 consecutively numbered levels', () => {
    expect(LEVELS.map((level) => level.number)).toEqual(createRange(1, 17));
  });

  it.each([
    [[1], ['P1', 'P8']],
    [[2], ['P5', 'M3']],
    [[3], ['P4', 'm3']],
    [[4], ['M2', 'M6']],
    [[5], ['m2', 'm7']],
    [
      [7, 12],
      ['P1', 'P8', 'P5', 'M3'],
    ],
    [
      [8, 13],
      ['P1', 'P8', 'P5', 'M3', 'P4', 'm3'],
    ],
    [
      [9, 14],
      ['P1', 'P8', 'P5', 'M3', 'P4', 'm3', 'M2', 'M6'],
    ],
    [
      [10, 15],
      ['P1', 'P8', 'P5', 'M3', 'P4', 'm3', 'M2', 'M6', 'm2', 'm7'],
    ],
    [[6, 11, 16, 17], ALL_INTERVALS],
  ])('gives levels %j the intervals %j, smallest first', (levelNumbers, intervals) => {
    const expected = ALL_INTERVALS.filter((interval) => intervals.includes(interval));
    for (const levelNumber of levelNumbers) {
      expect(getLevel(levelNumber).intervals).toEqual(expected);
    }
  });

  it.each([
    [1, 6, ['asc']],
    [7, 11, ['desc']],
    [12, 16, ['harm']],
    [17, 17, ALL_DIRECTIONS],
  ])('gives levels %i to %i the directions %j', (first, last, expected) => {
    for (const levelNumber of createRange(first, last)) {
      expect(getLevel(levelNumber).directions).toEqual(expected);
    }
  });

  it('groups the levels into sections by direction', () => {
    expect(COURSE_SECTIONS.map(({ key, levels }) => [key, levels.length])).toEqual([
      ['asc', 6],
      ['desc', 5],
      ['harm', 5],
      ['mixed', 1],
    ]);
  });

  it.each([0, 18])('has no level %i', (levelNumber) => {
    expect(() => getLevel(levelNumber)).toThrow(RangeError);
  });
});
