export const LIGHT_COLORS = {
  background: '#F8F9FA',
  card: '#FFFFFF',
  fill: '#F1F3F4',
  text: '#202124',
  textSecondary: '#5F6368',
  divider: '#DADCE0',
  outline: '#80868B',
  primary: '#1967D2',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8F0FE',
  correct: '#137333',
  correctTint: '#E6F4EA',
  correctStrongTint: '#B7E1C2',
  incorrect: '#C5221F',
  incorrectTint: '#FCE8E6',
  accent: '#FBBC05',
  onAccent: '#202124',
  accentOutline: '#B06000',
  accentText: '#8A4B00',
  accentTint: '#FEF3D1',
  headerStart: '#D2E3FC',
  headerEnd: '#F3F7FE',
  headerTrack: '#FFFFFF',
  heroStart: '#1967D2',
  heroEnd: '#174EA6',
  heroPanel: '#14438F',
  onHero: '#FFFFFF',
  whiteKey: '#FFFFFF',
  blackKey: '#17181A',
  keyOutline: '#80868B',
  keyLabel: '#5F6368',
  fretboard: '#5C4033',
  headstock: '#3B2921',
  fretWire: '#A8998C',
  guitarString: '#F3E9D7',
  markerGlow: 'rgba(255, 255, 255, 0.7)',
  pressedKey: 'rgba(66, 133, 244, 0.4)',
  scrim: 'rgba(32, 33, 36, 0.5)',
  shadow: 'rgba(60, 64, 67, 0.16)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#202124',
  card: '#303134',
  fill: '#3C4043',
  text: '#E8EAED',
  textSecondary: '#BDC1C6',
  divider: '#4A4D51',
  outline: '#9AA0A6',
  primary: '#8AB4F8',
  onPrimary: '#202124',
  primaryTint: '#2B3A55',
  correct: '#81C995',
  correctTint: '#24402D',
  correctStrongTint: '#2A5F3B',
  incorrect: '#F6AEA9',
  incorrectTint: '#4F2B29',
  accent: '#FDD663',
  onAccent: '#202124',
  accentOutline: '#FDD663',
  accentText: '#FDD663',
  accentTint: '#4A3F1C',
  headerStart: '#263754',
  headerEnd: '#262B35',
  headerTrack: '#4A4D51',
  heroStart: '#2A4E8A',
  heroEnd: '#22365C',
  heroPanel: '#1B2A47',
  onHero: '#FFFFFF',
  whiteKey: '#E8EAED',
  blackKey: '#17181A',
  keyOutline: '#5F6368',
  keyLabel: '#4A4D51',
  fretboard: '#523A2E',
  headstock: '#2B1E18',
  fretWire: '#A8998C',
  guitarString: '#F3E9D7',
  markerGlow: 'rgba(255, 255, 255, 0.7)',
  pressedKey: 'rgba(66, 133, 244, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export interface NoteColors {
  fill: ColorName;
  onFill: ColorName;
  tint: ColorName;
  text: ColorName;
  notation: ColorName;
}

/** The colours of an interval's notes, indexed by playing order. */
export const NOTE_COLORS: readonly [NoteColors, NoteColors] = [
  {
    fill: 'primary',
    onFill: 'onPrimary',
    tint: 'primaryTint',
    text: 'primary',
    notation: 'primary',
  },
  {
    fill: 'accent',
    onFill: 'onAccent',
    tint: 'accentTint',
    text: 'accentText',
    notation: 'accentOutline',
  },
];
