import { expect, test } from '@playwright/test';
import { formatScientificPitch, spellQuestion } from '../../domain/spelling';
import { DEVICES, waitForStableLayout } from './support/devices';
import { createQuestionOptions, openApp } from './support/previewApp';

const COLUMN_COUNT = 4;
/** A melodic interval lasts 2.3 s, and its notes are highlighted until then. */
const PLAYBACK_END_MS = 2600;

/** Each case is `[instrument, interval, direction, lowMidi, deviceName = 'phone']`. */
const SHEETS = [
  {
    name: 'ranges',
    cases: [
      ['piano', 'm2', 'asc', 36],
      ['piano', 'P8', 'harm', 36],
      ['piano', 'P8', 'desc', 55],
      ['piano', 'P4', 'asc', 84],
      ['piano', 'P8', 'asc', 79],
      ['piano', 'P8', 'harm', 84],
      ['piano', 'm2', 'desc', 95],
      ['piano', 'M2', 'harm', 92],
    ],
  },
  {
    name: 'seconds-and-unisons',
    cases: [
      ['piano', 'M2', 'harm', 66],
      ['piano', 'M2', 'harm', 37],
      ['piano', 'm2', 'harm', 59],
      ['piano', 'M2', 'harm', 85],
      ['piano', 'P1', 'harm', 60],
      ['piano', 'P1', 'harm', 70],
      ['piano', 'P1', 'asc', 66],
      ['piano', 'P1', 'harm', 96],
    ],
  },
  {
    name: 'guitar',
    cases: [
      ['guitar', 'm2', 'asc', 40],
      ['guitar', 'P8', 'harm', 40],
      ['guitar', 'P8', 'desc', 54],
      ['guitar', 'P8', 'asc', 64],
      ['guitar', 'M2', 'harm', 44],
      ['guitar', 'm2', 'harm', 71, 'small'],
      ['guitar', 'P1', 'harm', 40],
      ['guitar', 'P1', 'desc', 75],
    ],
  },
  {
    name: 'tritones-and-accidentals',
    colorScheme: 'dark',
    cases: [
      ['piano', 'TT', 'asc', 65],
      ['piano', 'TT', 'harm', 59],
      ['piano', 'TT', 'desc', 63],
      ['guitar', 'TT', 'harm', 54],
      ['piano', 'm3', 'harm', 70],
      ['piano', 'M6', 'harm', 61],
      ['piano', 'm7', 'harm', 63],
      ['guitar', 'P8', 'harm', 42],
    ],
  },
  {
    name: 'russian',
    language: 'ru',
    cases: [
      ['piano', 'M2', 'harm', 66, 'small'],
      ['piano', 'M2', 'asc', 65, 'small'],
      ['piano', 'P8', 'desc', 43, 'small'],
      ['piano', 'm2', 'desc', 68],
      ['piano', 'P1', 'harm', 67],
      ['guitar', 'm2', 'asc', 56],
      ['guitar', 'TT', 'desc', 56],
      ['guitar', 'M2', 'harm', 53, 'small'],
    ],
  },
] as const;

/** Answers `question` in a new browser context and returns its explanation as an HTML figure. */
async function captureExplanation(browser, sheet, sheetCase) {
  const [instrument, interval, direction, lowMidi, deviceName = 'phone'] = sheetCase;
  const question = { instrument, interval, direction, lowMidi };
  const page = await browser.newPage({ colorScheme: sheet.colorScheme, reducedMotion: 'reduce' });
  const app = await openApp(page, {
    ...createQuestionOptions(question),
    language: sheet.language,
    // The extra height keeps the whole panel on a small phone's screen.
    device: { ...DEVICES[deviceName], height: DEVICES.phone.height },
  });
  await app.openTab('Practice');
  await app.press('practice.start');
  await page.waitForFunction(
    (duration) => performance.now() - window.playedNotes[0]?.startedAt > duration,
    PLAYBACK_END_MS,
  );
  await app.answerWith(interval);
  await expect(page.getByText(app.t('explanation.correct'), { exact: true })).toBeVisible();
  await waitForStableLayout(page);

  const image = await page
    .locator('div')
    .filter({ has: page.getByRole('radiogroup') })
    .filter({ has: app.getButton(app.t('explanation.hearAgain')) })
    .last()
    .screenshot();
  await page.close();

  const noteNames = spellQuestion(question).map(formatScientificPitch).join(' ');
  return `<figure>
    <figcaption>${instrument}, ${interval} ${direction}, ${noteNames}, ${deviceName}</figcaption>
    <img srcset="data:image/png;base64,${image.toString('base64')} 2x">
  </figure>`;
}

for (const sheet of SHEETS) {
  test(`contact sheet of ${sheet.name}`, async ({ browser, page }) => {
    const figures = [];
    for (const sheetCase of sheet.cases) {
      figures.push(await captureExplanation(browser, sheet, sheetCase));
    }

    await page.setContent(`<style>
      main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, max-content); }
      main { background: lightgray; font: 14px/24px sans-serif; }
      figure { margin: 6px; }
    </style>
    <main>${figures.join('')}</main>`);
    await page.locator('main').screenshot({ path: `screenshots/contact-sheet-${sheet.name}.png` });
  });
}
