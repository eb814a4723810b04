import { createScreenReader } from '../fakes/fakeAccessibility';
import {
  advanceTime,
  FOCUS_TIMEOUT_MS,
  getAccessibleName,
  getButton,
  getTab,
  getView,
  LANDSCAPE_WINDOW,
  launchApp,
  openTab,
  pressButton,
  resizeWindow,
} from '../support/appDriver';
import {
  getIntervalName,
  launchLevel,
  launchPractice,
  MELODIC_DURATION_MS,
  takeNotes,
} from '../support/quizDriver';

const AUTO_PLAY_DELAY_MS = 1500;

/** With a random value of 0, the first question is an ascending minor 3rd from C4. */
function launchMinorThird(config?) {
  return launchPractice(
    { intervals: ['m3', 'M3', 'P5'], ...config },
    { accessibility: createScreenReader(), random: () => 0 },
  );
}

describe('a level with a screen reader', () => {
  it('can be completed through roles, labels, focus and announcements alone', async () => {
    const app = await launchLevel(2, { accessibility: createScreenReader() });
    const { announcements, focusedLabels } = app.accessibility;

    for (let questionNumber = 1; questionNumber <= 20; questionNumber += 1) {
      await advanceTime(AUTO_PLAY_DELAY_MS + MELODIC_DURATION_MS);
      expect(focusedLabels.splice(0)).toEqual(['Play']);

      const intervalName = getIntervalName(takeNotes(app));
      await pressButton(intervalName);
      expect(announcements.splice(0)).toEqual([
        expect.stringMatching(`^Correct\\. Ascending ${intervalName}: .+, then .+\\.$`),
      ]);

      const nextLabel = questionNumber < 20 ? 'Next' : 'See result';
      expect(focusedLabels.splice(0)).toEqual([nextLabel]);
      await pressButton(nextLabel);
    }

    await advanceTime(FOCUS_TIMEOUT_MS);
    expect(focusedLabels).toEqual(['Excellent ear! Earned now: 3 stars']);
  });
});

describe('a question with a screen reader', () => {
  it('plays after 1.5 seconds', async () => {
    const app = await launchMinorThird();
    await advanceTime(AUTO_PLAY_DELAY_MS - 1);
    expect(takeNotes(app)).toHaveLength(0);
    await advanceTime(1);
    expect(takeNotes(app)).toHaveLength(1);
  });

  it('plays only once when Play is pressed during the delay', async () => {
    const app = await launchMinorThird();
    await pressButton('Play');
    await advanceTime(AUTO_PLAY_DELAY_MS + MELODIC_DURATION_MS);
    expect(takeNotes(app)).toHaveLength(2);
  });

  it('keeps the name and state of Play during playback', async () => {
    await launchMinorThird();
    const { accessibilityState } = getButton('Play').props;
    await pressButton('Play');
    expect(getButton('Play')).toHaveProp('accessibilityState', accessibilityState);
  });

  it('announces an answer given during playback after the notes end, with focus on Next', async () => {
    const { accessibility } = await launchMinorThird();
    await advanceTime(AUTO_PLAY_DELAY_MS);
    await pressButton('Major 3rd');
    await advanceTime(MELODIC_DURATION_MS - 1);
    expect(accessibility.announcements).toEqual([]);
    expect(accessibility.focusedLabels.at(-1)).toBe('Play');
    await advanceTime(1);
    expect(accessibility.announcements).toEqual([
      'Not quite. Ascending Minor 3rd: C 4, then E flat 4. You answered Major 3rd.',
    ]);
    expect(accessibility.focusedLabels.at(-1)).toBe('Next');
  });

  it.each([
    ['a replay', () => pressButton('Hear again')],
    ['a rotation', () => resizeWindow(LANDSCAPE_WINDOW)],
  ])('does not announce the result again after %s', async (_description, performAction) => {
    const { accessibility } = await launchMinorThird();
    await pressButton('Minor 3rd');
    await performAction();
    await advanceTime(MELODIC_DURATION_MS);
    expect(accessibility.announcements).toHaveLength(1);
  });

  it('does not announce the result over the summary after End during playback', async () => {
    const { accessibility } = await launchMinorThird();
    await advanceTime(AUTO_PLAY_DELAY_MS);
    await pressButton('Minor 3rd');
    await pressButton('End');
    expect(accessibility.announcements).toEqual([]);
  });

  it('puts both notes and the replay button before the frets', async () => {
    await launchMinorThird({ instrument: 'guitar' });
    await pressButton('Minor 3rd');
    const names = getView().getAllByRole('button').map(getAccessibleName);
    expect(
      names.slice(names.findIndex((name) => name.startsWith('First note'))).slice(0, 4),
    ).toEqual([
      expect.stringMatching(/^First note: string \d, .+, C 4$/),
      expect.stringMatching(/^Second note: string \d, .+, E flat 4$/),
      'Hear again',
      'string 1, open, E 4',
    ]);
  });
});

describe('navigation with a screen reader', () => {
  it('moves the focus to the title of a new screen', async () => {
    const { accessibility } = await launchApp({ accessibility: createScreenReader() });
    await pressButton('Settings');
    await advanceTime(FOCUS_TIMEOUT_MS);
    expect(accessibility.focusedLabels).toEqual(['Settings']);
  });

  it('moves the focus into a dialog', async () => {
    const { accessibility } = await launchLevel(1, { accessibility: createScreenReader() });
    await pressButton('Octave');
    await pressButton('Leave level');
    await advanceTime(FOCUS_TIMEOUT_MS);
    expect(accessibility.focusedLabels.at(-1)).toBe('Leave this level?');
  });

  it('does not announce a result behind the leave dialog', async () => {
    const { accessibility } = await launchLevel(1, { accessibility: createScreenReader() });
    await advanceTime(AUTO_PLAY_DELAY_MS);
    await pressButton('Octave');
    await pressButton('Leave level');
    await advanceTime(MELODIC_DURATION_MS);
    expect(accessibility.announcements).toEqual([]);
  });

  it('does not announce a result after the learner has left the level', async () => {
    const { accessibility } = await launchLevel(1, { accessibility: createScreenReader() });
    await advanceTime(AUTO_PLAY_DELAY_MS);
    await pressButton('Octave');
    await pressButton('Leave level');
    await pressButton('Leave');
    expect(accessibility.announcements).toEqual([]);
  });

  it('reports which tab is selected', async () => {
    await launchApp({ accessibility: createScreenReader() });
    await openTab('Statistics');
    expect(getTab('Statistics')).toBeSelected();
    expect(getTab('Home')).not.toBeSelected();
  });

  it('marks controls with the app language when it differs from the system language', async () => {
    await launchApp({ storedData: { settings: { language: 'ru' } } });
    expect(getButton('Настройки')).toHaveProp('accessibilityLanguage', 'ru');
  });
});
