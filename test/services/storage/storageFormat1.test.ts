import { calculateTotal } from '../../../domain/statistics';
import fixture from '../../fixtures/storageFormat1.json';
import { launchSession, listStoredAttempts } from '../../support/storeSession';

// Every release must open this fixture. Add a fixture for a new format; do not regenerate this one.
describe('storage format 1', () => {
  it('opens every setting', async () => {
    expect((await launchSession(fixture)).getState().settings).toEqual({
      defaultInstrument: 'guitar',
      defaultOctaves: [2, 3],
      autoPlay: false,
      noteNaming: 'solfege',
      language: 'ru',
      theme: 'dark',
      lastPracticeConfig: {
        intervals: ['m2', 'M2', 'TT'],
        directions: ['asc', 'harm'],
        instrument: 'both',
        octaves: [3],
      },
    });
  });

  it('opens the progress of every level', async () => {
    const { progress } = (await launchSession(fixture)).getState();
    expect(progress).toEqual(JSON.parse(fixture.progress).data);
    expect(Object.values(progress).map(({ bestStars }) => bestStars)).toEqual([3, 2, 1, 2, 0]);
  });

  it('opens every statistic', async () => {
    const { statistics } = (await launchSession(fixture)).getState();
    expect(statistics).toEqual(JSON.parse(fixture.stats).data.statistics);
    expect(calculateTotal(statistics)).toEqual({ attempts: 112, correct: 83 });
  });

  it('keeps all 112 attempts when the log grows', async () => {
    const session = await launchSession(fixture);
    const newAttempts = session.recordAnswers(100);
    const storedAttempts = await session.readAttempts();
    expect(storedAttempts).toHaveLength(212);
    expect(storedAttempts).toEqual([...listStoredAttempts(fixture), ...newAttempts]);
  });
});
