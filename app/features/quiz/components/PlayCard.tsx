import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedView, type Animation } from '../../../../components/ui/AnimatedView';
import { createCardSurface } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { clampValue } from '../../../../domain/frames';
import type { Question } from '../../../../domain/questions';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import { useInitialFocus } from '../../../../hooks/useInitialFocus';
import { usePlaybackFlag } from '../../../../hooks/usePlayback';
import { RADIUS, SPACING } from '../../../../theme/tokens';
import { createThemedStyles, useTheme } from '../../../../theme/useTheme';

interface PlayCardProps {
  question: Question;
  /** The space on screen, which sets the button's size. */
  height: number;
  onPlay: () => void;
}

/** At the default text size. */
const TEXT_AND_PADDING_HEIGHT = 128;
const MIN_AREA_SIZE = 84;
const MIN_EXPANDED_AREA_SIZE = 120;
const MAX_AREA_SIZE = 184;
const RING_RATIOS = [1.48, 1.24];
const OUTER_RING_RATIO = Math.max(...RING_RATIOS);
const PULSE_ANIMATION: Animation = {
  animationName: {
    from: { opacity: 0.4, transform: [{ scale: 0.68 }] },
    to: { opacity: 0, transform: [{ scale: 1.05 }] },
  },
  animationDuration: 800,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

export function PlayCard({ question, height, onPlay }: PlayCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useAccessibility();
  const freeHeight = height - TEXT_AND_PADDING_HEIGHT * fontScale - SPACING.xl;
  const areaSize = clampValue(freeHeight, MIN_AREA_SIZE * Math.min(fontScale, 1.6), MAX_AREA_SIZE);
  const isExpanded = freeHeight > MIN_EXPANDED_AREA_SIZE;
  const context = (
    <Text variant="label" weight="semibold" color="textSecondary" align="center">
      {`${t(`instrument.${question.instrument}`)} · ${t(`direction.short.${question.direction}`)}`}
    </Text>
  );

  return (
    <View style={[styles.card, isExpanded && styles.expandedCard]}>
      <LinearGradient colors={[colors.headerStart, colors.card]} style={styles.gradient} />
      {isExpanded && context}
      <PlayButton areaSize={areaSize} onPress={onPlay} />
      <View style={styles.prompt}>
        <Text isHeading variant={isExpanded ? 'title' : 'heading'} align="center">
          {t('quiz.prompt')}
        </Text>
        {isExpanded ? (
          <Text variant="label" color="textSecondary" align="center">
            {t('quiz.playHint')}
          </Text>
        ) : (
          context
        )}
      </View>
    </View>
  );
}

/** Its label stays the same during playback, so that a screen reader has nothing to say over the notes. */
function PlayButton({
  areaSize,
  onPress,
}: {
  areaSize: number;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const focusRef = useInitialFocus();
  const isPlaying = usePlaybackFlag(({ isActive }) => isActive);
  const size = areaSize / OUTER_RING_RATIO;

  return (
    <View style={[styles.buttonArea, { width: areaSize, height: areaSize }]}>
      {RING_RATIOS.map((ratio) => (
        <View key={ratio} style={[styles.ring, { width: size * ratio, height: size * ratio }]} />
      ))}
      {isPlaying && (
        <AnimatedView animation={PULSE_ANIMATION} style={[styles.ring, StyleSheet.absoluteFill]} />
      )}
      <Touchable
        ref={focusRef}
        label={t('quiz.play')}
        onPress={onPress}
        style={[styles.button, { width: size, height: size }]}
      >
        <Icon
          name={isPlaying ? 'volume-up' : 'play-arrow'}
          size={Math.round(size / 2)}
          color="onPrimary"
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...createCardSurface(colors),
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  expandedCard: { gap: SPACING.lg },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.lg },
  prompt: { gap: 2 },
  buttonArea: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    opacity: 0.12,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
