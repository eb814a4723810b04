/** Standard tuning as MIDI numbers, from string 1 (E4) to string 6 (E2). */
export const OPEN_STRING_MIDIS = [64, 59, 55, 50, 45, 40] as const;
export const HIGHEST_FRET = 12;

export interface FretPosition {
  /** 1 (highest pitch) to 6. */
  stringNumber: number;
  /** 0 (open string) to `HIGHEST_FRET`. */
  fret: number;
}

export function findFretPositions(midi: number): FretPosition[] {
  return OPEN_STRING_MIDIS.map((openMidi, index) => ({
    stringNumber: index + 1,
    fret: midi - openMidi,
  })).filter(({ fret }) => fret >= 0 && fret <= HIGHEST_FRET);
}

/** Returns false for a pair that exists on one string only, such as E2 + F2 or C5 + D5. */
export function canUseSeparateStrings(lowMidi: number, highMidi: number): boolean {
  const highPositions = findFretPositions(highMidi);
  return findFretPositions(lowMidi).some((low) =>
    highPositions.some((high) => high.stringNumber !== low.stringNumber),
  );
}
