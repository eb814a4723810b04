import { ALL_TEMPLATES, isPlayable } from './expectedNotes';

const ALL_MIDIS = [...Array(128).keys()];

/** Every playable combination of instrument, interval, direction and low note. */
export const ALL_QUESTIONS = ALL_TEMPLATES.flatMap((template) =>
  ALL_MIDIS.map((lowMidi) => ({ ...template, lowMidi })),
).filter(isPlayable);

export const PIANO_QUESTIONS = ALL_QUESTIONS.filter(({ instrument }) => instrument === 'piano');
export const GUITAR_QUESTIONS = ALL_QUESTIONS.filter(({ instrument }) => instrument === 'guitar');

/** Calls `assertQuestion` for each of `questions`, and names the question in a failure. */
export function assertEveryQuestion(questions, assertQuestion) {
  expect(questions.length).toBeGreaterThan(0);
  for (const question of questions) {
    try {
      assertQuestion(question);
    } catch (error) {
      error.message = `question=${JSON.stringify(question)}\n${error.message}`;
      throw error;
    }
  }
}
