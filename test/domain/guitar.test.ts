import { createRange } from '../../domain/collections';
import { canUseSeparateStrings, findFretPositions } from '../../domain/guitar';

describe('findFretPositions', () => {
  it('finds E4 on the first three strings', () => {
    expect(findFretPositions(64)).toEqual([
      { stringNumber: 1, fret: 0 },
      { stringNumber: 2, fret: 5 },
      { stringNumber: 3, fret: 9 },
    ]);
  });

  it('finds E3 on the last three strings, up to fret 12', () => {
    expect(findFretPositions(52)).toEqual([
      { stringNumber: 4, fret: 2 },
      { stringNumber: 5, fret: 7 },
      { stringNumber: 6, fret: 12 },
    ]);
  });

  it('finds a position for exactly the notes from E2 to E5', () => {
    const midis = createRange(0, 127).filter((midi) => findFretPositions(midi).length > 0);
    expect(midis).toEqual(createRange(40, 76));
  });
});

describe('canUseSeparateStrings', () => {
  it.each([
    ['E2 + F2', false, 40, 41],
    ['E2 + G♯2', false, 40, 44],
    ['E2 + A2', true, 40, 45],
    ['B4 + C5', true, 71, 72],
    ['C5 + D5', false, 72, 74],
  ])('for %s returns %s', (_name, expected, lowMidi, highMidi) => {
    expect(canUseSeparateStrings(lowMidi, highMidi)).toBe(expected);
  });
});
