import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyLevelResult, type LevelResult, type Progress } from '../domain/progress';
import type { AppStorage } from '../services/storage/appStorage';

export interface ProgressState {
  progress: Progress;
  recordLevelResult(result: LevelResult): void;
}

export function createProgressStore(storage: AppStorage): StoreApi<ProgressState> {
  return createStore<ProgressState>((set, get) => ({
    progress: storage.initialProgress,
    recordLevelResult(result) {
      const progress = applyLevelResult(get().progress, result);
      storage.saveProgress(progress);
      set({ progress });
    },
  }));
}
