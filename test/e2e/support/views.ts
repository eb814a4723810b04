import { FAKE_STORE_DELAY_MS } from '../../../dev/fakeTipStore';
import { getLevel } from '../../../domain/levels';
import { TIER_TIMEOUT_MS } from '../../../store/tipSheetStore';
import { TOAST_DURATION_MS } from '../../../theme/tokens';
import { createLearnerStatistics } from '../../support/storedEntries';
import { openApp } from './previewApp';

const PLAYED = { scores: [20, 17, 13, 9], statistics: createLearnerStatistics() };
const GUITAR = { settings: { defaultInstrument: 'guitar' } };
const PAIR = ['m3', 'M3'];
const PRACTICE = {
  settings: {
    lastPracticeConfig: { intervals: PAIR, directions: ['harm'], instrument: 'both', octaves: [] },
  },
};

function answerFirstQuestion(levelNumber, isCorrect, pictureKey?) {
  return async (app) => {
    await app.getLevelCard(levelNumber).click();
    await app.answerByEar(getLevel(levelNumber).intervals, isCorrect);
    if (pictureKey) await app.page.getByRole('radio', { name: app.t(pictureKey) }).click();
  };
}

function answerPractice(verdicts, shouldEnd) {
  return async (app) => {
    await app.openTab('Practice');
    await app.press('practice.start');
    for (const isCorrect of verdicts) {
      await app.answerByEar(PAIR, isCorrect);
      await app.press('quiz.next');
    }
    if (shouldEnd) await app.press('quiz.end');
  };
}

async function openResetDialog(app) {
  await app.openTab('Statistics');
  await app.press('statistics.reset');
}

async function openTipSheet(app) {
  await app.press('settings.title');
  await app.press('tips.title');
}

function buyTip(expectedKey) {
  return async (app) => {
    await openTipSheet(app);
    await app.getButton(new RegExp(app.t('tips.tier.tip_small'))).click();
    await app.waitForText(expectedKey);
  };
}

/** Every screen and state, for the accessibility walk and the screenshots. A new screen joins here. */
export const VIEWS = [
  { name: 'home-new' },
  { name: 'home-played', data: PLAYED },
  { name: 'home-complete', data: { scores: Array(17).fill(19) } },
  { name: 'quiz-question', open: (app) => app.getLevelCard(7).click() },
  { name: 'quiz-question-13', open: (app) => app.getLevelCard(17).click() },
  { name: 'quiz-correct', open: answerFirstQuestion(2, true) },
  { name: 'quiz-incorrect-13', open: answerFirstQuestion(6, false) },
  { name: 'quiz-guitar-13', data: GUITAR, open: answerFirstQuestion(11, false) },
  { name: 'quiz-large-staff', open: answerFirstQuestion(6, true, 'explanation.showStaff') },
  {
    name: 'quiz-large-keyboard',
    open: answerFirstQuestion(6, true, 'explanation.showInstrument.piano'),
  },
  {
    name: 'quiz-large-fretboard',
    data: GUITAR,
    open: answerFirstQuestion(2, true, 'explanation.showInstrument.guitar'),
  },
  {
    name: 'quiz-leave',
    async open(app) {
      await answerFirstQuestion(2, true)(app);
      await app.press('quiz.leave');
    },
  },
  {
    name: 'quiz-sound-error',
    async open(app) {
      await app.page.route('**/*.mp3', (route) => route.abort());
      await app.getLevelCard(1).click();
      await app.waitForText('quiz.soundErrorHelp');
    },
  },
  { name: 'result-0-stars', open: (app) => app.completeLevel(15, 8) },
  { name: 'result-1-star', open: (app) => app.completeLevel(15, 13) },
  {
    name: 'result-2-stars-new-best',
    data: { scores: Array(16).fill(12) },
    open: (app) => app.completeLevel(16, 17),
  },
  { name: 'result-3-stars', open: (app) => app.completeLevel(16, 20) },
  { name: 'practice-setup', open: (app) => app.openTab('Practice') },
  {
    name: 'practice-invalid',
    data: PRACTICE,
    async open(app) {
      await app.openTab('Practice');
      await app.page.getByRole('checkbox', { name: app.t('interval.name.m3') }).click();
    },
  },
  { name: 'practice-question', data: PRACTICE, open: answerPractice([true, false], false) },
  {
    name: 'summary',
    data: PRACTICE,
    open: answerPractice([true, false, true, false, true, false, true], true),
  },
  { name: 'summary-no-mistakes', data: PRACTICE, open: answerPractice([true, true], true) },
  { name: 'summary-no-answers', data: PRACTICE, open: answerPractice([], true) },
  { name: 'statistics', data: PLAYED, open: (app) => app.openTab('Statistics') },
  { name: 'statistics-empty', open: (app) => app.openTab('Statistics') },
  {
    name: 'statistics-empty-filter',
    data: { statistics: createLearnerStatistics(['asc']) },
    async open(app) {
      await app.openTab('Statistics');
      await app.page.getByRole('radio', { name: app.t('direction.short.harm') }).click();
    },
  },
  { name: 'statistics-reset-dialog', data: PLAYED, open: openResetDialog },
  {
    name: 'statistics-reset-toast',
    data: PLAYED,
    async open(app) {
      await openResetDialog(app);
      await holdTimers(app.page, [TOAST_DURATION_MS]);
      await app.press('statistics.resetConfirm');
    },
  },
  { name: 'guide', open: (app) => app.press('guide.title') },
  { name: 'settings', open: (app) => app.press('settings.title') },
  {
    name: 'about',
    async open(app) {
      await app.press('settings.title');
      await app.press('about.title');
    },
  },
  {
    name: 'tips-loading',
    async open(app) {
      await holdTimers(app.page, [FAKE_STORE_DELAY_MS, TIER_TIMEOUT_MS]);
      await openTipSheet(app);
    },
  },
  {
    name: 'tips-available',
    async open(app) {
      await openTipSheet(app);
      await app.waitForText('tips.tier.tip_small');
    },
  },
  {
    name: 'tips-purchasing',
    async open(app) {
      await openTipSheet(app);
      await app.waitForText('tips.tier.tip_small');
      await holdTimers(app.page, [FAKE_STORE_DELAY_MS]);
      await app.getButton(new RegExp(app.t('tips.tier.tip_small'))).click();
    },
  },
  { name: 'tips-thanked', open: buyTip('tips.success.title') },
  { name: 'tips-pending', parameters: { tips: 'pending' }, open: buyTip('tips.pending.title') },
  { name: 'tips-failed', parameters: { tips: 'failed' }, open: buyTip('tips.failed') },
  { name: 'tips-unavailable', parameters: { tips: 'unavailable' }, open: openTipSheet },
  // A random value outside [0, 1) makes the question draw throw.
  { name: 'crash', randomValue: 2, open: (app) => app.getLevelCard(6).click() },
];

/** Keeps a passing state on screen: later timers with one of `delaysMs` never fire. */
function holdTimers(page, delaysMs) {
  return page.evaluate((heldDelaysMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      heldDelaysMs.includes(delayMs) ? 0 : startTimer(callback, delayMs);
  }, delaysMs);
}

export async function openView(page, { open, ...view }, { language, fontScale }) {
  const app = await openApp(page, {
    ...view,
    language,
    parameters: { ...view.parameters, fontScale },
  });
  await open?.(app);
  // Outlasts the double-tap guard, which covers a new screen.
  await page.waitForTimeout(400);
}
