import { fromSemitones } from '@tonaljs/interval';
import { fromMidi, fromMidiSharps, get as parseNote, transpose } from '@tonaljs/note';
import { calculateSum, getItemAt } from './collections';
import { getOctave, type Octave } from './instruments';
import { getSemitoneCount, type Interval } from './intervals';
import { orderByDirection, type Question } from './questions';

export const LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export type Letter = (typeof LETTERS)[number];
export type Accidental = 'flat' | 'natural' | 'sharp';

export interface SpelledNote {
  letter: Letter;
  accidental: Accidental;
  octave: Octave;
  midi: number;
}

export type TritoneSpelling = 'augmentedFourth' | 'diminishedFifth';

const AVOIDED_PITCH_CLASSES = ['E#', 'B#', 'Cb', 'Fb'];
/** D is the middle of the natural notes on the line of fifths, where C is 0. */
const CENTRAL_FIFTH_INDEX = 2;
const ACCIDENTALS: readonly Accidental[] = ['flat', 'natural', 'sharp'];

function isConventional(name: string): boolean {
  const { alt, pc } = parseNote(name);
  return Math.abs(alt) <= 1 && !AVOIDED_PITCH_CLASSES.includes(pc);
}

function countAccidentals(names: string[]): number {
  return calculateSum(names.map((name) => Math.abs(parseNote(name).alt)));
}

/** Lower for the notes of common keys: B♭ is nearer to the centre than A♯. */
function measureFifthDistance(names: string[]): number {
  return calculateSum(
    names.map((name) => Math.abs(getItemAt(parseNote(name).coord, 0) - CENTRAL_FIFTH_INDEX)),
  );
}

function createSpelledNote(name: string, midi: number): SpelledNote {
  const { step, alt } = parseNote(name);
  return {
    letter: getItemAt(LETTERS, step),
    accidental: getItemAt(ACCIDENTALS, alt + 1),
    octave: getOctave(midi),
    midi,
  };
}

/** Spells both notes so that their letters span `interval`, with as few accidentals as possible. */
export function spellInterval(
  lowMidi: number,
  interval: Interval,
): { low: SpelledNote; high: SpelledNote } {
  const semitoneCount = getSemitoneCount(interval);
  const intervalNames = interval === 'TT' ? ['4A', '5d'] : [fromSemitones(semitoneCount)];
  const candidates = intervalNames
    .flatMap((intervalName) =>
      [fromMidi(lowMidi), fromMidiSharps(lowMidi)].map((low) => [
        low,
        transpose(low, intervalName),
      ]),
    )
    .filter((names) => names.every(isConventional))
    .sort(
      (left, right) =>
        countAccidentals(left) - countAccidentals(right) ||
        measureFifthDistance(left) - measureFifthDistance(right),
    );
  const names = getItemAt(candidates, 0);
  return {
    low: createSpelledNote(getItemAt(names, 0), lowMidi),
    high: createSpelledNote(getItemAt(names, 1), lowMidi + semitoneCount),
  };
}

/** Spells a note outside any interval. Black keys are C♯, E♭, F♯, A♭ and B♭. */
export function spellNote(midi: number): SpelledNote {
  return spellInterval(midi, 'P1').low;
}

/** Returns both spelled notes of `question` in playing order. */
export function spellQuestion(question: Question): [SpelledNote, SpelledNote] {
  const { low, high } = spellInterval(question.lowMidi, question.interval);
  return orderByDirection(question.direction, low, high);
}

/** Counts diatonic steps above C0, which is the note's height on a staff. */
export function getDiatonicIndex({ letter, octave }: SpelledNote): number {
  return octave * LETTERS.length + LETTERS.indexOf(letter);
}

export function getTritoneSpelling(lowMidi: number): TritoneSpelling {
  const { low, high } = spellInterval(lowMidi, 'TT');
  const stepCount = getDiatonicIndex(high) - getDiatonicIndex(low);
  return stepCount === 3 ? 'augmentedFourth' : 'diminishedFifth';
}

/** Formats `note` in ASCII scientific pitch notation, such as "Eb4". */
export function formatScientificPitch({ letter, accidental, octave }: SpelledNote): string {
  return `${letter}${{ flat: 'b', natural: '', sharp: '#' }[accidental]}${octave}`;
}
