const LETTER_NAMES = { C: 'C', D: 'D', E: 'E', F: 'F', G: 'G', A: 'A', B: 'B' };
const SOLFEGE_NAMES = { C: 'Do', D: 'Re', E: 'Mi', F: 'Fa', G: 'Sol', A: 'La', B: 'Si' };
const OCTAVE_NUMBERS = {
  octave2: '2',
  octave3: '3',
  octave4: '4',
  octave5: '5',
  octave6: '6',
  octave7: '7',
};

export const interval = {
  name: {
    P1: 'Unison',
    m2: 'Minor 2nd',
    M2: 'Major 2nd',
    m3: 'Minor 3rd',
    M3: 'Major 3rd',
    P4: 'Perfect 4th',
    TT: 'Tritone',
    P5: 'Perfect 5th',
    m6: 'Minor 6th',
    M6: 'Major 6th',
    m7: 'Minor 7th',
    M7: 'Major 7th',
    P8: 'Octave',
  },
  label: {
    P1: 'P1',
    m2: 'm2',
    M2: 'M2',
    m3: 'm3',
    M3: 'M3',
    P4: 'P4',
    TT: 'TT',
    P5: 'P5',
    m6: 'm6',
    M6: 'M6',
    m7: 'm7',
    M7: 'M7',
    P8: 'P8',
  },
  hear: {
    P1: 'Hear Unison',
    m2: 'Hear Minor 2nd',
    M2: 'Hear Major 2nd',
    m3: 'Hear Minor 3rd',
    M3: 'Hear Major 3rd',
    P4: 'Hear Perfect 4th',
    TT: 'Hear Tritone',
    P5: 'Hear Perfect 5th',
    m6: 'Hear Minor 6th',
    M6: 'Hear Major 6th',
    m7: 'Hear Minor 7th',
    M7: 'Hear Major 7th',
    P8: 'Hear Octave',
  },
  directed: { asc: 'Ascending {{name}}', desc: 'Descending {{name}}', harm: 'Harmonic {{name}}' },
  directedTritone: {
    asc: 'Ascending Tritone',
    desc: 'Descending Tritone',
    harm: 'Harmonic Tritone',
  },
  augmentedFourth: 'Augmented 4th',
  diminishedFifth: 'Diminished 5th',
  semitoneCount_one: '{{count}} semitone',
  semitoneCount_other: '{{count}} semitones',
};

export const direction = {
  /** Describes a group of intervals. */
  name: { asc: 'Ascending', desc: 'Descending', harm: 'Harmonic', mixed: 'All directions' },
  /** Describes how one interval is played. */
  short: { asc: 'Ascending', desc: 'Descending', harm: 'Harmonic', mixed: 'All directions' },
  motion: { asc: 'Up', desc: 'Down', harm: 'Together' },
};

export const instrument = { piano: 'Piano', guitar: 'Guitar', both: 'Both' };

export const octave = {
  any: 'Any',
  anySpoken: 'Any octave',
  name: OCTAVE_NUMBERS,
  spokenName: 'Octave {{name}}',
};

export const note = {
  name: { letters: LETTER_NAMES, solfege: SOLFEGE_NAMES },
  octave: { letters: OCTAVE_NUMBERS, solfege: OCTAVE_NUMBERS },
  spokenName: { letters: LETTER_NAMES, solfege: SOLFEGE_NAMES },
  spokenOctave: OCTAVE_NUMBERS,
  spoken: {
    natural: '{{name}} {{octave}}',
    flat: '{{name}} flat {{octave}}',
    sharp: '{{name}} sharp {{octave}}',
  },
  melodicPair: '{{first}}, then {{second}}',
  harmonicPair: '{{first}} and {{second}} together',
  openString: 'string {{stringNumber}}, open, {{note}}',
  frettedString: 'string {{stringNumber}}, fret {{fret}}, {{note}}',
};

export const staff = {
  treble: 'Staff, treble clef: {{notes}}',
  trebleOttava: 'Staff, treble clef, written an octave lower under an ottava sign: {{notes}}',
  bass: 'Staff, bass clef: {{notes}}',
  guitar: 'Staff, guitar treble clef, written an octave above the sound: {{notes}}',
};
