import { expect, test } from '@playwright/test';
import { INSTRUMENTS } from '../../domain/instruments';
import { INTERVALS } from '../../domain/intervals';
import { LANGUAGES } from '../../domain/settings';
import { takePlayedNotes } from '../../scripts/browser/playedNotes';
import { DEVICES, emulateDevice, waitForStableLayout } from './support/devices';
import { openApp } from './support/previewApp';

/** Opens a practice of all 13 intervals whose first question is `interval`. */
async function openQuestion(
  page,
  { interval = 'M7', instrument = 'piano', direction = 'asc', ...options } = {},
) {
  const lastPracticeConfig = {
    intervals: INTERVALS,
    directions: [direction],
    instrument,
    octaves: [],
  };
  const app = await openApp(page, {
    ...options,
    randomValue: (INTERVALS.indexOf(interval) + 0.5) / INTERVALS.length,
    data: { settings: { lastPracticeConfig } },
  });
  await app.openTab('Practice');
  await app.press('practice.start');
  await takePlayedNotes(page, interval === 'P1' && direction === 'harm' ? 1 : 2);
  return app;
}

async function openExplanation(page, options) {
  const app = await openQuestion(page, options);
  await app.answerWith('M2');
  await waitForStableLayout(page);
  return app;
}

/** Returns by how many points the tallest visible scroll view's content exceeds it. */
function measureVerticalOverflow(page) {
  return page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')]
        .filter(
          (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

const getAnswerBoxes = (app) =>
  Promise.all(
    INTERVALS.map((interval) => app.getButton(app.t(`interval.name.${interval}`)).boundingBox()),
  );

// These have the longest name and the two longest captions.
const TALLEST_CASES = [
  { interval: 'M7', direction: 'desc' },
  { interval: 'TT', direction: 'desc' },
  { interval: 'P1', direction: 'harm' },
];

for (const language of LANGUAGES) {
  for (const instrument of INSTRUMENTS) {
    for (const question of TALLEST_CASES) {
      test(`${instrument} ${question.interval} in ${language} fits 390 x 844 with 13 answers and Next`, async ({
        page,
      }) => {
        await openExplanation(page, { ...question, language, instrument });

        expect(await measureVerticalOverflow(page)).toBe(0);
      });
    }
  }
}

test('the answers stay where they are when the explanation appears', async ({ page }) => {
  const app = await openQuestion(page, { instrument: 'guitar' });
  const expectedBoxes = await getAnswerBoxes(app);

  await app.answerWith('M2');
  await waitForStableLayout(page);

  expect(await getAnswerBoxes(app)).toEqual(expectedBoxes);
});

test('13 Russian answers are at least 48 points tall at the largest text on a small phone', async ({
  page,
}) => {
  const app = await openQuestion(page, {
    language: 'ru',
    device: DEVICES.small,
    parameters: { fontScale: 3.571 },
  });

  const heights = (await getAnswerBoxes(app)).map((box) => box.height);

  expect(Math.min(...heights)).toBeGreaterThanOrEqual(48);
});

test('answering at the largest text scrolls the verdict into view', async ({ page }) => {
  const app = await openQuestion(page, { device: DEVICES.small, parameters: { fontScale: 3.571 } });

  await app.answerWith('P8');

  await expect(page.getByText('Not quite')).toBeInViewport({ ratio: 1 });
});

test('rotating to landscape puts the answers beside the explanation', async ({ page }) => {
  const app = await openExplanation(page);

  await emulateDevice(page, DEVICES.landscape);
  await waitForStableLayout(page);

  const staffBox = await page.getByRole('img', { name: /^Staff/ }).boundingBox();
  const answerLefts = (await getAnswerBoxes(app)).map((box) => box.x);
  expect(Math.min(...answerLefts)).toBeGreaterThan(staffBox.x + staffBox.width);
});

test('the keyboard opens with both notes in view', async ({ page }) => {
  const app = await openExplanation(page, { interval: 'P8' });

  for (const name of ['B flat 5', 'B flat 6'])
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap on a key plays its file', async ({ page }) => {
    const app = await openExplanation(page, { interval: 'P8' });

    await app.getButton('E 6').tap();

    expect(await takePlayedNotes(page, 1)).toMatchObject([{ instrument: 'piano', midi: 88 }]);
  });

  test('a swipe that scrolls the keyboard plays nothing', async ({ page }) => {
    const app = await openExplanation(page, { interval: 'P8' });
    const { x, y, width, height } = await app.getButton('E 6').boundingBox();
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, distance) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints:
          type === 'touchEnd' ? [] : [{ x: x + width / 2 + distance, y: y + height - 10 }],
      });

    await sendTouch('touchStart', 0);
    for (const distance of [20, 40, 60, 80]) await sendTouch('touchMove', distance);
    await sendTouch('touchEnd', 80);
    await waitForStableLayout(page);

    expect((await app.getButton('E 6').boundingBox()).x).toBeGreaterThan(x);
    expect(await page.evaluate(() => window.playedNotes)).toEqual([]);
  });
});
