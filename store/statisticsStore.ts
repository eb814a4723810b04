import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Attempt } from '../domain/attempts';
import { applyAttempt, type Statistics } from '../domain/statistics';
import type { AppStorage } from '../services/storage/appStorage';

export interface StatisticsState {
  statistics: Statistics;
  recordAttempt(attempt: Attempt): void;
  /** Removes the statistics and every attempt. Progress and settings stay. */
  resetStatistics(): void;
}

export function createStatisticsStore(storage: AppStorage): StoreApi<StatisticsState> {
  return createStore<StatisticsState>((set, get) => ({
    statistics: storage.initialStatistics,
    recordAttempt(attempt) {
      const statistics = applyAttempt(get().statistics, attempt);
      storage.saveAttempt(attempt, statistics);
      set({ statistics });
    },
    resetStatistics() {
      storage.resetHistory();
      set({ statistics: {} });
    },
  }));
}
