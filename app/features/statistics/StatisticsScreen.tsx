import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Figures } from '../../../components/ui/Figures';
import { Message } from '../../../components/ui/Message';
import { Screen } from '../../../components/ui/Screen';
import { getDefaultSound } from '../../../domain/settings';
import { calculateTotal, findHardestInterval } from '../../../domain/statistics';
import { useProgress, useSettings } from '../../../hooks/useStores';
import { ContinueButton } from '../course/components/ContinueButton';
import { formatAccuracy, NO_VALUE } from './accuracyText';
import { AccuracyChart } from './components/AccuracyChart';
import { AccuracyGrid } from './components/AccuracyGrid';
import { ConfusionsCard } from './components/ConfusionsCard';
import { ResetButton } from './components/ResetButton';
import { useFocusedStatistics } from './useFocusedStatistics';

export function StatisticsScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const statistics = useFocusedStatistics();
  const progress = useProgress();
  const { settings } = useSettings();
  const total = calculateTotal(statistics);

  if (total.attempts === 0) {
    return (
      // The key remounts the screen after a reset, which returns the focus and scroll to the title.
      <Screen key="empty" isTab title={t('statistics.title')}>
        <Message
          icon="insights"
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage')}
        >
          <ContinueButton progress={progress} />
          <Button
            variant="tonal"
            icon="tune"
            label={t('statistics.setUpPractice')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
          />
        </Message>
      </Screen>
    );
  }

  const hardest = findHardestInterval(statistics);
  const figures = [
    { label: t('statistics.accuracy'), value: formatAccuracy(total) },
    { label: t('statistics.answers'), value: total.attempts.toLocaleString(i18n.language) },
    {
      label: t('statistics.hardest'),
      value: hardest ? t(`interval.label.${hardest}`) : NO_VALUE,
      spokenValue: hardest ? t(`interval.name.${hardest}`) : t('statistics.none'),
    },
  ];

  return (
    <Screen isTab title={t('statistics.title')}>
      <Card>
        <Figures figures={figures} />
      </Card>
      <AccuracyChart statistics={statistics} />
      {hardest && (
        <ConfusionsCard
          statistics={statistics}
          sound={getDefaultSound(settings)}
          onPractise={(config) => navigation.navigate('Quiz', { mode: 'practice', config })}
        />
      )}
      <AccuracyGrid statistics={statistics} />
      <ResetButton />
    </Screen>
  );
}
