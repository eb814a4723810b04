/** Lengths are in staff spaces. The top line is at y = 0, the bottom line at y = 4. */
import { calculateSum, createRange, getItemAt } from './collections';
import { MUSIC_GLYPHS } from './musicGlyphs';
import type { Question } from './questions';
import { getDiatonicIndex, LETTERS, spellQuestion, type SpelledNote } from './spelling';

export type Notation = 'treble' | 'trebleOttava' | 'bass' | 'guitar';

export interface GlyphPlacement {
  name: keyof typeof MUSIC_GLYPHS;
  x: number;
  y: number;
  scale: number;
}

export interface StaffNote {
  midi: number;
  head: GlyphPlacement;
  accidental: GlyphPlacement | null;
  ledgerLineYs: number[];
}

export interface StaffLayout {
  notation: Notation;
  clef: GlyphPlacement;
  /** In playing order. */
  notes: StaffNote[];
  /** The 8va sign and the x at which its dashed line ends. */
  ottava: { sign: GlyphPlacement; endX: number } | null;
  /** The vertical extent that contains every mark. */
  top: number;
  bottom: number;
}

export const STAFF_WIDTH = 14.5;
export const STAFF_LINE_YS = [0, 1, 2, 3, 4];
export const LEDGER_LINE_OVERHANG = 0.35;
export const HEAD_WIDTH = MUSIC_GLYPHS.wholeNote.width;

const BOTTOM_LINE_Y = 4;
const E4_INDEX = 30;
const G2_INDEX = 18;

/** `bottomLineIndex` is the diatonic index of the pitch that sounds for a note on the bottom line. */
const NOTATIONS = {
  treble: { clefName: 'trebleClef', clefY: 3, bottomLineIndex: E4_INDEX },
  trebleOttava: { clefName: 'trebleClef', clefY: 3, bottomLineIndex: E4_INDEX + LETTERS.length },
  guitar: { clefName: 'guitarClef', clefY: 3, bottomLineIndex: E4_INDEX - LETTERS.length },
  bass: { clefName: 'bassClef', clefY: 1, bottomLineIndex: G2_INDEX },
} as const;

const MAX_LEDGER_LINE_COUNT = 3;
const CLEF_X = 0.5;
const MELODIC_HEAD_XS = [6.2, 11];
const HARMONIC_HEAD_X = 8.4;
const ACCIDENTAL_GAP = LEDGER_LINE_OVERHANG + 0.15;
/** Accidentals a seventh or more apart share a column. */
const MIN_ALIGNED_ACCIDENTAL_DISTANCE = 3;
const OTTAVA_SCALE = 0.7;
const OTTAVA_GAP = 0.6;
/** The smallest extent, which keeps the staff's size steady from question to question. */
const MIN_TOP = -1.6;
const MIN_BOTTOM = 5.8;
const MARGIN = 0.2;
/** The radius of the highlight around a sounding note. */
export const HIGHLIGHT_RADIUS = 1.3;

function getNoteY(note: SpelledNote, notation: Notation): number {
  return BOTTOM_LINE_Y - (getDiatonicIndex(note) - NOTATIONS[notation].bottomLineIndex) / 2;
}

function listLedgerLineYs(noteY: number): number[] {
  if (noteY <= -1) return createRange(Math.ceil(noteY), -1);
  if (noteY >= BOTTOM_LINE_Y + 1) return createRange(BOTTOM_LINE_Y + 1, Math.floor(noteY));
  return [];
}

function choosePianoNotation(notes: SpelledNote[]): Notation {
  const countLedgerLines = (notation: Notation): number[] =>
    notes.map((note) => listLedgerLineYs(getNoteY(note, notation)).length);
  const trebleCounts = countLedgerLines('treble');
  if (calculateSum(countLedgerLines('bass')) < calculateSum(trebleCounts)) return 'bass';
  return Math.max(...trebleCounts) > MAX_LEDGER_LINE_COUNT ? 'trebleOttava' : 'treble';
}

/** `accidentalEndX` is the accidental's right edge, or null to omit the accidental. */
function placeNote(
  note: SpelledNote,
  x: number,
  y: number,
  accidentalEndX: number | null,
): StaffNote {
  const name = note.accidental;
  return {
    midi: note.midi,
    head: { name: 'wholeNote', x, y, scale: 1 },
    accidental:
      name === 'natural' || accidentalEndX === null
        ? null
        : { name, x: accidentalEndX - MUSIC_GLYPHS[name].width, y, scale: 1 },
    ledgerLineYs: listLedgerLineYs(y),
  };
}

function placeMelodicNotes(notes: SpelledNote[], notation: Notation): StaffNote[] {
  return notes.map((note, index) => {
    const x = getItemAt(MELODIC_HEAD_XS, index);
    return placeNote(note, x, getNoteY(note, notation), x - ACCIDENTAL_GAP);
  });
}

/** The upper head of a second or unison moves right. The lower accidental moves left of the upper. */
function placeHarmonicNotes(
  [low, high]: [SpelledNote, SpelledNote],
  notation: Notation,
): StaffNote[] {
  const lowY = getNoteY(low, notation);
  const highY = getNoteY(high, notation);
  const distance = lowY - highY;
  const highX = distance < 1 ? HARMONIC_HEAD_X + HEAD_WIDTH : HARMONIC_HEAD_X;
  const columnEndX = HARMONIC_HEAD_X - ACCIDENTAL_GAP;

  const highNote = placeNote(high, highX, highY, distance === 0 ? null : columnEndX);
  const lowAccidentalEndX =
    highNote.accidental && distance < MIN_ALIGNED_ACCIDENTAL_DISTANCE
      ? highNote.accidental.x - MARGIN
      : columnEndX;
  return [placeNote(low, HARMONIC_HEAD_X, lowY, lowAccidentalEndX), highNote];
}

export function getGlyphBounds({ name, x, y, scale }: GlyphPlacement): {
  left: number;
  right: number;
  top: number;
  bottom: number;
} {
  const { width, top, bottom } = MUSIC_GLYPHS[name];
  return { left: x, right: x + width * scale, top: y + top * scale, bottom: y + bottom * scale };
}

function listNoteGlyphs(notes: StaffNote[]): GlyphPlacement[] {
  return notes.flatMap(({ head, accidental }) => (accidental ? [accidental, head] : [head]));
}

function placeOttava(notes: StaffNote[]): StaffLayout['ottava'] {
  const bounds = listNoteGlyphs(notes).map(getGlyphBounds);
  const x = Math.min(...notes.map(({ head }) => head.x)) - 1;
  const y = Math.min(
    Math.min(0, ...bounds.map(({ top }) => top)) - OTTAVA_GAP,
    ...notes.map(({ head }) => head.y - HIGHLIGHT_RADIUS - MARGIN),
  );
  const notesEndX = Math.max(...bounds.map(({ right }) => right)) + LEDGER_LINE_OVERHANG;
  const sign: GlyphPlacement = { name: 'ottava', x, y, scale: OTTAVA_SCALE };
  return { sign, endX: Math.max(notesEndX, getGlyphBounds(sign).right + 1.2) };
}

export function createStaffLayout(question: Question): StaffLayout {
  const spelledNotes = spellQuestion(question);
  const notation = question.instrument === 'guitar' ? 'guitar' : choosePianoNotation(spelledNotes);
  const notes =
    question.direction === 'harm'
      ? placeHarmonicNotes(spelledNotes, notation)
      : placeMelodicNotes(spelledNotes, notation);
  const { clefName, clefY } = NOTATIONS[notation];
  const clef: GlyphPlacement = { name: clefName, x: CLEF_X, y: clefY, scale: 1 };
  const ottava = notation === 'trebleOttava' ? placeOttava(notes) : null;

  const bounds = [
    ...[clef, ...listNoteGlyphs(notes), ...(ottava ? [ottava.sign] : [])].map(getGlyphBounds),
    ...notes.map(({ head }) => ({
      top: head.y - HIGHLIGHT_RADIUS,
      bottom: head.y + HIGHLIGHT_RADIUS,
    })),
  ];
  return {
    notation,
    clef,
    notes,
    ottava,
    top: Math.min(MIN_TOP, ...bounds.map(({ top }) => top - MARGIN)),
    bottom: Math.max(MIN_BOTTOM, ...bounds.map(({ bottom }) => bottom + MARGIN)),
  };
}
