import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAccessibility } from '../../hooks/useAccessibility';
import { useLayout } from '../../hooks/useLayout';
import { DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { FocusedHeading } from './FocusedHeading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
}

const DISMISS_DISTANCE = 80;
const WIDTH_AT_DEFAULT_TEXT_SIZE = 520;

/** A bottom sheet that also closes when its handle is dragged down. */
export function Sheet({ title, children, onClose }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { insets, availableWidth, fontScale } = useLayout();
  const { isReduceMotionEnabled } = useAccessibility();
  const width = Math.min(availableWidth + 2 * SPACING.lg, WIDTH_AT_DEFAULT_TEXT_SIZE * fontScale);

  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else
        dragDistance.set(withTiming(0, { duration: isReduceMotionEnabled ? 0 : DURATION_MS.fast }));
    });

  return (
    <Overlay label={title} onDismiss={onClose}>
      <View pointerEvents="box-none" style={[styles.frame, { marginTop: insets.top + SPACING.sm }]}>
        <GestureHandlerRootView style={[styles.shrink, { width }]}>
          <Animated.View style={[styles.sheet, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={styles.handle} />
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              <FocusedHeading variant="title" align="center">
                {title}
              </FocusedHeading>
              {children}
            </ScrollView>
          </Animated.View>
        </GestureHandlerRootView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  shrink: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
  },
  handleArea: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    paddingTop: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
