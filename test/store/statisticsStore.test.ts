import { launchSession } from '../support/storeSession';

describe('statisticsStore', () => {
  it('counts attempts synchronously', async () => {
    const session = await launchSession();
    session.recordAnswers(3, { interval: 'm3' });
    session.recordAnswers(1, { interval: 'm3', answer: 'M3' });
    expect(session.getState().statistics).toEqual({
      'm3:asc': { attempts: 4, correct: 3, recentMisses: 1, incorrectAnswers: { M3: 1 } },
    });
  });

  it('restores the statistics after a restart', async () => {
    const session = await launchSession();
    session.recordAnswers(2, { interval: 'P5', direction: 'harm', answer: 'P4' });
    expect((await session.restart()).getState().statistics).toEqual({
      'P5:harm': { attempts: 2, correct: 0, recentMisses: 2, incorrectAnswers: { P4: 2 } },
    });
  });

  it('empties the statistics synchronously on reset', async () => {
    const session = await launchSession();
    session.recordAnswers(3);
    session.resetStatistics();
    expect(session.getState().statistics).toEqual({});
  });

  it('keeps stars and settings on reset', async () => {
    const session = await launchSession();
    session.recordScore(1, 20);
    session.updateSettings({ theme: 'dark' });
    session.resetStatistics();
    expect((await session.restart()).getState()).toMatchObject({
      progress: { 1: { bestStars: 3 } },
      settings: { theme: 'dark' },
    });
  });
});
