import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { LANGUAGES } from '../../domain/settings';
import { DEVICES, emulateDevice, FONT_SCALES, waitForStableLayout } from './support/devices';
import { findControlDefects, findTextDefects } from './support/layoutAudit';
import { openView, VIEWS } from './support/views';

const WCAG_RULES = {
  runOnly: {
    type: 'tag',
    values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  },
  // This rule requires all visible text in the name, but "m3" and "E♭4" are spoken in full instead.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};
/** The themes differ in colour alone, so the second theme needs only this rule. */
const CONTRAST_RULE = { runOnly: { type: 'rule', values: ['color-contrast'] } };

async function findAxeViolations(page, colorScheme, ruleOptions) {
  await page.emulateMedia({ colorScheme });
  await waitForStableLayout(page);
  const violations = await page.evaluate(
    async (options) => {
      const results = await window.axe.run(options);
      return results.violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
    },
    { ...ruleOptions, resultTypes: ['violations'] },
  );
  return violations.map((violation) => `axe (${colorScheme}) ${violation}`);
}

for (const view of VIEWS) {
  for (const language of LANGUAGES) {
    for (const fontScale of FONT_SCALES) {
      test(`${view.name} ${language} x${fontScale} is readable and operable on every device`, async ({
        page,
      }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await openView(page, view, { language, fontScale });
        await page.addScriptTag({ content: axe.source });

        const defects = [];
        for (const [deviceName, device] of Object.entries(DEVICES)) {
          await emulateDevice(page, device);
          const deviceDefects = [
            ...(await findAxeViolations(page, 'dark', CONTRAST_RULE)),
            ...(await findAxeViolations(page, 'light', WCAG_RULES)),
            ...(await page.evaluate(findTextDefects)),
            ...(await page.evaluate(findControlDefects, device.insets)),
          ];
          defects.push(...deviceDefects.map((defect) => `${deviceName}: ${defect}`));
        }

        expect(defects).toEqual([]);
      });
    }
  }
}
