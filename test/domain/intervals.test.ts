import { getSemitoneCount, INTERVALS, sortIntervals } from '../../domain/intervals';
import { ALL_INTERVALS, SEMITONES } from '../support/expectedNotes';

describe('intervals', () => {
  it('lists the 13 intervals from unison to octave', () => {
    expect(INTERVALS).toEqual(ALL_INTERVALS);
  });

  it.each(Object.entries(SEMITONES))('measures %s as %i semitones', (interval, expected) => {
    expect(getSemitoneCount(interval)).toBe(expected);
  });

  it('sorts by size and drops duplicates', () => {
    expect(sortIntervals(['P8', 'M2', 'm2', 'P8'])).toEqual(['m2', 'M2', 'P8']);
  });
});
