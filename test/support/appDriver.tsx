import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { App } from '../../app/App';
import { createFakeTipStore } from '../../dev/fakeTipStore';
import { createFakeAccessibility } from '../fakes/fakeAccessibility';
import { createFakeSamplePlayer } from '../fakes/fakeSamplePlayer';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createSeededRandom } from './seededRandom';
import { createStoredEntries } from './storedEntries';
import { listStoredAttempts } from './storeSession';

export const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 };
/** Longer than any screen transition, after which the focus moves and a toast is announced. */
export const FOCUS_TIMEOUT_MS = 1000;
const LAUNCH_TIME = new Date(2026, 2, 1, 12);

// React's development build captures a stack trace for each element, at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets the content mount that waits for an animation frame, which here is a zero-delay timer. */
const drawFrame = () => advanceTime(0);

/**
 * Renders the app on fake services under fake timers, and returns those services. `storedData` is
 * the argument of `createStoredEntries`, and `entries` is raw storage content. With neither, the
 * install is fresh. Any other option replaces the service of that name.
 */
export async function launchApp({ storedData, entries, ...serviceOverrides } = {}) {
  jest.useFakeTimers({
    now: LAUNCH_TIME,
    doNotFake: ['requestAnimationFrame', 'cancelAnimationFrame'],
  });
  Dimensions.set({ window: PORTRAIT_WINDOW });
  const services = {
    accessibility: createFakeAccessibility(),
    keyValueStore: createMemoryKeyValueStore(
      storedData ? createStoredEntries(storedData) : entries,
    ),
    samplePlayer: createFakeSamplePlayer(),
    tipStore: createFakeTipStore('success'),
    random: createSeededRandom(1),
    getCurrentDate: () => new Date(),
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await advanceTime(0);
  await drawFrame();
  return services;
}

/** Terminates `app` and launches a new one on the storage content at that moment. */
export function restartApp(app) {
  const entries = app.keyValueStore.getSnapshot();
  screen.unmount();
  return launchApp({ entries });
}

export function readAttempts(app) {
  return listStoredAttempts(app.keyValueStore.getSnapshot());
}

/** Lists the native stack's screens, topmost last. The list is empty on the crash screen. */
export function listStackScreens() {
  return screen.UNSAFE_root.findAllByType('RNSScreen', { deep: false });
}

/** Returns queries for what the user can reach: the open dialog, else the topmost screen. */
export function getView() {
  const topScreen = listStackScreens().at(-1) ?? screen.UNSAFE_root;
  return within(topScreen.findAllByType('Modal', { deep: false }).at(-1) ?? topScreen);
}

export const getButton = (name) => getView().getByRole('button', { name });
export const queryButton = (name) => getView().queryByRole('button', { name });
export const getHeading = (name) => getView().getByRole('heading', { name });
export const queryHeading = (name) => getView().queryByRole('heading', { name });
/** On iOS a checkbox or a radio is a button, which is selected when checked. */
const getChoiceRole = (role) => (Platform.OS === 'ios' ? 'button' : role);
export const getCheckbox = (name) => getView().getByRole(getChoiceRole('checkbox'), { name });
export const queryCheckbox = (name) => getView().queryByRole(getChoiceRole('checkbox'), { name });
export const getRadio = (name) => getView().getByRole(getChoiceRole('radio'), { name });

/** Lists the names of the checked checkboxes and radios, in screen order. */
export function listCheckedNames() {
  const controls =
    Platform.OS === 'ios'
      ? getView().getAllByRole('button', { selected: true })
      : getView().getAllByRole(/checkbox|radio/, { checked: true });
  return controls.map(getAccessibleName).filter((name) => !name.includes(', tab, '));
}

/** Returns content that a screen reader reads as one element. */
export const getGroup = (name) => getView().getByRole('group', { name });

export function getAccessibleName({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Presses `element` and settles the promises, zero-delay timers and frame that follow. */
export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
  await drawFrame();
}

export const pressButton = (name) => pressElement(getButton(name));

/** Delivers a press to each of `elements` before React renders the result of the first. */
export async function pressInOneFrame(...elements) {
  act(() => elements.forEach((element) => fireEvent.press(element)));
  await advanceTime(0);
}

/** On iOS a tab is a button whose name continues with its position. */
export function getTab(titlePattern) {
  return Platform.OS === 'ios'
    ? getButton(new RegExp(`^${titlePattern}, `))
    : getView().getByRole('tab', { name: new RegExp(`^${titlePattern}$`) });
}

export const openTab = (titlePattern) => pressElement(getTab(titlePattern));

/** Sends the native event of Android's back button, or of iOS's back swipe. */
export async function performBackAction() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const topScreen = listStackScreens().at(-1);
    const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  }
  await advanceTime(0);
}

export async function resizeWindow(window) {
  act(() => Dimensions.set({ window }));
  await advanceTime(0);
}
