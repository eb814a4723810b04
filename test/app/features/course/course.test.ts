import { screen } from '@testing-library/react-native';
import {
  getAccessibleName,
  getGroup,
  getHeading,
  getView,
  launchApp,
  listStackScreens,
  pressButton,
  pressInOneFrame,
  queryButton,
  restartApp,
} from '../../../support/appDriver';
import {
  answerLevel,
  completeLevel,
  getLevelCard,
  launchLevel,
  listAnswerNames,
} from '../../../support/quizDriver';

describe('Home', () => {
  it('offers all 17 levels with 0 stars and no sign-in prompt on a fresh install', async () => {
    await launchApp();
    const cards = getView().getAllByRole('button', { name: /^Level \d+,/, disabled: false });
    expect(cards.map(getAccessibleName)).toEqual(
      Array.from({ length: 17 }, (_, index) =>
        expect.stringMatching(`^Level ${index + 1},.*, 0 of 3 stars,`),
      ),
    );
    expect(screen.queryByText(/sign|log ?in|account/i)).toBeNull();
  });

  it.each([
    ['level 1 on a fresh install', [], 'Start level 1', 1],
    ['the first level without a star', [20, 12, 11, 20], 'Continue with level 3', 3],
    [
      'the first level below three stars once every level has a star',
      [20, 19, 20, 18, ...Array(13).fill(12)],
      'Continue with level 4',
      4,
    ],
  ])('has a main button that opens %s', async (_description, scores, buttonName, levelNumber) => {
    await launchApp({ storedData: { scores } });
    await pressButton(buttonName);
    expect(getHeading(`Level ${levelNumber}, Question 1 of 20`)).toBeOnTheScreen();
  });

  it('replaces the main button with a congratulation at 51 stars', async () => {
    await launchApp({ storedData: { scores: Array(17).fill(20) } });
    expect(getView().getByText('Every star is yours!')).toBeOnTheScreen();
    expect(queryButton(/^(Start|Continue)/)).toBeNull();
  });

  it('opens one quiz for a double tap on a level card', async () => {
    const app = await launchApp();
    await pressInOneFrame(getLevelCard(2), getLevelCard(2));
    expect(listStackScreens()).toHaveLength(2);
    expect(app.samplePlayer.playedNotes).toHaveLength(1);
  });

  it('opens one consistent quiz for taps on two level cards', async () => {
    await launchApp();
    await pressInOneFrame(getLevelCard(1), getLevelCard(2));
    expect(listStackScreens()).toHaveLength(2);
    expect(getHeading('Level 2, Question 1 of 20')).toBeOnTheScreen();
    expect(listAnswerNames()).toEqual(['Major 3rd', 'Perfect 5th']);
  });
});

describe('completing a level', () => {
  it('shows 2 stars for 17 correct answers on the result and on the Home card', async () => {
    await completeLevel(await launchLevel(2), 17);
    expect(getHeading('Well heard! Earned now: 2 stars')).toBeOnTheScreen();
    expect(getGroup('Score: 17 of 20')).toBeOnTheScreen();
    await pressButton('Home');
    expect(getLevelCard(2)).toHaveAccessibleName(/2 of 3 stars.*Best 17 of 20/);
  });

  it('keeps the best stars after a replay that scores 10', async () => {
    await completeLevel(await launchLevel(2, { storedData: { scores: [20, 17] } }), 10);
    expect(getHeading('Keep listening Earned now: 0 stars')).toBeOnTheScreen();
    expect(getGroup('Your best: 2 stars')).toBeOnTheScreen();
    await pressButton('Home');
    expect(getLevelCard(2)).toHaveAccessibleName(/2 of 3 stars.*Best 17 of 20/);
  });

  it('saves the stars at the 20th answer, so that they survive a restart', async () => {
    const app = await launchLevel(1);
    await answerLevel(app, 19);
    await restartApp(app);
    expect(getLevelCard(1)).toHaveAccessibleName(/3 of 3 stars/);
  });
});

describe('Level Result', () => {
  it('starts the following level with "Next level"', async () => {
    await completeLevel(await launchLevel(1), 20);
    await pressButton('Next level');
    expect(getHeading('Level 2, Question 1 of 20')).toBeOnTheScreen();
    expect(listStackScreens()).toHaveLength(2);
  });

  it('offers Retry but no "Next level" after level 17', async () => {
    await completeLevel(await launchLevel(17), 20);
    expect(queryButton('Next level')).toBeNull();
    await pressButton('Retry');
    expect(getHeading('Level 17, Question 1 of 20')).toBeOnTheScreen();
  });
});
