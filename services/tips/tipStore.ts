/** The consumable products in App Store Connect and the Play Console, cheapest first. */
export const TIP_IDS = ['tip_small', 'tip_medium', 'tip_large'] as const;
export type TipId = (typeof TIP_IDS)[number];

export interface TipTier {
  id: TipId;
  localizedPrice: string;
}

/** `pending` is a purchase that awaits approval or payment, so the charge can follow later. */
export type PurchaseOutcome = 'success' | 'pending' | 'cancelled' | 'failed';

/** Any method may reject or never settle while the store is unreachable. */
export interface TipStore {
  isAvailable(): Promise<boolean>;
  /** Resolves with the tiers that the store knows, cheapest first. */
  getTiers(): Promise<TipTier[]>;
  buy(id: TipId): Promise<PurchaseOutcome>;
}
