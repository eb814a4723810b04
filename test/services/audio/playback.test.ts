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

describe('note order and timing', () => {
  it('starts the second note of an ascending interval 800 ms after the low note', async () => {
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    const { startedAt } = device.playedNotes[0];
    expect(device.playedNotes).toEqual([
      { instrument: 'piano', midi: 60, startedAt },
      { instrument: 'piano', midi: 64, startedAt: startedAt + 800 },
    ]);
  });

  it('plays a descending perfect 5th over C4 as G4, then C4', async () => {
    await waitForOutcome(player.playInterval(buildQuestion('P5', 'desc')));
    expect(device.getPlayedMidis()).toEqual([67, 60]);
  });

  it('plays the requested instrument when the other has the same note loaded', async () => {
    await waitForOutcome(player.loadNote('piano', 60));
    await waitForOutcome(player.playNote('guitar', 60));
    expect(device.playedNotes).toMatchObject([{ instrument: 'guitar', midi: 60 }]);
  });

  it('starts both harmonic notes together after the slower one has loaded', async () => {
    device.setLoadDelay(64, 900);
    await waitForOutcome(player.playInterval(buildQuestion('M3', 'harm')));
    expect(device.playedNotes.map((note) => note.startedAt)).toEqual([901, 901]);
  });

  it('holds the first melodic note until the second has loaded', async () => {
    device.setLoadDelay(64, 900);
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    expect(device.playedNotes.map((note) => note.startedAt)).toEqual([901, 1701]);
  });

  it('plays a harmonic unison as one note', async () => {
    await waitForOutcome(player.playInterval(buildQuestion('P1', 'harm')));
    expect(device.getPlayedMidis()).toEqual([60]);
  });

  it('overlaps the notes of a melodic unison on two players', async () => {
    player.playInterval(buildQuestion('P1', 'asc'));
    await advanceTime(1000);
    expect(device.getSoundingMidis()).toEqual([60, 60]);
  });

  it('uses a second player for a key tapped twice within 100 ms', async () => {
    player.playNote('piano', 60);
    await advanceTime(90);
    player.playNote('piano', 60);
    await advanceTime(90);
    expect(device.getSoundingMidis()).toEqual([60, 60]);
  });

  it('plays a key over an interval without taking its pending note', async () => {
    player.playInterval(MAJOR_THIRD);
    await advanceTime(300);
    player.playNote('piano', 64);
    await advanceTime(700);
    expect(device.getSoundingMidis()).toEqual([60, 64, 64]);
  });

  it('resolves as finished when the last note ends', async () => {
    const outcome = await waitForOutcome(player.playInterval(MAJOR_THIRD));
    expect(outcome).toBe('finished');
    expect(Date.now() - device.playedNotes[1].startedAt).toBe(1501);
  });
});

describe('start latency', () => {
  it('starts a loaded interval before playInterval returns', async () => {
    await waitForOutcome(player.loadInterval(MAJOR_THIRD));
    player.playInterval(MAJOR_THIRD);
    expect(device.getSoundingMidis()).toEqual([60]);
  });

  it('starts a loaded key before playNote returns', async () => {
    await waitForOutcome(player.loadNote('guitar', 52));
    player.playNote('guitar', 52);
    expect(device.getSoundingMidis()).toEqual([52]);
  });

  it('replays a finished interval without waiting for a seek', async () => {
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    await advanceTime(20);
    player.playInterval(MAJOR_THIRD);
    expect(device.getSoundingMidis()).toEqual([60]);
  });

  it.each([0, 300, 1000, 1501, 2300, 2301])(
    'replays within one seek %i ms after the first note started',
    async (elapsedMs) => {
      await waitForOutcome(player.loadInterval(MAJOR_THIRD));
      player.playInterval(MAJOR_THIRD);
      await advanceTime(elapsedMs);
      const replayedAt = Date.now();
      expect(await waitForOutcome(player.playInterval(MAJOR_THIRD))).toBe('finished');
      expect(device.playedNotes.at(-2).startedAt - replayedAt).toBeLessThanOrEqual(11);
    },
  );

  it('starts the next question at once when it was loaded during playback', async () => {
    const nextQuestion = buildQuestion('P5', 'asc', 50);
    player.playInterval(MAJOR_THIRD);
    player.loadInterval(nextQuestion);
    await advanceTime(300);
    player.stopPlayback();
    player.playInterval(nextQuestion);
    expect(device.getSoundingMidis()).toEqual([50]);
  });
});

describe('stopping', () => {
  it('never starts the second note of a question stopped at 300 ms', async () => {
    player.playInterval(MAJOR_THIRD);
    await advanceTime(300);
    player.stopPlayback();
    await advanceTime(SETTLE_MS);
    expect(device.getPlayedMidis()).toEqual([60]);
  });

  it('never starts the second note of a question that another replaces', async () => {
    player.playInterval(MAJOR_THIRD);
    await advanceTime(300);
    await waitForOutcome(player.playInterval(buildQuestion('P5', 'asc', 50)));
    expect(device.getPlayedMidis()).toEqual([60, 50, 57]);
  });

  it('plays nothing when stopped during the load', async () => {
    player.playInterval(MAJOR_THIRD);
    player.stopPlayback();
    await advanceTime(SETTLE_MS);
    expect(device.playedNotes).toEqual([]);
  });

  it('silences intervals and keys and resolves both as stopped', async () => {
    const playbacks = [player.playInterval(MAJOR_THIRD), player.playNote('piano', 72)];
    await advanceTime(300);
    player.stopPlayback();
    expect(device.getSoundingMidis()).toEqual([]);
    expect(await Promise.all(playbacks)).toEqual(['stopped', 'stopped']);
  });
});

describe('playback state', () => {
  it('notifies once per change, from the load to the end of the last note', async () => {
    const states = [];
    player.subscribe(() => states.push(player.getState()));
    await waitForOutcome(player.playInterval(MAJOR_THIRD));
    const firstNote = { midi: 60, noteIndex: 0 };
    const secondNote = { midi: 64, noteIndex: 1 };
    expect(states).toEqual([
      { isActive: true, soundingNotes: [] },
      { isActive: true, soundingNotes: [firstNote] },
      { isActive: true, soundingNotes: [firstNote, secondNote] },
      { isActive: true, soundingNotes: [secondNote] },
      { isActive: false, soundingNotes: [] },
    ]);
  });

  it('gives a single note no index', async () => {
    player.playNote('piano', 72);
    await advanceTime(100);
    expect(player.getState().soundingNotes).toEqual([{ midi: 72, noteIndex: null }]);
  });

  it('stays active across a replay', async () => {
    player.playInterval(MAJOR_THIRD);
    await advanceTime(300);
    const activeFlags = [];
    player.subscribe(() => activeFlags.push(player.getState().isActive));
    player.playInterval(MAJOR_THIRD);
    await advanceTime(300);
    expect(activeFlags).toEqual([true, true]);
  });

  it('keeps the same state object while nothing changes', async () => {
    const initialState = player.getState();
    await waitForOutcome(player.loadInterval(MAJOR_THIRD));
    player.stopPlayback();
    expect(player.getState()).toBe(initialState);
  });

  it('does not notify a listener that has unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = player.subscribe(listener);
    unsubscribe();
    player.playInterval(MAJOR_THIRD);
    expect(listener).not.toHaveBeenCalled();
  });
});
