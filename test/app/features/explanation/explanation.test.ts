import { fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { NOTE_COLORS } from '../../../../theme/colors';
import { THEMES } from '../../../../theme/useTheme';
import {
  advanceTime,
  getButton,
  getRadio,
  listCheckedNames,
  getView,
  pressButton,
  pressElement,
  queryButton,
  readAttempts,
} from '../../../support/appDriver';
import {
  answerQuestion,
  hearInterval,
  launchPractice,
  MELODIC_DURATION_MS,
  takeMidis,
  takeNotes,
} from '../../../support/quizDriver';

const STAFF_NAME = /^Staff, /;

/**
 * Answers the first question of a practice. With a random value of 0 that question is the first of
 * `config.intervals`, on the lowest note of the octave: by default a minor 3rd from C4.
 */
async function launchExplanation(config?, answerName = 'Minor 3rd') {
  const app = await launchPractice(
    { intervals: ['m3', 'M3', 'P5'], ...config },
    { random: () => 0 },
  );
  await pressButton(answerName);
  await advanceTime(MELODIC_DURATION_MS);
  takeNotes(app);
  return app;
}

describe('the explanation', () => {
  it('marks a correct answer and shows the staff, the keyboard and both note names', async () => {
    await launchExplanation();
    const view = getView();
    expect(view.getByText('Correct')).toBeOnTheScreen();
    expect(getButton('Minor 3rd')).toHaveProp('accessibilityHint', 'Correct answer');
    expect(
      view.getByRole('img', { name: 'Staff, treble clef: C 4, then E flat 4' }),
    ).toBeOnTheScreen();
    expect(view.getAllByRole('button', { name: /^[A-G]( flat| sharp)? \d$/ })).toHaveLength(61);
    expect(getButton('First note: C 4')).toHaveTextContent('C4');
    expect(getButton('Second note: E flat 4')).toBeOnTheScreen();
  });

  it('names descending notes in playing order', async () => {
    await launchExplanation({ directions: ['desc'] });
    expect(getButton('First note: E flat 4')).toBeOnTheScreen();
    expect(getButton('Second note: C 4')).toBeOnTheScreen();
  });

  it('says that both notes of a harmonic unison are the same pitch', async () => {
    await launchExplanation({ intervals: ['P1', 'P5', 'P8'], directions: ['harm'] }, 'Unison');
    expect(getView().getByText(/^Both notes are the same pitch/)).toBeOnTheScreen();
  });
});

describe('replaying', () => {
  it('plays the interval on "Hear again" and records no further attempt', async () => {
    const app = await launchExplanation();
    await pressButton('Hear again');
    expect((await hearInterval(app)).midis).toEqual([60, 63]);
    expect(readAttempts(app)).toHaveLength(1);
  });

  it.each([
    ['asc', [60, 67]],
    ['desc', [63, 56]],
  ])('plays the chosen interval from the same first note (%s)', async (direction, midis) => {
    const app = await launchExplanation({ directions: [direction] }, 'Perfect 5th');
    await pressButton('Hear Perfect 5th');
    expect((await hearInterval(app)).midis).toEqual(midis);
  });

  it('offers no comparison after a correct answer', async () => {
    await launchExplanation();
    expect(queryButton(/^Hear (?!again)/)).toBeNull();
  });

  it('lights up each note name while its note sounds', async () => {
    await launchExplanation();
    const listLitStates = () =>
      [/^First note/, /^Second note/].map(
        (name, noteIndex) =>
          StyleSheet.flatten(getButton(name).props.style).backgroundColor ===
          THEMES.light.colors[NOTE_COLORS[noteIndex].fill],
      );
    await pressButton('Hear again');
    expect(listLitStates()).toEqual([true, false]);
    await advanceTime(800);
    expect(listLitStates()).toEqual([true, true]);
    await advanceTime(700);
    expect(listLitStates()).toEqual([false, true]);
    await advanceTime(800);
    expect(listLitStates()).toEqual([false, false]);
  });
});

describe('single notes', () => {
  it('plays one guitar note for a tap on a fret', async () => {
    const app = await launchExplanation({ instrument: 'guitar' });
    await pressButton('string 2, fret 5, E 4');
    await advanceTime(MELODIC_DURATION_MS);
    expect(takeNotes(app)).toMatchObject([{ instrument: 'guitar', midi: 64 }]);
  });

  it('plays a harmonic interval note by note through its names', async () => {
    const app = await launchExplanation({ directions: ['harm'] });
    await pressButton('Upper note: E flat 4');
    await pressButton('Lower note: C 4');
    expect(takeMidis(app)).toEqual([63, 60]);
  });

  it('lets quick taps on keys overlap', async () => {
    const app = await launchExplanation();
    await pressButton('C 2');
    await pressButton('C 7');
    expect(app.samplePlayer.getState().soundingNotes).toMatchObject([{ midi: 36 }, { midi: 96 }]);
  });

  it('plays nothing for a touch on a key that is not released as a tap', async () => {
    const app = await launchExplanation();
    fireEvent(getButton('C 2'), 'pressIn');
    await advanceTime(MELODIC_DURATION_MS);
    expect(takeNotes(app)).toEqual([]);
  });
});

describe('the picture toggle', () => {
  it.each([
    ['Large staff', { hasStaff: true, hasKeyboard: false }],
    ['Large keyboard', { hasStaff: false, hasKeyboard: true }],
  ])('stays on "%s" for the next question', async (optionName, expectedPictures) => {
    const app = await launchExplanation();
    await pressElement(getRadio(optionName));
    await pressButton('Next');
    await answerQuestion(app);
    expect(listCheckedNames()).toEqual([optionName]);
    expect({
      hasStaff: getView().queryByRole('img', { name: STAFF_NAME }) !== null,
      hasKeyboard: queryButton('C 2') !== null,
    }).toEqual(expectedPictures);
  });
});
