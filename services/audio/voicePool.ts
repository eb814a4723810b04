import type { Instrument } from '../../domain/instruments';
import type { LoadOutcome, PlaybackOutcome } from './samplePlayer';

export interface VoiceRequest {
  /** An interval stops all other sound when it plays; a note plays over it. */
  kind: 'interval' | 'note';
  instrument: Instrument;
  /** Each entry needs its own voice, so a repeated MIDI number needs two. */
  midis: readonly number[];
}

/** One sample, reserved for one note. The reservation ends when the note ends or is stopped. */
export interface Voice {
  readonly midi: number;
  /** True when the sample is loaded and rewound, so that `startNote` sounds at once. */
  isReady(): boolean;
  waitUntilReady(): Promise<LoadOutcome>;
  startNote(): void;
  /** Ends the reservation, started or not, without calling its `VoiceEndListener`. */
  stopNote(): void;
}

/** Called at most once per reservation, and before `startNote` if the sample does not load. */
export type VoiceEndListener = (voice: Voice, outcome: PlaybackOutcome) => void;

export interface VoicePool {
  loadVoices(request: VoiceRequest): Promise<LoadOutcome>;
  /** Returns one voice per entry of `request.midis`, or null if one cannot be created. */
  reserveVoices(request: VoiceRequest, onEnd: VoiceEndListener): Voice[] | null;
  /** Frees every voice without calling any `VoiceEndListener`. */
  releaseVoices(): void;
}
