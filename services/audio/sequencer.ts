import type { Instrument } from '../../domain/instruments';
import { getPlayedMidis, type Question } from '../../domain/questions';
import {
  NOTE_GAP_MS,
  type PlaybackOutcome,
  type PlaybackState,
  type SamplePlayer,
  type SoundingNote,
} from './samplePlayer';
import type { Voice, VoicePool, VoiceRequest } from './voicePool';

interface ScheduledNote {
  voice: Voice;
  description: SoundingNote;
  hasStarted: boolean;
}

/** One `playInterval` or `playNote` call that has not resolved yet. */
interface Playback {
  /** The notes that have not ended, in playing order. */
  notes: ScheduledNote[];
  isMelodic: boolean;
  gapTimer?: ReturnType<typeof setTimeout>;
  resolve: (outcome: PlaybackOutcome) => void;
}

function createIntervalRequest(question: Question): VoiceRequest {
  return { kind: 'interval', instrument: question.instrument, midis: getPlayedMidis(question) };
}

function createNoteRequest(instrument: Instrument, midi: number): VoiceRequest {
  return { kind: 'note', instrument, midis: [midi] };
}

function isSameState(first: PlaybackState, second: PlaybackState): boolean {
  return (
    first.isActive === second.isActive &&
    first.soundingNotes.length === second.soundingNotes.length &&
    first.soundingNotes.every((note, index) => note === second.soundingNotes[index])
  );
}

/** Implements the order and timing of notes over `pool`, which produces the sound. */
export function createSequencer(pool: VoicePool): SamplePlayer {
  const playbacks = new Set<Playback>();
  const listeners = new Set<() => void>();
  let state: PlaybackState = { isActive: false, soundingNotes: [] };

  function publishState(): void {
    const nextState = {
      isActive: playbacks.size > 0,
      soundingNotes: [...playbacks]
        .flatMap((playback) => playback.notes)
        .filter((note) => note.hasStarted)
        .map((note) => note.description),
    };
    if (isSameState(state, nextState)) return;
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function endPlayback(playback: Playback, outcome: PlaybackOutcome): void {
    playbacks.delete(playback);
    clearTimeout(playback.gapTimer);
    playback.notes.forEach((note) => note.voice.stopNote());
    playback.resolve(outcome);
  }

  function endAllPlaybacks(): void {
    playbacks.forEach((playback) => endPlayback(playback, 'stopped'));
  }

  function handleVoiceEnd(playback: Playback, voice: Voice, outcome: PlaybackOutcome): void {
    playback.notes = playback.notes.filter((note) => note.voice !== voice);
    if (outcome !== 'finished' || playback.notes.length === 0) endPlayback(playback, outcome);
    publishState();
  }

  /** Starts the next note of a melodic playback, or all notes of any other in one tick. */
  function startPendingNotes(playback: Playback): void {
    const pendingNotes = playback.notes.filter((note) => !note.hasStarted);
    const dueNotes = playback.isMelodic ? pendingNotes.slice(0, 1) : pendingNotes;
    for (const note of dueNotes) {
      note.hasStarted = true;
      note.voice.startNote();
      // `startNote` ends the playback synchronously when the system refuses to play.
      if (!playbacks.has(playback)) return;
    }
    if (dueNotes.length < pendingNotes.length) {
      playback.gapTimer = setTimeout(() => startPendingNotes(playback), NOTE_GAP_MS);
    }
    publishState();
  }

  function startWhenReady(playback: Playback): void {
    const voices = playback.notes.map((note) => note.voice);
    // Ready voices start synchronously: after an `await`, React would render the tap first.
    if (voices.every((voice) => voice.isReady())) {
      startPendingNotes(playback);
      return;
    }
    void Promise.all(voices.map((voice) => voice.waitUntilReady())).then(() => {
      if (playbacks.has(playback)) startPendingNotes(playback);
    });
  }

  function playRequest(request: VoiceRequest, isMelodic: boolean): Promise<PlaybackOutcome> {
    return new Promise((resolve) => {
      const playback: Playback = { notes: [], isMelodic, resolve };
      const voices = pool.reserveVoices(request, (voice, outcome) =>
        handleVoiceEnd(playback, voice, outcome),
      );
      if (voices === null) {
        resolve('failed');
      } else {
        playback.notes = voices.map((voice, index) => ({
          voice,
          description: { midi: voice.midi, noteIndex: request.kind === 'interval' ? index : null },
          hasStarted: false,
        }));
        playbacks.add(playback);
        startWhenReady(playback);
      }
      publishState();
    });
  }

  return {
    loadInterval: (question) => pool.loadVoices(createIntervalRequest(question)),
    loadNote: (instrument, midi) => pool.loadVoices(createNoteRequest(instrument, midi)),
    playInterval(question) {
      endAllPlaybacks();
      return playRequest(createIntervalRequest(question), question.direction !== 'harm');
    },
    playNote: (instrument, midi) => playRequest(createNoteRequest(instrument, midi), false),
    stopPlayback() {
      endAllPlaybacks();
      publishState();
    },
    releasePlayers() {
      // Releasing first keeps `stopNote` from rewinding voices that are about to be freed.
      pool.releaseVoices();
      endAllPlaybacks();
      publishState();
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
