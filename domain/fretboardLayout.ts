import { createRange, getItemAt } from './collections';
import { clampValue, type Frame, type Size } from './frames';
import { findFretPositions, HIGHEST_FRET, OPEN_STRING_MIDIS, type FretPosition } from './guitar';
import { getHighMidi, orderByDirection, type Question } from './questions';

export interface FretCell extends FretPosition {
  midi: number;
  frame: Frame;
}

/** String 1 is the top row, as in tablature. Column 0 holds the open strings, left of the nut. */
export interface FretboardLayout extends Size {
  fretWidth: number;
  stringSpacing: number;
  /** String by string, from fret 0. */
  cells: FretCell[];
}

type PositionPair = [FretPosition, FretPosition];

const COLUMN_COUNT = HIGHEST_FRET + 1;
const MIN_FRET_WIDTH = 40;

/** A pair spans at most five columns, so both sizes show it whole. */
const FRET_SIZES = {
  normal: { visibleCount: 7.6, maxWidth: 56 },
  enlarged: { visibleCount: 5.6, maxWidth: 72 },
};

function measureFretSpan([low, high]: PositionPair): number {
  return Math.abs(low.fret - high.fret);
}

function measureDistance(pair: PositionPair): number {
  return measureFretSpan(pair) + Math.abs(pair[0].stringNumber - pair[1].stringNumber);
}

/**
 * Returns the closest two positions for `question`, in playing order. Ties go to the smaller
 * stretch, then to the position nearer the nut. Two pitches that sound together use two strings.
 */
export function chooseFretPositions(question: Question): PositionPair {
  const needsTwoStrings = question.direction === 'harm' && question.interval !== 'P1';
  const highPositions = findFretPositions(getHighMidi(question));
  const pairs = findFretPositions(question.lowMidi)
    .flatMap((low) => highPositions.map((high): PositionPair => [low, high]))
    .filter(([low, high]) => !needsTwoStrings || low.stringNumber !== high.stringNumber)
    .sort(
      (left, right) =>
        measureDistance(left) - measureDistance(right) ||
        measureFretSpan(left) - measureFretSpan(right) ||
        left[0].fret - right[0].fret,
    );
  return orderByDirection(question.direction, ...getItemAt(pairs, 0));
}

export function createFretboardLayout(viewport: Size, isEnlarged: boolean): FretboardLayout {
  const { visibleCount, maxWidth } = FRET_SIZES[isEnlarged ? 'enlarged' : 'normal'];
  const preferredWidth = clampValue(viewport.width / visibleCount, MIN_FRET_WIDTH, maxWidth);
  const fretWidth = Math.max(preferredWidth, viewport.width / COLUMN_COUNT);
  const stringSpacing = viewport.height / OPEN_STRING_MIDIS.length;

  const cells = OPEN_STRING_MIDIS.flatMap((openMidi, stringIndex) =>
    createRange(0, HIGHEST_FRET).map((fret) => ({
      stringNumber: stringIndex + 1,
      fret,
      midi: openMidi + fret,
      frame: {
        left: fret * fretWidth,
        top: stringIndex * stringSpacing,
        width: fretWidth,
        height: stringSpacing,
      },
    })),
  );
  return {
    cells,
    fretWidth,
    stringSpacing,
    width: COLUMN_COUNT * fretWidth,
    height: viewport.height,
  };
}

export function getCell(layout: FretboardLayout, { stringNumber, fret }: FretPosition): FretCell {
  return getItemAt(layout.cells, (stringNumber - 1) * COLUMN_COUNT + fret);
}
