import { createRange } from './collections';
import { canUseSeparateStrings } from './guitar';
import { getOctave, NOTE_RANGES, type Instrument } from './instruments';
import { getSemitoneCount, SEMITONES_PER_OCTAVE, type Direction, type Interval } from './intervals';
import { pickItem, type Random } from './random';

export interface Question {
  interval: Interval;
  direction: Direction;
  instrument: Instrument;
  lowMidi: number;
}

/** A question whose notes have not been drawn yet. */
export type QuestionTemplate = Omit<Question, 'lowMidi'>;

export function getHighMidi({ lowMidi, interval }: Question): number {
  return lowMidi + getSemitoneCount(interval);
}

function isHarmonicUnison({ interval, direction }: QuestionTemplate): boolean {
  return interval === 'P1' && direction === 'harm';
}

/** A harmonic pair is ordered like an ascending one. */
export function orderByDirection<Note>(direction: Direction, low: Note, high: Note): [Note, Note] {
  return direction === 'desc' ? [high, low] : [low, high];
}

/** Returns the MIDI numbers to play, in playing order. A harmonic unison is a single note. */
export function getPlayedMidis(question: Question): number[] {
  if (isHarmonicUnison(question)) return [question.lowMidi];
  return orderByDirection(question.direction, question.lowMidi, getHighMidi(question));
}

/** Lists the playable questions for `template`. An empty `octaves` list allows every octave. */
export function listQuestions(template: QuestionTemplate, octaves: readonly number[]): Question[] {
  const { instrument, interval, direction } = template;
  const { lowestMidi, highestMidi } = NOTE_RANGES[instrument];
  const needsTwoStrings = instrument === 'guitar' && direction === 'harm' && interval !== 'P1';
  return createRange(lowestMidi, highestMidi - getSemitoneCount(interval))
    .filter((lowMidi) => octaves.length === 0 || octaves.includes(getOctave(lowMidi)))
    .map((lowMidi) => ({ interval, direction, instrument, lowMidi }))
    .filter(
      (question) =>
        !needsTwoStrings || canUseSeparateStrings(question.lowMidi, getHighMidi(question)),
    );
}

export function createQuestion(
  template: QuestionTemplate,
  octaves: readonly number[],
  random: Random,
): Question {
  return pickItem(listQuestions(template, octaves), random);
}

/**
 * Draws the same interval and direction on notes that `failed` does not use, so that a level keeps
 * its interval counts. Leaves `octaves` only when they hold no such pair.
 */
export function createReplacementQuestion(
  failed: Question,
  octaves: readonly number[],
  random: Random,
): Question {
  const failedMidis = getPlayedMidis(failed);
  const hasOtherNotes = (question: Question): boolean =>
    getPlayedMidis(question).every((midi) => !failedMidis.includes(midi));
  const candidates = listQuestions(failed, octaves).filter(hasOtherNotes);
  return pickItem(
    candidates.length > 0 ? candidates : listQuestions(failed, []).filter(hasOtherNotes),
    random,
  );
}

/** Builds `interval` from the first note of `question`, an octave away if it leaves the range. */
export function createComparisonQuestion(question: Question, interval: Interval): Question {
  const { lowestMidi, highestMidi } = NOTE_RANGES[question.instrument];
  const semitoneCount = getSemitoneCount(interval);
  let lowMidi =
    question.direction === 'desc' ? getHighMidi(question) - semitoneCount : question.lowMidi;
  if (lowMidi < lowestMidi) lowMidi += SEMITONES_PER_OCTAVE;
  if (lowMidi + semitoneCount > highestMidi) lowMidi -= SEMITONES_PER_OCTAVE;
  return { ...question, interval, lowMidi };
}
