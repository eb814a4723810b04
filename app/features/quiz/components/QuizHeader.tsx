import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { IconButton } from '../../../../components/ui/IconButton';
import { LabelledView } from '../../../../components/ui/LabelledView';
import { ProgressBar } from '../../../../components/ui/ProgressBar';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import type { QuizPlan } from '../../../../domain/quizPlan';
import { QUESTIONS_PER_LEVEL } from '../../../../domain/scoring';
import type { Tally } from '../../../../domain/statistics';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme/tokens';

interface QuizHeaderProps {
  plan: QuizPlan;
  questionNumber: number;
  tally: Tally;
  onExit: () => void;
}

/** Above this text scale the title needs the close button's width. */
const MAX_INLINE_FONT_SCALE = 2.5;

export function QuizHeader({ plan, questionNumber, tally, onExit }: QuizHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useAccessibility().fontScale > MAX_INLINE_FONT_SCALE;

  if (plan.mode === 'practice') {
    return (
      <Row wrap style={styles.header}>
        <View style={styles.practiceTitles}>
          <Text isHeading weight="semibold">
            {t('quiz.questionNumber', { number: questionNumber })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {tally.attempts === 0 ? t('practice.title') : t('quiz.practiceCount', { ...tally })}
          </Text>
        </View>
        <Button
          isCompact
          variant="tonal"
          label={t('quiz.end')}
          onPress={onExit}
          style={styles.end}
        />
      </Row>
    );
  }

  const title = t('level.number', { number: plan.levelNumber });
  const total = QUESTIONS_PER_LEVEL;
  return (
    <Row wrap gap={SPACING.xs} style={styles.header}>
      <View style={styles.close}>
        <IconButton icon="close" label={t('quiz.leave')} onPress={onExit} />
      </View>
      <LabelledView
        role="heading"
        label={`${title}, ${t('quiz.progress', { number: questionNumber, total })}`}
        style={[styles.progress, isStacked && styles.fullWidth]}
      >
        <Row wrap gap={0}>
          <Text grow variant="label" weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Text grow variant="label" color="textSecondary" align={isStacked ? undefined : 'right'}>
            {t('common.countOfTotal', { value: questionNumber, total })}
          </Text>
        </Row>
        <ProgressBar fraction={questionNumber / total} />
      </LabelledView>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  close: { marginLeft: -SPACING.sm },
  progress: { flexGrow: 1, flexBasis: 0, gap: SPACING.xs },
  fullWidth: { flexBasis: '100%' },
  title: { marginRight: SPACING.xl },
  practiceTitles: { flexGrow: 1, flexShrink: 1 },
  end: { minWidth: 104, maxWidth: '100%' },
});
