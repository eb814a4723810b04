import { calculateSum, createRange, getItemAt, toggleItem } from '../../domain/collections';

describe('createRange', () => {
  it('includes both ends', () => {
    expect(createRange(2, 5)).toEqual([2, 3, 4, 5]);
  });

  it('is empty when the last integer precedes the first', () => {
    expect(createRange(5, 2)).toEqual([]);
  });
});

describe('getItemAt', () => {
  it('returns a falsy item', () => {
    expect(getItemAt([7, 0], 1)).toBe(0);
  });

  it.each([-1, 2])('throws a RangeError for index %i of two items', (index) => {
    expect(() => getItemAt(['a', 'b'], index)).toThrow(RangeError);
  });
});

describe('calculateSum', () => {
  it.each([
    [[], 0],
    [[1, 2, 4], 7],
  ])('sums %j to %i', (values, expected) => {
    expect(calculateSum(values)).toBe(expected);
  });
});

describe('toggleItem', () => {
  it('inserts an unselected item in the order of all items', () => {
    expect(toggleItem([1, 2, 3, 4], [3, 1], 2)).toEqual([1, 2, 3]);
  });

  it('removes a selected item', () => {
    expect(toggleItem([1, 2, 3, 4], [1, 3], 3)).toEqual([1]);
  });
});
