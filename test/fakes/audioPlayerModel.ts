import { Platform } from 'react-native';

const FILE_DURATION_MS = 1500;
/** The time that a status event or a promise result takes to reach JavaScript. */
export const BRIDGE_DELAY_MS = 1;
export const SEEK_DELAY_MS = 10;

const isAndroid = Platform.OS === 'android';

/** Models expo-audio's native `AudioPlayer`, after AudioPlayer.swift and AudioPlayer.kt. */
export class AudioPlayerModel {
  isReleased = false;
  isSounding = false;
  /** Set when the system pauses a sounding player. A JavaScript `pause()` does not clear it. */
  shouldResume = false;
  hasLoaded = false;
  isSeeking = false;
  playWhenReady = false;
  positionMs = 0;
  listeners = new Set();

  constructor(device, note, options) {
    this.device = device;
    this.note = note;
    this.keepAudioSessionActive = options?.keepAudioSessionActive ?? false;
    const loadDelayMs = device.getLoadDelay(note.midi);
    if (loadDelayMs === Infinity) return;
    this.loadTimer = setTimeout(() => {
      if (device.failingMidis.has(note.midi)) {
        this.emitError();
        return;
      }
      this.hasLoaded = true;
      this.emitStatus();
      this.updateOutput();
    }, loadDelayMs);
  }

  get paused() {
    this.assertNotReleased('paused');
    return isAndroid ? !this.isSounding : !this.playWhenReady;
  }

  addListener(eventName, listener) {
    if (eventName === 'playbackStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.assertNotReleased('play()');
    if (!this.device.requestPlayback()) return;
    if (!this.hasLoaded) this.reportMisuse('play() before the file has loaded');
    else if (this.isSeeking) this.reportMisuse('play() during a seek');
    else if (this.getPositionMs() > 0) this.reportMisuse('play() without a rewind');
    this.setPlayWhenReady(true);
  }

  pause() {
    this.assertNotReleased('pause()');
    this.setPlayWhenReady(false);
    if (!isAndroid && !this.keepAudioSessionActive) {
      this.reportMisuse('pause() deactivates the audio session without keepAudioSessionActive');
    }
  }

  /** iOS resolves when the seek completes. Android resolves at once and then buffers. */
  seekTo(seconds) {
    this.assertNotReleased('seekTo()');
    if (this.isSounding) this.reportMisuse('seekTo() while sounding');
    this.isSeeking = true;
    this.updateOutput();
    this.positionMs = seconds * 1000;
    if (isAndroid) this.emitStatus();
    clearTimeout(this.seekTimer);
    this.seekTimer = setTimeout(() => {
      this.isSeeking = false;
      this.emitStatus();
      this.updateOutput();
    }, SEEK_DELAY_MS);
    const resolveDelayMs = (isAndroid ? 0 : SEEK_DELAY_MS) + BRIDGE_DELAY_MS;
    return new Promise((resolve) => setTimeout(resolve, resolveDelayMs));
  }

  /** Only unregisters the player: it keeps its resources and keeps sounding. */
  remove() {
    this.assertNotReleased('remove()');
    this.device.registeredPlayers.delete(this);
  }

  release() {
    this.assertNotReleased('release()');
    if (!isAndroid) this.device.registeredPlayers.delete(this);
    else if (this.device.registeredPlayers.has(this))
      this.reportMisuse('release() before remove()');
    this.isReleased = true;
    this.isSounding = false;
    [this.loadTimer, this.seekTimer, this.endTimer].forEach((timer) => clearTimeout(timer));
  }

  // The members below are the native side, which JavaScript cannot call.

  setPlayWhenReady(playWhenReady) {
    this.playWhenReady = playWhenReady;
    this.updateOutput();
  }

  emitError() {
    this.hasLoaded = false;
    this.emitStatus({ playing: false, error: 'Source error' });
    this.updateOutput();
  }

  getPositionMs() {
    return this.positionMs + (this.isSounding ? Date.now() - this.soundingSince : 0);
  }

  updateOutput() {
    this.positionMs = this.getPositionMs();
    this.soundingSince = Date.now();
    const canSound = this.hasLoaded && !this.isSeeking && this.positionMs < FILE_DURATION_MS;
    if (this.isReleased || this.isSounding === (canSound && this.playWhenReady)) return;
    this.isSounding = !this.isSounding;
    clearTimeout(this.endTimer);
    if (this.isSounding) {
      this.device.playedNotes.push({ ...this.note, startedAt: Date.now() });
      this.endTimer = setTimeout(() => this.finishFile(), FILE_DURATION_MS - this.positionMs);
    }
    if (this.positionMs >= FILE_DURATION_MS) this.finishFile();
    else this.emitStatus();
  }

  /** Both platforms stay at the end of the file, and Android also stays unpaused. */
  finishFile() {
    this.positionMs = FILE_DURATION_MS;
    this.isSounding = false;
    if (!isAndroid) {
      this.playWhenReady = false;
      // The time observer reports the stop separately from the end notification.
      this.emitStatus();
    }
    this.emitStatus({ didJustFinish: true });
  }

  /** The status is captured now and delivered later, so it can be stale on arrival. */
  emitStatus(overrides = {}) {
    if (this.device.dropsStatusEvents) return;
    const status = {
      isLoaded: this.hasLoaded && !(isAndroid && this.isSeeking),
      playing: this.isSounding,
      currentTime: this.getPositionMs() / 1000,
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    setTimeout(() => this.listeners.forEach((listener) => listener(status)), BRIDGE_DELAY_MS);
  }

  reportMisuse(description) {
    this.device.misuses.push(`${this.note.instrument} ${this.note.midi}: ${description}`);
  }

  assertNotReleased(memberName) {
    if (!this.isReleased) return;
    this.reportMisuse(`${memberName} after release()`);
    throw new Error(`${memberName} was used on a released shared object`);
  }
}
