import { act, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  advanceTime,
  getButton,
  getHeading,
  getRadio,
  listCheckedNames,
  getView,
  LANDSCAPE_WINDOW,
  launchApp,
  listStackScreens,
  pressButton,
  pressElement,
  resizeWindow,
} from '../support/appDriver';
import {
  answerQuestion,
  completeLevel,
  hearInterval,
  launchLevel,
  MELODIC_DURATION_MS,
  takeMidis,
} from '../support/quizDriver';

const updateSettings = (app, changes) => act(() => app.accessibility.updateSettings(changes));

/** Returns the nearest native view that contains `element`. */
function getParentView(element) {
  let ancestor = element.parent;
  while (ancestor.type !== 'View') ancestor = ancestor.parent;
  return ancestor;
}

function countAnimations() {
  return screen
    .UNSAFE_getAllByType(Animated.View)
    .filter(({ props }) => StyleSheet.flatten(props.style)?.animationName !== undefined).length;
}

describe('a change of text size', () => {
  it('turns the answer grid into a list and keeps the question', async () => {
    const app = await launchLevel(2);
    const { intervalName } = await hearInterval(app);
    const countRows = () =>
      new Set(['Major 3rd', 'Perfect 5th'].map((name) => getParentView(getButton(name)))).size;
    expect(countRows()).toBe(1);
    updateSettings(app, { fontScale: 3.571 });
    expect(countRows()).toBe(2);
    await pressButton(intervalName);
    expect(getView().getByText('Correct')).toBeOnTheScreen();
  });

  it('remounts text, so that iOS measures it again', async () => {
    const app = await launchApp();
    const initialHeading = getHeading('Earspan');
    updateSettings(app, { fontScale: 2 });
    expect(getHeading('Earspan') === initialHeading).toBe(false);
  });
});

describe('a change of the bold text setting', () => {
  it('switches the bundled font to a heavier weight', async () => {
    const app = await launchApp();
    const getTagline = () => getView().getByText('Interval ear training');
    expect(getTagline()).toHaveStyle({ fontFamily: 'Onest_400Regular' });
    updateSettings(app, { isBoldTextEnabled: true });
    expect(getTagline()).toHaveStyle({ fontFamily: 'Onest_600SemiBold' });
  });
});

describe('turning reduced motion on', () => {
  it('removes the feedback animation and keeps the verdict', async () => {
    const app = await launchLevel(1);
    await answerQuestion(app);
    expect(countAnimations()).toBeGreaterThan(0);
    updateSettings(app, { isReduceMotionEnabled: true });
    expect(countAnimations()).toBe(0);
    expect(getView().getByText('Correct')).toBeOnTheScreen();
  });

  it('removes animated scrolling and screen transitions', async () => {
    const app = await launchLevel(1);
    updateSettings(app, { isReduceMotionEnabled: true });
    await answerQuestion(app);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
    expect(listStackScreens().at(-1)).toHaveProp('stackAnimation', 'none');
  });

  it('removes the confetti and keeps the stars', async () => {
    const app = await launchLevel(1);
    await completeLevel(app, 20);
    const queryConfetti = () => screen.queryByTestId('confetti', { includeHiddenElements: true });
    expect(queryConfetti()).not.toBeNull();
    updateSettings(app, { isReduceMotionEnabled: true });
    expect(queryConfetti()).toBeNull();
    expect(getHeading('Excellent ear! Earned now: 3 stars')).toBeOnTheScreen();
  });
});

describe('rotating', () => {
  it('keeps the question and lets its notes finish without a repeat', async () => {
    const app = await launchLevel(2);
    await advanceTime(400);
    await resizeWindow(LANDSCAPE_WINDOW);
    await advanceTime(2 * MELODIC_DURATION_MS);
    const midis = takeMidis(app);
    expect(midis).toHaveLength(2);
    await pressButton('Play');
    expect((await hearInterval(app)).midis).toEqual(midis);
  });

  it('keeps the answer and the picture choice', async () => {
    const app = await launchLevel(2);
    const { intervalName, answerName } = await answerQuestion(app, { isCorrect: false });
    await pressElement(getRadio('Large staff'));
    await resizeWindow(LANDSCAPE_WINDOW);
    expect(getHeading(intervalName)).toBeOnTheScreen();
    expect(getButton(answerName)).toHaveProp('accessibilityHint', 'Your answer');
    expect(listCheckedNames()).toEqual(['Large staff']);
  });
});
