// Musical facts for assertions, written independently of domain/.

export const SEMITONES = {
  P1: 0,
  m2: 1,
  M2: 2,
  m3: 3,
  M3: 4,
  P4: 5,
  TT: 6,
  P5: 7,
  m6: 8,
  M6: 9,
  m7: 10,
  M7: 11,
  P8: 12,
};
export const ALL_INTERVALS = Object.keys(SEMITONES);
export const ALL_DIRECTIONS = ['asc', 'desc', 'harm'];

/** Piano C2–C7 and guitar E2–E5 as MIDI numbers. */
export const RECORDED_RANGES = { piano: [36, 96], guitar: [40, 76] };
export const OFFERED_OCTAVES = { piano: [2, 3, 4, 5, 6], guitar: [2, 3, 4], both: [2, 3, 4] };

export const ALL_TEMPLATES = Object.keys(RECORDED_RANGES).flatMap((instrument) =>
  ALL_INTERVALS.flatMap((interval) =>
    ALL_DIRECTIONS.map((direction) => ({ interval, direction, instrument })),
  ),
);

export function isInRange({ instrument, interval, lowMidi }) {
  const [lowestMidi, highestMidi] = RECORDED_RANGES[instrument];
  return lowMidi >= lowestMidi && lowMidi + SEMITONES[interval] <= highestMidi;
}

/** Below A2 only the low E string sounds, and above B4 only the high E string (frets 0–12). */
export function isPlayable(question) {
  const { instrument, interval, direction, lowMidi } = question;
  const needsTwoStrings = instrument === 'guitar' && direction === 'harm' && interval !== 'P1';
  const hasOneString = lowMidi + SEMITONES[interval] < 45 || lowMidi > 71;
  return isInRange(question) && !(needsTwoStrings && hasOneString);
}

export function isInOctaves({ lowMidi }, octaves) {
  return octaves.length === 0 || octaves.includes(Math.floor((lowMidi - 12) / 12));
}
