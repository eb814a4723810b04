import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedView, POP_ANIMATION } from '../../../../components/ui/AnimatedView';
import { Icon, type IconName } from '../../../../components/ui/Icon';
import { Row } from '../../../../components/ui/Row';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { Text } from '../../../../components/ui/Text';
import type { Question } from '../../../../domain/questions';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import { useIsFirstFrameDrawn } from '../../../../hooks/useIsFirstFrameDrawn';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme/tokens';
import { PICTURE_MODES, type PictureMode } from '../pictureLayout';

interface VerdictHeaderProps {
  question: Question;
  width: number;
  isCorrect: boolean;
  pictureMode: PictureMode;
  onPictureModeChange: (mode: PictureMode) => void;
}

const TOGGLE_WIDTH = 3 * MIN_TOUCH_SIZE + SPACING.xs;
/** At the default text size: a letter of the title, and the longest word of a name. */
const TITLE_LETTER_WIDTH = 13.5;
const MIN_NAME_WIDTH = 100;

export function VerdictHeader({
  question,
  width,
  isCorrect,
  pictureMode,
  onPictureModeChange,
}: VerdictHeaderProps): ReactElement {
  const { t } = useTranslation();
  const verdict = isCorrect ? 'correct' : 'incorrect';
  const name = t(`interval.name.${question.interval}`);
  const nameWidth = (width - TOGGLE_WIDTH) / useAccessibility().fontScale;
  const modes: Record<PictureMode, { label: string; icon: IconName }> = {
    both: { label: t('explanation.showBoth'), icon: 'view-agenda' },
    staff: { label: t('explanation.showStaff'), icon: 'music-note' },
    instrument: {
      label: t(`explanation.showInstrument.${question.instrument}`),
      icon: question.instrument === 'piano' ? 'piano' : 'grid-on',
    },
  };

  return (
    <Row wrap gap={SPACING.xs}>
      <View style={nameWidth < MIN_NAME_WIDTH ? styles.titlesAbove : styles.titlesBeside}>
        <Row gap={SPACING.xs}>
          <VerdictIcon verdict={verdict} />
          <Text grow variant="label" weight="semibold" color={verdict}>
            {t(`explanation.${verdict}`)}
          </Text>
        </Row>
        <Text
          isHeading
          variant={name.length * TITLE_LETTER_WIDTH > nameWidth ? 'heading' : 'title'}
        >
          {name}
        </Text>
      </View>
      <SegmentedControl
        label={t('explanation.picture')}
        options={PICTURE_MODES}
        value={pictureMode}
        onChange={onPictureModeChange}
        getLabel={(mode) => modes[mode].label}
        getIcon={(mode) => modes[mode].icon}
      />
    </Row>
  );
}

/** The animation starts from transparent, so it can wait for the first frame at no visual cost. */
function VerdictIcon({ verdict }: { verdict: 'correct' | 'incorrect' }): ReactElement {
  const icon = (
    <Icon
      isInline
      name={verdict === 'correct' ? 'check-circle' : 'cancel'}
      size={16}
      color={verdict}
    />
  );
  return useIsFirstFrameDrawn() ? (
    <AnimatedView animation={POP_ANIMATION}>{icon}</AnimatedView>
  ) : (
    <View style={styles.transparent}>{icon}</View>
  );
}

const styles = StyleSheet.create({
  titlesBeside: { flex: 1 },
  transparent: { opacity: 0 },
  titlesAbove: { width: '100%' },
});
