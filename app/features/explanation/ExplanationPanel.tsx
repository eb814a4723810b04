import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createCardSurface } from '../../../components/ui/Card';
import type { Size } from '../../../domain/frames';
import type { Interval } from '../../../domain/intervals';
import type { Question } from '../../../domain/questions';
import { useAccessibility } from '../../../hooks/useAccessibility';
import { SPACING } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { Fretboard } from './components/Fretboard';
import { IntervalCaption } from './components/IntervalCaption';
import { Keyboard } from './components/Keyboard';
import { NoteNames } from './components/NoteNames';
import { ReplayButtons } from './components/ReplayButtons';
import { Staff } from './components/Staff';
import { VerdictHeader } from './components/VerdictHeader';
import { choosePictureLayout, MIN_STAFF_HEIGHT, type PictureMode } from './pictureLayout';

/** `width` and `height` are the space on screen. The panel grows past `height` when it must. */
interface ExplanationPanelProps extends Size {
  question: Question;
  answer: Interval;
  pictureMode: PictureMode;
  onPictureModeChange: (mode: PictureMode) => void;
}

const HORIZONTAL_PADDING = SPACING.md;
/** At the default text size: the padding, header, note names, buttons and the gaps between them. */
const HEIGHT_WITHOUT_PICTURES = 176;
/** At the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;
const NAMES_WIDTH = 160;
const MAX_NAMES_WIDTH_RATIO = 0.54;

export const ExplanationPanel = memo(function ExplanationPanel(
  props: ExplanationPanelProps,
): ReactElement {
  const { question, answer, pictureMode, onPictureModeChange, width, height } = props;
  const styles = useStyles();
  const { fontScale, isScreenReaderEnabled } = useAccessibility();
  const innerWidth = width - 2 * HORIZONTAL_PADDING;
  const isWide = innerWidth / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  const { staff, instrumentHeight } = choosePictureLayout(pictureMode, question.instrument, {
    height: height - HEIGHT_WITHOUT_PICTURES * fontScale,
    isWide,
  });
  const InstrumentPicture = question.instrument === 'piano' ? Keyboard : Fretboard;
  const replayButtons = <ReplayButtons question={question} answer={answer} isStacked={!isWide} />;

  return (
    <View style={styles.panel}>
      <VerdictHeader
        question={question}
        width={innerWidth}
        isCorrect={answer === question.interval}
        pictureMode={pictureMode}
        onPictureModeChange={onPictureModeChange}
      />
      <View style={styles.pictures}>
        {staff === 'besideNames' ? (
          <View style={styles.sideBySide}>
            <View
              style={[
                styles.names,
                { width: NAMES_WIDTH * fontScale, maxWidth: innerWidth * MAX_NAMES_WIDTH_RATIO },
              ]}
            >
              <NoteNames question={question} />
              <IntervalCaption question={question} />
            </View>
            <Staff question={question} style={styles.sideStaff} />
          </View>
        ) : (
          <View style={isWide ? styles.namesRow : styles.names}>
            <NoteNames question={question} />
            <View style={isWide && styles.caption}>
              <IntervalCaption question={question} />
            </View>
          </View>
        )}
        {staff === 'belowNames' && <Staff question={question} style={styles.fullStaff} />}
        {/* A screen reader reaches the buttons without passing every key or fret. */}
        {isScreenReaderEnabled && replayButtons}
        {instrumentHeight !== null && (
          <InstrumentPicture
            question={question}
            viewport={{ width: innerWidth, height: instrumentHeight }}
            isEnlarged={pictureMode === 'instrument'}
          />
        )}
      </View>
      {!isScreenReaderEnabled && replayButtons}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: {
    ...createCardSurface(colors),
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: 10,
  },
  pictures: { flexGrow: 1, justifyContent: 'space-evenly', gap: 6 },
  sideBySide: { flexGrow: 1, flexDirection: 'row', minHeight: 72, gap: SPACING.xs },
  names: { justifyContent: 'center', gap: 2 },
  namesRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  caption: { flex: 1 },
  sideStaff: { flex: 1 },
  fullStaff: { flexGrow: 1, minHeight: MIN_STAFF_HEIGHT, maxHeight: 300 },
}));
