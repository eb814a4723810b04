import { screen } from '@testing-library/react-native';
import { THEMES } from '../../theme/useTheme';
import { createScreenReader } from '../fakes/fakeAccessibility';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import format1Entries from '../fixtures/storageFormat1.json';
import {
  advanceTime,
  FOCUS_TIMEOUT_MS,
  getButton,
  getGroup,
  getHeading,
  launchApp,
  openTab,
  pressButton,
} from '../support/appDriver';
import { INVALID_VALUE_CASES } from '../support/invalidStoredValues';
import { answerQuestion, getLevelCard, openLevel } from '../support/quizDriver';

describe('launching on storage format 1', () => {
  it('shows its stars in its language and theme', async () => {
    await launchApp({ entries: format1Entries });
    expect(getButton(/^Уровень 2,/)).toHaveAccessibleName(/2 из 3 звёзд.*Рекорд 17 из 20/);
    expect(getHeading('Earspan')).toHaveStyle({ color: THEMES.dark.colors.text });
  });

  it('shows its statistics', async () => {
    await launchApp({ entries: format1Entries });
    await openTab('Статистика');
    expect(getGroup(/^Восходящая малая терция: 70%, 10 ответов$/i)).toBeOnTheScreen();
  });
});

describe('launching on invalid stored values', () => {
  const descriptions = [...new Set(INVALID_VALUE_CASES.map(({ description }) => description))];

  // Each key loads independently, so one launch covers the same fault under all of them.
  it.each(descriptions)(
    'opens every tab and a level when each key holds %s',
    async (description) => {
      const cases = INVALID_VALUE_CASES.filter((testCase) => testCase.description === description);
      await launchApp({
        entries: Object.fromEntries(cases.map(({ key, entries }) => [key, entries[key]])),
      });
      await openTab('(Practice|Практика)');
      await openTab('(Statistics|Статистика)');
      await openTab('(Home|Главная)');
      await pressButton(/^(Level|Уровень) 1,/);
      await pressButton(/^(Octave|Чистая октава)$/);
      expect(getButton(/^(Next|Дальше)$/)).toBeEnabled();
      expect(screen.queryByTestId('toast')).toBeNull();
    },
  );

  it.each(['stats', 'attempts', 'settings'])(
    'keeps the stars when %s is truncated',
    async (key) => {
      const { entries } = INVALID_VALUE_CASES.find(
        (testCase) => testCase.key === key && testCase.description === 'truncated JSON',
      );
      await launchApp({ entries });
      expect(getButton(/^(Level|Уровень) 1,/)).toHaveAccessibleName(/3 (of|из) 3/);
    },
  );

  it('continues in memory, without an error, when every read and write fails', async () => {
    const keyValueStore = createMemoryKeyValueStore(format1Entries);
    keyValueStore.failReads();
    keyValueStore.failWrites();
    const app = await launchApp({ keyValueStore });
    await openLevel(1);
    await answerQuestion(app);
    await pressButton('Leave level');
    await pressButton('Leave');
    await openTab('Statistics');
    expect(getGroup('Answers: 1')).toBeOnTheScreen();
    expect(app.accessibility.announcements).toEqual([]);
  });
});

describe('a rendering error', () => {
  async function launchAndCrash() {
    // The quiz draws its questions while it renders.
    const random = () => {
      throw new Error('Injected failure of random');
    };
    const app = await launchApp({
      random,
      accessibility: createScreenReader(),
      storedData: { scores: [20] },
    });
    await openLevel(1);
    return app;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('moves the focus to the crash screen', async () => {
    const app = await launchAndCrash();
    await advanceTime(FOCUS_TIMEOUT_MS);
    expect(app.accessibility.focusedLabels).toEqual(['Something went wrong']);
  });

  it('restarts on Home with the stars intact', async () => {
    await launchAndCrash();
    await pressButton('Start again');
    expect(getLevelCard(1)).toHaveAccessibleName(/3 of 3 stars/);
  });
});
