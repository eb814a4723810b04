import { requireOptionalNativeModule } from 'expo';
import { TIP_IDS } from './tipStore';
import type { PurchaseOutcome, TipStore } from './tipStore';

interface StoreProduct {
  id: string;
  localizedPrice: string;
}

/** The functions that modules/tip-store defines in Swift and in Kotlin. */
interface TipStoreModule {
  /** False while the device is offline, or when the store refuses payments from it. */
  canMakePayments(): Promise<boolean>;
  /** Resolves in no particular order and omits the identifiers that the store does not know. */
  getProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  /** Rejects on a store error, and while another purchase is in progress. */
  purchase(productId: string): Promise<PurchaseOutcome>;
}

/** The native module is absent in Expo Go and in a browser, where the store is unavailable. */
export function createNativeTipStore(): TipStore {
  const nativeModule = requireOptionalNativeModule<TipStoreModule>('TipStore');

  return {
    async isAvailable() {
      return nativeModule ? nativeModule.canMakePayments() : false;
    },

    async getTiers() {
      const products = nativeModule ? await nativeModule.getProducts(TIP_IDS) : [];
      return TIP_IDS.flatMap((id) => {
        const product = products.find((candidate) => candidate.id === id);
        return product ? [{ id, localizedPrice: product.localizedPrice }] : [];
      });
    },

    async buy(id) {
      if (!nativeModule) return 'failed';
      try {
        return await nativeModule.purchase(id);
      } catch {
        return 'failed';
      }
    },
  };
}
