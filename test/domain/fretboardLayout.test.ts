import { createRange } from '../../domain/collections';
import { chooseFretPositions, createFretboardLayout, getCell } from '../../domain/fretboardLayout';
import { assertEveryQuestion, GUITAR_QUESTIONS } from '../support/allQuestions';
import { SEMITONES } from '../support/expectedNotes';
import { areFramesInView, PANEL_WIDTHS } from '../support/instrumentViewports';

/** E4, B3, G3, D3, A2 and E2, by string number. */
const STANDARD_TUNING = { 1: 64, 2: 59, 3: 55, 4: 50, 5: 45, 6: 40 };
const ALL_POSITIONS = createRange(1, 6).flatMap((stringNumber) =>
  createRange(0, 12).map((fret) => ({ stringNumber, fret })),
);

const getMidi = ({ stringNumber, fret }) => STANDARD_TUNING[stringNumber] + fret;
const needsTwoStrings = ({ direction, interval }) => direction === 'harm' && interval !== 'P1';
const measureDistance = ([first, second]) =>
  Math.abs(first.fret - second.fret) + Math.abs(first.stringNumber - second.stringNumber);

/** Uses the smallest height that the panel gives each view's strings. */
function createLayout(width, isEnlarged) {
  return createFretboardLayout({ width, height: isEnlarged ? 180 : 144 }, isEnlarged);
}

describe('chooseFretPositions', () => {
  it.each([
    ['E2 to F2 on the low string', 'm2', 'asc', 40, '6/0 6/1'],
    ['E2 and B2 as an open power chord', 'P5', 'harm', 40, '6/0 5/2'],
    ['G2 and G3 as an octave shape', 'P8', 'harm', 43, '6/3 4/5'],
    ['G3 and B3 on open strings', 'M3', 'harm', 55, '3/0 2/0'],
    ['E5 down to E4 from the twelfth fret', 'P8', 'desc', 64, '1/12 3/9'],
    ['a unison on E4 as one open string', 'P1', 'harm', 64, '1/0 1/0'],
  ])('plays %s', (_name, interval, direction, lowMidi, expected) => {
    const positions = chooseFretPositions({ instrument: 'guitar', interval, direction, lowMidi });
    expect(positions.map(({ stringNumber, fret }) => `${stringNumber}/${fret}`).join(' ')).toBe(
      expected,
    );
  });

  it('sounds both pitches in playing order', () => {
    assertEveryQuestion(GUITAR_QUESTIONS, (question) => {
      const midis = [question.lowMidi, question.lowMidi + SEMITONES[question.interval]];
      const expected = question.direction === 'desc' ? midis.reverse() : midis;
      expect(chooseFretPositions(question).map(getMidi)).toEqual(expected);
    });
  });

  it('stays between the open strings and fret 12', () => {
    assertEveryQuestion(GUITAR_QUESTIONS, (question) => {
      expect(ALL_POSITIONS).toEqual(expect.arrayContaining(chooseFretPositions(question)));
    });
  });

  it('keeps the two positions at most four frets apart', () => {
    assertEveryQuestion(GUITAR_QUESTIONS, (question) => {
      const [first, second] = chooseFretPositions(question);
      expect(Math.abs(first.fret - second.fret)).toBeLessThanOrEqual(4);
    });
  });

  it('puts the lower of two simultaneous pitches on a lower-pitched string', () => {
    assertEveryQuestion(GUITAR_QUESTIONS.filter(needsTwoStrings), (question) => {
      const [low, high] = chooseFretPositions(question);
      expect(low.stringNumber).toBeGreaterThan(high.stringNumber);
    });
  });

  it('chooses the closest playable pair', () => {
    const listPositions = (midi) => ALL_POSITIONS.filter((position) => getMidi(position) === midi);
    assertEveryQuestion(GUITAR_QUESTIONS, (question) => {
      const highPositions = listPositions(question.lowMidi + SEMITONES[question.interval]);
      const distances = listPositions(question.lowMidi)
        .flatMap((low) => highPositions.map((high) => [low, high]))
        .filter(
          ([low, high]) => !needsTwoStrings(question) || low.stringNumber !== high.stringNumber,
        )
        .map(measureDistance);
      expect(measureDistance(chooseFretPositions(question))).toBe(Math.min(...distances));
    });
  });
});

describe('cells', () => {
  const layout = createLayout(334, false);

  it('has six strings in standard tuning, each with frets 0 to 12', () => {
    expect(layout.cells).toMatchObject(
      ALL_POSITIONS.map((position) => ({ ...position, midi: getMidi(position) })),
    );
  });

  it('finds each cell by its string and fret', () => {
    expect(ALL_POSITIONS.map((position) => getCell(layout, position))).toMatchObject(ALL_POSITIONS);
  });

  it('tiles the content with string 1 at the top and the open strings on the left', () => {
    for (const { stringNumber, fret, frame } of layout.cells) {
      expect(frame).toEqual({
        left: expect.closeTo((fret * layout.width) / 13),
        top: expect.closeTo(((stringNumber - 1) * layout.height) / 6),
        width: expect.closeTo(layout.width / 13),
        height: expect.closeTo(layout.height / 6),
      });
    }
  });
});

describe.each([
  ['combined', false],
  ['enlarged', true],
])('the %s view at every panel width', (_name, isEnlarged) => {
  const layouts = PANEL_WIDTHS.map((width) => createLayout(width, isEnlarged));

  it('gives each fret a target of at least 24 by 24 points', () => {
    const sides = layouts.flatMap(({ cells }) =>
      cells.map(({ frame }) => Math.min(frame.width, frame.height)),
    );
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(24);
  });

  it('fills the panel', () => {
    expect(PANEL_WIDTHS.filter((width, index) => layouts[index].width < width)).toEqual([]);
  });

  it('opens with both positions of every question in view', () => {
    assertEveryQuestion(GUITAR_QUESTIONS, (question) => {
      const positions = chooseFretPositions(question);
      const failingWidths = PANEL_WIDTHS.filter((width, index) => {
        const frames = positions.map((position) => getCell(layouts[index], position).frame);
        return !areFramesInView(frames, width, layouts[index].width);
      });
      expect(failingWidths).toEqual([]);
    });
  });
});

it('widens the frets in the enlarged view at every panel width', () => {
  const failingWidths = PANEL_WIDTHS.filter(
    (width) => createLayout(width, true).fretWidth <= createLayout(width, false).fretWidth,
  );
  expect(failingWidths).toEqual([]);
});
