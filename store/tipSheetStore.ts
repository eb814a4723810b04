import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TipId, TipStore, TipTier } from '../services/tips/tipStore';

export const TIER_TIMEOUT_MS = 8000;

export interface TipSheetState {
  status: 'loading' | 'unavailable' | 'available' | 'purchasing' | 'failed' | 'pending' | 'success';
  tiers: TipTier[];
  loadTiers(): Promise<void>;
  buyTip(id: TipId): Promise<void>;
}

/** Resolves with no tiers when the store is unavailable, rejects or exceeds `TIER_TIMEOUT_MS`. */
async function fetchTiers(tipStore: TipStore): Promise<TipTier[]> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<TipTier[]>((resolve) => {
    timer = setTimeout(() => resolve([]), TIER_TIMEOUT_MS);
  });
  const request = tipStore
    .isAvailable()
    .then((isAvailable) => (isAvailable ? tipStore.getTiers() : []));
  const tiers = await Promise.race([request, timeout]).catch(() => []);
  clearTimeout(timer);
  return tiers;
}

/** Creates the Tip sheet's state, which is `unavailable` until `loadTiers` is called. */
export function createTipSheetStore(tipStore: TipStore): StoreApi<TipSheetState> {
  return createStore<TipSheetState>((set, get) => ({
    status: 'unavailable',
    tiers: [],

    async loadTiers() {
      if (get().status === 'loading' || get().status === 'purchasing') return;
      set({ status: 'loading', tiers: [] });
      const tiers = await fetchTiers(tipStore);
      set({ tiers, status: tiers.length > 0 ? 'available' : 'unavailable' });
    },

    // A purchase has no timeout: the user may take any time over the store's own sheet.
    async buyTip(id) {
      if (get().status === 'purchasing') return;
      set({ status: 'purchasing' });
      const outcome = await tipStore.buy(id).catch(() => 'failed' as const);
      set({ status: outcome === 'cancelled' ? 'available' : outcome });
    },
  }));
}
