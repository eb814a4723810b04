import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../../../../components/ui/Touchable';
import { calculateScrollOffset, type Frame, type Size } from '../../../../domain/frames';
import type { Question } from '../../../../domain/questions';
import { spellNote, spellQuestion, type SpelledNote } from '../../../../domain/spelling';
import { useIsFirstFrameDrawn } from '../../../../hooks/useIsFirstFrameDrawn';
import { usePlayback } from '../../../../hooks/usePlayback';
import { RADIUS } from '../../../../theme/tokens';
import { createThemedStyles } from '../../../../theme/useTheme';

export interface InstrumentProps {
  question: Question;
  viewport: Size;
  isEnlarged: boolean;
}

interface NoteTarget {
  midi: number;
  frame: Frame;
  /** A black key, which lies over its neighbours. */
  isBlack?: boolean;
}

interface NoteTargetsProps<Target extends NoteTarget> {
  question: Question;
  targets: Target[];
  getLabel: (target: Target, note: SpelledNote) => string;
}

interface InstrumentScrollerProps<Target extends NoteTarget> extends NoteTargetsProps<Target> {
  viewport: Size;
  contentWidth: number;
  /** The frames that are in view on opening. */
  markedFrames: Frame[];
  /** The drawing, which screen readers skip. */
  children: ReactNode;
}

/** Scrolls an instrument's drawing sideways, under one button for each key or fret. */
export function InstrumentScroller<Target extends NoteTarget>(
  props: InstrumentScrollerProps<Target>,
): ReactElement {
  const { viewport, contentWidth, markedFrames, children, ...targetsProps } = props;
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const initialOffset = {
    x: calculateScrollOffset(markedFrames, viewport.width, contentWidth),
    y: 0,
  };
  // The buttons are invisible and outnumber all other views, so they mount after the first frame.
  const hasTargets = useIsFirstFrameDrawn();
  const contentSize = { width: contentWidth, height: viewport.height };

  return (
    <ScrollView
      key={viewport.width}
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentOffset={initialOffset}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ ...initialOffset, animated: false })}
      style={[styles.scroller, viewport]}
      contentContainerStyle={contentSize}
    >
      <View aria-hidden pointerEvents="none" style={contentSize}>
        {children}
      </View>
      {hasTargets && <NoteTargets {...targetsProps} />}
    </ScrollView>
  );
}

/** A touch loads the note and its release plays it, so a tap is prompt and a scroll is silent. */
function NoteTargets<Target extends NoteTarget>({
  question,
  targets,
  getLabel,
}: NoteTargetsProps<Target>): ReactNode {
  const styles = useStyles();
  const { loadNote, playNote } = usePlayback();
  const intervalNotes = spellQuestion(question);

  return targets.map((target, index) => {
    const { midi, frame, isBlack } = target;
    const note =
      intervalNotes.find((intervalNote) => intervalNote.midi === midi) ?? spellNote(midi);
    return (
      <Touchable
        key={index}
        label={getLabel(target, note)}
        onPressIn={() => loadNote(question.instrument, midi)}
        onPress={() => playNote(question.instrument, midi)}
        style={[styles.target, isBlack && styles.raised, frame]}
        pressedStyle={styles.pressed}
      />
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
  },
  target: { position: 'absolute', borderRadius: 4 },
  raised: { zIndex: 1 },
  pressed: { backgroundColor: colors.pressedKey },
}));
