import type { Instrument } from './instruments';
import type { Direction, Interval } from './intervals';
import type { Question } from './questions';
import type { Random } from './random';
import { formatScientificPitch, spellInterval } from './spelling';

export interface Attempt {
  id: string;
  /** ISO 8601 timestamp. */
  createdAt: string;
  mode: 'level' | 'practice';
  levelNumber: number | null;
  interval: Interval;
  direction: Direction;
  instrument: Instrument;
  /** ASCII scientific pitch notation, such as "Eb4". */
  lowNote: string;
  answer: Interval;
  correct: boolean;
}

interface AttemptInput {
  question: Question;
  answer: Interval;
  /** Null in practice. */
  levelNumber: number | null;
  answeredAt: Date;
}

export function createAttempt(input: AttemptInput, random: Random): Attempt {
  const { question, answer, levelNumber, answeredAt } = input;
  return {
    id: `${answeredAt.getTime().toString(36)}-${random().toString(36).slice(2, 8)}`,
    createdAt: answeredAt.toISOString(),
    mode: levelNumber === null ? 'practice' : 'level',
    levelNumber,
    interval: question.interval,
    direction: question.direction,
    instrument: question.instrument,
    lowNote: formatScientificPitch(spellInterval(question.lowMidi, question.interval).low),
    answer,
    correct: answer === question.interval,
  };
}
