import { spellQuestion } from '../../domain/spelling';
import { createStaffLayout } from '../../domain/staffLayout';
import {
  ALL_QUESTIONS,
  assertEveryQuestion,
  GUITAR_QUESTIONS,
  PIANO_QUESTIONS,
} from '../support/allQuestions';
import { SEMITONES } from '../support/expectedNotes';

const WRITTEN_PITCHES = [2, 3, 4, 5, 6, 7].flatMap((octave) =>
  [...'CDEFGAB'].map((letter) => `${letter}${octave}`),
);
const TOP_LINE_PITCHES = { trebleClef: 'F5', guitarClef: 'F5', bassClef: 'A3' };
const NATURAL_SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

/** The lines below and above each staff, by the pitch that lies on them. */
const LEDGER_PITCHES = {
  treble: {
    below: ['C4', 'A3', 'F3', 'D3', 'B2', 'G2', 'E2', 'C2'],
    above: ['A5', 'C6', 'E6', 'G6', 'B6'],
  },
  bass: {
    below: ['E2', 'C2'],
    above: ['C4', 'E4', 'G4', 'B4', 'D5', 'F5', 'A5', 'C6', 'E6', 'G6', 'B6'],
  },
};

const getPitchIndex = (pitch) => WRITTEN_PITCHES.indexOf(pitch);

/** Reads the letter and octave at height `y` from the clef alone. */
function readPitch({ clef }, y) {
  return WRITTEN_PITCHES[getPitchIndex(TOP_LINE_PITCHES[clef.name]) - 2 * y];
}

/** Reads the MIDI numbers that a musician would play from the drawn glyphs. */
function readSoundingMidis(layout) {
  const transposition = (layout.ottava ? 12 : 0) - (layout.clef.name === 'guitarClef' ? 12 : 0);
  return layout.notes.map(({ head }) => {
    const [letter, octave] = readPitch(layout, head.y);
    // An accidental applies to every head at its height.
    const sign = layout.notes.find(({ accidental }) => accidental?.y === head.y)?.accidental.name;
    const alteration = { flat: -1, sharp: 1 }[sign] ?? 0;
    return 12 * (Number(octave) + 1) + NATURAL_SEMITONES[letter] + alteration + transposition;
  });
}

function listLedgerPitches(pitch, clefName) {
  const { below, above } = LEDGER_PITCHES[clefName];
  return [
    ...below.filter((line) => getPitchIndex(line) >= getPitchIndex(pitch)),
    ...above.filter((line) => getPitchIndex(line) <= getPitchIndex(pitch)),
  ];
}

function countLedgerLines(question, clefName) {
  return spellQuestion(question).map(
    ({ letter, octave }) => listLedgerPitches(`${letter}${octave}`, clefName).length,
  );
}

function createMelodicLayout(instrument, interval, lowMidi) {
  return createStaffLayout({ instrument, interval, direction: 'asc', lowMidi });
}

describe('note heights', () => {
  it.each([
    ['piano C2 on the second ledger line below the bass staff', 'piano', 36, 6, [5, 6]],
    ['piano F3 on the bass clef line', 'piano', 53, 1, []],
    ['piano C4 on the first ledger line below the treble staff', 'piano', 60, 5, [5]],
    ['piano G4 on the treble clef line', 'piano', 67, 3, []],
    ['piano C7 on the second ledger line under 8va', 'piano', 96, -2, [-2, -1]],
    ['guitar E2 below the third ledger line', 'guitar', 40, 7.5, [5, 6, 7]],
    ['guitar E4 in the top space', 'guitar', 64, 0.5, []],
    ['guitar E5 on the third ledger line above', 'guitar', 76, -3, [-3, -2, -1]],
  ])('writes %s', (_name, instrument, midi, y, ledgerLineYs) => {
    const [note] = createMelodicLayout(instrument, 'P1', midi).notes;
    expect(note).toMatchObject({ head: { y }, ledgerLineYs });
  });

  it('writes the sounding pitches in playing order', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const midis = [question.lowMidi, question.lowMidi + SEMITONES[question.interval]];
      const expected = question.direction === 'desc' ? midis.reverse() : midis;
      expect(readSoundingMidis(createStaffLayout(question))).toEqual(expected);
    });
  });

  it('spans as many staff positions as the interval number', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const [first, second] = createStaffLayout(question).notes;
      const expectedNumbers = question.interval === 'TT' ? [4, 5] : [Number(question.interval[1])];
      expect(expectedNumbers).toContain(2 * Math.abs(first.head.y - second.head.y) + 1);
    });
  });

  it('writes the letters that the note names show', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const layout = createStaffLayout(question);
      const letters = layout.notes.map(({ head }) => readPitch(layout, head.y)[0]);
      expect(letters).toEqual(spellQuestion(question).map(({ letter }) => letter));
    });
  });
});

describe('clefs', () => {
  it('anchors the treble clefs on G4 and the bass clef on F3', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const layout = createStaffLayout(question);
      expect(readPitch(layout, layout.clef.y)).toBe(layout.clef.name === 'bassClef' ? 'F3' : 'G4');
    });
  });

  it('writes the guitar in the transposing treble clef without 8va', () => {
    assertEveryQuestion(GUITAR_QUESTIONS, (question) => {
      expect(createStaffLayout(question)).toMatchObject({
        notation: 'guitar',
        clef: { name: 'guitarClef' },
        ottava: null,
      });
    });
  });

  it('writes the piano in the clef with fewer ledger lines, and treble on a tie', () => {
    assertEveryQuestion(PIANO_QUESTIONS, (question) => {
      const [trebleCount, bassCount] = ['treble', 'bass']
        .map((clefName) => countLedgerLines(question, clefName))
        .map(([first, second]) => first + second);
      const expected = bassCount < trebleCount ? 'bassClef' : 'trebleClef';
      expect(createStaffLayout(question).clef.name).toBe(expected);
    });
  });

  it('uses 8va exactly when a piano note is written on G6 or higher', () => {
    assertEveryQuestion(PIANO_QUESTIONS, (question) => {
      const expected = spellQuestion(question).some(
        ({ letter, octave }) => getPitchIndex(`${letter}${octave}`) >= getPitchIndex('G6'),
      );
      const { notation, ottava } = createStaffLayout(question);
      expect([notation === 'trebleOttava', ottava !== null]).toEqual([expected, expected]);
    });
  });
});

describe('ledger lines', () => {
  it('draws every line between the staff and the note, and no other', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const layout = createStaffLayout(question);
      const clefName = layout.clef.name === 'bassClef' ? 'bass' : 'treble';
      for (const { head, ledgerLineYs } of layout.notes) {
        const expected = listLedgerPitches(readPitch(layout, head.y), clefName);
        expect(ledgerLineYs.map((y) => readPitch(layout, y)).sort()).toEqual(expected.sort());
      }
    });
  });

  it('never needs more than three for a note', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const counts = createStaffLayout(question).notes.map((note) => note.ledgerLineYs.length);
      expect(Math.max(...counts)).toBeLessThanOrEqual(3);
    });
  });
});

describe('accidentals', () => {
  it.each([
    ['one sharp for a harmonic unison', 'P1', 'harm', ['sharp', undefined]],
    ['a sharp on each note of a melodic unison', 'P1', 'asc', ['sharp', 'sharp']],
    ['a sharp on each note of an octave', 'P8', 'harm', ['sharp', 'sharp']],
    ['no sign on a natural note', 'm2', 'desc', [undefined, 'sharp']],
  ])('writes %s from F♯4', (_name, interval, direction, expected) => {
    const { notes } = createStaffLayout({ instrument: 'piano', interval, direction, lowMidi: 66 });
    expect(notes.map(({ accidental }) => accidental?.name)).toEqual(expected);
  });
});
