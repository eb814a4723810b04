import { createRange } from '../../domain/collections';
import { createQuestionSource } from '../../domain/quizPlan';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { countItems } from '../support/countItems';
import { createStatistics } from '../support/createStatistics';
import { isInOctaves, isPlayable, OFFERED_OCTAVES } from '../support/expectedNotes';
import { createSeededRandom } from '../support/seededRandom';

function createSource(plan, settings = {}) {
  return createQuestionSource(plan, { ...DEFAULT_SETTINGS, ...settings }, createSeededRandom(1));
}

function drawQuestions(source, questionCount, statistics = {}) {
  return createRange(0, questionCount - 1).map((index) => source.drawQuestion(index, statistics));
}

describe('a level', () => {
  const plan = { mode: 'level', levelNumber: 7 };

  it('offers the intervals of the level and the default octaves', () => {
    expect(createSource(plan)).toMatchObject({
      intervals: ['P1', 'M3', 'P5', 'P8'],
      octaves: [3, 4],
    });
  });

  it('asks each interval equally often in the direction of the level', () => {
    const names = drawQuestions(createSource(plan), 20).map(
      ({ interval, direction }) => `${interval} ${direction}`,
    );
    expect(countItems(names)).toEqual({ 'P1 desc': 5, 'M3 desc': 5, 'P5 desc': 5, 'P8 desc': 5 });
  });

  it('ignores the statistics', () => {
    const statistics = createStatistics(['P5', 'desc', 'M3', 10]);
    expect(drawQuestions(createSource(plan), 20, statistics)).toEqual(
      drawQuestions(createSource(plan), 20),
    );
  });

  it.each(['piano', 'guitar'])('draws playable %s questions in every level and octave', (name) => {
    for (const levelNumber of createRange(1, 17)) {
      for (const octaves of [[], ...OFFERED_OCTAVES[name].map((octave) => [octave])]) {
        const settings = { defaultInstrument: name, defaultOctaves: octaves };
        const source = createSource({ mode: 'level', levelNumber }, settings);
        const invalidQuestions = drawQuestions(source, 20).filter(
          (question) =>
            question.instrument !== name ||
            !isPlayable(question) ||
            !isInOctaves(question, octaves),
        );
        expect(invalidQuestions).toEqual([]);
      }
    }
  });
});

describe('a practice', () => {
  const config = {
    intervals: ['m2', 'M2'],
    directions: ['harm'],
    instrument: 'guitar',
    octaves: [2],
  };
  const plan = { mode: 'practice', config };

  it('offers the configured intervals and octaves', () => {
    expect(createSource(plan)).toMatchObject({ intervals: ['m2', 'M2'], octaves: [2] });
  });

  it('follows its configuration instead of the settings, beyond 20 questions', () => {
    for (const question of drawQuestions(createSource(plan), 100)) {
      expect(question).toMatchObject({ instrument: 'guitar', direction: 'harm' });
      expect(isInOctaves(question, [2])).toBe(true);
    }
  });

  it('weights each draw by the statistics that it receives', () => {
    const source = createSource(plan);
    const countIntervals = (statistics) =>
      countItems(drawQuestions(source, 10, statistics).map(({ interval }) => interval));

    expect(countIntervals({})).toEqual({ m2: 5, M2: 5 });
    // The weights are 5.5 and 1, so the heavier interval gets ceil(10 × 5.5 / 6.5) questions.
    expect(countIntervals(createStatistics(['m2', 'harm', 'M2', 5]))).toEqual({ m2: 9, M2: 1 });
  });
});
