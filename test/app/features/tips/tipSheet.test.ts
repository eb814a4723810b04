import { createFakeTipStore, FAKE_STORE_DELAY_MS } from '../../../../dev/fakeTipStore';
import { createNativeTipStore } from '../../../../services/tips/nativeTipStore';
import { TIER_TIMEOUT_MS } from '../../../../store/tipSheetStore';
import {
  advanceTime,
  getAccessibleName,
  getButton,
  getHeading,
  getView,
  launchApp,
  pressButton,
  pressInOneFrame,
  queryHeading,
} from '../../../support/appDriver';
import { answerQuestion, openLevel } from '../../../support/quizDriver';

const SMALL_TIP = 'Small tip, $1.99';
const UNAVAILABLE_TITLE = 'Tips unavailable right now';
const FAILURE_MESSAGE = 'The tip did not go through. You can try again.';

const rejectRequest = () => Promise.reject(new Error('Injected store failure'));
const createTipStore = (overrides) => ({ ...createFakeTipStore('success'), ...overrides });

async function launchTipSheet(tipStore) {
  const app = await launchApp({ tipStore });
  await pressButton('Settings');
  await pressButton('Support the developer');
  return app;
}

async function launchTiers(tipStore) {
  const app = await launchTipSheet(tipStore);
  await advanceTime(FAKE_STORE_DELAY_MS);
  return app;
}

async function buySmallTip(tipStore) {
  const app = await launchTiers(tipStore);
  await pressButton(SMALL_TIP);
  await advanceTime(FAKE_STORE_DELAY_MS);
  return app;
}

describe('loading the tiers', () => {
  it('shows progress, then the prices, and says that a tip unlocks nothing', async () => {
    await launchTipSheet(createFakeTipStore('success'));
    expect(getView().getByText('Contacting the store…')).toBeOnTheScreen();
    await advanceTime(FAKE_STORE_DELAY_MS);
    expect(getView().getAllByRole('button', { name: /tip, / }).map(getAccessibleName)).toEqual([
      SMALL_TIP,
      'Medium tip, $4.99',
      'Large tip, $9.99',
    ]);
    expect(getView().getByText(/A tip unlocks nothing/)).toBeOnTheScreen();
  });

  it('shows that tips are unavailable offline, and the rest of the app works', async () => {
    const app = await launchTipSheet(createFakeTipStore('unavailable'));
    expect(getHeading(UNAVAILABLE_TITLE)).toBeOnTheScreen();
    await pressButton('Close');
    await pressButton('Back');
    await openLevel(1);
    await answerQuestion(app);
    expect(getView().getByText('Correct')).toBeOnTheScreen();
  });

  it.each([
    ['the availability check rejects', () => createTipStore({ isAvailable: rejectRequest })],
    ['the product request rejects', () => createTipStore({ getTiers: rejectRequest })],
    ['the store has no products', () => createTipStore({ getTiers: async () => [] })],
    ['the native module is missing', createNativeTipStore],
  ])('shows and announces that tips are unavailable when %s', async (_cause, createStore) => {
    const app = await launchTipSheet(createStore());
    expect(getHeading(UNAVAILABLE_TITLE)).toBeOnTheScreen();
    expect(app.accessibility.announcements.at(-1)).toBe(UNAVAILABLE_TITLE);
  });

  it('shows that tips are unavailable after the timeout', async () => {
    await launchTipSheet(createTipStore({ getTiers: () => new Promise(() => {}) }));
    await advanceTime(TIER_TIMEOUT_MS - 1);
    expect(queryHeading(UNAVAILABLE_TITLE)).toBeNull();
    await advanceTime(1);
    expect(getHeading(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  it('shows the tiers on Retry once the store is reachable', async () => {
    const isAvailable = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    await launchTipSheet(createTipStore({ isAvailable }));
    await pressButton('Retry');
    await advanceTime(FAKE_STORE_DELAY_MS);
    expect(getButton(SMALL_TIP)).toBeEnabled();
  });
});

describe('buying a tip', () => {
  it('disables the tiers for as long as the purchase takes', async () => {
    await launchTiers(createTipStore({ buy: () => new Promise(() => {}) }));
    await pressButton(SMALL_TIP);
    await advanceTime(10 * TIER_TIMEOUT_MS);
    expect(getView().getByText('Waiting for the store…')).toBeOnTheScreen();
    expect(getView().getAllByRole('button', { name: /tip, /, disabled: true })).toHaveLength(3);
  });

  it.each([
    ['success', 'Thank you!'],
    ['pending', 'Your tip is pending'],
  ])('shows and announces the outcome "%s", which Done closes', async (outcome, title) => {
    const app = await buySmallTip(createFakeTipStore(outcome));
    expect(getHeading(title)).toBeOnTheScreen();
    expect(app.accessibility.announcements.at(-1)).toBe(title);
    await pressButton('Done');
    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  it.each([
    ['fails', createFakeTipStore('failed')],
    ['rejects', createTipStore({ buy: rejectRequest })],
  ])('reports a purchase that %s and allows another', async (_description, tipStore) => {
    const app = await buySmallTip(tipStore);
    expect(getView().getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(app.accessibility.announcements.at(-1)).toBe(FAILURE_MESSAGE);
    expect(getButton(SMALL_TIP)).toBeEnabled();
  });

  it('returns to the tiers without a message after a cancelled purchase', async () => {
    const app = await buySmallTip(createFakeTipStore('cancelled'));
    expect(getButton(SMALL_TIP)).toBeEnabled();
    expect(getView().queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(app.accessibility.announcements.at(-1)).toBe('Waiting for the store…');
  });

  it('shows the outcome of a purchase during which the sheet was closed and reopened', async () => {
    await launchTiers(createFakeTipStore('success'));
    await pressButton(SMALL_TIP);
    await pressButton('Close');
    await pressButton('Support the developer');
    await advanceTime(FAKE_STORE_DELAY_MS);
    expect(getHeading('Thank you!')).toBeOnTheScreen();
  });

  it('buys once for a double tap', async () => {
    const buy = jest.fn(createFakeTipStore('success').buy);
    await launchTiers(createTipStore({ buy }));
    await pressInOneFrame(getButton(SMALL_TIP), getButton(SMALL_TIP));
    expect(buy.mock.calls).toEqual([['tip_small']]);
  });
});
