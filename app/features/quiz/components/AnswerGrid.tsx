import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IntervalGrid, type GridSpace } from '../../../../components/music/IntervalGrid';
import { IntervalTile, type TileAppearance } from '../../../../components/music/IntervalTile';
import type { Interval } from '../../../../domain/intervals';

interface AnswerGridProps {
  intervals: readonly Interval[];
  correctInterval: Interval;
  answer: Interval | null;
  width: number;
  space: GridSpace;
  onAnswer: (interval: Interval) => void;
}

export const AnswerGrid = memo(function AnswerGrid(props: AnswerGridProps): ReactElement {
  const { correctInterval, answer, onAnswer, ...gridProps } = props;
  const { t } = useTranslation();

  function getState(interval: Interval): {
    appearance: TileAppearance;
    accessibilityHint?: string;
  } {
    if (answer === null) return { appearance: 'answer' };
    if (interval === correctInterval)
      return { appearance: 'correct', accessibilityHint: t('quiz.correctAnswer') };
    if (interval === answer)
      return { appearance: 'incorrect', accessibilityHint: t('quiz.yourAnswer') };
    return { appearance: 'locked' };
  }

  return (
    <IntervalGrid
      {...gridProps}
      renderTile={(interval, size) => (
        <IntervalTile
          key={interval}
          interval={interval}
          size={size}
          disabled={answer !== null}
          onPress={() => onAnswer(interval)}
          {...getState(interval)}
        />
      )}
    />
  );
});
