import { test } from '@playwright/test';
import { LANGUAGES } from '../../domain/settings';
import { DEVICES, emulateDevice, FONT_SCALES, waitForStableLayout } from './support/devices';
import { openView, VIEWS } from './support/views';

for (const view of VIEWS) {
  for (const language of LANGUAGES) {
    for (const fontScale of FONT_SCALES) {
      test(`${view.name} ${language} x${fontScale}`, async ({ page }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await openView(page, view, { language, fontScale });
        for (const [deviceName, device] of Object.entries(DEVICES)) {
          await emulateDevice(page, device);
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await waitForStableLayout(page);
            await page.screenshot({
              path: `screenshots/${deviceName}-${language}-${colorScheme}-x${fontScale}/${view.name}.png`,
            });
          }
        }
      });
    }
  }
}
