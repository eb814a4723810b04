import * as fc from 'fast-check';
import { DIRECTIONS, INTERVALS } from '../../domain/intervals';
import { isAttemptKey, launchSession } from '../support/storeSession';

const KEY_PREDICATES = {
  none: () => false,
  all: () => true,
  stats: (key) => key === 'stats',
  progress: (key) => key === 'progress',
  settings: (key) => key === 'settings',
  head: (key) => key === 'attempts',
  batches: (key) => key.startsWith('attempts:'),
};

// Each reset starts an epoch whose answers use the next cell, so all data shows its epoch.
const CELLS = INTERVALS.flatMap((interval) =>
  DIRECTIONS.map((direction) => ({ interval, direction })),
);
const CELL_IDS = CELLS.map(({ interval, direction }) => `${interval}:${direction}`);

const createStepArbitrary = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields });
const keysArbitrary = fc.oneof(
  fc.constant('none'),
  fc.constantFrom(...Object.keys(KEY_PREDICATES)),
);

const changeArbitrary = fc.oneof(
  createStepArbitrary('answer', { answerCount: fc.constantFrom(1, 2, 55, 101) }),
  createStepArbitrary('answer', { answerCount: fc.integer({ min: 1, max: 5 }) }),
  createStepArbitrary('result', { levelNumber: fc.constantFrom(1, 2, 17), score: fc.nat(20) }),
  createStepArbitrary('settings', { theme: fc.constantFrom('system', 'light', 'dark') }),
  createStepArbitrary('reset'),
);

/** The changes of a step are made without waiting, so they overlap each other's writes. */
const stepArbitrary = fc.record({
  changes: fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }),
  failingWrites: keysArbitrary,
  failingRemovals: keysArbitrary,
  mutationsUntilTermination: fc.option(fc.oneof(fc.nat(5), fc.nat(250)), { freq: 2 }),
});

const runArbitrary = fc.record({
  failingReads: keysArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
});

/** Returns what a launch without faults finds in `entries`. */
async function loadStoredData(entries) {
  const session = await launchSession(entries);
  return { ...session.getState(), attempts: await session.readAttempts() };
}

/** Executes `runs` on one device and returns the stored data before and after each step. */
async function executeRuns(runs) {
  const records = [];
  let entries = {};
  let before = await loadStoredData(entries);
  let epoch = 0;

  for (const { failingReads, steps } of runs) {
    const session = await launchSession(entries, (store) =>
      store.failReads(KEY_PREDICATES[failingReads]),
    );
    const { keyValueStore } = session;
    /** The epoch that this run's latest reset started, or 0 without a reset. */
    let resetEpoch = 0;
    let runAttempts = [];
    let mayBeTerminated = false;

    for (const step of steps) {
      keyValueStore.failWrites(KEY_PREDICATES[step.failingWrites]);
      keyValueStore.failRemovals(KEY_PREDICATES[step.failingRemovals]);
      keyValueStore.terminateAfter(step.mutationsUntilTermination ?? Infinity);
      mayBeTerminated ||= step.mutationsUntilTermination !== null;
      const firstOperationIndex = keyValueStore.operations.length;
      const firstEpoch = epoch;

      for (const { type, answerCount, levelNumber, score, theme } of step.changes) {
        if (type === 'answer')
          runAttempts.push(...session.recordAnswers(answerCount, CELLS[epoch]));
        if (type === 'result') session.recordScore(levelNumber, score);
        if (type === 'settings') session.updateSettings({ theme });
        if (type === 'reset') {
          session.resetStatistics();
          resetEpoch = ++epoch;
          runAttempts = [];
        }
      }

      entries = await session.readEntries();
      const after = await loadStoredData(entries);
      records.push({
        before,
        after,
        firstEpoch,
        resetEpoch,
        failingReads,
        state: session.getState(),
        runAttempts: [...runAttempts],
        operations: keyValueStore.operations.slice(firstOperationIndex),
        startsWithReset: step.changes[0].type === 'reset',
        // A reset that can neither read nor write `stats` removes an earlier marker with that key.
        mayRemoveUnreadMarker:
          resetEpoch > 0 &&
          [failingReads, step.failingWrites].every((name) => KEY_PREDICATES[name]('stats')),
        canWrite:
          !mayBeTerminated && step.failingWrites === 'none' && step.failingRemovals === 'none',
      });
      before = after;
    }
  }
  return records;
}

const getAttemptEpoch = ({ interval, direction }) => CELL_IDS.indexOf(`${interval}:${direction}`);
const listStatEpochs = ({ statistics }) =>
  Object.keys(statistics).map((id) => CELL_IDS.indexOf(id));

function listMissingAttempts(expectedAttempts, storedAttempts) {
  const storedIds = new Set(storedAttempts.map(({ id }) => id));
  return expectedAttempts.filter(({ id }) => !storedIds.has(id));
}

/** `assertRecord` receives each step's record and the records from that step onwards. */
function assertEveryStep(assertRecord) {
  // At most 4 × 3 × 3 resets, which is fewer than the number of cells.
  const runsArbitrary = fc.array(runArbitrary, { minLength: 2, maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(runsArbitrary, async (runs) => {
      const records = await executeRuns(runs);
      records.forEach((record, index) => assertRecord(record, records.slice(index)));
    }),
    { numRuns: 150 },
  );
}

describe('the stores under random changes, restarts, failures and termination', () => {
  it('never lowers stored stars', () =>
    assertEveryStep(({ before, after }) => {
      for (const { levelNumber, bestStars } of Object.values(before.progress)) {
        expect(after.progress[levelNumber]?.bestStars).toBeGreaterThanOrEqual(bestStars);
      }
    }));

  it('loses no written attempt or count except to a reset', () =>
    assertEveryStep(({ before, after, resetEpoch }) => {
      const retained = before.attempts.filter((attempt) => getAttemptEpoch(attempt) >= resetEpoch);
      expect(listMissingAttempts(retained, after.attempts)).toEqual([]);
      for (const id of CELL_IDS.slice(resetEpoch).filter((id) => id in before.statistics)) {
        expect(after.statistics[id]?.attempts).toBeGreaterThanOrEqual(
          before.statistics[id].attempts,
        );
      }
    }));

  it('stores all changes of a run as soon as writes succeed', () =>
    assertEveryStep(({ after, state, runAttempts, canWrite, failingReads }) => {
      if (!canWrite || failingReads === 'all') return;
      const loadedKeys = { progress: 'progress', settings: 'settings', statistics: 'stats' };
      for (const [field, key] of Object.entries(loadedKeys)) {
        if (failingReads !== key) expect(after[field]).toEqual(state[field]);
      }
      // With `stats` unreadable a run cannot see a pending reset, which then covers its attempts.
      if (failingReads !== 'stats') {
        expect(listMissingAttempts(runAttempts, after.attempts)).toEqual([]);
      }
    }));

  it('never restores old statistics once any write or removal of a reset has succeeded', () =>
    assertEveryStep(({ startsWithReset, operations, firstEpoch }, laterRecords) => {
      const hasChangedHistory = operations.some(
        ({ type, key }) => type !== 'read' && (key === 'stats' || isAttemptKey(key)),
      );
      if (!startsWithReset || !hasChangedHistory) return;
      const epochs = laterRecords.flatMap(({ after }) => listStatEpochs(after));
      expect(epochs.filter((epoch) => epoch <= firstEpoch)).toEqual([]);
    }));

  it('never restores old attempts once the first write of a reset has succeeded', () =>
    assertEveryStep(({ startsWithReset, operations, firstEpoch }, laterRecords) => {
      const hasWrittenStats = operations.some(
        ({ type, key }) => type === 'write' && key === 'stats',
      );
      if (!startsWithReset || !hasWrittenStats) return;
      const endIndex = laterRecords.findIndex((record) => record.mayRemoveUnreadMarker);
      const attempts = laterRecords
        .slice(0, endIndex === -1 ? undefined : endIndex)
        .flatMap(({ after }) => after.attempts);
      expect(attempts.filter((attempt) => getAttemptEpoch(attempt) <= firstEpoch)).toEqual([]);
    }));
});
