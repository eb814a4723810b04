import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  getHeading,
  getView,
  pressButton,
  pressInOneFrame,
  performBackAction,
  readAttempts,
} from '../../../support/appDriver';
import {
  answerQuestion,
  getLevelCard,
  hearInterval,
  launchLevel,
  launchPractice,
  MELODIC_DURATION_MS,
  skipToInterval,
  takeNotes,
} from '../../../support/quizDriver';

describe('playing a question', () => {
  it('plays two piano notes in sequence, the low one first, on Play in level 1', async () => {
    const app = await launchLevel(1);
    await skipToInterval(app, 'Octave');
    await pressButton('Play');
    const { notes } = await hearInterval(app);
    const [{ midi, startedAt }] = notes;
    expect(notes).toEqual([
      { instrument: 'piano', midi, startedAt },
      { instrument: 'piano', midi: midi + 12, startedAt: startedAt + 800 },
    ]);
  });

  it('repeats on Play the notes that played on entry', async () => {
    const app = await launchLevel(2);
    const { midis } = await hearInterval(app);
    await pressButton('Play');
    expect((await hearInterval(app)).midis).toEqual(midis);
  });

  it('plays a descending perfect 5th over C4 as G4, then C4', async () => {
    // A random value of 0 selects the lowest note of octave 4.
    const app = await launchPractice(
      { intervals: ['P4', 'P5', 'P8'], directions: ['desc'] },
      { random: () => 0 },
    );
    expect((await skipToInterval(app, 'Perfect 5th')).midis).toEqual([67, 60]);
    await pressButton('Perfect 5th');
    expect(getView().getByText('Correct')).toBeOnTheScreen();
  });

  it('starts both notes of a harmonic interval together', async () => {
    const app = await launchPractice({ intervals: ['M3', 'P5'], directions: ['harm'] });
    const [lowNote, highNote] = (await hearInterval(app)).notes;
    expect(highNote.startedAt).toBe(lowNote.startedAt);
  });

  it('renders the same screen for two different questions until one is answered', async () => {
    async function renderQuestion(randomValue) {
      const app = await launchPractice(
        { intervals: ['m3', 'M3', 'P5'] },
        { random: () => randomValue },
      );
      const { intervalName } = await hearInterval(app);
      // `screenId` is random, and `_owner` links a React element to the circular fiber tree.
      const rendering = JSON.stringify(screen.toJSON(), (key, value) =>
        key === 'screenId' || key === '_owner' ? undefined : value,
      );
      screen.unmount();
      return { intervalName, rendering };
    }
    const first = await renderQuestion(0);
    const second = await renderQuestion(0.99);
    expect(second.intervalName).not.toBe(first.intervalName);
    expect(second.rendering).toBe(first.rendering);
  });
});

describe('answering', () => {
  it('marks the correct and the chosen answer, and locks the buttons, after a mistake', async () => {
    const app = await launchLevel(2);
    const { intervalName, answerName } = await answerQuestion(app, { isCorrect: false });
    expect(getView().getByText('Not quite')).toBeOnTheScreen();
    expect(getButton(intervalName)).toHaveProp('accessibilityHint', 'Correct answer');
    expect(getButton(answerName)).toHaveProp('accessibilityHint', 'Your answer');
    expect(getButton(intervalName)).toBeDisabled();
    expect(getButton(answerName)).toBeDisabled();
  });

  it('accepts an answer during the first note and still plays the second', async () => {
    const app = await launchLevel(1);
    await pressButton('Octave');
    expect(readAttempts(app)).toMatchObject([{ mode: 'level', levelNumber: 1, answer: 'P8' }]);
    expect((await hearInterval(app)).notes).toHaveLength(2);
  });

  it('never starts the second note of a question that was left at 300 ms', async () => {
    const app = await launchLevel(1, { storedData: { settings: { autoPlay: false } } });
    await pressButton('Octave');
    await advanceTime(300);
    await pressButton('Next');
    await advanceTime(MELODIC_DURATION_MS);
    expect(takeNotes(app)).toHaveLength(1);
  });

  it('does not advance until Next is pressed', async () => {
    const app = await launchLevel(1);
    expect(getButton('Next')).toBeDisabled();
    await answerQuestion(app);
    await advanceTime(60_000);
    expect(getHeading('Level 1, Question 1 of 20')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it.each([
    ['one answer', 'Octave'],
    ['two answers', 'Unison'],
  ])('on %s records one attempt', async (_description, secondAnswerName) => {
    const app = await launchLevel(1);
    await pressInOneFrame(getButton('Octave'), getButton(secondAnswerName));
    expect(readAttempts(app)).toMatchObject([{ answer: 'P8' }]);
  });

  it('on Next advances by one question', async () => {
    await answerQuestion(await launchLevel(1));
    await pressInOneFrame(getButton('Next'), getButton('Next'));
    expect(getHeading('Level 1, Question 2 of 20')).toBeOnTheScreen();
  });
});

describe.each([
  ['the close button', () => pressButton('Leave level')],
  ['the back action', performBackAction],
])('leaving a level by %s', (_description, requestExit) => {
  it('returns to Home and stops the sound when nothing is answered', async () => {
    const app = await launchLevel(1);
    await requestExit();
    await advanceTime(MELODIC_DURATION_MS);
    expect(getHeading('Earspan')).toBeOnTheScreen();
    expect(takeNotes(app)).toHaveLength(1);
  });

  it('asks first after an answer, and "Keep going" keeps the question', async () => {
    const { intervalName } = await answerQuestion(await launchLevel(1));
    await requestExit();
    expect(getHeading('Leave this level?')).toBeOnTheScreen();
    await pressButton('Keep going');
    expect(getHeading(intervalName)).toBeOnTheScreen();
  });

  it('keeps the attempts but saves no result after "Leave"', async () => {
    const app = await launchLevel(1);
    await answerQuestion(app);
    await requestExit();
    await pressButton('Leave');
    expect(getLevelCard(1)).not.toHaveAccessibleName(/Best/);
    expect(readAttempts(app)).toHaveLength(1);
  });
});
