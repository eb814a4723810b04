import { launchSession } from '../support/storeSession';

describe('progressStore', () => {
  it('starts without stars', async () => {
    expect((await launchSession()).getState().progress).toEqual({});
  });

  it('awards stars synchronously', async () => {
    const session = await launchSession();
    session.recordScore(2, 17);
    expect(session.getState().progress[2]).toMatchObject({ bestStars: 2, bestScore: 17 });
  });

  it('keeps the best result across restarts', async () => {
    const firstSession = await launchSession();
    firstSession.recordScore(2, 17);
    const secondSession = await firstSession.restart();
    secondSession.recordScore(2, 10);
    const { progress } = (await secondSession.restart()).getState();
    expect(progress[2]).toMatchObject({ bestStars: 2, bestScore: 17 });
  });
});
