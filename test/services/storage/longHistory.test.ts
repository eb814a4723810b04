import { calculateSum } from '../../../domain/collections';
import { launchSession, listStoredAttempts, waitForWrites } from '../../support/storeSession';

async function createHistory(answerCount) {
  const session = await launchSession();
  session.recordScore(2, 17);
  const attempts = session.recordAnswers(answerCount, { interval: 'm3', answer: 'M3' });
  return { attempts, entries: await session.readEntries() };
}

/** Returns the operations of a launch and those of `answerCount` answers after it. */
async function recordOperations({ entries }, answerCount) {
  const session = await launchSession(entries);
  await waitForWrites();
  const launch = session.keyValueStore.operations.splice(0);
  session.recordAnswers(answerCount);
  await waitForWrites();
  return { launch, answers: session.keyValueStore.operations };
}

const describeOperations = (operations) => operations.map(({ type, key }) => `${type} ${key}`);
const sumSizes = (operations) => calculateSum(operations.map(({ size }) => size));

describe('a history of 12,000 answers', () => {
  let shortHistory;
  let longHistory;

  beforeAll(async () => {
    shortHistory = await createHistory(200);
    longHistory = await createHistory(12_000);
  });

  it('restores statistics and stars under a 2 MB read limit', async () => {
    const session = await launchSession(longHistory.entries);
    expect(session.getState()).toMatchObject({
      statistics: { 'm3:asc': { attempts: 12_000, incorrectAnswers: { M3: 12_000 } } },
      progress: { 2: { bestStars: 2 } },
    });
  });

  it('keeps every attempt readable under a 2 MB read limit after a restart', async () => {
    const session = await launchSession(longHistory.entries);
    const newAttempts = session.recordAnswers(1);
    await waitForWrites();
    const entries = {};
    for (const key of await session.keyValueStore.getAllKeys()) {
      entries[key] = await session.keyValueStore.getItem(key);
    }
    expect(listStoredAttempts(entries)).toEqual([...longHistory.attempts, ...newAttempts]);
  });

  it('reads four keys at launch and writes none', async () => {
    const { launch } = await recordOperations(longHistory, 0);
    expect(describeOperations(launch).sort()).toEqual([
      'read attempts',
      'read progress',
      'read settings',
      'read stats',
    ]);
  });

  it('writes two keys per answer, and checks and writes one batch key per 100', async () => {
    const { answers } = await recordOperations(longHistory, 2);
    expect(describeOperations(answers)).toEqual([
      'write stats',
      'read attempts:119',
      'write attempts:119',
      'write attempts',
      'write stats',
      'write attempts',
    ]);
  });

  it.each(['launch', 'answers'])(
    'costs the same operations and size for %s as a history of 200',
    async (phase) => {
      const short = (await recordOperations(shortHistory, 100))[phase];
      const long = (await recordOperations(longHistory, 100))[phase];
      expect(long).toHaveLength(short.length);
      expect(sumSizes(long) / sumSizes(short)).toBeLessThan(1.01);
    },
  );
});
