import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Progress } from '../domain/progress';
import type { SettingsState } from '../store/settingsStore';
import type { Stores } from '../store/stores';
import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSettings(): SettingsState {
  return useStore(useStores().settingsStore);
}

export function useProgress(): Progress {
  return useStore(useStores().progressStore, (state) => state.progress);
}
