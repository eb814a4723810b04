import { createRange, getItemAt } from './collections';
import { clampValue, type Frame, type Size } from './frames';
import { getOctave, NOTE_RANGES } from './instruments';
import { SEMITONES_PER_OCTAVE } from './intervals';
import { LETTERS } from './spelling';

export interface PianoKey {
  midi: number;
  isBlack: boolean;
  frame: Frame;
}

export interface KeyboardLayout extends Size {
  /** C2 to C7, by pitch. */
  keys: PianoKey[];
}

/** Each pitch class's centre in white-key widths. As on a piano, black keys lean outwards in their group. */
const KEY_CENTERS = [0.5, 0.92, 1.5, 2.08, 2.5, 3.5, 3.9, 4.5, 5, 5.5, 6.1, 6.5];
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
const BLACK_WIDTH_RATIO = 0.64;
const BLACK_HEIGHT_RATIO = 0.6;
const MIN_BLACK_WIDTH = 24;
const MIN_WHITE_WIDTH = 31;

/** An octave spans eight white keys, so both sizes show any interval whole. */
const KEY_SIZES = {
  normal: { visibleCount: 9.5, maxWidth: 44 },
  enlarged: { visibleCount: 8.1, maxWidth: 60 },
};

const { lowestMidi, highestMidi } = NOTE_RANGES.piano;

export function createKeyboardLayout(viewport: Size, isEnlarged: boolean): KeyboardLayout {
  const { visibleCount, maxWidth } = KEY_SIZES[isEnlarged ? 'enlarged' : 'normal'];
  const whiteWidth = clampValue(viewport.width / visibleCount, MIN_WHITE_WIDTH, maxWidth);
  const blackWidth = Math.max(whiteWidth * BLACK_WIDTH_RATIO, MIN_BLACK_WIDTH);

  const keys = createRange(lowestMidi, highestMidi).map((midi) => {
    const pitchClass = midi % SEMITONES_PER_OCTAVE;
    const isBlack = BLACK_PITCH_CLASSES.includes(pitchClass);
    const octaveStart = (getOctave(midi) - getOctave(lowestMidi)) * LETTERS.length;
    const center = (octaveStart + getItemAt(KEY_CENTERS, pitchClass)) * whiteWidth;
    const width = isBlack ? blackWidth : whiteWidth;
    const height = viewport.height * (isBlack ? BLACK_HEIGHT_RATIO : 1);
    return { midi, isBlack, frame: { left: center - width / 2, top: 0, width, height } };
  });
  const whiteCount = keys.filter((key) => !key.isBlack).length;
  return { keys, width: whiteCount * whiteWidth, height: viewport.height };
}

export function getKey(layout: KeyboardLayout, midi: number): PianoKey {
  return getItemAt(layout.keys, midi - lowestMidi);
}
