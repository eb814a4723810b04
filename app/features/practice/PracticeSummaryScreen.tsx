import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Figures } from '../../../components/ui/Figures';
import { FocusedHeading } from '../../../components/ui/FocusedHeading';
import { Hero } from '../../../components/ui/Hero';
import { Message } from '../../../components/ui/Message';
import { Screen } from '../../../components/ui/Screen';
import { calculateTotal, countMisses, listMissedIntervals } from '../../../domain/statistics';
import type { RouteProps } from '../../navigation/routes';
import { formatAccuracy } from '../statistics/accuracyText';
import { ConfusionsCard } from '../statistics/components/ConfusionsCard';
import { IntervalRow } from '../statistics/components/IntervalRow';

const MAX_MISSED_COUNT = 3;

export function PracticeSummaryScreen({
  navigation,
  route,
}: RouteProps<'PracticeSummary'>): ReactElement {
  const { config, sessionStatistics } = route.params;
  const { t } = useTranslation();
  const total = calculateTotal(sessionStatistics);
  const mostMissed = listMissedIntervals(sessionStatistics).slice(0, MAX_MISSED_COUNT);
  const footer = (
    <Button
      label={t('summary.backToSetup')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Practice' })}
    />
  );

  if (total.attempts === 0) {
    return (
      <Screen title={t('summary.title')} footer={footer}>
        <Message
          icon="hearing"
          title={t('summary.emptyTitle')}
          message={t('summary.emptyMessage')}
        />
      </Screen>
    );
  }

  const figures = [
    { label: t('summary.answered'), value: String(total.attempts) },
    { label: t('summary.correct'), value: String(total.correct) },
    { label: t('statistics.accuracy'), value: formatAccuracy(total) },
  ];

  return (
    <Screen footer={footer}>
      <Hero figures={<Figures isOnHero figures={figures} />}>
        <FocusedHeading variant="display" color="onHero" align="center">
          {t('summary.title')}
        </FocusedHeading>
      </Hero>
      {mostMissed.length > 0 && (
        <Card title={t('summary.mostMissed')}>
          {mostMissed.map((tally) => (
            <IntervalRow
              key={tally.interval}
              interval={tally.interval}
              detail={t('summary.missCount', {
                missCount: countMisses(tally),
                attempts: tally.attempts,
              })}
              value={formatAccuracy(tally)}
              spokenValue={t('common.labelledValue', {
                label: t('statistics.accuracy'),
                value: formatAccuracy(tally),
              })}
            />
          ))}
        </Card>
      )}
      <ConfusionsCard
        statistics={sessionStatistics}
        sound={config}
        onPractise={(confusionConfig) =>
          navigation.replace('Quiz', { mode: 'practice', config: confusionConfig })
        }
      />
    </Screen>
  );
}
