import type { StoreApi } from 'zustand/vanilla';
import { openAppStorage } from '../services/storage/appStorage';
import type { KeyValueStore } from '../services/storage/keyValueStore';
import { createProgressStore, type ProgressState } from './progressStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStatisticsStore, type StatisticsState } from './statisticsStore';

export interface Stores {
  settingsStore: StoreApi<SettingsState>;
  progressStore: StoreApi<ProgressState>;
  statisticsStore: StoreApi<StatisticsState>;
}

/** Creates the persistent stores from the data in `keyValueStore`. Never rejects. */
export async function loadStores(keyValueStore: KeyValueStore): Promise<Stores> {
  const storage = await openAppStorage(keyValueStore);
  return {
    settingsStore: createSettingsStore(storage),
    progressStore: createProgressStore(storage),
    statisticsStore: createStatisticsStore(storage),
  };
}
