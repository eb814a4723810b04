import { NOTE_DURATION_MS } from '../../services/audio/samplePlayer';
import { createSequencer } from '../../services/audio/sequencer';

/**
 * The production sequencer over voices that load at once and sound for `NOTE_DURATION_MS` of
 * `setTimeout` time. Each note that starts is appended to `playedNotes`.
 */
export function createFakeSamplePlayer() {
  const playedNotes = [];
  const failingMidis = new Set();
  let failsAllNotes = false;

  const hasFailingNote = ({ midis }) =>
    failsAllNotes || midis.some((midi) => failingMidis.has(midi));

  function createVoice(instrument, midi, onEnd) {
    let endTimer;
    const voice = {
      midi,
      isReady: () => true,
      waitUntilReady: async () => 'loaded',
      startNote() {
        playedNotes.push({ instrument, midi, startedAt: Date.now() });
        endTimer = setTimeout(() => onEnd(voice, 'finished'), NOTE_DURATION_MS);
      },
      stopNote: () => clearTimeout(endTimer),
    };
    return voice;
  }

  const samplePlayer = createSequencer({
    loadVoices: async (request) => (hasFailingNote(request) ? 'failed' : 'loaded'),
    reserveVoices: (request, onEnd) =>
      hasFailingNote(request)
        ? null
        : request.midis.map((midi) => createVoice(request.instrument, midi, onEnd)),
    // These voices hold only their end timers, which the sequencer clears through `stopNote`.
    releaseVoices() {},
  });

  return {
    ...samplePlayer,
    playedNotes,
    /** Makes later load and play calls that include `midi` fail, on either instrument. */
    failOnNote(midi) {
      failingMidis.add(midi);
    },
    failAllNotes() {
      failsAllNotes = true;
    },
    clearFailures() {
      failingMidis.clear();
      failsAllNotes = false;
    },
    /** Simulates a call or backgrounding: pending play calls resolve as `stopped`. */
    interrupt: () => samplePlayer.releasePlayers(),
  };
}
