import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { Message } from '../../../../components/ui/Message';
import { createConfusionPractice, listConfusions } from '../../../../domain/confusions';
import type { PracticeConfig } from '../../../../domain/practiceConfig';
import type { Statistics } from '../../../../domain/statistics';
import { IntervalRow } from './IntervalRow';

interface ConfusionsCardProps {
  /** Must contain at least one attempt. */
  statistics: Statistics;
  sound: Pick<PracticeConfig, 'instrument' | 'octaves'>;
  onPractise: (config: PracticeConfig) => void;
}

const MAX_CONFUSION_COUNT = 4;

export function ConfusionsCard({
  statistics,
  sound,
  onPractise,
}: ConfusionsCardProps): ReactElement {
  const { t } = useTranslation();
  const confusions = listConfusions(statistics).slice(0, MAX_CONFUSION_COUNT);

  if (confusions.length === 0) {
    return (
      <Card>
        <Message
          icon="done-all"
          tone="correct"
          title={t('result.noMistakesTitle')}
          message={t('result.noMistakesMessage')}
        />
      </Card>
    );
  }

  return (
    <Card title={t('confusions.title')}>
      {confusions.map(({ interval, answer, count }) => (
        <IntervalRow
          key={`${interval}:${answer}`}
          interval={interval}
          detail={t('confusions.answeredAs', { answer: t(`interval.name.${answer}`) })}
          value={`${count}×`}
          spokenValue={t('confusions.timesCount', { count })}
        />
      ))}
      <Button
        isCompact
        variant="tonal"
        icon="tune"
        label={t('confusions.practise')}
        onPress={() => onPractise(createConfusionPractice(confusions, sound))}
      />
    </Card>
  );
}
