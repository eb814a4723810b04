import type { Random } from '../domain/random';
import type { AccessibilityService } from './accessibility/accessibilityService';
import type { SamplePlayer } from './audio/samplePlayer';
import type { KeyValueStore } from './storage/keyValueStore';
import type { TipStore } from './tips/tipStore';

/** The dependencies that an entry point injects into the app. */
export interface Services {
  accessibility: AccessibilityService;
  keyValueStore: KeyValueStore;
  samplePlayer: SamplePlayer;
  tipStore: TipStore;
  random: Random;
  getCurrentDate(): Date;
}
