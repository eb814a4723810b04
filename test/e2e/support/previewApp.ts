import { expect } from '@playwright/test';
import { getLevel } from '../../../domain/levels';
import { listQuestions } from '../../../domain/questions';
import { createI18n } from '../../../i18n/createI18n';
import {
  identifyInterval,
  recordPlayedNotes,
  takePlayedNotes,
} from '../../../scripts/browser/playedNotes';
import { createStatistics } from '../../support/createStatistics';
import { createStoredEntries } from '../../support/storedEntries';
import { DEVICES, emulateDevice } from './devices';

/**
 * Opens the preview and returns the actions of a learner. `data` seeds the storage on the first
 * load, and `randomValue` replaces every random draw.
 */
export async function openApp(page, options = {}) {
  const {
    language = 'en',
    device = DEVICES.phone,
    parameters = {},
    data = {},
    randomValue,
  } = options;
  const { t } = createI18n(language);
  const entries = createStoredEntries({ ...data, settings: { language, ...data.settings } });

  await recordPlayedNotes(page);
  await page.addInitScript(
    (seed) => {
      if (localStorage.length === 0) Object.assign(localStorage, seed.entries);
      if (seed.randomValue !== undefined) Math.random = () => seed.randomValue;
    },
    { entries, randomValue },
  );
  await emulateDevice(page, device);
  await page.goto(`${process.env.PREVIEW_URL}/?${new URLSearchParams(parameters)}`);
  await page.getByRole('tablist').waitFor();

  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getLevelCard = (number) => getButton(new RegExp(`^${t('level.number', { number })},`));
  const answerWith = (interval) => getButton(t(`interval.name.${interval}`)).click();

  /** Answers from the files that played: correctly, or with a neighbour in `intervals`. */
  async function answerByEar(intervals, isCorrect, noteCount = 2) {
    const interval = identifyInterval(await takePlayedNotes(page, noteCount));
    await answerWith(
      isCorrect ? interval : (intervals[intervals.indexOf(interval) + 1] ?? intervals.at(-2)),
    );
    await expect(
      page.getByText(t(isCorrect ? 'explanation.correct' : 'explanation.incorrect'), {
        exact: true,
      }),
    ).toBeVisible();
  }

  /** Opens a level and gives 20 answers, the first `score` of them correct. */
  async function answerLevel(levelNumber, score) {
    const { intervals, directions } = getLevel(levelNumber);
    const isHarmonic = directions.includes('harm');
    await getLevelCard(levelNumber).click();
    for (let index = 0; index < 20; index += 1) {
      if (index > 0) await getButton(t('quiz.next')).click();
      if (isHarmonic) await waitForHarmonicNotes(page);
      await answerByEar(intervals, index < score, isHarmonic ? 1 : 2);
    }
  }

  return {
    page,
    t,
    getButton,
    getLevelCard,
    answerWith,
    answerByEar,
    press: (key, values?) => getButton(t(key, values)).click(),
    openTab: (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),
    waitForText: (key) => page.getByText(t(key)).first().waitFor(),
    answerLevel,
    async completeLevel(levelNumber, score) {
      await answerLevel(levelNumber, score);
      await getButton(t('quiz.seeResult')).click();
    },
  };
}

/** Waits for the first note of a harmonic question, and for a second one if it has any. */
async function waitForHarmonicNotes(page) {
  await page.waitForFunction(
    () =>
      window.playedNotes.length > 1 || performance.now() - window.playedNotes[0]?.startedAt > 400,
  );
}

/** Returns `openApp` options whose practice starts with exactly `question`. */
export function createQuestionOptions(question, settings = {}) {
  const { interval, direction, instrument, lowMidi } = question;
  const otherInterval = interval === 'P5' ? 'P4' : 'P5';
  const candidates = listQuestions(question, []);
  const index = candidates.findIndex((candidate) => candidate.lowMidi === lowMidi);
  const lastPracticeConfig = {
    intervals: [interval, otherInterval],
    directions: [direction],
    instrument,
    octaves: [],
  };
  return {
    randomValue: (index + 0.5) / candidates.length,
    data: {
      settings: { ...settings, lastPracticeConfig },
      // The interval with a miss has the higher weight, which puts it first.
      statistics: createStatistics([interval, direction, otherInterval, 1]),
    },
  };
}
