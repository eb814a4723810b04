import { launchSession } from '../support/storeSession';

const PRACTICE_CONFIG = {
  intervals: ['m2', 'M2'],
  directions: ['harm'],
  instrument: 'piano',
  octaves: [4, 6],
};

describe('settingsStore', () => {
  it('starts with the piano, octaves 3 and 4, auto-play and the system language and theme', async () => {
    const session = await launchSession();
    expect(session.getState().settings).toEqual({
      defaultInstrument: 'piano',
      defaultOctaves: [3, 4],
      autoPlay: true,
      noteNaming: null,
      language: 'system',
      theme: 'system',
      lastPracticeConfig: null,
    });
  });

  it('merges changes synchronously', async () => {
    const session = await launchSession();
    session.updateSettings({ theme: 'dark' });
    session.updateSettings({ language: 'ru' });
    expect(session.getState().settings).toMatchObject({ theme: 'dark', language: 'ru' });
  });

  it('restores the settings after a restart', async () => {
    const session = await launchSession();
    const changes = { autoPlay: false, lastPracticeConfig: PRACTICE_CONFIG };
    session.updateSettings(changes);
    expect((await session.restart()).getState().settings).toMatchObject(changes);
  });

  it('restores a practice setup that cannot be started yet', async () => {
    const session = await launchSession();
    const lastPracticeConfig = { ...PRACTICE_CONFIG, intervals: ['m2'], directions: [] };
    session.updateSettings({ lastPracticeConfig });
    expect((await session.restart()).getState().settings).toMatchObject({ lastPracticeConfig });
  });

  it('deselects the default octaves that a new default instrument lacks', async () => {
    const session = await launchSession();
    session.updateSettings({ defaultOctaves: [4, 5, 6] });
    session.updateSettings({ defaultInstrument: 'guitar' });
    expect(session.getState().settings.defaultOctaves).toEqual([4]);
  });

  it('deselects the practice octaves that the practice instrument lacks', async () => {
    const session = await launchSession();
    session.updateSettings({ lastPracticeConfig: { ...PRACTICE_CONFIG, instrument: 'both' } });
    expect(session.getState().settings.lastPracticeConfig.octaves).toEqual([4]);
  });

  it('deselects stored octaves that the stored instrument lacks', async () => {
    const data = { defaultInstrument: 'guitar', defaultOctaves: [2, 6] };
    const session = await launchSession({ settings: JSON.stringify({ version: 1, data }) });
    expect(session.getState().settings.defaultOctaves).toEqual([2]);
  });
});
