import type { PurchaseOutcome, TipStore, TipTier } from '../services/tips/tipStore';

export const TIP_SCENARIOS = ['success', 'pending', 'cancelled', 'failed', 'unavailable'] as const;
export const FAKE_STORE_DELAY_MS = 600;

const TIERS: TipTier[] = [
  { id: 'tip_small', localizedPrice: '$1.99' },
  { id: 'tip_medium', localizedPrice: '$4.99' },
  { id: 'tip_large', localizedPrice: '$9.99' },
];

function resolveAfterDelay<Value>(value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), FAKE_STORE_DELAY_MS));
}

/** A store that charges nothing, and ends every purchase with `scenario`. */
export function createFakeTipStore(scenario: PurchaseOutcome | 'unavailable'): TipStore {
  return {
    isAvailable: async () => scenario !== 'unavailable',
    getTiers: () => resolveAfterDelay(TIERS),
    buy: () => resolveAfterDelay(scenario === 'unavailable' ? 'failed' : scenario),
  };
}
