import fixture from '../../fixtures/storageFormat1.json';
import { INVALID_VALUE_CASES } from '../../support/invalidStoredValues';
import { launchSession, waitForWrites } from '../../support/storeSession';

const LAUNCH_KEYS = ['settings', 'progress', 'stats', 'attempts'];
const STATE_FIELDS = { settings: 'settings', progress: 'progress', stats: 'statistics' };
const CHANGED_STATE = {
  settings: { theme: 'light' },
  progress: { 17: { bestStars: 3 } },
  statistics: { 'M7:desc': { attempts: 1 } },
};

function changeEveryKey(session) {
  session.updateSettings({ theme: 'light' });
  session.recordScore(17, 20);
  return session.recordAnswers(1, { interval: 'M7', direction: 'desc' });
}

function omitFieldOfKey(state, key) {
  return Object.fromEntries(Object.entries(state).filter(([field]) => field !== STATE_FIELDS[key]));
}

async function expectOtherKeysLoaded(session, key) {
  const expectedState = (await launchSession(fixture)).getState();
  expect(session.getState()).toMatchObject(omitFieldOfKey(expectedState, key));
}

describe.each(INVALID_VALUE_CASES)('$description under $key', ({ key, description, entries }) => {
  it('costs no data of another key', async () => {
    await expectOtherKeysLoaded(await launchSession(entries), key);
  });

  if (description === 'a newer version') {
    it('is not overwritten', async () => {
      const session = await launchSession(entries);
      changeEveryKey(session);
      expect((await session.readEntries())[key]).toBe(entries[key]);
    });
  } else {
    it('does not prevent saving new data', async () => {
      const session = await launchSession(entries);
      const [attempt] = changeEveryKey(session);
      expect((await session.restart()).getState()).toMatchObject(CHANGED_STATE);
      expect((await session.readEntries()).attempts).toContain(attempt.id);
    });
  }
});

describe.each(LAUNCH_KEYS)('a failed read of %s', (key) => {
  const launchWithFailure = () =>
    launchSession(fixture, (store) => store.failReads((readKey) => readKey === key));

  it('costs no data of another key', async () => {
    await expectOtherKeysLoaded(await launchWithFailure(), key);
  });

  it('leaves the stored value unchanged for the run', async () => {
    const session = await launchWithFailure();
    session.keyValueStore.clearFailures();
    changeEveryKey(session);
    expect((await session.readEntries())[key]).toBe(fixture[key]);
  });

  it('keeps changes in memory', async () => {
    const session = await launchWithFailure();
    changeEveryKey(session);
    expect(session.getState()).toMatchObject(CHANGED_STATE);
  });
});

describe.each(LAUNCH_KEYS)('a failed write of %s', (key) => {
  const launchWithFailure = () =>
    launchSession(fixture, (store) => store.failWrites((writtenKey) => writtenKey === key));

  it('does not block the writes of other keys', async () => {
    const session = await launchWithFailure();
    changeEveryKey(session);
    const entries = await session.readEntries();
    const unchangedKeys = LAUNCH_KEYS.filter((otherKey) => entries[otherKey] === fixture[otherKey]);
    expect(unchangedKeys).toEqual([key]);
  });

  it('is retried with the next change to any key', async () => {
    const session = await launchWithFailure();
    const [attempt] = changeEveryKey(session);
    await waitForWrites();
    session.keyValueStore.clearFailures();
    session.updateSettings({ autoPlay: true });
    expect((await session.restart()).getState()).toMatchObject(CHANGED_STATE);
    expect(await session.readAttempts()).toContainEqual(attempt);
  });
});

describe('a failure of every read', () => {
  it('yields the state of a fresh install', async () => {
    const session = await launchSession(fixture, (store) => store.failReads());
    expect(session.getState()).toEqual((await launchSession()).getState());
  });
});
