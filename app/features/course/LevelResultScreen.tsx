import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';
import { Screen } from '../../../components/ui/Screen';
import { getLevel, LEVELS } from '../../../domain/levels';
import { getBestStars } from '../../../domain/progress';
import { calculateStars, MAX_STARS } from '../../../domain/scoring';
import { getDefaultSound } from '../../../domain/settings';
import { calculateTotal } from '../../../domain/statistics';
import { useLayout } from '../../../hooks/useLayout';
import { useProgress, useSettings } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import type { RouteProps } from '../../navigation/routes';
import { ConfusionsCard } from '../statistics/components/ConfusionsCard';
import { Confetti } from './components/Confetti';
import { ResultHero } from './components/ResultHero';

export function LevelResultScreen({ navigation, route }: RouteProps<'LevelResult'>): ReactElement {
  const { levelNumber, sessionStatistics, isNewBest } = route.params;
  const { t } = useTranslation();
  const { isStacked, isWide } = useLayout();
  const { settings } = useSettings();
  const bestStars = getBestStars(useProgress(), levelNumber);
  const score = calculateTotal(sessionStatistics).correct;
  const hasNextLevel = levelNumber < LEVELS.length;
  const shouldRetry = bestStars === 0 || !hasNextLevel;
  const startLevel = (number: number): void =>
    navigation.replace('Quiz', { mode: 'level', levelNumber: number });

  const nextLevelButton = hasNextLevel && (
    <Button
      variant={shouldRetry ? 'tonal' : 'filled'}
      label={t('result.nextLevel')}
      onPress={() => startLevel(levelNumber + 1)}
    />
  );
  const footer = (
    <>
      {!isWide && nextLevelButton}
      <Columns columnCount={isStacked ? 1 : isWide && hasNextLevel ? 3 : 2}>
        <Button
          variant={shouldRetry ? 'filled' : 'tonal'}
          icon="replay"
          label={t('common.retry')}
          onPress={() => startLevel(levelNumber)}
        />
        <Button
          variant="tonal"
          icon="home"
          label={t('common.home')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
        {isWide && nextLevelButton}
      </Columns>
    </>
  );

  return (
    <>
      <Screen footer={footer}>
        <Columns columnCount={isWide ? 2 : 1} gap={SPACING.md}>
          <ResultHero
            level={getLevel(levelNumber)}
            score={score}
            bestStars={bestStars}
            isNewBest={isNewBest}
          />
          <ConfusionsCard
            statistics={sessionStatistics}
            sound={getDefaultSound(settings)}
            onPractise={(config) => navigation.replace('Quiz', { mode: 'practice', config })}
          />
        </Columns>
      </Screen>
      {calculateStars(score) === MAX_STARS && <Confetti />}
    </>
  );
}
