// A model of expo-audio's native modules for the Jest project's platform. Usage:
//   jest.mock('expo-audio', () => jest.requireActual('<this file>').expoAudioModule);
//   beforeEach(() => { jest.useFakeTimers(); device = createAudioDevice(); });
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { AppState, Platform } from 'react-native';
import { AudioPlayerModel, BRIDGE_DELAY_MS } from './audioPlayerModel';

export const DEFAULT_LOAD_DELAY_MS = 30;
const SAMPLES_DIRECTORY = path.join(__dirname, '../../assets/samples');

const isAndroid = Platform.OS === 'android';

// Jest gives every asset the same id, so each sample file resolves to its note instead.
for (const fileName of readdirSync(SAMPLES_DIRECTORY)) {
  const [instrument, midi] = path.parse(fileName).name.split('_');
  jest.doMock(path.join(SAMPLES_DIRECTORY, fileName), () => ({ instrument, midi: Number(midi) }));
}

/** The phone: its audio state, its system events and the faults that a test injects. */
class AudioDeviceModel {
  /** `{ instrument, midi, startedAt }` for each start of output, including a resumed note. */
  playedNotes = [];
  /** Descriptions of calls that would glitch, stay silent or leak on a phone. */
  misuses = [];
  createdPlayers = [];
  maxPlayerCount = 0;
  /** The argument of each `setAudioModeAsync` call that took effect. */
  appliedAudioModes = [];
  /** True while this app's audio session or audio focus keeps other apps silent. */
  isInterruptingOtherApps = false;
  failingMidis = new Set();
  loadDelaysMs = new Map();
  failsPlayerCreation = false;
  failsAudioModeChange = false;
  dropsStatusEvents = false;
  isInCall = false;
  isAudioEnabled = true;
  registeredPlayers = new Set();
  appStateListeners = new Set();

  /** Counts the players that hold native resources. */
  getPlayerCount() {
    return this.createdPlayers.filter((player) => !player.isReleased).length;
  }

  getSoundingMidis() {
    return this.createdPlayers.filter((player) => player.isSounding).map(({ note }) => note.midi);
  }

  getPlayedMidis() {
    return this.playedNotes.map((note) => note.midi);
  }

  /** Makes later loads of `midi` report an error, on either instrument. */
  failOnNote(midi) {
    this.failingMidis.add(midi);
  }

  /** With `Infinity` the load reports neither success nor an error. */
  setLoadDelay(midi, delayMs) {
    this.loadDelaysMs.set(midi, delayMs);
  }

  getLoadDelay(midi) {
    return this.loadDelaysMs.get(midi) ?? DEFAULT_LOAD_DELAY_MS;
  }

  clearFailures() {
    this.failingMidis.clear();
    this.loadDelaysMs.clear();
    this.failsPlayerCreation = false;
    this.failsAudioModeChange = false;
    this.dropsStatusEvents = false;
  }

  failSoundingPlayers() {
    this.createdPlayers
      .filter((player) => player.isSounding)
      .forEach((player) => player.emitError());
  }

  /** An incoming call shown as a banner, which leaves `AppState` active. */
  startCall() {
    this.isInCall = true;
    this.pauseSoundingPlayers();
  }

  endCall() {
    this.isInCall = false;
    this.resumePausedPlayers();
  }

  enterBackground() {
    this.pauseSoundingPlayers();
    if (!isAndroid) this.setAppState('inactive');
    this.setAppState('background');
  }

  enterForeground() {
    this.resumePausedPlayers();
    this.setAppState('active');
  }

  /** expo-audio does not handle this on Android, where output moves to the speaker. */
  unplugHeadphones() {
    if (!isAndroid) this.pauseSoundingPlayers();
  }

  setAppState(appState) {
    AppState.currentState = appState;
    [...this.appStateListeners].forEach((listener) => listener(appState));
  }

  pauseSoundingPlayers() {
    for (const player of this.registeredPlayers) {
      if (!player.isSounding) continue;
      player.shouldResume = true;
      player.setPlayWhenReady(false);
    }
  }

  resumePausedPlayers() {
    for (const player of this.registeredPlayers) {
      if (player.shouldResume) player.setPlayWhenReady(true);
      player.shouldResume = false;
    }
  }

  /** The module's part of `play()`. Returns false if the call is ignored. */
  requestPlayback() {
    if (isAndroid && !this.isAudioEnabled) {
      this.misuses.push('play() is ignored after setIsAudioActiveAsync(false)');
      return false;
    }
    if (!isAndroid && this.isInCall) throw new Error('Session activation failed');
    if (!this.appliedAudioModes.at(-1)?.playsInSilentMode) {
      this.misuses.push('play() before playsInSilentMode is set');
    }
    this.isInterruptingOtherApps = true;
    return true;
  }
}

let device;

/** Connects a new device to `expoAudioModule` and to the `AppState` mock of the Jest preset. */
export function createAudioDevice() {
  device = new AudioDeviceModel();
  const { appStateListeners } = device;
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  return device;
}

const waitForBridge = () => new Promise((resolve) => setTimeout(resolve, BRIDGE_DELAY_MS));

export const expoAudioModule = {
  createAudioPlayer(note, options) {
    if (device.failsPlayerCreation) throw new Error('The AudioPlayer constructor was rejected');
    const player = new AudioPlayerModel(device, note, options);
    device.createdPlayers.push(player);
    device.registeredPlayers.add(player);
    device.maxPlayerCount = Math.max(device.maxPlayerCount, device.getPlayerCount());
    return player;
  },
  async setAudioModeAsync(mode) {
    await waitForBridge();
    if (device.failsAudioModeChange) throw new Error('Failed to set the session category');
    device.appliedAudioModes.push(mode);
  },
  async setIsAudioActiveAsync(isActive) {
    await waitForBridge();
    device.isAudioEnabled = isActive;
    if (!isActive) device.pauseSoundingPlayers();
    if (!isAndroid || !isActive) device.isInterruptingOtherApps = isActive;
  },
};
