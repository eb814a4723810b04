import { SEMITONES_PER_OCTAVE } from './intervals';

export const INSTRUMENTS = ['piano', 'guitar'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export const INSTRUMENT_CHOICES = [...INSTRUMENTS, 'both'] as const;
export type InstrumentChoice = (typeof INSTRUMENT_CHOICES)[number];

/** The recorded notes as MIDI numbers: piano C2–C7, guitar E2–E5. */
export const NOTE_RANGES: Record<Instrument, { lowestMidi: number; highestMidi: number }> = {
  piano: { lowestMidi: 36, highestMidi: 96 },
  guitar: { lowestMidi: 40, highestMidi: 76 },
};

/** The scientific octave numbers that the recordings cover. */
export type Octave = 2 | 3 | 4 | 5 | 6 | 7;

/** The octaves that contain a low note for each of the 13 intervals. */
export const SELECTABLE_OCTAVES: Record<InstrumentChoice, readonly Octave[]> = {
  piano: [2, 3, 4, 5, 6],
  guitar: [2, 3, 4],
  both: [2, 3, 4],
};

/** Returns the octave of a recorded note: MIDI 60 is in octave 4. */
export function getOctave(midi: number): Octave {
  return (Math.floor(midi / SEMITONES_PER_OCTAVE) - 1) as Octave;
}

/** Drops the octaves that `instrument` lacks. An empty result means any octave. */
export function filterOctaves(octaves: readonly number[], instrument: InstrumentChoice): number[] {
  return SELECTABLE_OCTAVES[instrument].filter((octave) => octaves.includes(octave));
}
