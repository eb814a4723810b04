import { screen } from '@testing-library/react-native';
import { applyAttempt } from '../../../../domain/statistics';
import {
  advanceTime,
  FOCUS_TIMEOUT_MS,
  getCheckbox,
  getGroup,
  getHeading,
  getRadio,
  getView,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  restartApp,
} from '../../../support/appDriver';
import { getLevelCard, skipToInterval } from '../../../support/quizDriver';

const EMPTY_MESSAGE = 'No answers yet — start a level or practice.';
const RESET_MESSAGE = 'Statistics reset. Your stars are kept.';
const statistics = [
  { interval: 'm3', direction: 'asc', answer: 'm3' },
  { interval: 'm3', direction: 'desc', answer: 'M3' },
].reduce(applyAttempt, {});

const getBar = (name) => getView().getByRole('img', { name });

async function launchStatistics() {
  const app = await launchApp({ storedData: { statistics, scores: [20, 17] } });
  await openTab('Statistics');
  return app;
}

async function resetStatistics() {
  await pressButton('Reset statistics');
  await pressButton('Reset');
}

describe('the empty Statistics screen', () => {
  it('shows 75% and 4 attempts after 3 of 4 ascending minor 3rds are correct', async () => {
    const app = await launchApp();
    await openTab('Statistics');
    expect(getView().getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    await pressButton('Set up a practice');
    await pressElement(getCheckbox('Perfect 4th'));
    await pressElement(getCheckbox('Perfect 5th'));
    await pressButton('Start');
    for (const answerName of ['Minor 3rd', 'Major 3rd', 'Minor 3rd', 'Minor 3rd']) {
      await skipToInterval(app, 'Minor 3rd');
      await pressButton(answerName);
      await pressButton('Next');
    }
    await pressButton('End');
    await pressButton('Back to setup');
    await openTab('Statistics');
    expect(getGroup('Ascending Minor 3rd: 75%, 4 answers')).toHaveTextContent('75%4');
  });

  it('offers to start the suggested level', async () => {
    await launchApp();
    await openTab('Statistics');
    await pressButton('Start level 1');
    expect(getHeading('Level 1, Question 1 of 20')).toBeOnTheScreen();
  });
});

describe('the grid and the chart', () => {
  it('show a dash in each of the cells without attempts', async () => {
    await launchStatistics();
    const emptyCells = getView().getAllByRole('group', { name: /: no answers$/ });
    expect(emptyCells).toHaveLength(13 * 3 - 2);
    emptyCells.forEach((cell) => expect(cell).toHaveTextContent('—'));
  });

  it('filter the bars by direction', async () => {
    await launchStatistics();
    expect(getBar('Minor 3rd: 50%, 2 answers')).toBeOnTheScreen();
    await pressElement(getRadio('Descending'));
    expect(getBar('Minor 3rd: 0%, 1 answer')).toBeOnTheScreen();
    await pressElement(getRadio('Harmonic'));
    expect(getView().getByText('No answers in this direction yet')).toBeOnTheScreen();
  });
});

describe('resetting statistics', () => {
  it('shows the empty state and keeps the level stars', async () => {
    await launchStatistics();
    await resetStatistics();
    expect(getView().getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    await openTab('Home');
    expect(getLevelCard(1)).toHaveAccessibleName(/3 of 3 stars/);
    expect(getLevelCard(2)).toHaveAccessibleName(/2 of 3 stars/);
  });

  it('shows and announces a toast', async () => {
    const app = await launchStatistics();
    await resetStatistics();
    expect(screen.getByText(RESET_MESSAGE)).toBeOnTheScreen();
    await advanceTime(FOCUS_TIMEOUT_MS);
    expect(app.accessibility.announcements).toEqual([RESET_MESSAGE]);
  });

  it('persists over a restart', async () => {
    const app = await launchStatistics();
    await resetStatistics();
    await restartApp(app);
    await openTab('Statistics');
    expect(getView().getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    await launchStatistics();
    await pressButton('Reset statistics');
    await pressButton('Cancel');
    expect(getGroup('Answers: 2')).toBeOnTheScreen();
  });
});
