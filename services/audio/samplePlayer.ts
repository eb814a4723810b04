import type { Instrument } from '../../domain/instruments';
import type { Question } from '../../domain/questions';

/** The delay between the two notes of an ascending or descending interval. */
export const NOTE_GAP_MS = 800;
/** The length of every sample file. */
export const NOTE_DURATION_MS = 1500;

/**
 * - `finished`: every note played to its end.
 * - `stopped`: cut short by another call, an interruption or backgrounding.
 * - `failed`: a sample did not load or play. After a load failure no note has sounded.
 */
export type PlaybackOutcome = 'finished' | 'stopped' | 'failed';
export type LoadOutcome = 'loaded' | 'stopped' | 'failed';

export interface SoundingNote {
  midi: number;
  /** The note's index in its interval's playing order, or null for a single note. */
  noteIndex: number | null;
}

export interface PlaybackState {
  /** True from a play call until its last note ends or is stopped, loading included. */
  isActive: boolean;
  soundingNotes: readonly SoundingNote[];
}

/** Plays the bundled recordings. No method throws or rejects. */
export interface SamplePlayer {
  /** Loads the notes of `question` without sound, so that `playInterval` starts without delay. */
  loadInterval(question: Question): Promise<LoadOutcome>;
  /** Loads one note without sound, so that `playNote` starts without delay. */
  loadNote(instrument: Instrument, midi: number): Promise<LoadOutcome>;
  /** Stops all sound, then plays `question`. Resolves when its last note ends. */
  playInterval(question: Question): Promise<PlaybackOutcome>;
  /** Plays one note over whatever is sounding. Resolves when it ends. */
  playNote(instrument: Instrument, midi: number): Promise<PlaybackOutcome>;
  /** Stops all sound and cancels notes that have not started. Loaded notes stay loaded. */
  stopPlayback(): void;
  /** Stops all sound and frees every native player. Later calls load their notes again. */
  releasePlayers(): void;
  /** Returns the same object until the state changes, as `useSyncExternalStore` requires. */
  getState(): PlaybackState;
  subscribe(listener: () => void): () => void;
}
