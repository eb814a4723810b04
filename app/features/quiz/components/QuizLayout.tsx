import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { GridSpace } from '../../../../components/music/IntervalGrid';
import type { Size } from '../../../../domain/frames';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACING } from '../../../../theme/tokens';
import { createThemedStyles } from '../../../../theme/useTheme';

interface QuizLayoutProps {
  header: ReactNode;
  /** The Play card or the explanation, for the space that it has on screen. */
  renderPanel: (size: Size) => ReactNode;
  renderAnswers: (width: number, space: GridSpace) => ReactNode;
  nextButton: ReactNode;
  /** The panel scrolls into view whenever this value changes. */
  panelKey: string;
}

const GAP = SPACING.sm;
/** Keeps the panel's shadow inside its scroll view. */
const SHADOW_MARGIN = SPACING.xs;
const MAX_LANDSCAPE_WIDTH = 1100;
const MIN_LARGE_TILES_HEIGHT = 700;

function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}

/** Portrait stacks the panel above the answers. Landscape sets them side by side. */
export function QuizLayout({
  header,
  renderPanel,
  renderAnswers,
  nextButton,
  panelKey,
}: QuizLayoutProps): ReactElement {
  const styles = useStyles();
  const { insets, isLandscape, availableWidth, contentWidth, hasFixedBars } = useLayout();
  const { isReduceMotionEnabled } = useAccessibility();
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  // No measured height depends on the panel's content, so the panel can be sized from them.
  const [viewportHeight, measureViewport] = useMeasuredHeight();
  const [answersHeight, measureAnswers] = useMeasuredHeight();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [firstPanelKey] = useState(panelKey);
  const isHeaderInScroller = !isLandscape && !hasFixedBars;

  const scrollToPanel = useEffectEvent(() =>
    scrollRef.current?.scrollTo({
      y: isHeaderInScroller ? headerHeight + GAP : 0,
      animated: !isReduceMotionEnabled,
    }),
  );
  useEffect(() => {
    if (panelKey !== firstPanelKey) scrollToPanel();
  }, [panelKey, firstPanelKey]);

  const width = isLandscape
    ? (Math.min(availableWidth, MAX_LANDSCAPE_WIDTH) - 2 * GAP) / 2
    : contentWidth;
  const panelHeight = viewportHeight - 2 * SHADOW_MARGIN - (isLandscape ? 0 : answersHeight + GAP);
  const panel = renderPanel({ width, height: panelHeight });
  const portraitSpace = height < MIN_LARGE_TILES_HEIGHT ? 'short' : 'regular';
  const answers = renderAnswers(width, isLandscape ? 'column' : portraitSpace);
  const scrollerStyle = { width: width + 2 * SHADOW_MARGIN };

  function renderPanelScroller(content: ReactNode): ReactElement {
    return (
      <ScrollView
        ref={scrollRef}
        onLayout={measureViewport}
        alwaysBounceVertical={false}
        style={[styles.scroller, scrollerStyle]}
        contentContainerStyle={styles.scrollContent}
      >
        {content}
      </ScrollView>
    );
  }

  const safeAreaPadding = {
    paddingTop: Math.max(insets.top, SPACING.xs),
    paddingBottom: Math.max(insets.bottom, SPACING.sm) - (isLandscape ? SHADOW_MARGIN : 0),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {isLandscape ? (
        <View style={styles.landscape}>
          <View style={scrollerStyle}>{renderPanelScroller(panel)}</View>
          <View style={scrollerStyle}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.scrollContent, styles.answersColumn]}
            >
              {header}
              {answers}
            </ScrollView>
            <View style={[styles.bar, styles.landscapeFooter]}>{nextButton}</View>
          </View>
        </View>
      ) : (
        <View style={[styles.portrait, scrollerStyle]}>
          {hasFixedBars && <View style={styles.bar}>{header}</View>}
          {renderPanelScroller(
            <>
              {isHeaderInScroller && <View onLayout={measureHeader}>{header}</View>}
              {panel}
              <View onLayout={measureAnswers}>{answers}</View>
            </>,
          )}
          <View style={[styles.bar, styles.footer]}>{nextButton}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  portrait: { flex: 1, maxHeight: 1000 },
  landscape: { flex: 1, maxHeight: 640, flexDirection: 'row', gap: GAP },
  scroller: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: GAP, padding: SHADOW_MARGIN },
  answersColumn: { gap: SPACING.xs, paddingTop: 0 },
  bar: { paddingHorizontal: SHADOW_MARGIN },
  landscapeFooter: { paddingBottom: SHADOW_MARGIN },
  footer: { paddingTop: SPACING.xs },
}));
