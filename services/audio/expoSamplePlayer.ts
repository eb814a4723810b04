import { createExpoVoicePool } from './expoVoicePool';
import type { SamplePlayer } from './samplePlayer';
import { createSequencer } from './sequencer';

/** Makes no native call until the first load or play call. */
export function createExpoSamplePlayer(): SamplePlayer {
  const pool = createExpoVoicePool(() => samplePlayer.releasePlayers());
  const samplePlayer = createSequencer(pool);
  return samplePlayer;
}
