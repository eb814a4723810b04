import type { Instrument } from '../../domain/instruments';
import { subscribeToDeactivation } from '../appState';
import { createAudioSession } from './audioSession';
import { ExpoVoice } from './expoVoice';
import type { VoicePool, VoiceRequest } from './voicePool';

/** Android stops playing at about 40 players, and near 15 on old devices. */
const MAX_PLAYER_COUNT = 8;

/**
 * An LRU cache of expo-audio players. `onInterruption` must call `releaseVoices`: expo-audio
 * resumes interrupted players by itself, and only disposing them prevents that.
 */
export function createExpoVoicePool(onInterruption: () => void): VoicePool {
  const session = createAudioSession();
  /** Ordered from least to most recently used. */
  let voices: ExpoVoice[] = [];
  let loadedIntervalVoices: ExpoVoice[] = [];
  let playedIntervalVoices: ExpoVoice[] = [];
  /** Non-null from the first request until `releaseVoices`. */
  let unsubscribeFromAppState: (() => void) | null = null;

  /** Idle voices are evicted first. In each group the current and next interval are last. */
  function getEvictionRank(voice: ExpoVoice): number {
    const isIntervalVoice =
      loadedIntervalVoices.includes(voice) || playedIntervalVoices.includes(voice);
    return (voice.isReserved() ? 2 : 0) + (isIntervalVoice ? 1 : 0);
  }

  function evictVoiceIfFull(excludedVoices: readonly (ExpoVoice | undefined)[]): void {
    voices = voices.filter((voice) => !voice.isDisposed());
    if (voices.length < MAX_PLAYER_COUNT) return;
    const evictedVoice = voices
      .filter((voice) => !excludedVoices.includes(voice))
      .reduce((lowest, voice) =>
        getEvictionRank(voice) < getEvictionRank(lowest) ? voice : lowest,
      );
    voices = voices.filter((voice) => voice !== evictedVoice);
    evictedVoice.abortNote('stopped');
  }

  function createVoice(instrument: Instrument, midi: number): ExpoVoice {
    const sessionPreparation = session.prepareSession();
    const voice = new ExpoVoice({ instrument, midi, sessionPreparation, onInterruption });
    voices.push(voice);
    return voice;
  }

  /** Returns a distinct cached voice, or undefined, for each entry of `request.midis`. */
  function findCachedVoices({ kind, instrument, midis }: VoiceRequest): (ExpoVoice | undefined)[] {
    // Playing an interval ends every reservation first, so reserved voices count as loaded for it.
    const candidates = new Set(
      voices.filter((voice) => !voice.isDisposed() && (kind === 'interval' || !voice.isReserved())),
    );
    return midis.map((midi) => {
      const matches = [...candidates].filter(
        (voice) => voice.instrument === instrument && voice.midi === midi,
      );
      const match = matches.find((voice) => voice.isReady()) ?? matches[0];
      if (match) candidates.delete(match);
      return match;
    });
  }

  /** Returns null if a native player cannot be created. */
  function acquireVoices(request: VoiceRequest): ExpoVoice[] | null {
    unsubscribeFromAppState ??= subscribeToDeactivation(onInterruption);
    const selectedVoices = findCachedVoices(request);
    try {
      request.midis.forEach((midi, index) => {
        if (selectedVoices[index]) return;
        evictVoiceIfFull(selectedVoices);
        selectedVoices[index] = createVoice(request.instrument, midi);
      });
    } catch {
      return null;
    }
    const acquiredVoices = selectedVoices.filter((voice) => voice !== undefined);
    voices = [...voices.filter((voice) => !acquiredVoices.includes(voice)), ...acquiredVoices];
    return acquiredVoices;
  }

  return {
    async loadVoices(request) {
      const acquiredVoices = acquireVoices(request);
      if (acquiredVoices === null) return 'failed';
      if (request.kind === 'interval') loadedIntervalVoices = acquiredVoices;
      const outcomes = await Promise.all(acquiredVoices.map((voice) => voice.waitUntilReady()));
      if (outcomes.includes('stopped')) return 'stopped';
      return outcomes.includes('failed') ? 'failed' : 'loaded';
    },
    reserveVoices(request, onEnd) {
      const acquiredVoices = acquireVoices(request);
      if (acquiredVoices === null) return null;
      if (request.kind === 'interval') playedIntervalVoices = acquiredVoices;
      acquiredVoices.forEach((voice) => voice.reserveForNote(onEnd));
      return acquiredVoices;
    },
    releaseVoices() {
      if (unsubscribeFromAppState === null) return;
      unsubscribeFromAppState();
      unsubscribeFromAppState = null;
      voices.splice(0).forEach((voice) => voice.disposePlayer('stopped'));
      session.deactivateSession();
    },
  };
}
