import { DIRECTIONS, INTERVALS } from '../../domain/intervals';
import { calculateTotal } from '../../domain/statistics';
import { createQuizStore } from '../../store/quizStore';
import { loadStores } from '../../store/stores';
import { createFakeAccessibility } from '../fakes/fakeAccessibility';
import { createFakeSamplePlayer } from '../fakes/fakeSamplePlayer';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createSeededRandom } from '../support/seededRandom';

const PRACTICE_PLAN = {
  mode: 'practice',
  config: { intervals: INTERVALS, directions: DIRECTIONS, instrument: 'both', octaves: [] },
};
const LEVEL_PLAN = { mode: 'level', levelNumber: 1 };

const settlePromises = () => jest.advanceTimersByTimeAsync(0);

async function createSession(plan, samplePlayer = createFakeSamplePlayer()) {
  jest.useFakeTimers();
  const stores = await loadStores(createMemoryKeyValueStore());
  const onSoundError = jest.fn();
  const services = {
    accessibility: createFakeAccessibility(),
    samplePlayer,
    random: createSeededRandom(1),
    getCurrentDate: () => new Date(),
  };
  const { getState } = createQuizStore(plan, { services, stores, onSoundError });
  getState().startQuestion();
  return { getState, stores, samplePlayer, onSoundError };
}

/** Answers every second question with a unison, and the others correctly. */
async function answerQuestions({ getState }, questionCount) {
  for (let index = 0; index < questionCount; index += 1) {
    await settlePromises();
    getState().submitAnswer(index % 2 === 0 ? getState().question.interval : 'P1');
    getState().goToNextQuestion();
  }
}

function countValues(value) {
  if (typeof value !== 'object' || value === null) return 1;
  return Object.values(value).reduce((count, child) => count + countValues(child), 0);
}

describe('a practice of 2,000 questions', () => {
  it('has no more state or timers at the end than halfway', async () => {
    const session = await createSession(PRACTICE_PLAN);
    await answerQuestions(session, 1000);
    const halfwayValueCount = countValues(session.getState());
    await answerQuestions(session, 1000);
    expect(calculateTotal(session.getState().sessionStatistics).attempts).toBe(2000);
    expect(countValues(session.getState())).toBe(halfwayValueCount);
    // The sounding interval needs at most one timer for each of its notes.
    expect(jest.getTimerCount()).toBeLessThanOrEqual(2);
  });
});

describe('submitAnswer', () => {
  it('is ignored while the question is loading', async () => {
    const { getState, stores } = await createSession(LEVEL_PLAN, {
      ...createFakeSamplePlayer(),
      loadInterval: () => new Promise(() => {}),
    });
    await settlePromises();
    expect(getState().submitAnswer('P1')).toBe(false);
    expect(stores.statisticsStore.getState().statistics).toEqual({});
  });

  it('loads the next question before Next is pressed', async () => {
    const { getState, samplePlayer } = await createSession(LEVEL_PLAN);
    const loadInterval = jest.spyOn(samplePlayer, 'loadInterval');
    await settlePromises();
    getState().submitAnswer('P1');
    await jest.runAllTimersAsync();
    const preloadedQuestions = loadInterval.mock.calls.flat();
    getState().goToNextQuestion();
    expect(preloadedQuestions).toEqual([getState().question]);
  });

  it('saves no level result before the 20th answer', async () => {
    const session = await createSession(LEVEL_PLAN);
    await answerQuestions(session, 19);
    expect(session.stores.progressStore.getState().progress).toEqual({});
  });
});

describe('sample failures', () => {
  it('are counted from zero again after an answer', async () => {
    const { getState, samplePlayer, onSoundError } = await createSession(LEVEL_PLAN);
    for (let index = 0; index < 3; index += 1) {
      await settlePromises();
      jest.spyOn(samplePlayer, 'playInterval').mockResolvedValueOnce('failed');
      getState().playQuestion();
      await settlePromises();
      await answerQuestions({ getState }, 1);
    }
    await settlePromises();
    expect(onSoundError).toHaveBeenCalledTimes(3);
    expect(getState()).toMatchObject({ questionIndex: 3, soundStatus: 'ready' });
  });
});
