import * as fc from 'fast-check';
import { calculateScrollOffset, clampValue } from '../../domain/frames';
import { areFramesInView } from '../support/instrumentViewports';

const createFrame = (left, width = 40) => ({ left, top: 0, width, height: 100 });

describe('clampValue', () => {
  it.each([
    [5, 10],
    [15, 15],
    [25, 20],
  ])('maps %i to %i in the range 10–20', (value, expected) => {
    expect(clampValue(value, 10, 20)).toBe(expected);
  });
});

describe('calculateScrollOffset', () => {
  it.each([
    ['centres two frames', [400, 560], 350],
    ['centres two frames in descending order', [560, 400], 350],
    ['stops at the start of the content', [0, 40], 0],
    ['stops at the end of the content', [920, 960], 700],
  ])('%s', (_name, lefts, expected) => {
    const frames = lefts.map((left) => createFrame(left));
    expect(calculateScrollOffset(frames, 300, 1000)).toBe(expected);
  });

  it('does not scroll content that is narrower than the viewport', () => {
    expect(calculateScrollOffset([createFrame(160)], 300, 200)).toBe(0);
  });

  it('shows any two frames that fit in the viewport together', () => {
    fc.assert(
      fc.property(fc.nat(960), fc.nat(260), (left, distance) => {
        const frames = [createFrame(left), createFrame(Math.min(left + distance, 960))];
        expect(areFramesInView(frames, 300, 1000)).toBe(true);
      }),
    );
  });
});
