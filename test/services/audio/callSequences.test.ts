import * as fc from 'fast-check';
import { DIRECTIONS } from '../../../domain/intervals';
import {
  advanceTime,
  buildQuestion,
  createAudioFixture,
  SETTLE_MS,
  waitForOutcome,
} from './audioTestSupport';

jest.mock('expo-audio', () => jest.requireActual('../../fakes/expoAudioModel').expoAudioModule);

// A narrow range makes calls compete for the same players and still exceeds the player limit.
const midiArbitrary = fc.integer({ min: 58, max: 66 });
const instrumentArbitrary = fc.constantFrom('piano', 'guitar');
const questionArbitrary = fc.record({
  interval: fc.constantFrom('P1', 'm2', 'M3'),
  direction: fc.constantFrom(...DIRECTIONS),
  lowMidi: midiArbitrary,
  instrument: instrumentArbitrary,
});
// The constants fall on the model's load, seek, gap and end times.
const delayArbitrary = fc.oneof(
  fc.constantFrom(0, 1, 10, 11, 30, 31, 800, 1500, 1501),
  fc.integer({ min: 0, max: 200 }),
);

function createCallArbitrary(weight, target, methods, ...argumentArbitraries) {
  const arbitrary = fc.record({
    target: fc.constant(target),
    method: fc.constantFrom(...methods),
    callArguments: fc.tuple(...argumentArbitraries),
    delayMs: delayArbitrary,
  });
  return { weight, arbitrary };
}

const PLAYBACK_CALLS = [
  createCallArbitrary(8, 'player', ['loadInterval', 'playInterval'], questionArbitrary),
  createCallArbitrary(16, 'player', ['loadNote', 'playNote'], instrumentArbitrary, midiArbitrary),
  createCallArbitrary(2, 'player', ['stopPlayback', 'releasePlayers']),
];
const SYSTEM_EVENTS = [
  createCallArbitrary(2, 'device', ['startCall', 'enterBackground', 'unplugHeadphones']),
  createCallArbitrary(3, 'device', ['endCall', 'enterForeground']),
];
const SAMPLE_FAULTS = [
  createCallArbitrary(1, 'device', ['failOnNote'], midiArbitrary),
  createCallArbitrary(
    1,
    'device',
    ['setLoadDelay'],
    midiArbitrary,
    fc.constantFrom(0, 900, Infinity),
  ),
  createCallArbitrary(1, 'device', ['failSoundingPlayers', 'clearFailures']),
];
const ALL_CALLS = [...PLAYBACK_CALLS, ...SYSTEM_EVENTS, ...SAMPLE_FAULTS];

/** Runs random sequences of `callArbitraries`, then passes each fixture to `assertResult`. */
function assertAfterRandomCalls(callArbitraries, assertResult) {
  const sequenceArbitrary = fc.array(fc.oneof(...callArbitraries), { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async (calls) => {
    const fixture = createAudioFixture();
    const promises = [];
    for (const { target, method, callArguments, delayMs } of calls) {
      const result = fixture[target][method](...callArguments);
      if (result instanceof Promise) promises.push(result);
      if (delayMs > 0) await advanceTime(delayMs);
    }
    await assertResult({ ...fixture, promises });
  });
  return fc.assert(property);
}

describe('random call sequences', () => {
  it('never exceed 8 players or misuse one', () =>
    assertAfterRandomCalls(ALL_CALLS, async ({ device }) => {
      await advanceTime(SETTLE_MS);
      expect(device.maxPlayerCount).toBeLessThanOrEqual(8);
      expect(device.misuses).toEqual([]);
    }));

  it('resolve every call and end in an inactive state', () =>
    assertAfterRandomCalls(ALL_CALLS, async ({ player, promises }) => {
      await waitForOutcome(Promise.all(promises));
      expect(player.getState()).toEqual({ isActive: false, soundingNotes: [] });
    }));

  it('report no failure while every sample is intact', () =>
    assertAfterRandomCalls([...PLAYBACK_CALLS, ...SYSTEM_EVENTS], async ({ promises }) => {
      expect(await waitForOutcome(Promise.all(promises))).not.toContain('failed');
    }));

  it('report every note that is sounding', () =>
    assertAfterRandomCalls(PLAYBACK_CALLS, async ({ device, player }) => {
      const soundingMidis = device.getSoundingMidis();
      const reportedMidis = player.getState().soundingNotes.map((note) => note.midi);
      expect(reportedMidis).toEqual(expect.arrayContaining(soundingMidis));
    }));

  it('start no note after stopPlayback', () =>
    assertAfterRandomCalls(ALL_CALLS, async ({ device, player }) => {
      await advanceTime(1);
      player.stopPlayback();
      const playedNoteCount = device.playedNotes.length;
      expect(device.getSoundingMidis()).toEqual([]);
      await advanceTime(SETTLE_MS);
      expect(device.playedNotes).toHaveLength(playedNoteCount);
    }));

  it('leave no player or timer after releasePlayers', () =>
    assertAfterRandomCalls(ALL_CALLS, async ({ device, player }) => {
      player.releasePlayers();
      await advanceTime(50);
      expect(device.getPlayerCount()).toBe(0);
      expect(jest.getTimerCount()).toBe(0);
    }));

  it('leave the player able to play an interval', () =>
    assertAfterRandomCalls(ALL_CALLS, async ({ device, player }) => {
      device.clearFailures();
      device.endCall();
      device.enterForeground();
      await advanceTime(SETTLE_MS);
      const outcome = await waitForOutcome(player.playInterval(buildQuestion('M3', 'asc')));
      expect(outcome).toBe('finished');
      expect(device.getPlayedMidis().slice(-2)).toEqual([60, 64]);
    }));
});
