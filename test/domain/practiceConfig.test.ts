import { findPracticeConfigError } from '../../domain/practiceConfig';

const CONFIG = { intervals: ['m2', 'M2'], directions: ['asc'], instrument: 'piano', octaves: [] };

describe('findPracticeConfigError', () => {
  it('accepts two intervals and one direction', () => {
    expect(findPracticeConfigError(CONFIG)).toBeNull();
  });

  it.each([[[]], [['m2']]])('rejects the intervals %j as too few', (intervals) => {
    expect(findPracticeConfigError({ ...CONFIG, intervals })).toBe('tooFewIntervals');
  });

  it('rejects a setup without a direction', () => {
    expect(findPracticeConfigError({ ...CONFIG, directions: [] })).toBe('noDirection');
  });
});
