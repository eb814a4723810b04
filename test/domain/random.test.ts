import * as fc from 'fast-check';
import { pickItem, pickWeightedItem, shuffleItems } from '../../domain/random';
import { countItems } from '../support/countItems';
import { createSeededRandom } from '../support/seededRandom';

const LARGEST_RANDOM_VALUE = 1 - Number.EPSILON / 2;

describe('pickItem', () => {
  it.each([
    [0, 'a'],
    [0.33, 'a'],
    [0.34, 'b'],
    [0.67, 'c'],
    [LARGEST_RANDOM_VALUE, 'c'],
  ])('maps the random value %d to item %s of three', (value, expected) => {
    expect(pickItem(['a', 'b', 'c'], () => value)).toBe(expected);
  });
});

describe('pickWeightedItem', () => {
  const weights = { a: 1, b: 3, c: 6 };

  it.each([
    [0.09, 'a'],
    [0.11, 'b'],
    [0.39, 'b'],
    [0.41, 'c'],
    [LARGEST_RANDOM_VALUE, 'c'],
  ])('maps the random value %d to item %s for weights 1, 3 and 6', (value, expected) => {
    const getWeight = (item) => weights[item];
    expect(pickWeightedItem(['a', 'b', 'c'], getWeight, () => value)).toBe(expected);
  });
});

describe('shuffleItems', () => {
  it('returns a permutation without changing its input', () => {
    fc.assert(
      fc.property(fc.array(fc.integer()), fc.nat(), (items, seed) => {
        const shuffled = shuffleItems(Object.freeze(items), createSeededRandom(seed));
        expect(shuffled.sort()).toEqual([...items].sort());
      }),
    );
  });

  it('produces every order equally often', () => {
    const random = createSeededRandom(1);
    const orders = Array.from({ length: 6000 }, () => shuffleItems([1, 2, 3], random).join());
    const counts = Object.values(countItems(orders));
    expect(counts).toHaveLength(6);
    for (const count of counts) expect(Math.abs(count - 1000)).toBeLessThan(100);
  });
});
