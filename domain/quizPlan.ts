import { getItemAt } from './collections';
import type { Interval } from './intervals';
import { createLevelQuestions } from './levelDraw';
import { getLevel } from './levels';
import type { PracticeConfig } from './practiceConfig';
import { createPracticeDraw } from './practiceDraw';
import type { Question } from './questions';
import type { Random } from './random';
import { getDefaultSound, type Settings } from './settings';
import type { Statistics } from './statistics';

export type QuizPlan =
  { mode: 'level'; levelNumber: number } | { mode: 'practice'; config: PracticeConfig };

export interface QuestionSource {
  /** The intervals that the learner chooses from. */
  intervals: readonly Interval[];
  octaves: readonly number[];
  /** Call once for each `questionIndex`, in order. */
  drawQuestion(questionIndex: number, statistics: Statistics): Question;
}

export function createQuestionSource(
  plan: QuizPlan,
  settings: Settings,
  random: Random,
): QuestionSource {
  if (plan.mode === 'practice') {
    const drawPracticeQuestion = createPracticeDraw(plan.config, random);
    return {
      intervals: plan.config.intervals,
      octaves: plan.config.octaves,
      drawQuestion: (_questionIndex, statistics) => drawPracticeQuestion(statistics),
    };
  }
  const level = getLevel(plan.levelNumber);
  const questions = createLevelQuestions(level, getDefaultSound(settings), random);
  return {
    intervals: level.intervals,
    octaves: settings.defaultOctaves,
    drawQuestion: (questionIndex) => getItemAt(questions, questionIndex),
  };
}
