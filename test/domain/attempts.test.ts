import { createAttempt } from '../../domain/attempts';
import { createSeededRandom } from '../support/seededRandom';

const INPUT = {
  question: { interval: 'M3', direction: 'desc', instrument: 'guitar', lowMidi: 63 },
  answer: 'M3',
  levelNumber: 7,
  answeredAt: new Date('2026-03-01T09:00:00.000Z'),
};

describe('createAttempt', () => {
  const random = createSeededRandom(1);

  it('describes a correct level answer with its spelled low note', () => {
    expect(createAttempt(INPUT, random)).toEqual({
      id: expect.any(String),
      createdAt: '2026-03-01T09:00:00.000Z',
      mode: 'level',
      levelNumber: 7,
      interval: 'M3',
      direction: 'desc',
      instrument: 'guitar',
      lowNote: 'Eb4',
      answer: 'M3',
      correct: true,
    });
  });

  it('marks another interval as incorrect', () => {
    const attempt = createAttempt({ ...INPUT, answer: 'm3' }, random);
    expect(attempt).toMatchObject({ answer: 'm3', correct: false });
  });

  it('uses practice mode without a level number', () => {
    const attempt = createAttempt({ ...INPUT, levelNumber: null }, random);
    expect(attempt).toMatchObject({ mode: 'practice', levelNumber: null });
  });

  it('gives attempts of the same millisecond distinct ids', () => {
    const ids = Array.from({ length: 100 }, () => createAttempt(INPUT, random).id);
    expect(new Set(ids).size).toBe(100);
  });
});
