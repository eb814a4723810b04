import { Platform } from 'react-native';
import {
  advanceTime,
  buildQuestion,
  createAudioFixture,
  SETTLE_MS,
  waitForOutcome,
} from './audioTestSupport';

jest.mock('expo-audio', () => jest.requireActual('../../fakes/expoAudioModel').expoAudioModule);

const MAJOR_THIRD = buildQuestion('M3', 'asc');

let device;
let player;

beforeEach(() => {
  ({ device, player } = createAudioFixture());
});

afterEach(() => {
  expect(device.misuses).toEqual([]);
});

const INTERRUPTIONS = [
  ['a call', () => device.startCall(), () => device.endCall()],
  ['backgrounding', () => device.enterBackground(), () => device.enterForeground()],
];
if (Platform.OS === 'ios') {
  INTERRUPTIONS.push([
    'a headphone disconnection',
    () => device.unplugHeadphones(),
    () => device.enterForeground(),
  ]);
}

describe.each(INTERRUPTIONS)('after %s at 400 ms', (_, beginInterruption, endInterruption) => {
  let playback;

  beforeEach(async () => {
    playback = player.playInterval(MAJOR_THIRD);
    await advanceTime(400);
    beginInterruption();
    await advanceTime(100);
    endInterruption();
    await advanceTime(SETTLE_MS);
  });

  it('neither resumes the first note nor starts the second', () => {
    expect(device.getPlayedMidis()).toEqual([60]);
  });

  it('resolves the play call as stopped', async () => {
    expect(await playback).toBe('stopped');
  });

  it('plays both notes on the next play call', async () => {
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    expect(device.getPlayedMidis()).toEqual([60, 60, 64]);
  });
});

describe('interruptions', () => {
  it('plays nothing when the app enters the background during the load', async () => {
    player.playInterval(MAJOR_THIRD);
    device.enterBackground();
    device.enterForeground();
    await advanceTime(SETTLE_MS);
    expect(device.playedNotes).toEqual([]);
  });

  it('stops a play call that is made in the background', async () => {
    device.enterBackground();
    expect(await waitForOutcome(player.playInterval(MAJOR_THIRD))).toBe('stopped');
    expect(device.playedNotes).toEqual([]);
  });

  it('silences a stopped note that the system resumes after a call', async () => {
    player.playInterval(MAJOR_THIRD);
    await advanceTime(400);
    device.startCall();
    player.stopPlayback();
    await advanceTime(100);
    device.endCall();
    await advanceTime(1);
    expect(device.getSoundingMidis()).toEqual([]);
  });

  it('disposes a player that was paused without a status event', async () => {
    const playback = player.playNote('piano', 60);
    await advanceTime(400);
    device.dropsStatusEvents = true;
    device.startCall();
    expect(await waitForOutcome(playback)).toBe('stopped');
    expect(device.getPlayerCount()).toBe(0);
  });

  it('does not report a failed sample for a play call during a phone call', async () => {
    device.startCall();
    const outcome = await waitForOutcome(player.playInterval(buildQuestion('M3', 'harm')));
    // iOS refuses to activate the session; Android plays without audio focus.
    expect(outcome).toBe(Platform.OS === 'ios' ? 'stopped' : 'finished');
  });
});

describe('sample failures', () => {
  it.each([60, 64])('plays neither note when MIDI %i fails to load', async (midi) => {
    device.failOnNote(midi);
    expect(await waitForOutcome(player.playInterval(MAJOR_THIRD))).toBe('failed');
    await advanceTime(SETTLE_MS);
    expect(device.playedNotes).toEqual([]);
  });

  it('resolves a load as failed when one of its notes fails', async () => {
    device.failOnNote(64);
    expect(await waitForOutcome(player.loadInterval(MAJOR_THIRD))).toBe('failed');
  });

  it('fails a load that reports nothing for 3 s', async () => {
    device.setLoadDelay(64, Infinity);
    expect(await waitForOutcome(player.playInterval(MAJOR_THIRD))).toBe('failed');
    expect(Date.now()).toBe(3000);
  });

  it.each([
    ['a load error', () => device.failOnNote(64)],
    ['a load timeout', () => device.setLoadDelay(64, Infinity)],
    ['a rejected player creation', () => (device.failsPlayerCreation = true)],
  ])('succeeds on a retry after %s', async (_, injectFailure) => {
    injectFailure();
    expect(await waitForOutcome(player.playInterval(MAJOR_THIRD))).toBe('failed');
    device.clearFailures();
    expect(await waitForOutcome(player.playInterval(MAJOR_THIRD))).toBe('finished');
  });

  it('frees the player of a failed load', async () => {
    device.failOnNote(60);
    await waitForOutcome(player.loadNote('piano', 60));
    expect(device.getPlayerCount()).toBe(0);
  });

  it('cancels the second note when the first fails while sounding', async () => {
    const playback = player.playInterval(MAJOR_THIRD);
    await advanceTime(300);
    device.failSoundingPlayers();
    await advanceTime(SETTLE_MS);
    expect(await playback).toBe('failed');
    expect(device.getPlayedMidis()).toEqual([60]);
  });

  it('finishes an interval when a key fails during it', async () => {
    device.failOnNote(72);
    const playback = player.playInterval(MAJOR_THIRD);
    player.playNote('piano', 72);
    expect(await waitForOutcome(playback)).toBe('finished');
  });

  it('fails a note that the instrument has no sample for', async () => {
    expect(await waitForOutcome(player.playNote('guitar', 39))).toBe('failed');
  });
});
