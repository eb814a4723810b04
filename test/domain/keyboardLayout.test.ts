import { createRange } from '../../domain/collections';
import { createKeyboardLayout, getKey } from '../../domain/keyboardLayout';
import { assertEveryQuestion, PIANO_QUESTIONS } from '../support/allQuestions';
import { SEMITONES } from '../support/expectedNotes';
import { areFramesInView, PANEL_WIDTHS } from '../support/instrumentViewports';

/** Uses the smallest height that the panel gives each view. */
function createLayout(width, isEnlarged) {
  return createKeyboardLayout({ width, height: isEnlarged ? 160 : 104 }, isEnlarged);
}

const getRight = ({ frame }) => frame.left + frame.width;

describe('keys', () => {
  const layout = createLayout(334, false);

  it('has the 61 keys from C2 to C7', () => {
    expect(layout.keys.map(({ midi }) => midi)).toEqual(createRange(36, 96));
  });

  it('groups the black keys in twos and threes', () => {
    const pattern = layout.keys.map(({ isBlack }) => (isBlack ? 'b' : 'w')).join('');
    expect(pattern).toBe(`${'wbwbwwbwbwbw'.repeat(5)}w`);
  });

  it('finds each key by its MIDI number', () => {
    expect(createRange(36, 96).map((midi) => getKey(layout, midi))).toEqual(layout.keys);
  });
});

describe.each([
  ['combined', false],
  ['enlarged', true],
])('the %s view at every panel width', (_name, isEnlarged) => {
  const layouts = PANEL_WIDTHS.map((width) => createLayout(width, isEnlarged));

  it('fills the content with white keys that neither overlap nor leave a gap', () => {
    for (const { keys, width } of layouts) {
      let expectedLeft = 0;
      for (const key of keys.filter(({ isBlack }) => !isBlack)) {
        expect(key.frame.left).toBeCloseTo(expectedLeft);
        expectedLeft = getRight(key);
      }
      expect(width).toBeCloseTo(expectedLeft);
    }
  });

  it('puts each black key across the boundary of its neighbours', () => {
    for (const layout of layouts) {
      for (const key of layout.keys.filter(({ isBlack }) => isBlack)) {
        const boundary = getKey(layout, key.midi + 1).frame.left;
        expect(key.frame.left).toBeLessThan(boundary);
        expect(getRight(key)).toBeGreaterThan(boundary);
      }
    }
  });

  it('leaves a gap between black keys', () => {
    for (const { keys } of layouts) {
      const blackKeys = keys.filter(({ isBlack }) => isBlack);
      const gaps = blackKeys
        .slice(1)
        .map((key, index) => key.frame.left - getRight(blackKeys[index]));
      expect(Math.min(...gaps)).toBeGreaterThan(0);
    }
  });

  it('gives each key an uncovered target of at least 24 by 24 points', () => {
    for (const layout of layouts) {
      const blackHeight = getKey(layout, 37).frame.height;
      const sides = layout.keys.flatMap(({ isBlack, frame }) => [
        frame.width,
        isBlack ? frame.height : frame.height - blackHeight,
      ]);
      expect(Math.min(...sides)).toBeGreaterThanOrEqual(24);
    }
  });

  it('opens with both keys of every question in view', () => {
    assertEveryQuestion(PIANO_QUESTIONS, ({ lowMidi, interval }) => {
      const failingWidths = PANEL_WIDTHS.filter((width, index) => {
        const layout = layouts[index];
        const midis = [lowMidi, lowMidi + SEMITONES[interval]];
        const frames = midis.map((midi) => getKey(layout, midi).frame);
        return !areFramesInView(frames, width, layout.width);
      });
      expect(failingWidths).toEqual([]);
    });
  });
});

it('enlarges both white and black keys at every panel width', () => {
  const measureArea = (layout, midi) => {
    const { width, height } = getKey(layout, midi).frame;
    return width * height;
  };
  for (const width of PANEL_WIDTHS) {
    for (const midi of [60, 61]) {
      expect(measureArea(createLayout(width, true), midi)).toBeGreaterThan(
        measureArea(createLayout(width, false), midi),
      );
    }
  }
});
