import { createConfusionPractice, listConfusions } from '../../domain/confusions';
import { createStatistics } from '../support/createStatistics';

describe('listConfusions', () => {
  it('is empty when every answer was correct', () => {
    expect(listConfusions(createStatistics(['m3', 'asc', 'm3', 4]))).toEqual([]);
  });

  it('sums a confusion over the directions in which it occurred', () => {
    const statistics = createStatistics(
      ['P5', 'harm', 'P4', 2],
      ['P5', 'asc', 'P4', 1],
      ['P5', 'desc', 'P5', 1],
    );
    expect(listConfusions(statistics)).toEqual([
      { interval: 'P5', answer: 'P4', count: 3, directions: ['asc', 'harm'] },
    ]);
  });

  it('lists which interval was answered as which, most frequent first', () => {
    const statistics = createStatistics(
      ['m3', 'asc', 'M3', 1],
      ['M3', 'asc', 'm3', 2],
      ['M7', 'asc', 'm7', 3],
    );
    expect(listConfusions(statistics).map(({ interval, answer }) => [interval, answer])).toEqual([
      ['M7', 'm7'],
      ['M3', 'm3'],
      ['m3', 'M3'],
    ]);
  });
});

describe('createConfusionPractice', () => {
  it('selects exactly the confused intervals and their directions', () => {
    const confusions = [
      { interval: 'P5', answer: 'P4', count: 2, directions: ['harm'] },
      { interval: 'P4', answer: 'M3', count: 1, directions: ['asc', 'harm'] },
    ];
    expect(createConfusionPractice(confusions, { instrument: 'guitar', octaves: [3] })).toEqual({
      intervals: ['M3', 'P4', 'P5'],
      directions: ['asc', 'harm'],
      instrument: 'guitar',
      octaves: [3],
    });
  });
});
