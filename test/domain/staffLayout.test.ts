import {
  createStaffLayout,
  getGlyphBounds,
  HIGHLIGHT_RADIUS,
  LEDGER_LINE_OVERHANG,
  STAFF_WIDTH,
} from '../../domain/staffLayout';
import { ALL_QUESTIONS, assertEveryQuestion } from '../support/allQuestions';

const TOLERANCE = 1e-9;
const ADJACENT_INTERVALS = ['P1', 'm2', 'M2'];

const MELODIC_QUESTIONS = ALL_QUESTIONS.filter(({ direction }) => direction !== 'harm');
const HARMONIC_QUESTIONS = ALL_QUESTIONS.filter(({ direction }) => direction === 'harm');

function isOverlapping(first, second) {
  return (
    first.left < second.right - TOLERANCE &&
    second.left < first.right - TOLERANCE &&
    first.top < second.bottom - TOLERANCE &&
    second.top < first.bottom - TOLERANCE
  );
}

function listHeadBounds({ notes }) {
  return notes.map(({ head }) => getGlyphBounds(head));
}

function listAccidentalBounds({ notes }) {
  return notes.flatMap(({ accidental }) => (accidental ? [getGlyphBounds(accidental)] : []));
}

function listGlyphBounds(layout) {
  const signs = layout.ottava ? [layout.clef, layout.ottava.sign] : [layout.clef];
  return [...signs.map(getGlyphBounds), ...listHeadBounds(layout), ...listAccidentalBounds(layout)];
}

function listLedgerLineBounds({ notes }) {
  return notes.flatMap(({ head, ledgerLineYs }) =>
    ledgerLineYs.map((y) => ({
      left: head.x - LEDGER_LINE_OVERHANG,
      right: getGlyphBounds(head).right + LEDGER_LINE_OVERHANG,
      top: y - 0.05,
      bottom: y + 0.05,
    })),
  );
}

function listHighlightBounds(layout) {
  return listHeadBounds(layout).map(({ left, right, top, bottom }) => ({
    left: (left + right) / 2 - HIGHLIGHT_RADIUS,
    right: (left + right) / 2 + HIGHLIGHT_RADIUS,
    top: (top + bottom) / 2 - HIGHLIGHT_RADIUS,
    bottom: (top + bottom) / 2 + HIGHLIGHT_RADIUS,
  }));
}

describe('note heads', () => {
  it('puts the second melodic note at least a head width right of the first', () => {
    assertEveryQuestion(MELODIC_QUESTIONS, (question) => {
      const [first, second] = listHeadBounds(createStaffLayout(question));
      expect(second.left - first.right).toBeGreaterThan(first.right - first.left);
    });
  });

  it('stacks harmonic thirds and wider intervals in one column', () => {
    const questions = HARMONIC_QUESTIONS.filter(
      ({ interval }) => !ADJACENT_INTERVALS.includes(interval),
    );
    assertEveryQuestion(questions, (question) => {
      const [low, high] = listHeadBounds(createStaffLayout(question));
      expect(high.left).toBe(low.left);
    });
  });

  it('puts the upper head of a harmonic second or unison directly right of the lower', () => {
    const questions = HARMONIC_QUESTIONS.filter(({ interval }) =>
      ADJACENT_INTERVALS.includes(interval),
    );
    assertEveryQuestion(questions, (question) => {
      const [low, high] = listHeadBounds(createStaffLayout(question));
      expect(high.left).toBeCloseTo(low.right);
    });
  });
});

describe('accidental positions', () => {
  it('keeps a melodic accidental within one space before its own head', () => {
    assertEveryQuestion(MELODIC_QUESTIONS, (question) => {
      for (const { head, accidental } of createStaffLayout(question).notes) {
        if (!accidental) continue;
        const gap = head.x - getGlyphBounds(accidental).right;
        expect(gap).toBeGreaterThan(0);
        expect(gap).toBeLessThan(1);
      }
    });
  });

  it('puts harmonic accidentals before both heads', () => {
    assertEveryQuestion(HARMONIC_QUESTIONS, (question) => {
      const layout = createStaffLayout(question);
      const chordLeft = Math.min(...listHeadBounds(layout).map(({ left }) => left));
      expect(listAccidentalBounds(layout).filter(({ right }) => right >= chordLeft)).toEqual([]);
    });
  });

  const listTwoAccidentalQuestions = (intervals) =>
    HARMONIC_QUESTIONS.filter(
      (question) =>
        intervals.includes(question.interval) &&
        listAccidentalBounds(createStaffLayout(question)).length === 2,
    );

  it('puts the lower accidental left of the upper, up to a sixth', () => {
    const intervals = ['m2', 'M2', 'm3', 'M3', 'P4', 'TT', 'P5', 'm6', 'M6'];
    assertEveryQuestion(listTwoAccidentalQuestions(intervals), (question) => {
      const [low, high] = listAccidentalBounds(createStaffLayout(question));
      expect(low.right).toBeLessThan(high.left);
    });
  });

  it('aligns the accidentals of a seventh or an octave', () => {
    assertEveryQuestion(listTwoAccidentalQuestions(['m7', 'M7', 'P8']), (question) => {
      const [low, high] = listAccidentalBounds(createStaffLayout(question));
      expect(low.right).toBeCloseTo(high.right);
    });
  });
});

describe('8va', () => {
  const questions = ALL_QUESTIONS.filter((question) => createStaffLayout(question).ottava);

  it('lies above the staff and every note', () => {
    assertEveryQuestion(questions, (question) => {
      const layout = createStaffLayout(question);
      const tops = [...listHeadBounds(layout), ...listAccidentalBounds(layout)].map(
        ({ top }) => top,
      );
      expect(getGlyphBounds(layout.ottava.sign).bottom).toBeLessThan(Math.min(0, ...tops));
    });
  });

  it('stays clear of the highlight of a sounding note', () => {
    assertEveryQuestion(questions, (question) => {
      const layout = createStaffLayout(question);
      const tops = listHighlightBounds(layout).map(({ top }) => top);
      expect(getGlyphBounds(layout.ottava.sign).bottom).toBeLessThan(Math.min(...tops));
    });
  });

  it('spans both notes and ends within the staff', () => {
    assertEveryQuestion(questions, (question) => {
      const layout = createStaffLayout(question);
      const [first, second] = listHeadBounds(layout);
      expect(layout.ottava.sign.x).toBeLessThanOrEqual(first.left);
      expect(layout.ottava.endX).toBeGreaterThanOrEqual(second.right);
      expect(layout.ottava.endX).toBeLessThan(STAFF_WIDTH);
    });
  });
});

describe('collisions and clipping', () => {
  it('overlaps no two glyphs', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const bounds = listGlyphBounds(createStaffLayout(question));
      const collisions = bounds.filter((first, index) =>
        bounds.slice(index + 1).some((second) => isOverlapping(first, second)),
      );
      expect(collisions).toEqual([]);
    });
  });

  it('runs no ledger line through an accidental', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const layout = createStaffLayout(question);
      const collisions = listAccidentalBounds(layout).filter((accidental) =>
        listLedgerLineBounds(layout).some((line) => isOverlapping(accidental, line)),
      );
      expect(collisions).toEqual([]);
    });
  });

  it('contains every glyph, ledger line and highlight in the drawing', () => {
    assertEveryQuestion(ALL_QUESTIONS, (question) => {
      const layout = createStaffLayout(question);
      const clippedBounds = [listGlyphBounds, listLedgerLineBounds, listHighlightBounds]
        .flatMap((listBounds) => listBounds(layout))
        .filter(
          ({ left, right, top, bottom }) =>
            left < 0 || right > STAFF_WIDTH || top < layout.top || bottom > layout.bottom,
        );
      expect(clippedBounds).toEqual([]);
    });
  });
});
