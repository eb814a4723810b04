import { createRange } from '../../../domain/collections';
import { INTERVALS } from '../../../domain/intervals';
import { getPlayedMidis } from '../../../domain/questions';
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

async function tapKeys(midis, tapGapMs) {
  for (const midi of midis) {
    player.loadNote('piano', midi);
    player.playNote('piano', midi);
    await advanceTime(tapGapMs);
  }
}

describe('the player limit', () => {
  it('sounds 200 questions and then all 61 keys with at most 8 players', async () => {
    const questions = createRange(0, 199).map((index) =>
      buildQuestion(INTERVALS[index % 13], 'asc', 36 + ((index * 5) % 49)),
    );
    for (const question of questions) await waitForOutcome(player.playInterval(question));
    await tapKeys(createRange(36, 96), 100);
    expect(device.getPlayedMidis()).toEqual([
      ...questions.flatMap(getPlayedMidis),
      ...createRange(36, 96),
    ]);
    expect(device.maxPlayerCount).toBe(8);
  });

  it('evicts the least recently used player', async () => {
    for (const midi of [...createRange(70, 77), 70, 78]) player.loadNote('piano', midi);
    const releasedPlayers = device.createdPlayers.filter(({ isReleased }) => isReleased);
    expect(releasedPlayers.map(({ note }) => note.midi)).toEqual([71]);
  });

  it('evicts idle players before an older sounding one', async () => {
    await tapKeys([60], 100);
    for (const midi of createRange(70, 90)) player.loadNote('piano', midi);
    expect(device.getSoundingMidis()).toEqual([60]);
  });

  it('cuts the oldest key and not the interval when all 8 players are in use', async () => {
    player.playInterval(MAJOR_THIRD);
    await tapKeys(createRange(70, 76), 50);
    await advanceTime(600);
    expect(device.getSoundingMidis()).toEqual([60, 64, ...createRange(71, 76)]);
  });

  it('loads both notes of an interval while 8 keys sound', async () => {
    await tapKeys(createRange(70, 77), 50);
    expect(await waitForOutcome(player.loadInterval(MAJOR_THIRD))).toBe('loaded');
  });

  it.each([
    ['current', MAJOR_THIRD],
    ['next', buildQuestion('P5', 'asc', 50)],
  ])('keeps the %s question loaded while scrolling loads many keys', async (_, question) => {
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    await waitForOutcome(player.loadInterval(buildQuestion('P5', 'asc', 50)));
    for (const midi of createRange(70, 90)) player.loadNote('piano', midi);
    player.playInterval(question);
    expect(device.getSoundingMidis()).toEqual([question.lowMidi]);
  });
});

describe('player reuse', () => {
  it('creates one player for repeated loads of a note', async () => {
    for (const delayMs of [0, 0, 100, 0]) {
      player.loadNote('piano', 60);
      await advanceTime(delayMs);
    }
    expect(device.createdPlayers).toHaveLength(1);
  });

  it('creates two players for repeated loads and plays of a melodic unison', async () => {
    const unison = buildQuestion('P1', 'asc');
    for (const delayMs of [0, 300, 1000, 3000]) {
      player.loadInterval(unison);
      player.playInterval(unison);
      await advanceTime(delayMs);
    }
    expect(device.createdPlayers).toHaveLength(2);
  });

  it('loads one more player for a key that is sounding', async () => {
    await tapKeys([60], 100);
    await waitForOutcome(player.loadNote('piano', 60));
    await waitForOutcome(player.loadNote('piano', 60));
    expect(device.createdPlayers).toHaveLength(2);
  });
});

describe('releasePlayers', () => {
  it.each([
    ['loading', 10],
    ['between two notes', 300],
    ['rewinding', 1535],
  ])('leaves no player, timer or listener when called while %s', async (_, elapsedMs) => {
    player.playInterval(MAJOR_THIRD);
    await advanceTime(elapsedMs);
    player.releasePlayers();
    await advanceTime(20);
    expect(device.getPlayerCount()).toBe(0);
    expect(device.appStateListeners.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('resolves a pending load as stopped', async () => {
    const load = player.loadInterval(MAJOR_THIRD);
    player.releasePlayers();
    expect(await load).toBe('stopped');
  });

  it('lets the audio of other apps resume', async () => {
    player.playInterval(MAJOR_THIRD);
    await advanceTime(300);
    expect(device.isInterruptingOtherApps).toBe(true);
    player.releasePlayers();
    await advanceTime(20);
    expect(device.isInterruptingOtherApps).toBe(false);
  });

  it('does not deactivate the session under a play call that follows at once', async () => {
    await waitForOutcome(player.loadInterval(MAJOR_THIRD));
    device.setLoadDelay(72, 0);
    player.releasePlayers();
    expect(await waitForOutcome(player.playNote('piano', 72))).toBe('finished');
  });
});

describe('the audio mode', () => {
  it('is not set, and no player exists, before the first load or play call', async () => {
    await advanceTime(SETTLE_MS);
    expect(device.appliedAudioModes).toEqual([]);
    expect(device.createdPlayers).toEqual([]);
  });

  it('allows playback with the mute switch on before the first note starts', async () => {
    let modesAtFirstNote;
    device.setLoadDelay(60, 0);
    player.subscribe(() => {
      if (device.playedNotes.length > 0) modesAtFirstNote ??= [...device.appliedAudioModes];
    });
    await waitForOutcome(player.playNote('piano', 60));
    expect(modesAtFirstNote).toEqual([
      { playsInSilentMode: true, interruptionMode: 'doNotMix', shouldPlayInBackground: false },
    ]);
  });

  it('is set only once', async () => {
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    player.releasePlayers();
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    expect(device.appliedAudioModes).toHaveLength(1);
  });

  it('is set again for the next player after the system rejected it', async () => {
    device.failsAudioModeChange = true;
    await waitForOutcome(player.loadNote('piano', 72));
    device.clearFailures();
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    expect(device.appliedAudioModes).toHaveLength(1);
  });
});
