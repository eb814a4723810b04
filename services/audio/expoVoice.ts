import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { AppState } from 'react-native';
import type { Instrument } from '../../domain/instruments';
import { SAMPLE_ASSETS } from './sampleAssets';
import { NOTE_DURATION_MS, type LoadOutcome, type PlaybackOutcome } from './samplePlayer';
import type { Voice, VoiceEndListener } from './voicePool';

/** The limit for loading or rewinding a player. */
const LOAD_TIMEOUT_MS = 3000;
/** A note that has not finished this long after `play()` was paused without a status event. */
const FINISH_TIMEOUT_MS = 2500;
/** From this position on, a paused status may be the end of the file and not an interruption. */
const END_POSITION_SECONDS = (NOTE_DURATION_MS - 100) / 1000;

/** `waiting` is for the audio session or a seek; `loading` is for a status with `isLoaded`. */
type VoicePhase = 'waiting' | 'loading' | 'ready' | 'sounding' | 'disposed';

interface ExpoVoiceOptions {
  instrument: Instrument;
  midi: number;
  /** The voice is not ready before this resolves. */
  sessionPreparation: Promise<void>;
  /** Called when the system pauses, resumes or refuses playback. Must dispose this voice. */
  onInterruption: () => void;
}

/** One expo-audio player, rewound after each note so that the next starts without a seek. */
export class ExpoVoice implements Voice {
  readonly instrument: Instrument;
  readonly midi: number;
  private readonly player: AudioPlayer;
  private readonly subscription: { remove(): void };
  private readonly onInterruption: () => void;
  private phase: VoicePhase = 'waiting';
  private isLoaded = false;
  private timeout?: ReturnType<typeof setTimeout>;
  private readyListeners: ((outcome: LoadOutcome) => void)[] = [];
  private endListener: VoiceEndListener | null = null;

  /** Throws if `midi` has no sample or the native player cannot be created. */
  constructor({ instrument, midi, sessionPreparation, onInterruption }: ExpoVoiceOptions) {
    const getAsset = SAMPLE_ASSETS[instrument][midi];
    if (!getAsset) throw new RangeError(`instrument ${instrument} has no sample for midi ${midi}`);
    this.instrument = instrument;
    this.midi = midi;
    this.onInterruption = onInterruption;
    // By default iOS deactivates the session 100 ms after a pause, under a note that is starting.
    this.player = createAudioPlayer(getAsset(), { keepAudioSessionActive: true });
    this.subscription = this.player.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(status),
    );
    this.setReadyAfterOperation(sessionPreparation);
  }

  isReady(): boolean {
    return this.phase === 'ready';
  }

  isDisposed(): boolean {
    return this.phase === 'disposed';
  }

  isReserved(): boolean {
    return this.endListener !== null;
  }

  waitUntilReady(): Promise<LoadOutcome> {
    if (this.phase === 'waiting' || this.phase === 'loading') {
      return new Promise((resolve) => this.readyListeners.push(resolve));
    }
    return Promise.resolve(this.isDisposed() ? 'stopped' : 'loaded');
  }

  reserveForNote(onEnd: VoiceEndListener): void {
    this.endListener = onEnd;
  }

  startNote(): void {
    if (AppState.currentState === 'background' || AppState.currentState === 'inactive') {
      this.onInterruption();
      return;
    }
    try {
      this.player.play();
    } catch {
      // iOS throws when it cannot activate the audio session, as during a call.
      this.onInterruption();
      return;
    }
    this.phase = 'sounding';
    this.timeout = setTimeout(this.onInterruption, FINISH_TIMEOUT_MS);
  }

  stopNote(): void {
    this.endListener = null;
    if (this.phase === 'sounding') this.setReadyAfterOperation(this.rewindPlayer());
  }

  /** Disposes the voice and reports `outcome` to the note that reserved it. */
  abortNote(outcome: 'stopped' | 'failed'): void {
    this.disposePlayer(outcome);
    this.endNote(outcome);
  }

  disposePlayer(loadOutcome: 'stopped' | 'failed'): void {
    if (this.isDisposed()) return;
    this.settleLoad('disposed', loadOutcome);
    this.subscription.remove();
    // `remove()` only unregisters the player, and on Android `release()` only frees it.
    for (const method of ['pause', 'remove', 'release'] as const) {
      try {
        this.player[method]();
      } catch {
        // A player that rejects one step still needs the remaining steps.
      }
    }
  }

  private endNote(outcome: PlaybackOutcome): void {
    const onEnd = this.endListener;
    this.stopNote();
    onEnd?.(this, outcome);
  }

  private async rewindPlayer(): Promise<void> {
    // Android does not pause at the end of the file, so a seek alone would restart the note.
    this.player.pause();
    await this.player.seekTo(0, 0, 0);
  }

  private setReadyAfterOperation(operation: Promise<void>): void {
    this.phase = 'waiting';
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.abortNote('failed'), LOAD_TIMEOUT_MS);
    operation.then(
      () => {
        if (this.isDisposed()) return;
        // Android resolves a seek when it is requested, and reports `isLoaded` after buffering.
        if (this.isLoaded) this.settleLoad('ready', 'loaded');
        else this.phase = 'loading';
      },
      () => this.abortNote('failed'),
    );
  }

  private settleLoad(phase: VoicePhase, outcome: LoadOutcome): void {
    this.phase = phase;
    clearTimeout(this.timeout);
    this.readyListeners.splice(0).forEach((listener) => listener(outcome));
  }

  private handleStatus(status: AudioStatus): void {
    if (this.isDisposed()) return;
    this.isLoaded = status.isLoaded;
    if (status.error) this.abortNote('failed');
    else if (this.phase === 'sounding' && status.didJustFinish) this.endNote('finished');
    else if (this.isUnrequestedChange(status)) this.onInterruption();
    else if (this.phase === 'loading' && status.isLoaded) this.settleLoad('ready', 'loaded');
  }

  /**
   * A status can predate the last `play()` or `pause()`, so `player.paused` confirms it. That
   * getter blocks on Android's main thread and is read only after a mismatch.
   */
  private isUnrequestedChange({ playing, isLoaded, currentTime }: AudioStatus): boolean {
    if (this.phase !== 'sounding') return playing && !this.player.paused;
    return !playing && isLoaded && currentTime < END_POSITION_SECONDS && this.player.paused;
  }
}
