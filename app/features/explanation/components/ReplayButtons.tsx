import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import type { Interval } from '../../../../domain/intervals';
import { createComparisonQuestion, type Question } from '../../../../domain/questions';
import { usePlayback } from '../../../../hooks/usePlayback';
import { SPACING } from '../../../../theme/tokens';

interface ReplayButtonsProps {
  question: Question;
  answer: Interval;
  isStacked: boolean;
}

export function ReplayButtons({ question, answer, isStacked }: ReplayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { playInterval } = usePlayback();
  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      <Button
        isCompact
        variant="tonal"
        icon="replay"
        label={t('explanation.hearAgain')}
        onPress={() => playInterval(question)}
        style={styles.replay}
      />
      {answer !== question.interval && (
        <Button
          isCompact
          variant="tonal"
          icon="volume-up"
          label={t(`interval.hear.${answer}`)}
          onPress={() => playInterval(createComparisonQuestion(question, answer))}
          style={styles.comparison}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  replay: { flexGrow: 1 },
  comparison: { flexGrow: 1, flexShrink: 1 },
});
