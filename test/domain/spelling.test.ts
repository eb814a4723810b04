import * as fc from 'fast-check';
import { createRange } from '../../domain/collections';
import {
  formatScientificPitch,
  getDiatonicIndex,
  getTritoneSpelling,
  spellInterval,
  spellNote,
  spellQuestion,
} from '../../domain/spelling';
import { ALL_INTERVALS, SEMITONES } from '../support/expectedNotes';

// The oracle enumerates note names by brute force and uses no music library.
const NATURAL_SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ALTERATIONS = { flat: -1, natural: 0, sharp: 1 };
const EXCLUDED_NAMES = ['E sharp', 'B sharp', 'C flat', 'F flat'];

const ORACLE_NOTES = createRange(2, 7)
  .flatMap((octave) =>
    Object.entries(NATURAL_SEMITONES).flatMap(([letter, semitones]) =>
      Object.entries(ALTERATIONS).map(([accidental, alteration]) => ({
        letter,
        accidental,
        octave,
        midi: 12 * (octave + 1) + semitones + alteration,
      })),
    ),
  )
  .filter(({ letter, accidental }) => !EXCLUDED_NAMES.includes(`${letter} ${accidental}`));

function getIntervalNumber({ low, high }) {
  const letterDistance = 'CDEFGAB'.indexOf(high.letter) - 'CDEFGAB'.indexOf(low.letter);
  return 7 * (high.octave - low.octave) + letterDistance + 1;
}

function listValidSpellings(lowMidi, interval) {
  const intervalNumbers = interval === 'TT' ? [4, 5] : [Number(interval[1])];
  const listNotes = (midi) => ORACLE_NOTES.filter((note) => note.midi === midi);
  return listNotes(lowMidi)
    .flatMap((low) => listNotes(lowMidi + SEMITONES[interval]).map((high) => ({ low, high })))
    .filter((pair) => intervalNumbers.includes(getIntervalNumber(pair)));
}

function countAccidentals({ low, high }) {
  return [low, high].filter(({ accidental }) => accidental !== 'natural').length;
}

const ALL_PAIRS = ALL_INTERVALS.flatMap((interval) =>
  createRange(36, 96 - SEMITONES[interval]).map((lowMidi) => [lowMidi, interval]),
);

/** Passing every pair as an example makes the property exhaustive. */
function assertEveryPair(assertPair) {
  const pairArbitrary = fc.constantFrom(...ALL_PAIRS);
  fc.assert(
    fc.property(pairArbitrary, ([lowMidi, interval]) => assertPair(lowMidi, interval)),
    { examples: ALL_PAIRS.map((pair) => [pair]), numRuns: ALL_PAIRS.length },
  );
}

describe('spellInterval', () => {
  it.each([
    ['m3', 60, 'C4', 'Eb4'],
    ['m6', 65, 'F4', 'Db5'],
    ['M3', 63, 'Eb4', 'G4'],
    ['m2', 61, 'C#4', 'D4'],
    ['P5', 59, 'B3', 'F#4'],
  ])('spells %s above MIDI %i as %s and %s', (interval, lowMidi, lowName, highName) => {
    const { low, high } = spellInterval(lowMidi, interval);
    expect([low, high].map(formatScientificPitch)).toEqual([lowName, highName]);
  });

  it('spells every pair by interval, without double accidentals, E♯, B♯, C♭ or F♭', () => {
    assertEveryPair((lowMidi, interval) => {
      expect(listValidSpellings(lowMidi, interval)).toContainEqual(
        spellInterval(lowMidi, interval),
      );
    });
  });

  it('spells every pair with the fewest possible accidentals', () => {
    assertEveryPair((lowMidi, interval) => {
      const minimum = Math.min(...listValidSpellings(lowMidi, interval).map(countAccidentals));
      expect(countAccidentals(spellInterval(lowMidi, interval))).toBe(minimum);
    });
  });
});

describe('spellNote', () => {
  it('names the twelve notes of an octave as in common keys', () => {
    const names = createRange(60, 71).map((midi) => formatScientificPitch(spellNote(midi)));
    expect(names.join(' ')).toBe('C4 C#4 D4 Eb4 E4 F4 F#4 G4 Ab4 A4 Bb4 B4');
  });
});

describe('spellQuestion', () => {
  it.each([
    ['asc', ['E4', 'G4']],
    ['desc', ['G4', 'E4']],
    ['harm', ['E4', 'G4']],
  ])('names the notes of direction %s in playing order', (direction, expected) => {
    const question = { interval: 'm3', direction, instrument: 'piano', lowMidi: 64 };
    expect(spellQuestion(question).map(formatScientificPitch)).toEqual(expected);
  });
});

describe('getTritoneSpelling', () => {
  it.each([
    ['F4–B4', 'augmentedFourth', 65],
    ['B3–F4', 'diminishedFifth', 59],
  ])('classifies %s as %s', (_name, expected, lowMidi) => {
    expect(getTritoneSpelling(lowMidi)).toBe(expected);
  });
});

describe('getDiatonicIndex', () => {
  it('counts letters above C0 and ignores accidentals', () => {
    expect([59, 60, 61, 63].map((midi) => getDiatonicIndex(spellNote(midi)))).toEqual([
      27, 28, 28, 30,
    ]);
  });
});
