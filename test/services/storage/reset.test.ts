import { createRange } from '../../../domain/collections';
import fixture from '../../fixtures/storageFormat1.json';
import { launchSession, waitForWrites } from '../../support/storeSession';

const RETAINED_ENTRIES = { progress: fixture.progress, settings: fixture.settings };
const NEWER_VALUE = JSON.stringify({ version: 2, data: {} });

async function expectOnlyAttempts(session, attempts) {
  const nextSession = await session.restart();
  expect(await nextSession.readAttempts()).toEqual(attempts);
  expect(nextSession.getState().statistics).toEqual({
    'm3:asc': expect.objectContaining({ attempts: attempts.length }),
  });
}

describe('a reset', () => {
  it('removes the statistics, the head and the batches, and nothing else', async () => {
    const session = await launchSession(fixture);
    session.resetStatistics();
    expect(await session.readEntries()).toEqual(RETAINED_ENTRIES);
  });

  it('is not undone by writes that were queued before it', async () => {
    const session = await launchSession(fixture);
    session.recordAnswers(150);
    session.resetStatistics();
    expect(await session.readEntries()).toEqual(RETAINED_ENTRIES);
  });

  it('is not undone by the retry of a write that failed before it', async () => {
    const session = await launchSession(fixture, (store) => store.failWrites());
    session.recordAnswers(2);
    await waitForWrites();
    session.keyValueStore.clearFailures();
    session.resetStatistics();
    expect(await session.readEntries()).toEqual(RETAINED_ENTRIES);
  });

  it('keeps the answers given while it is in progress', async () => {
    const session = await launchSession(fixture);
    session.resetStatistics();
    await expectOnlyAttempts(session, session.recordAnswers(2));
  });

  it.each(createRange(1, 4))(
    'completes at the next launch after termination at mutation %i',
    async (mutationCount) => {
      const terminated = await launchSession(fixture);
      terminated.keyValueStore.terminateAfter(mutationCount);
      terminated.resetStatistics();
      const session = await terminated.restart();
      expect(session.getState().statistics).toEqual({});
      expect(await session.readEntries()).toEqual(RETAINED_ENTRIES);
    },
  );

  it('completes at the next launch after a failed removal', async () => {
    const session = await launchSession(fixture, (store) => store.failRemovals());
    session.resetStatistics();
    session.recordAnswers(1);
    expect(await (await session.restart()).readEntries()).toEqual(RETAINED_ENTRIES);
  });

  it('completes with the next answer after everything failed', async () => {
    const session = await launchSession(fixture);
    session.keyValueStore.failWrites();
    session.keyValueStore.failRemovals();
    session.resetStatistics();
    const attempts = session.recordAnswers(1);
    await waitForWrites();
    session.keyValueStore.clearFailures();
    await expectOnlyAttempts(session, [...attempts, ...session.recordAnswers(1)]);
  });

  it('frees storage that is too full for any write', async () => {
    const session = await launchSession(fixture, (store) => store.failWrites());
    session.resetStatistics();
    expect(await session.readEntries()).toEqual(RETAINED_ENTRIES);
  });

  it('does not block stars while it cannot complete', async () => {
    const session = await launchSession(fixture, (store) => store.failRemovals());
    session.resetStatistics();
    session.recordScore(17, 20);
    expect((await session.restart()).getState().progress[17].bestStars).toBe(3);
  });

  it('removes keys that were unreadable', async () => {
    const session = await launchSession(fixture, (store) => store.failReads((key) => key !== ''));
    session.resetStatistics();
    expect(await session.readEntries()).toEqual(RETAINED_ENTRIES);
  });

  it('makes keys that held a newer version writable', async () => {
    const session = await launchSession({ ...fixture, stats: NEWER_VALUE, attempts: NEWER_VALUE });
    session.resetStatistics();
    await expectOnlyAttempts(session, session.recordAnswers(2));
  });
});
