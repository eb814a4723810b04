import { useMemo, useSyncExternalStore } from 'react';
import type { Instrument } from '../domain/instruments';
import type { Question } from '../domain/questions';
import type { PlaybackOutcome, PlaybackState } from '../services/audio/samplePlayer';
import { useServices } from './useServices';
import { useSoundErrorToast } from './useSoundErrorToast';

export interface Playback {
  playInterval(question: Question): void;
  playNote(instrument: Instrument, midi: number): void;
  loadNote(instrument: Instrument, midi: number): void;
}

/** Plays sounds that are not being asked about, where a failure only shows a message. */
export function usePlayback(): Playback {
  const { samplePlayer } = useServices();
  const showSoundError = useSoundErrorToast();

  return useMemo(() => {
    const reportFailure = (outcome: PlaybackOutcome): void => {
      if (outcome === 'failed') showSoundError();
    };
    return {
      playInterval: (question) => void samplePlayer.playInterval(question).then(reportFailure),
      playNote: (instrument, midi) =>
        void samplePlayer.playNote(instrument, midi).then(reportFailure),
      loadNote: (instrument, midi) => void samplePlayer.loadNote(instrument, midi),
    };
  }, [samplePlayer, showSoundError]);
}

/** Re-renders the caller only when the result of `select` changes. */
export function usePlaybackFlag(select: (state: PlaybackState) => boolean): boolean {
  const { samplePlayer } = useServices();
  return useSyncExternalStore(samplePlayer.subscribe, () => select(samplePlayer.getState()));
}

/** Pass `noteIndex` only for a melodic unison, whose two notes share a pitch but light up in turn. */
export function useIsNoteSounding(midi: number, noteIndex?: number): boolean {
  return usePlaybackFlag(({ soundingNotes }) =>
    soundingNotes.some(
      (note) =>
        note.midi === midi &&
        (noteIndex === undefined || note.noteIndex === null || note.noteIndex === noteIndex),
    ),
  );
}
