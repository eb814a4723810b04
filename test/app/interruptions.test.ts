import { act, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { createExpoSamplePlayer } from '../../services/audio/expoSamplePlayer';
import { createAudioDevice } from '../fakes/expoAudioModel';
import { createFakeAccessibility } from '../fakes/fakeAccessibility';
import {
  advanceTime,
  getAccessibleName,
  getView,
  listStackScreens,
  performBackAction,
  pressButton,
  pressInOneFrame,
  queryButton,
  readAttempts,
} from '../support/appDriver';
import { launchLevel } from '../support/quizDriver';

jest.mock('expo-audio', () => jest.requireActual('../fakes/expoAudioModel').expoAudioModule);

/** Longer than any load, interval and timeout together. */
const SETTLE_MS = 10_000;

/** Opens level 1 on the production sample player, over a model of expo-audio's native side. */
async function launchOnAudioModel({ isScreenReaderEnabled = false } = {}) {
  const device = createAudioDevice();
  const app = await launchLevel(1, {
    accessibility: createFakeAccessibility({ isScreenReaderEnabled }),
    samplePlayer: createExpoSamplePlayer(),
  });
  return { app, device };
}

const INTERRUPTIONS = {
  backgrounding: {
    start: (device) => device.enterBackground(),
    end: (device) => device.enterForeground(),
  },
  'a call': { start: (device) => device.startCall(), end: (device) => device.endCall() },
};

async function interruptApp(device, interruptionName, durationMs) {
  const { start, end } = INTERRUPTIONS[interruptionName];
  act(() => start(device));
  await advanceTime(durationMs);
  act(() => end(device));
}

describe('an interrupted question', () => {
  it.each(Object.keys(INTERRUPTIONS))(
    'stays silent after %s at 400 ms until Play, which plays both notes',
    async (interruptionName) => {
      const { device } = await launchOnAudioModel();
      await advanceTime(400);
      await interruptApp(device, interruptionName, 100);
      await advanceTime(SETTLE_MS);
      expect(device.playedNotes.splice(0)).toHaveLength(1);
      await pressButton('Play');
      await advanceTime(SETTLE_MS);
      expect(device.playedNotes).toHaveLength(2);
    },
  );

  it('stays silent after backgrounding during the screen reader delay', async () => {
    const { device } = await launchOnAudioModel({ isScreenReaderEnabled: true });
    await advanceTime(400);
    await interruptApp(device, 'backgrounding', 100);
    await advanceTime(SETTLE_MS);
    expect(device.playedNotes).toEqual([]);
  });
});

describe('random rapid taps, navigation and backgrounding', () => {
  const CONTROL_NAME =
    /^(Play|Unison|Octave|Next|Hear (again|Unison|Octave)|C 4|Leave|Keep going|Start level 1)$/;

  // The constants fall on the load, preload, gap and end times.
  const delayArbitrary = fc.constantFrom(0, 1, 31, 35, 100, 300, 800, 1500);
  const stepArbitrary = fc.record({
    type: fc.constantFrom(...Array(4).fill('tap'), 'doubleTap', 'doubleTap', 'back', 'background'),
    controlIndex: fc.noBias(fc.nat(59)),
    delayMs: delayArbitrary,
  });

  const isAnswered = () => queryButton('Hear again') !== null;
  const isInQuiz = () => listStackScreens().length > 1;

  /** Returns true if the step answered a question. */
  async function performStep(device, { type, controlIndex, delayMs }) {
    let hasAnswered = false;
    if (type === 'background') {
      const noteCount = device.playedNotes.length;
      await interruptApp(device, 'backgrounding', delayMs);
      await advanceTime(delayMs);
      expect(device.playedNotes).toHaveLength(noteCount);
    } else if (type === 'back') {
      if (isInQuiz() && !queryButton('Keep going')) await performBackAction();
    } else {
      const controls = getView().getAllByRole('button', { name: CONTROL_NAME, disabled: false });
      const control = controls[controlIndex % controls.length];
      const isAnswerButton = /^(Unison|Octave)$/.test(getAccessibleName(control));
      await pressInOneFrame(...(type === 'tap' ? [control] : [control, control]));
      hasAnswered = isAnswerButton && isAnswered();
    }
    await advanceTime(delayMs);
    return hasAnswered;
  }

  async function leaveQuiz() {
    if (isInQuiz() && !queryButton('Leave')) await performBackAction();
    if (isInQuiz()) await pressButton('Leave');
  }

  it('leave no stray sound, timer, player or duplicate attempt', () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 20 });
    const property = fc
      .asyncProperty(fc.boolean(), stepsArbitrary, async (isScreenReaderEnabled, steps) => {
        const { app, device } = await launchOnAudioModel({ isScreenReaderEnabled });
        let answerCount = 0;
        for (const step of steps) if (await performStep(device, step)) answerCount += 1;

        await leaveQuiz();
        const noteCount = device.playedNotes.length;
        expect(device.getSoundingMidis()).toEqual([]);
        expect(device.getPlayerCount()).toBe(0);
        // The audio session deactivates through the model's asynchronous bridge.
        await advanceTime(50);
        expect(jest.getTimerCount()).toBe(0);
        expect(device.playedNotes).toHaveLength(noteCount);
        expect(device.misuses).toEqual([]);
        expect(readAttempts(app)).toHaveLength(answerCount);
      })
      .afterEach(() => screen.unmount());
    return fc.assert(property, { numRuns: 6 });
  });
});
