import { screen } from '@testing-library/react-native';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { THEMES } from '../../../../theme/useTheme';
import {
  advanceTime,
  getAccessibleName,
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  listCheckedNames,
  getView,
  launchApp,
  pressButton,
  pressElement,
  restartApp,
} from '../../../support/appDriver';
import {
  answerQuestion,
  hearInterval,
  MELODIC_DURATION_MS,
  openLevel,
  takeNotes,
} from '../../../support/quizDriver';

const getAutoPlaySwitch = () => getView().getByRole('switch');

async function launchSettings() {
  const app = await launchApp();
  await pressButton('Settings');
  return app;
}

/** Returns to Home and opens level 1. */
async function startLevel() {
  await pressButton('Back');
  await openLevel(1);
}

/** Lists the visible texts and accessible names of the current view that contain a Latin word. */
function listLatinTexts() {
  const latinWord = /[A-Za-z]{2}/;
  return [
    ...getView()
      .queryAllByText(latinWord)
      .map((element) => element.props.children),
    ...getView().queryAllByLabelText(latinWord).map(getAccessibleName),
  ];
}

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

describe('sound settings', () => {
  it('play the next level on the chosen instrument', async () => {
    const app = await launchSettings();
    await pressElement(getRadio('Guitar'));
    await startLevel();
    expect(takeNotes(app)).toMatchObject([{ instrument: 'guitar' }]);
  });

  it('play the next level in the chosen octave', async () => {
    const app = await launchSettings();
    await pressElement(getCheckbox('Any octave'));
    await pressElement(getCheckbox('Octave 6'));
    await startLevel();
    expect(takeNotes(app)[0].midi).toBeGreaterThanOrEqual(84);
  });

  it('keep the question after Next silent until Play when auto-play is off', async () => {
    const app = await launchSettings();
    await pressElement(getAutoPlaySwitch());
    await startLevel();
    await answerQuestion(app);
    await pressButton('Next');
    await advanceTime(MELODIC_DURATION_MS);
    expect(takeNotes(app)).toEqual([]);
    await pressButton('Play');
    expect((await hearInterval(app)).notes).toHaveLength(2);
  });
});

describe('display settings', () => {
  it('name the notes of the next explanation in do-re-mi', async () => {
    const app = await launchSettings();
    await pressElement(getRadio('Do Re Mi'));
    await startLevel();
    await answerQuestion(app);
    expect(getButton(/^First note: (Do|Re|Mi|Fa|Sol|La|Si) /)).toBeOnTheScreen();
  });

  it('show every label and interval name in Russian on the dark theme', async () => {
    await launchSettings();
    await pressElement(getRadio('Dark'));
    await pressElement(getRadio('Русский'));
    expect(listLatinTexts()).toEqual(['English', 'Earspan', 'English']);
    await pressButton('Назад');
    expect(listLatinTexts()).toEqual(['Earspan']);
    await pressButton(/^Уровень 1,/);
    await pressButton('Чистая октава');
    expect(listLatinTexts()).toEqual([]);
    expect(getHeading(/^Чистая (прима|октава)$/)).toHaveStyle({ color: THEMES.dark.colors.text });
  });

  it('make the status bar and the native controls follow the chosen theme', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launchSettings();
    expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
    await pressElement(getRadio('Dark'));
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('follow a dark system theme until Light is chosen', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await launchSettings();
    expect(getHeading('Sound')).toHaveStyle({ color: THEMES.dark.colors.text });
    await pressElement(getRadio('Light'));
    expect(getHeading('Sound')).toHaveStyle({ color: THEMES.light.colors.text });
  });
});

describe('Settings', () => {
  it('keeps every setting over a restart', async () => {
    const app = await launchSettings();
    await pressElement(getAutoPlaySwitch());
    await pressElement(getCheckbox('Octave 4'));
    for (const name of ['Guitar', 'C D E', 'Dark', 'Русский']) await pressElement(getRadio(name));
    await restartApp(app);
    await pressButton('Настройки');
    expect(getView().getByRole('switch')).not.toBeChecked();
    expect(listCheckedNames()).toEqual([
      'Гитара',
      expect.stringMatching(/^малая октава$/i),
      'C D E',
      'Русский',
      'Тёмная',
    ]);
  });

  it('opens About with the privacy statement and the credits', async () => {
    await launchSettings();
    await pressButton('About');
    const view = getView();
    expect(view.getByText(/^Earspan collects no data/)).toBeOnTheScreen();
    expect(view.getByText(/^Piano: .*Splendid Grand.*public domain/)).toBeOnTheScreen();
    expect(view.getByText(/^Guitar: .*Brosowsky.*CC BY 3\.0/)).toBeOnTheScreen();
    expect(view.getByText(/^Onest .*Open Font License/)).toBeOnTheScreen();
    expect(view.getByText(/Bravura .*Open Font License/)).toBeOnTheScreen();
  });
});
