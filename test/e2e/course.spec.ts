import { expect, test } from '@playwright/test';
import { takePlayedNotes } from '../../scripts/browser/playedNotes';
import { openApp } from './support/previewApp';

test('a level answered from the files that played keeps its stars after a reload', async ({
  page,
}) => {
  const app = await openApp(page);

  await app.completeLevel(6, 20);
  await expect(page.getByRole('group', { name: 'Score: 20 of 20' })).toBeVisible();
  await page.reload();

  await expect(app.getLevelCard(6)).toHaveAccessibleName(/3 of 3 stars/);
});

test('a descending question plays the higher file first', async ({ page }) => {
  const app = await openApp(page, {
    data: {
      settings: {
        lastPracticeConfig: {
          intervals: ['P4', 'P5'],
          directions: ['desc'],
          instrument: 'guitar',
          octaves: [],
        },
      },
    },
  });
  await app.openTab('Practice');

  await app.press('practice.start');

  const [first, second] = await takePlayedNotes(page, 2);
  expect(first.midi).toBeGreaterThan(second.midi);
});

test('a whole level requests nothing outside the bundled files', async ({ page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const app = await openApp(page);

  await app.completeLevel(16, 12);

  expect([...origins]).toEqual([process.env.PREVIEW_URL]);
});

test('a double tap on "See result" does not press the button that replaces it', async ({
  page,
}) => {
  const app = await openApp(page);
  await app.answerLevel(16, 12);

  await app.getButton('See result').dblclick({ delay: 20 });

  await expect(page.getByRole('group', { name: 'Score: 12 of 20' })).toBeVisible();
});

test('a double tap on a level card does not answer the first question', async ({ page }) => {
  const app = await openApp(page);

  await app.getLevelCard(5).dblclick({ delay: 20 });
  await takePlayedNotes(page, 2);

  await expect(app.getButton('Next')).toBeDisabled();
});
