import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PROJECT_ROOT } from './support/project';

const GRID_SIZE = 216;

/** Scales the image to a square grid and returns each pixel's alpha and relative centre distance. */
function readPixels(fileName) {
  const base64 = readFileSync(path.join(PROJECT_ROOT, 'assets/images', fileName), 'base64');
  const size = `width="${GRID_SIZE}" height="${GRID_SIZE}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><image ${size} href="data:image/png;base64,${base64}"/></svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const x = ((index % GRID_SIZE) + 0.5) / GRID_SIZE;
    const y = (Math.floor(index / GRID_SIZE) + 0.5) / GRID_SIZE;
    return { alpha: pixels[index * 4 + 3], distance: Math.hypot(x - 0.5, y - 0.5) };
  });
}

describe('the artwork', () => {
  it('has an opaque iOS icon', () => {
    expect(readPixels('icon.png').every(({ alpha }) => alpha === 255)).toBe(true);
  });

  it.each(['adaptive-foreground.png', 'adaptive-monochrome.png'])(
    'draws %s inside the 66 dp safe zone of its 108 dp layer',
    (fileName) => {
      const visiblePixels = readPixels(fileName).filter(({ alpha }) => alpha > 0);
      const diameterDp = 2 * 108 * Math.max(...visiblePixels.map(({ distance }) => distance));
      expect(diameterDp).toBeGreaterThanOrEqual(48);
      expect(diameterDp).toBeLessThanOrEqual(66);
    },
  );
});
