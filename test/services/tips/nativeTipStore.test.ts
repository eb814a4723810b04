import { requireOptionalNativeModule } from 'expo';
import { createNativeTipStore } from '../../../services/tips/nativeTipStore';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const SMALL = { id: 'tip_small', localizedPrice: '0,99 €' };
const MEDIUM = { id: 'tip_medium', localizedPrice: '4,99 €' };
const LARGE = { id: 'tip_large', localizedPrice: '10,99 €' };

function createStore(nativeModule) {
  requireOptionalNativeModule.mockImplementation((moduleName) =>
    moduleName === 'TipStore' ? nativeModule : null,
  );
  return createNativeTipStore();
}

function createStoreWithProducts(products) {
  return createStore({
    getProducts: async (productIds) => products.filter(({ id }) => productIds.includes(id)),
  });
}

describe('without the native module', () => {
  it('is unavailable', async () => {
    expect(await createStore(null).isAvailable()).toBe(false);
  });

  it('has no tiers', async () => {
    expect(await createStore(null).getTiers()).toEqual([]);
  });

  it('fails a purchase', async () => {
    expect(await createStore(null).buy('tip_small')).toBe('failed');
  });
});

describe('isAvailable', () => {
  it.each([true, false])('is %s when canMakePayments is', async (canMakePayments) => {
    const store = createStore({ canMakePayments: async () => canMakePayments });
    expect(await store.isAvailable()).toBe(canMakePayments);
  });
});

describe('getTiers', () => {
  it('orders the tiers as in TIP_IDS', async () => {
    const store = createStoreWithProducts([LARGE, SMALL, MEDIUM]);
    expect(await store.getTiers()).toEqual([SMALL, MEDIUM, LARGE]);
  });

  it('omits a tier that the store does not know', async () => {
    expect(await createStoreWithProducts([LARGE, SMALL]).getTiers()).toEqual([SMALL, LARGE]);
  });

  it('rejects when the product query rejects', async () => {
    const error = new Error('Product query failed');
    const store = createStore({ getProducts: () => Promise.reject(error) });
    await expect(store.getTiers()).rejects.toBe(error);
  });
});

describe('buy', () => {
  it('purchases the product with the given identifier once', async () => {
    const purchase = jest.fn().mockResolvedValue('success');
    await createStore({ purchase }).buy('tip_medium');
    expect(purchase.mock.calls).toEqual([['tip_medium']]);
  });

  it.each(['success', 'pending', 'cancelled'])('returns the outcome %s', async (outcome) => {
    expect(await createStore({ purchase: async () => outcome }).buy('tip_small')).toBe(outcome);
  });

  it('fails when the native purchase rejects', async () => {
    const store = createStore({ purchase: () => Promise.reject(new Error('Purchase failed')) });
    expect(await store.buy('tip_small')).toBe('failed');
  });
});
