import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  // The only mode in which a call pauses playback on both platforms.
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: false,
};

export interface AudioSession {
  /** Resolves when the audio mode is set and no deactivation is pending. Never rejects. */
  prepareSession(): Promise<void>;
  /** Lets the audio of other apps resume. The next `play()` activates the session again. */
  deactivateSession(): void;
}

export function createAudioSession(): AudioSession {
  let operationQueue = Promise.resolve();
  let isModeSet = false;

  /** A rejection must not block playback: iOS refuses session changes during a call. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    operationQueue = operationQueue.then(operation).catch(() => undefined);
    return operationQueue;
  }

  async function setModeOnce(): Promise<void> {
    if (isModeSet) return;
    await setAudioModeAsync(AUDIO_MODE);
    isModeSet = true;
  }

  return {
    prepareSession: () => enqueueOperation(setModeOnce),
    deactivateSession() {
      void enqueueOperation(() => setIsAudioActiveAsync(false));
      // Android and web ignore `play()` until this flag is restored. On iOS the same call would
      // interrupt other apps again, and `play()` does not need it.
      if (Platform.OS !== 'ios') void enqueueOperation(() => setIsAudioActiveAsync(true));
    },
  };
}
