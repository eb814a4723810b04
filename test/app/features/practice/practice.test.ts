import {
  advanceTime,
  getButton,
  getCheckbox,
  getGroup,
  getHeading,
  getRadio,
  getView,
  launchApp,
  listCheckedNames,
  queryCheckbox,
  openTab,
  performBackAction,
  pressButton,
  pressElement,
  restartApp,
} from '../../../support/appDriver';
import {
  answerQuestion,
  completeLevel,
  hearInterval,
  launchLevel,
  launchPractice,
  listAnswerNames,
  skipToInterval,
  takeNotes,
} from '../../../support/quizDriver';

async function launchSetup(settings?) {
  const app = await launchApp({ storedData: { settings } });
  await openTab('Practice');
  return app;
}

async function toggleCheckboxes(...names) {
  for (const name of names) await pressElement(getCheckbox(name));
}

describe('Practice setup', () => {
  it('disables Start and asks for two intervals when only one is checked', async () => {
    const app = await launchSetup();
    await toggleCheckboxes('Minor 3rd', 'Major 3rd', 'Perfect 4th');
    expect(getButton('Start')).toBeDisabled();
    expect(getView().getByText('Choose at least two intervals')).toBeOnTheScreen();
    expect(app.accessibility.announcements).toEqual(['Choose at least two intervals']);
  });

  it('disables Start and asks for a direction when none is checked', async () => {
    await launchSetup();
    await toggleCheckboxes('Ascending');
    expect(getButton('Start')).toBeDisabled();
    expect(getView().getByText('Choose at least one direction')).toBeOnTheScreen();
  });

  it('starts from the default instrument and octaves', async () => {
    await launchSetup({ defaultInstrument: 'guitar', defaultOctaves: [2] });
    expect(listCheckedNames().slice(-2)).toEqual(['Guitar', 'Octave 2']);
  });

  it('falls back to any octave when the new instrument lacks the checked ones', async () => {
    await launchSetup({ defaultOctaves: [5, 6] });
    await pressElement(getRadio('Guitar'));
    expect(listCheckedNames()).toContain('Any octave');
    expect(queryCheckbox('Octave 5')).toBeNull();
  });

  it('remembers the setup after a restart', async () => {
    const app = await launchSetup();
    await toggleCheckboxes('Tritone', 'Minor 3rd', 'Harmonic', 'Octave 3');
    await pressElement(getRadio('Both'));
    await restartApp(app);
    await openTab('Practice');
    expect(listCheckedNames()).toEqual([
      'Major 3rd',
      'Perfect 4th',
      'Tritone',
      'Perfect 5th',
      'Ascending',
      'Harmonic',
      'Both',
      'Octave 4',
    ]);
  });

  it('starts a quiz on the chosen intervals, direction, instrument and octave', async () => {
    const app = await launchPractice({
      intervals: ['m2', 'M2'],
      directions: ['desc'],
      instrument: 'guitar',
      octaves: [2],
    });
    const {
      notes,
      midis: [firstMidi, secondMidi],
    } = await hearInterval(app);
    expect(listAnswerNames()).toEqual(['Minor 2nd', 'Major 2nd']);
    expect(notes).toMatchObject([{ instrument: 'guitar' }, { instrument: 'guitar' }]);
    expect(secondMidi).toBeLessThan(Math.min(firstMidi, 48));
  });
});

describe('Practice summary', () => {
  it('gives the count, the accuracy and the most-missed interval after End', async () => {
    const app = await launchPractice({ intervals: ['m2', 'M2', 'P5'] });
    await answerQuestion(app);
    await pressButton('Next');
    const { intervalName } = await answerQuestion(app, { isCorrect: false });
    expect(getView().getByText('1 of 2 correct')).toBeOnTheScreen();
    await pressButton('End');
    expect(getGroup('Answered: 2')).toBeOnTheScreen();
    expect(getGroup('Accuracy: 50%')).toBeOnTheScreen();
    expect(getGroup(`${intervalName}, 1 of 1 missed, Accuracy: 0%`)).toBeOnTheScreen();
  });

  it('opens on the back action too, and stops the sound', async () => {
    const app = await launchPractice({ intervals: ['m2', 'M2'] });
    await performBackAction();
    await advanceTime(800);
    expect(getHeading('No answers this time')).toBeOnTheScreen();
    expect(takeNotes(app)).toHaveLength(1);
  });

  it('leads back to the setup', async () => {
    await launchPractice({ intervals: ['m2', 'M2'] });
    await pressButton('End');
    await pressButton('Back to setup');
    expect(getButton('Start')).toBeEnabled();
  });
});

describe('"Practise these"', () => {
  const lastPracticeConfig = {
    intervals: ['m2', 'M3', 'P5'],
    directions: ['asc'],
    instrument: 'piano',
    octaves: [4],
  };
  const storedData = { settings: { lastPracticeConfig } };

  async function mistakeThirdForFifth() {
    await skipToInterval(await launchPractice(lastPracticeConfig), 'Major 3rd');
    await pressButton('Perfect 5th');
    await pressButton('End');
  }

  it.each([
    ['Level Result', async () => completeLevel(await launchLevel(2, { storedData }), 19)],
    ['Practice summary', mistakeThirdForFifth],
    [
      'Statistics',
      async () => {
        await mistakeThirdForFifth();
        await pressButton('Back to setup');
        await openTab('Statistics');
      },
    ],
  ])('on %s drills the mixed-up pair and keeps the remembered setup', async (_name, openScreen) => {
    await openScreen();
    await pressButton('Practise these');
    expect(listAnswerNames()).toEqual(['Major 3rd', 'Perfect 5th']);
    await pressButton('End');
    await pressButton('Back to setup');
    expect(listCheckedNames()).toEqual([
      'Minor 2nd',
      'Major 3rd',
      'Perfect 5th',
      'Ascending',
      'Piano',
      'Octave 4',
    ]);
  });
});
