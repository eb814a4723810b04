import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Frame } from '../../../../domain/frames';
import type { SpelledNote } from '../../../../domain/spelling';
import { RADIUS } from '../../../../theme/tokens';
import { createThemedStyles, useTheme } from '../../../../theme/useTheme';
import { useIntervalNote, type IntervalNoteProps } from '../useIntervalNote';
import { NoteLabel } from './NoteLabel';

interface NoteMarkerProps extends IntervalNoteProps {
  note: SpelledNote;
  /** The marker is centred in this frame, and may be wider than it. */
  frame: Frame;
}

const MARKER_SIZE = 22;
const MAX_MARKER_WIDTH = 64;

/**
 * Names one of the interval's notes on a key or fret, and glows while it sounds. The second note
 * of a unison is a ring around the first.
 */
export function NoteMarker({ note, frame, question, noteIndex }: NoteMarkerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { noteColors, isSounding } = useIntervalNote({ question, noteIndex });
  const fill = colors[noteColors.fill];
  const isUnison = question.interval === 'P1';
  const isRing = isUnison && noteIndex === 1;
  const left = frame.left + (frame.width - MAX_MARKER_WIDTH) / 2;

  return (
    <View
      style={[styles.frame, { ...frame, left, width: MAX_MARKER_WIDTH }, !isRing && styles.front]}
    >
      <View
        style={[
          styles.glow,
          isSounding && styles.sounding,
          isUnison && !isRing && styles.innerGlow,
        ]}
      >
        <View
          style={[
            styles.marker,
            isRing && styles.ring,
            { backgroundColor: fill, borderColor: colors[noteColors.onFill] },
          ]}
        >
          <NoteLabel isSingleLine note={note} variant="drawing" color={noteColors.onFill} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  front: { zIndex: 1 },
  glow: { padding: 4, borderRadius: RADIUS.pill },
  innerGlow: { padding: 1.5 },
  sounding: { backgroundColor: colors.markerGlow },
  marker: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.5,

    borderRadius: RADIUS.pill,
  },
  ring: {
    minWidth: MARKER_SIZE + 8,
    height: MARKER_SIZE + 8,
    paddingHorizontal: 7,
    borderWidth: 0,
  },
}));
