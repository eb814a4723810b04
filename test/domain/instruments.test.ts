import {
  filterOctaves,
  getOctave,
  NOTE_RANGES,
  SELECTABLE_OCTAVES,
} from '../../domain/instruments';
import { OFFERED_OCTAVES, RECORDED_RANGES } from '../support/expectedNotes';

describe('instruments', () => {
  it.each(Object.entries(RECORDED_RANGES))(
    'gives the %s the MIDI range %j',
    (instrument, [lowestMidi, highestMidi]) => {
      expect(NOTE_RANGES[instrument]).toEqual({ lowestMidi, highestMidi });
    },
  );

  it('offers octaves 2–6 for the piano and 2–4 for the guitar or both', () => {
    expect(SELECTABLE_OCTAVES).toEqual(OFFERED_OCTAVES);
  });

  it.each([
    [36, 2],
    [59, 3],
    [60, 4],
    [96, 7],
  ])('assigns MIDI %i to octave %i', (midi, expected) => {
    expect(getOctave(midi)).toBe(expected);
  });

  it('drops the octaves that an instrument lacks', () => {
    expect(filterOctaves([5, 4, 2], 'guitar')).toEqual([2, 4]);
  });

  it('falls back to any octave when none remains', () => {
    expect(filterOctaves([5, 6], 'both')).toEqual([]);
  });
});
