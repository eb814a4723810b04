import { setImmediate } from 'node:timers/promises';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { createSystemAccessibility } from '../../../services/accessibility/systemAccessibility';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
// React Native reports Bold Text only on iOS.
const FOLLOWED_SETTINGS = [
  ['isScreenReaderEnabled', 'screenReaderChanged'],
  ['isReduceMotionEnabled', 'reduceMotionChanged'],
  ...(Platform.OS === 'ios' ? [['isBoldTextEnabled', 'boldTextChanged']] : []),
];

function emitSystemEvent(eventName, value) {
  jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.filter(([name]) => name === eventName)
    .forEach(([, listener]) => listener(value));
}

async function createSettledService() {
  const service = createSystemAccessibility();
  await setImmediate();
  return service;
}

beforeEach(() => {
  jest.clearAllMocks();
  Dimensions.set({ window: WINDOW });
});

describe.each(FOLLOWED_SETTINGS)('%s', (settingName, eventName) => {
  it('is read from the system at launch', async () => {
    jest.mocked(AccessibilityInfo[settingName]).mockResolvedValueOnce(true);
    expect((await createSettledService()).getSettings()[settingName]).toBe(true);
  });

  it('follows a change and notifies subscribers', async () => {
    const service = await createSettledService();
    const listener = jest.fn();
    service.subscribe(listener);
    emitSystemEvent(eventName, true);
    expect(service.getSettings()[settingName]).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('fontScale', () => {
  it('follows the window and leaves the scaling of text to the platform', async () => {
    const service = await createSettledService();
    Dimensions.set({ window: { ...WINDOW, fontScale: 3.571 } });
    expect(service.getSettings()).toMatchObject({ fontScale: 3.571, manualFontScale: 1 });
  });

  it('keeps the same settings object over a rotation', async () => {
    const service = await createSettledService();
    const settings = service.getSettings();
    Dimensions.set({ window: { ...WINDOW, width: 844, height: 390 } });
    expect(service.getSettings()).toBe(settings);
  });
});

describe('screen reader requests', () => {
  it('queue an announcement behind the current speech', () => {
    createSystemAccessibility().announceMessage('Correct');
    expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
      ['Correct', { queue: true }],
    ]);
  });

  it('move the focus with an accessibility event', () => {
    const element = { nativeTag: 7 };
    createSystemAccessibility().moveFocus(element);
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
  });
});
