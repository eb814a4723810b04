import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/ui/Text';
import { getSemitoneCount } from '../../../../domain/intervals';
import type { Question } from '../../../../domain/questions';
import { getTritoneSpelling } from '../../../../domain/spelling';

interface IntervalCaptionProps {
  question: Question;
}

function formatCaption(t: TFunction, { interval, direction, lowMidi }: Question): string {
  if (interval === 'P1') {
    return t(direction === 'harm' ? 'explanation.harmonicUnison' : 'explanation.melodicUnison');
  }
  const size = t('interval.semitoneCount', { count: getSemitoneCount(interval) });
  const caption = t(`explanation.size.${direction}`, { size });
  return interval === 'TT'
    ? `${t(`interval.${getTritoneSpelling(lowMidi)}`)}\n${caption}`
    : caption;
}

/** The interval's size and direction, and how a tritone is spelled. */
export function IntervalCaption({ question }: IntervalCaptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary">
      {formatCaption(t, question)}
    </Text>
  );
}
