import { createRange } from '../../domain/collections';
import {
  createComparisonQuestion,
  createQuestion,
  createReplacementQuestion,
  getPlayedMidis,
  listQuestions,
} from '../../domain/questions';
import {
  ALL_DIRECTIONS,
  ALL_INTERVALS,
  ALL_TEMPLATES,
  isInOctaves,
  isInRange,
  isPlayable,
  OFFERED_OCTAVES,
} from '../support/expectedNotes';
import { createSeededRandom } from '../support/seededRandom';

const PLAYABLE_QUESTIONS = ALL_TEMPLATES.flatMap((template) =>
  createRange(0, 127).map((lowMidi) => ({ ...template, lowMidi })),
).filter(isPlayable);

function createPianoQuestion(interval, direction, lowMidi) {
  return { interval, direction, instrument: 'piano', lowMidi };
}

describe('getPlayedMidis', () => {
  it.each([
    ['an ascending 5th over C4 as C4, then G4', 'P5', 'asc', [60, 67]],
    ['a descending 5th over C4 as G4, then C4', 'P5', 'desc', [67, 60]],
    ['a harmonic 5th over C4 as C4 and G4', 'P5', 'harm', [60, 67]],
    ['a melodic unison as the same note twice', 'P1', 'desc', [60, 60]],
    ['a harmonic unison as one note', 'P1', 'harm', [60]],
  ])('plays %s', (_description, interval, direction, expected) => {
    expect(getPlayedMidis(createPianoQuestion(interval, direction, 60))).toEqual(expected);
  });
});

describe('listQuestions', () => {
  it('lists exactly the playable questions when any octave is allowed', () => {
    expect(ALL_TEMPLATES.flatMap((template) => listQuestions(template, []))).toEqual(
      PLAYABLE_QUESTIONS,
    );
  });

  it('restricts the low note, not the high note, to the chosen octaves', () => {
    const questions = listQuestions(createPianoQuestion('P8', 'desc', 60), [2, 4]);
    expect(questions.map(({ lowMidi }) => lowMidi)).toEqual([
      ...createRange(36, 47),
      ...createRange(60, 71),
    ]);
  });

  it('finds every interval in every offered octave', () => {
    const emptyCombinations = ALL_TEMPLATES.flatMap((template) =>
      OFFERED_OCTAVES[template.instrument].map((octave) => ({ template, octave })),
    ).filter(({ template, octave }) => listQuestions(template, [octave]).length === 0);
    expect(emptyCombinations).toEqual([]);
  });
});

describe('createQuestion', () => {
  it('draws every low note of the chosen octave and no other', () => {
    const random = createSeededRandom(1);
    const template = { interval: 'M3', direction: 'asc', instrument: 'guitar' };
    const lowMidis = Array.from(
      { length: 200 },
      () => createQuestion(template, [2], random).lowMidi,
    );
    expect(new Set(lowMidis)).toEqual(new Set(createRange(40, 47)));
  });
});

describe('createReplacementQuestion', () => {
  const random = createSeededRandom(1);
  const replacements = PLAYABLE_QUESTIONS.flatMap((failed) =>
    OFFERED_OCTAVES[failed.instrument]
      .filter((octave) => isInOctaves(failed, [octave]))
      .map((octave) => ({
        failed,
        octave,
        replacement: createReplacementQuestion(failed, [octave], random),
      })),
  );

  it('keeps the interval, direction and instrument', () => {
    for (const { failed, replacement } of replacements) {
      expect(replacement).toEqual({ ...failed, lowMidi: replacement.lowMidi });
    }
  });

  it('shares no note with the failed question', () => {
    const overlapping = replacements.filter(({ failed, replacement }) =>
      getPlayedMidis(replacement).some((midi) => getPlayedMidis(failed).includes(midi)),
    );
    expect(overlapping).toEqual([]);
  });

  it('is playable', () => {
    expect(replacements.filter(({ replacement }) => !isPlayable(replacement))).toEqual([]);
  });

  it('leaves the chosen octave only for C6–C7, the single octave interval of octave 6', () => {
    const failedQuestions = replacements
      .filter(({ octave, replacement }) => !isInOctaves(replacement, [octave]))
      .map(({ failed }) => failed);
    expect(failedQuestions).toEqual(
      ALL_DIRECTIONS.map((direction) => createPianoQuestion('P8', direction, 84)),
    );
  });
});

describe('createComparisonQuestion', () => {
  it.each([
    ['keeps the first note when ascending', 'asc', 60, [60, 67]],
    ['keeps the first note when descending', 'desc', 60, [63, 56]],
    ['keeps the low note when harmonic', 'harm', 60, [60, 67]],
    ['shifts down an octave at the top of the range', 'asc', 93, [81, 88]],
    ['shifts up an octave at the bottom of the range', 'desc', 36, [51, 44]],
  ])('%s', (_description, direction, lowMidi, expected) => {
    const question = createPianoQuestion('m3', direction, lowMidi);
    expect(getPlayedMidis(createComparisonQuestion(question, 'P5'))).toEqual(expected);
  });

  it('stays in range for every question and answer', () => {
    const comparisons = PLAYABLE_QUESTIONS.flatMap((question) =>
      ALL_INTERVALS.map((answer) => createComparisonQuestion(question, answer)),
    );
    expect(comparisons.filter((comparison) => !isInRange(comparison))).toEqual([]);
  });
});
