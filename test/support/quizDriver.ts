import { NOTE_DURATION_MS, NOTE_GAP_MS } from '../../services/audio/samplePlayer';
import {
  advanceTime,
  getAccessibleName,
  getButton,
  getRadio,
  getView,
  launchApp,
  openTab,
  pressButton,
  pressElement,
} from './appDriver';

export const MELODIC_DURATION_MS = NOTE_GAP_MS + NOTE_DURATION_MS;

/** Indexed by semitone count. Independent of the app's own tables. */
export const INTERVAL_NAMES = [
  'Unison',
  'Minor 2nd',
  'Major 2nd',
  'Minor 3rd',
  'Major 3rd',
  'Perfect 4th',
  'Tritone',
  'Perfect 5th',
  'Minor 6th',
  'Major 6th',
  'Minor 7th',
  'Major 7th',
  'Octave',
];
const ANSWER_PATTERN = new RegExp(`^(${INTERVAL_NAMES.join('|')})$`);

export const getLevelCard = (levelNumber) => getButton(new RegExp(`^Level ${levelNumber},`));
export const openLevel = (levelNumber) => pressElement(getLevelCard(levelNumber));

export async function launchLevel(levelNumber, launchOptions?) {
  const app = await launchApp(launchOptions);
  await openLevel(levelNumber);
  return app;
}

/** Starts a practice of ascending piano intervals in octave 4, unless `config` says otherwise. */
export async function launchPractice(config, launchOptions?) {
  const lastPracticeConfig = { directions: ['asc'], instrument: 'piano', octaves: [4], ...config };
  const app = await launchApp({
    storedData: { settings: { lastPracticeConfig } },
    ...launchOptions,
  });
  await openTab('Practice');
  await pressButton('Start');
  return app;
}

export function listAnswerNames() {
  return getView().getAllByRole('button', { name: ANSWER_PATTERN }).map(getAccessibleName);
}

/** Removes and returns the notes that have started since the last call. */
export const takeNotes = (app) => app.samplePlayer.playedNotes.splice(0);
export const takeMidis = (app) => takeNotes(app).map((note) => note.midi);

export function getIntervalName(notes) {
  return INTERVAL_NAMES[Math.abs(notes.at(-1).midi - notes[0].midi)];
}

/** Waits until the second note of the interval that has just started, and names that interval. */
export async function hearInterval(app) {
  await advanceTime(NOTE_GAP_MS);
  const notes = takeNotes(app);
  if (notes.length === 0) throw new Error('samplePlayer.playedNotes is empty: nothing was played');
  return { notes, midis: notes.map((note) => note.midi), intervalName: getIntervalName(notes) };
}

/** Answers the question that has just started to play. Returns what was heard and answered. */
export async function answerQuestion(app, { isCorrect = true } = {}) {
  const heard = await hearInterval(app);
  const answerName = isCorrect
    ? heard.intervalName
    : listAnswerNames().find((name) => name !== heard.intervalName);
  await pressButton(answerName);
  return { ...heard, answerName };
}

/** Answers correctly until a question is `intervalName`, which it returns unanswered. */
export async function skipToInterval(app, intervalName) {
  for (;;) {
    const heard = await hearInterval(app);
    if (heard.intervalName === intervalName) return heard;
    await pressButton(heard.intervalName);
    await pressButton('Next');
  }
}

/** Gives all 20 answers, the first `score` of them correct, and stops before "See result". */
export async function answerLevel(app, score) {
  for (let questionIndex = 0; questionIndex < 20; questionIndex += 1) {
    if (questionIndex > 0) await pressButton('Next');
    await answerQuestion(app, { isCorrect: questionIndex < score });
    // Without the 61 key buttons, the remaining explanations render several times faster.
    if (questionIndex === 0) await pressElement(getRadio('Large staff'));
  }
}

export async function completeLevel(app, score) {
  await answerLevel(app, score);
  await pressButton('See result');
}
