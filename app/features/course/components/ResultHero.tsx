import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedView, POP_ANIMATION } from '../../../../components/ui/AnimatedView';
import { Figures } from '../../../../components/ui/Figures';
import { FocusedHeading } from '../../../../components/ui/FocusedHeading';
import { Hero } from '../../../../components/ui/Hero';
import { Stars } from '../../../../components/ui/Stars';
import { Text } from '../../../../components/ui/Text';
import { createRange, getItemAt } from '../../../../domain/collections';
import type { Level } from '../../../../domain/levels';
import {
  calculateStars,
  countAnswersToNextStar,
  MAX_STARS,
  QUESTIONS_PER_LEVEL,
} from '../../../../domain/scoring';
import { DURATION_MS, SPACING } from '../../../../theme/tokens';

interface ResultHeroProps {
  level: Level;
  score: number;
  bestStars: number;
  isNewBest: boolean;
}

const STAR_SIZE = 68;
const HEADLINE_KEYS = ['noStars', 'oneStar', 'twoStars', 'threeStars'] as const;

function formatNextGoal(t: TFunction, score: number): string {
  const count = countAnswersToNextStar(score);
  if (count === null) return t('result.allStars');
  return t(calculateStars(score) === 0 ? 'result.toFirstStar' : 'result.toNextStar', { count });
}

export function ResultHero({ level, score, bestStars, isNewBest }: ResultHeroProps): ReactElement {
  const { t } = useTranslation();
  const starCount = calculateStars(score);
  const headline = t(`result.headline.${getItemAt(HEADLINE_KEYS, starCount)}`);
  const earnedText = t('common.labelledValue', {
    label: t('result.earned'),
    value: t('common.starCount', { count: starCount }),
  });
  const figures = [
    {
      label: t('result.score'),
      value: t('common.countOfTotal', { value: score, total: QUESTIONS_PER_LEVEL }),
    },
    {
      label: t(isNewBest ? 'result.newBest' : 'result.best'),
      spokenValue: t('common.starCount', { count: bestStars }),
      value: (
        <View style={styles.stars}>
          <Stars earnedCount={bestStars} size={28} emptyColor="onHero" />
        </View>
      ),
    },
  ];

  return (
    <Hero figures={<Figures isOnHero figures={figures} />}>
      <Text variant="label" weight="medium" color="onHero" align="center">
        {`${t('level.number', { number: level.number })} · ${t(`level.title.${level.titleKey}`)}`}
      </Text>
      <View style={styles.stars}>
        {createRange(1, MAX_STARS).map((starNumber) => (
          <View key={starNumber}>
            <Stars earnedCount={0} totalCount={1} size={STAR_SIZE} emptyColor="onHero" />
            {starNumber <= starCount && (
              <AnimatedView
                animation={{ ...POP_ANIMATION, animationDelay: starNumber * DURATION_MS.fast }}
                style={StyleSheet.absoluteFill}
              >
                <Stars earnedCount={1} totalCount={1} size={STAR_SIZE} />
              </AnimatedView>
            )}
          </View>
        ))}
      </View>
      <FocusedHeading
        label={`${headline} ${earnedText}`}
        variant="display"
        color="onHero"
        align="center"
      >
        {headline}
      </FocusedHeading>
      <Text variant="label" color="onHero" align="center">
        {formatNextGoal(t, score)}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
