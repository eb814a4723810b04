// Renders the icons and splash images in assets/images from assets/artwork/mark.svg.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

interface MarkColors {
  firstNote: string;
  secondNote: string;
}

interface ImageSpec {
  fileName: string;
  pixelSize: number;
  /** The diameter of the mark's bounding circle, as a fraction of the image width. */
  markDiameter: number;
  colors: MarkColors;
  hasBackground: boolean;
}

const MARK_PATH = path.join(__dirname, '../assets/artwork/mark.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

/** The diameter of the bounding circle in mark.svg, as a fraction of its width. */
const SOURCE_MARK_DIAMETER = 896 / 1024;
/** Launchers show the central 72 dp of a 108 dp layer, and never mask the central 66 dp. */
const ADAPTIVE_MARK_DIAMETER = 56 / 108;

const ON_BLUE: MarkColors = { firstNote: '#FFFFFF', secondNote: '#FBBC05' };
const ON_LIGHT: MarkColors = { firstNote: '#1967D2', secondNote: '#FBBC05' };
const ON_DARK: MarkColors = { firstNote: '#8AB4F8', secondNote: '#FDD663' };
const MONOCHROME: MarkColors = { firstNote: '#000000', secondNote: '#000000' };

const ICON = { pixelSize: 1024, markDiameter: 0.86, colors: ON_BLUE, hasBackground: true };
const ADAPTIVE = { pixelSize: 1024, markDiameter: ADAPTIVE_MARK_DIAMETER, hasBackground: false };
const SPLASH = { pixelSize: 1024, markDiameter: 1, hasBackground: false };

const IMAGE_SPECS: ImageSpec[] = [
  { ...ICON, fileName: 'icon.png' },
  { ...ICON, fileName: 'logo.png', pixelSize: 288 },
  { ...ADAPTIVE, fileName: 'adaptive-foreground.png', colors: ON_BLUE },
  { ...ADAPTIVE, fileName: 'adaptive-monochrome.png', colors: MONOCHROME },
  { ...SPLASH, fileName: 'splash-light.png', colors: ON_LIGHT },
  { ...SPLASH, fileName: 'splash-dark.png', colors: ON_DARK },
];

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#2B7BE9" />
    <stop offset="0.45" stop-color="#1967D2" />
    <stop offset="1" stop-color="#1450AE" />
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#background)" />`;

function composeSvg(markSvg: string, { markDiameter, colors, hasBackground }: ImageSpec): string {
  const scale = markDiameter / SOURCE_MARK_DIAMETER;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
      <style>
        .span { stroke: ${colors.firstNote} }
        .first-note { fill: ${colors.firstNote} }
        .second-note { fill: ${colors.secondNote} }
      </style>
      ${hasBackground ? BACKGROUND : ''}
      <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${markSvg}</g>
    </svg>`;
}

function buildArtwork(): void {
  const markSvg = readFileSync(MARK_PATH, 'utf8');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const spec of IMAGE_SPECS) {
    const renderer = new Resvg(composeSvg(markSvg, spec), {
      fitTo: { mode: 'width', value: spec.pixelSize },
      font: { loadSystemFonts: false },
    });
    writeFileSync(path.join(OUTPUT_DIRECTORY, spec.fileName), renderer.render().asPng());
  }
}

buildArtwork();
