import { DARK_COLORS, LIGHT_COLORS, NOTE_COLORS } from '../../theme/colors';

const STAFF_HIGHLIGHT_OPACITY = 0.28;
const SURFACES = ['background', 'card'];
const HEADER_COLORS = ['headerStart', 'headerEnd'];
const HERO_COLORS = ['heroStart', 'heroEnd', 'heroPanel'];
const ACCURACY_COLORS = ['incorrectTint', 'accentTint', 'correctTint', 'correctStrongTint'];
const NECK_COLORS = ['fretboard', 'headstock'];

/** Each row is `[usage, foreground, backgrounds]`. Both ends of a gradient are listed. */
const TEXT_USAGES = [
  ['body text', 'text', [...SURFACES, 'fill', ...HEADER_COLORS]],
  ['accuracy cell', 'text', ACCURACY_COLORS],
  ['secondary text', 'textSecondary', [...SURFACES, 'fill', ...HEADER_COLORS]],
  ['selected tab, segment, tag and tonal button', 'primary', ['card', 'primaryTint']],
  ['filled button', 'onPrimary', ['primary']],
  ['correct verdict and answer', 'correct', ['card', 'correctTint']],
  ['incorrect verdict, answer and error', 'incorrect', [...SURFACES, 'incorrectTint']],
  ['result hero', 'onHero', HERO_COLORS],
  ['toast', 'background', ['text']],
  ['key label', 'keyLabel', ['whiteKey']],
  ...NOTE_COLORS.flatMap(({ text, tint, onFill, fill }) => [
    ['note name', text, [tint]],
    ['sounding note name and marker', onFill, [fill]],
  ]),
];

const GRAPHIC_USAGES = [
  ['chip outline, switch track and empty star', 'outline', SURFACES],
  ['selected outline and Play button', 'primary', [...SURFACES, 'fill', 'headerStart']],
  ['progress bar and chart bar', 'primary', ['divider', 'fill', 'headerTrack']],
  ['switch thumb', 'card', ['outline', 'primary']],
  ['correct answer outline', 'correct', SURFACES],
  ['incorrect answer outline', 'incorrect', SURFACES],
  ['earned star outline', 'accentOutline', ['card', ...HEADER_COLORS]],
  ['earned star', 'accent', HERO_COLORS],
  ['key outline', 'keyOutline', ['whiteKey']],
  ['black key and marked white key outline', 'blackKey', ['whiteKey']],
  ['string and nut', 'guitarString', NECK_COLORS],
  ['fret wire and inlay', 'fretWire', ['fretboard']],
  ...NOTE_COLORS.flatMap(({ notation, fill }) => [
    ['note head', notation, ['card']],
    ['marked black key', fill, ['blackKey']],
  ]),
];

/** Returns the WCAG relative luminance of an opaque `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = /^#(..)(..)(..)$/
    .exec(color)
    .slice(1)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the opaque colour of `overlay` at `opacity` over `base`. */
function blendColors(overlay, base, opacity) {
  const channels = [1, 3, 5].map((index) => {
    const [top, bottom] = [overlay, base].map((color) =>
      parseInt(color.slice(index, index + 2), 16),
    );
    return Math.round(top * opacity + bottom * (1 - opacity));
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function listPairs(usages) {
  return usages.flatMap(([usage, foreground, backgrounds]) =>
    backgrounds.map((background) => [usage, foreground, background]),
  );
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#FF0000', 4],
])('calculates the contrast of %s on white as %d', (color, expected) => {
  expect(calculateContrast(color, '#FFFFFF')).toBeCloseTo(expected);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(listPairs(TEXT_USAGES))('%s: %s on %s reaches 4.5', (_usage, foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(listPairs(GRAPHIC_USAGES))('%s: %s on %s reaches 3', (_usage, foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });

  it.each(NOTE_COLORS)('marker: $fill or its outline reaches 3 on the neck', ({ fill, onFill }) => {
    const contrasts = NECK_COLORS.map((neck) =>
      Math.max(...[fill, onFill].map((name) => calculateContrast(colors[name], colors[neck]))),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  });

  it.each(NOTE_COLORS)(
    'sounding note head: $notation on its highlight reaches 3',
    ({ notation, fill }) => {
      const highlight = blendColors(colors[fill], colors.card, STAFF_HIGHLIGHT_OPACITY);
      expect(calculateContrast(colors[notation], highlight)).toBeGreaterThanOrEqual(3);
    },
  );
});
