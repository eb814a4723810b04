import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useAccessibility } from './useAccessibility';

const MIN_ROW_WIDTH = 260;
const MIN_TWO_COLUMN_WIDTH = 680;
const MIN_FIXED_BARS_HEIGHT = 300;

export interface Layout {
  insets: EdgeInsets;
  fontScale: number;
  isLandscape: boolean;
  /** The window's width less its safe-area insets and the screen margins. */
  availableWidth: number;
  /** `availableWidth`, limited to `MAX_CONTENT_WIDTH`. */
  contentWidth: number;
  /** True when the text is too large for side-by-side content, so rows become columns. */
  isStacked: boolean;
  /** True when a list of cards fits two to a row. */
  hasTwoColumns: boolean;
  /** True in landscape when two sections fit side by side. */
  isWide: boolean;
  /** False when fixed headers and footers would leave too little height for the content. */
  hasFixedBars: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { fontScale } = useAccessibility();
  const availableWidth = width - insets.left - insets.right - 2 * SPACING.lg;
  const contentWidth = Math.min(availableWidth, MAX_CONTENT_WIDTH);
  const isLandscape = width > height;
  const hasTwoColumns = contentWidth / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return {
    insets,
    fontScale,
    availableWidth,
    contentWidth,
    isLandscape,
    isStacked: contentWidth / fontScale < MIN_ROW_WIDTH,
    hasTwoColumns,
    isWide: isLandscape && hasTwoColumns,
    hasFixedBars: height / fontScale >= MIN_FIXED_BARS_HEIGHT,
  };
}
