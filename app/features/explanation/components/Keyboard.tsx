import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getItemAt } from '../../../../domain/collections';
import type { Frame } from '../../../../domain/frames';
import { SEMITONES_PER_OCTAVE } from '../../../../domain/intervals';
import { createKeyboardLayout, getKey, type PianoKey } from '../../../../domain/keyboardLayout';
import { spellNote, spellQuestion } from '../../../../domain/spelling';
import { useNoteText } from '../../../../hooks/useNoteText';
import { NOTE_COLORS } from '../../../../theme/colors';
import { SPACING } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { InstrumentScroller, type InstrumentProps } from './InstrumentScroller';
import { NoteLabel } from './NoteLabel';
import { NoteMarker } from './NoteMarker';

const CORNER_RADIUS = 4;
const TOP_EDGE_HEIGHT = 3;
const MARKER_AREA_HEIGHT = 34;

/** A key is square at the top and rounded at the bottom. */
function createKeyPath({ left, width, height }: Frame): string {
  const radius = CORNER_RADIUS;
  return `M${left} 0v${height - radius - 0.5}q0 ${radius} ${radius} ${radius}h${width - 2 * radius}q${radius} 0 ${radius} ${-radius}V0z`;
}

function createKeysPath(keys: PianoKey[]): string {
  return keys.map((key) => createKeyPath(key.frame)).join('');
}

export function Keyboard({ question, viewport, isEnlarged }: InstrumentProps): ReactElement {
  const { colors } = useTheme();
  const { describeNote } = useNoteText();
  const layout = createKeyboardLayout(viewport, isEnlarged);
  const { keys, width, height } = layout;
  const marks = spellQuestion(question).map((note, noteIndex) => ({
    note,
    noteIndex,
    pianoKey: getKey(layout, note.midi),
  }));
  const markedKeys = marks.map((mark) => mark.pianoKey);
  const unmarkedCKeys = keys.filter(
    (key) => key.midi % SEMITONES_PER_OCTAVE === 0 && !markedKeys.includes(key),
  );
  const renderFills = (isBlack: boolean): ReactElement[] =>
    marks
      .filter((mark) => mark.pianoKey.isBlack === isBlack)
      .map(({ noteIndex, pianoKey }) => (
        <Path
          key={noteIndex}
          d={createKeyPath(pianoKey.frame)}
          fill={colors[getItemAt(NOTE_COLORS, noteIndex).fill]}
          stroke={colors.blackKey}
        />
      ));

  return (
    <InstrumentScroller
      question={question}
      viewport={viewport}
      contentWidth={width}
      markedFrames={markedKeys.map((key) => key.frame)}
      targets={keys}
      getLabel={(_key, note) => describeNote(note)}
    >
      <Svg width={width} height={height}>
        <Path
          d={createKeysPath(keys.filter((key) => !key.isBlack))}
          fill={colors.whiteKey}
          stroke={colors.keyOutline}
        />
        {renderFills(false)}
        <Path d={createKeysPath(keys.filter((key) => key.isBlack))} fill={colors.blackKey} />
        {renderFills(true)}
        <Path d={`M0 0h${width}v${TOP_EDGE_HEIGHT}H0z`} fill={colors.blackKey} />
      </Svg>
      {unmarkedCKeys.map((key) => (
        <View key={key.midi} style={[styles.label, key.frame]}>
          <NoteLabel note={spellNote(key.midi)} variant="drawing" color="keyLabel" />
        </View>
      ))}
      {marks.map(({ note, noteIndex, pianoKey: { frame } }) => (
        <NoteMarker
          key={noteIndex}
          question={question}
          noteIndex={noteIndex}
          note={note}
          frame={{ ...frame, top: frame.height - MARKER_AREA_HEIGHT, height: MARKER_AREA_HEIGHT }}
        />
      ))}
    </InstrumentScroller>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'flex-end', paddingBottom: SPACING.xs },
});
