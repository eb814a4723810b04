import type { TFunction } from 'i18next';
import { calculateAccuracy, type Tally } from '../../../domain/statistics';

export const NO_VALUE = '—';

export function formatAccuracy(tally: Tally): string {
  const accuracy = calculateAccuracy(tally);
  return accuracy === null ? NO_VALUE : `${accuracy}%`;
}

/** Returns screen-reader text such as "Minor 3rd: 75%, 4 answers". */
export function describeTally(t: TFunction, label: string, tally: Tally): string {
  const value =
    tally.attempts === 0
      ? t('statistics.noAnswers')
      : `${formatAccuracy(tally)}, ${t('common.answerCount', { count: tally.attempts })}`;
  return t('common.labelledValue', { label, value });
}
