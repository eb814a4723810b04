import { screen } from '@testing-library/react-native';
import { createScreenReader } from '../../../fakes/fakeAccessibility';
import { createFakeSamplePlayer } from '../../../fakes/fakeSamplePlayer';
import {
  advanceTime,
  FOCUS_TIMEOUT_MS,
  getGroup,
  getHeading,
  performBackAction,
  pressButton,
  readAttempts,
} from '../../../support/appDriver';
import {
  answerLevel,
  answerQuestion,
  hearInterval,
  launchLevel,
  takeNotes,
} from '../../../support/quizDriver';

const ERROR_MESSAGE = 'Sound could not be played';

/** Launches level 2 twice on the same seed, the second time without its first question's low note. */
async function launchWithFailingFirstQuestion() {
  const failedQuestion = await hearInterval(await launchLevel(2));
  screen.unmount();
  const samplePlayer = createFakeSamplePlayer();
  samplePlayer.failOnNote(failedQuestion.midis[0]);
  return { failedQuestion, app: await launchLevel(2, { samplePlayer }) };
}

function launchWithoutSamples(options?) {
  const samplePlayer = createFakeSamplePlayer();
  samplePlayer.failAllNotes();
  return launchLevel(2, { samplePlayer, ...options });
}

describe('a sample that fails before the answer', () => {
  it('shows and announces the error, and records nothing', async () => {
    const { app } = await launchWithFailingFirstQuestion();
    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    await advanceTime(FOCUS_TIMEOUT_MS);
    expect(app.accessibility.announcements).toEqual([ERROR_MESSAGE]);
    expect(readAttempts(app)).toEqual([]);
  });

  it('is replaced by the same interval on other notes', async () => {
    const { app, failedQuestion } = await launchWithFailingFirstQuestion();
    const replacement = await hearInterval(app);
    expect(replacement.intervalName).toBe(failedQuestion.intervalName);
    expect(replacement.midis.filter((midi) => failedQuestion.midis.includes(midi))).toEqual([]);
    expect(getHeading('Level 2, Question 1 of 20')).toBeOnTheScreen();
  });

  it('leaves the level with 20 answers', async () => {
    const { app } = await launchWithFailingFirstQuestion();
    await answerLevel(app, 20);
    await performBackAction();
    expect(getGroup('Score: 20 of 20')).toBeOnTheScreen();
    expect(readAttempts(app)).toHaveLength(20);
  });
});

describe('three failures in a row', () => {
  it('move the focus to the error state', async () => {
    const app = await launchWithoutSamples({ accessibility: createScreenReader() });
    await advanceTime(FOCUS_TIMEOUT_MS);
    expect(app.accessibility.focusedLabels).toEqual([ERROR_MESSAGE]);
  });

  it('stop the quiz on an error state, from which Home leaves', async () => {
    await launchWithoutSamples();
    expect(getHeading(ERROR_MESSAGE)).toBeOnTheScreen();
    await pressButton('Home');
    expect(getHeading('Earspan')).toBeOnTheScreen();
  });

  it('resume at the same question number on Retry', async () => {
    const app = await launchLevel(2);
    await answerQuestion(app);
    app.samplePlayer.failAllNotes();
    await pressButton('Next');
    app.samplePlayer.clearFailures();
    await pressButton('Retry');
    expect(getHeading('Level 2, Question 2 of 20')).toBeOnTheScreen();
    expect((await hearInterval(app)).notes).toHaveLength(2);
  });

  it('return to the error state when Retry fails too', async () => {
    const app = await launchWithoutSamples();
    await pressButton('Retry');
    expect(getHeading(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(takeNotes(app)).toEqual([]);
  });
});

describe('a sample that fails after the answer', () => {
  it.each(['Hear again', 'C 2'])('only shows the message for "%s"', async (buttonName) => {
    const app = await launchLevel(2);
    const { intervalName } = await answerQuestion(app);
    app.samplePlayer.failAllNotes();
    await pressButton(buttonName);
    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(getHeading(intervalName)).toBeOnTheScreen();
    expect(readAttempts(app)).toHaveLength(1);
  });

  it('shows the message for four seconds', async () => {
    const app = await launchLevel(2);
    await answerQuestion(app);
    app.samplePlayer.failAllNotes();
    await pressButton('Hear again');
    await advanceTime(3999);
    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
  });
});
