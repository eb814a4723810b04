import { createExpoSamplePlayer } from '../../../services/audio/expoSamplePlayer';
import { createAudioDevice } from '../../fakes/expoAudioModel';

/** Longer than any load, interval and timeout together. */
export const SETTLE_MS = 10_000;

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

export function buildQuestion(interval, direction, lowMidi = 60, instrument = 'piano') {
  return { interval, direction, lowMidi, instrument };
}

/** Returns the real adapter on a new device model, under fake timers that start at 0. */
export function createAudioFixture() {
  jest.useFakeTimers({ now: 0 });
  return { device: createAudioDevice(), player: createExpoSamplePlayer() };
}

/** Advances time until `promise` resolves and returns its value. */
export async function waitForOutcome(promise) {
  let outcome;
  promise.then((value) => (outcome = value));
  await advanceTime(0);
  while (outcome === undefined) {
    if (jest.getTimerCount() === 0) throw new Error('promise is pending and no timer is left');
    await jest.advanceTimersToNextTimerAsync();
  }
  return outcome;
}
