import { advanceTime, getView, launchApp, pressButton } from '../../../support/appDriver';
import { hearInterval, INTERVAL_NAMES, takeNotes } from '../../../support/quizDriver';

async function launchGuide() {
  const app = await launchApp();
  await pressButton('Interval guide');
  return app;
}

describe('the interval guide', () => {
  it('lists the 13 intervals, each with a staff example', async () => {
    await launchGuide();
    const view = getView();
    const intervalHeadings = view.getAllByRole('heading').slice(1);
    expect(intervalHeadings.map((heading) => heading.props.children)).toEqual(INTERVAL_NAMES);
    expect(view.getAllByRole('img', { name: /^Staff, / })).toHaveLength(13);
  });

  it('plays an interval in three directions and stores nothing', async () => {
    const app = await launchGuide();
    const initialEntries = app.keyValueStore.getSnapshot();
    async function hearExample(directionName) {
      await pressButton(new RegExp(`: ${directionName} Perfect 5th$`));
      const { midis, notes } = await hearInterval(app);
      return { midis, gapMs: notes[1].startedAt - notes[0].startedAt };
    }
    expect(await hearExample('Ascending')).toEqual({ midis: [60, 67], gapMs: 800 });
    expect(await hearExample('Descending')).toEqual({ midis: [67, 60], gapMs: 800 });
    expect(await hearExample('Harmonic')).toEqual({ midis: [60, 67], gapMs: 0 });
    expect(app.keyValueStore.getSnapshot()).toEqual(initialEntries);
  });

  it('stops an example when the user leaves', async () => {
    const app = await launchGuide();
    await pressButton('Up: Ascending Octave');
    await pressButton('Back');
    await advanceTime(800);
    expect(takeNotes(app)).toHaveLength(1);
  });
});
