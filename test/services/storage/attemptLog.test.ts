import { createRange } from '../../../domain/collections';
import { launchSession, listStoredAttempts, waitForWrites } from '../../support/storeSession';

const isHeadKey = (key) => key === 'attempts';
const isBatchKey = (key) => key.startsWith('attempts:');
const failHeadRead = (keyValueStore) => keyValueStore.failReads(isHeadKey);
const parseAttempts = (text) => JSON.parse(text).data.attempts;

async function createHistory(answerCount) {
  const session = await launchSession();
  const attempts = session.recordAnswers(answerCount);
  return { attempts, entries: await session.readEntries() };
}

describe('the attempt log', () => {
  it('keeps the first 100 attempts in the head', async () => {
    const { attempts, entries } = await createHistory(100);
    expect(parseAttempts(entries.attempts)).toEqual(attempts);
  });

  it('moves older attempts to numbered batches of 100', async () => {
    const { attempts, entries } = await createHistory(201);
    expect(parseAttempts(entries['attempts:0'])).toEqual(attempts.slice(0, 100));
    expect(parseAttempts(entries['attempts:1'])).toEqual(attempts.slice(100, 200));
    expect(parseAttempts(entries.attempts)).toEqual(attempts.slice(200));
  });

  it.each(createRange(1, 3))(
    'stores each attempt once after termination at write %i of an answer that moves a batch',
    async (mutationCount) => {
      const { attempts, entries } = await createHistory(100);
      const terminated = await launchSession(entries, (store) =>
        store.terminateAfter(mutationCount),
      );
      const [interruptedAttempt] = terminated.recordAnswers(1);
      const session = await terminated.restart();
      const newAttempts = session.recordAnswers(110);
      const storedAttempts = await session.readAttempts();
      expect(storedAttempts.filter(({ id }) => id !== interruptedAttempt.id)).toEqual([
        ...attempts,
        ...newAttempts,
      ]);
    },
  );

  it('keeps attempts in the head while batch writes fail', async () => {
    const session = await launchSession({}, (store) => store.failWrites(isBatchKey));
    const attempts = session.recordAnswers(130);
    expect(await session.readAttempts()).toEqual(attempts);
  });

  it('moves the surplus out of the head when batch writes succeed again', async () => {
    const failingSession = await launchSession({}, (store) => store.failWrites(isBatchKey));
    const attempts = failingSession.recordAnswers(230);
    const session = await failingSession.restart();
    attempts.push(...session.recordAnswers(1));
    const entries = await session.readEntries();
    expect(parseAttempts(entries.attempts)).toHaveLength(31);
    expect(listStoredAttempts(entries)).toEqual(attempts);
  });

  it('overwrites no batch when the head is corrupt', async () => {
    const { attempts, entries } = await createHistory(201);
    const session = await launchSession({ ...entries, attempts: '{"version":1,"da' });
    const newAttempts = session.recordAnswers(101);
    expect(await session.readAttempts()).toEqual([...attempts.slice(0, 200), ...newAttempts]);
  });

  it('writes new attempts to batch keys while the head is unreadable', async () => {
    const { attempts, entries } = await createHistory(150);
    const session = await launchSession(entries, failHeadRead);
    attempts.push(...session.recordAnswers(120));
    expect(await session.readAttempts()).toEqual(attempts);
  });

  it('skips the batch keys that a run with an unreadable head has used', async () => {
    const { attempts, entries } = await createHistory(150);
    const sessionWithoutHead = await launchSession(entries, failHeadRead);
    attempts.push(...sessionWithoutHead.recordAnswers(120));
    const session = await sessionWithoutHead.restart();
    attempts.push(...session.recordAnswers(200));
    expect(await session.readAttempts()).toEqual(attempts);
  });

  it('holds attempts in memory until an unused batch key can be found', async () => {
    const { attempts, entries } = await createHistory(150);
    const session = await launchSession(entries, (store) => store.failReads());
    attempts.push(...session.recordAnswers(3));
    await waitForWrites();
    session.keyValueStore.clearFailures();
    attempts.push(...session.recordAnswers(1));
    expect(await session.readAttempts()).toEqual(attempts);
  });
});
