import { createStore, type StoreApi } from 'zustand/vanilla';
import { filterOctaves } from '../domain/instruments';
import type { Settings } from '../domain/settings';
import type { AppStorage } from '../services/storage/appStorage';

export interface SettingsState {
  settings: Settings;
  /** Merges `changes`, then deselects the octaves that the selected instruments lack. */
  updateSettings(changes: Partial<Settings>): void;
}

function dropUnavailableOctaves(settings: Settings): Settings {
  const { defaultOctaves, defaultInstrument, lastPracticeConfig } = settings;
  return {
    ...settings,
    defaultOctaves: filterOctaves(defaultOctaves, defaultInstrument),
    lastPracticeConfig: lastPracticeConfig && {
      ...lastPracticeConfig,
      octaves: filterOctaves(lastPracticeConfig.octaves, lastPracticeConfig.instrument),
    },
  };
}

export function createSettingsStore(storage: AppStorage): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: dropUnavailableOctaves(storage.initialSettings),
    updateSettings(changes) {
      const settings = dropUnavailableOctaves({ ...get().settings, ...changes });
      storage.saveSettings(settings);
      set({ settings });
    },
  }));
}
