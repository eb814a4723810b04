import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '../../../../components/ui/Text';
import { createRange, getItemAt } from '../../../../domain/collections';
import {
  chooseFretPositions,
  createFretboardLayout,
  getCell,
  type FretboardLayout,
} from '../../../../domain/fretboardLayout';
import { HIGHEST_FRET, OPEN_STRING_MIDIS } from '../../../../domain/guitar';
import { spellQuestion } from '../../../../domain/spelling';
import { useNoteText } from '../../../../hooks/useNoteText';
import { RADIUS } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { InstrumentScroller, type InstrumentProps } from './InstrumentScroller';
import { NoteMarker } from './NoteMarker';

const FRET_NUMBERS_HEIGHT = 14;
const NUT_WIDTH = 5;
const FRETS = createRange(0, HIGHEST_FRET);
/** `row` counts string spacings from the top edge. */
const INLAYS = [
  ...[3, 5, 7, 9].map((fret) => ({ fret, row: 3 })),
  { fret: 12, row: 2 },
  { fret: 12, row: 4 },
];

export function Fretboard({ question, viewport, isEnlarged }: InstrumentProps): ReactElement {
  const { describeFret } = useNoteText();
  const layout = createFretboardLayout(
    { ...viewport, height: viewport.height - FRET_NUMBERS_HEIGHT },
    isEnlarged,
  );
  const markedFrames = chooseFretPositions(question).map(
    (position) => getCell(layout, position).frame,
  );

  return (
    <InstrumentScroller
      question={question}
      viewport={viewport}
      contentWidth={layout.width}
      markedFrames={markedFrames}
      targets={layout.cells}
      getLabel={describeFret}
    >
      <Neck {...layout} />
      <View style={styles.fretNumbers}>
        {FRETS.map((fret) => (
          <Text
            key={fret}
            variant="drawing"
            color="textSecondary"
            align="center"
            style={{ width: layout.fretWidth }}
          >
            {fret}
          </Text>
        ))}
      </View>
      {spellQuestion(question).map((note, noteIndex) => (
        <NoteMarker
          key={noteIndex}
          question={question}
          noteIndex={noteIndex}
          note={note}
          frame={getItemAt(markedFrames, noteIndex)}
        />
      ))}
    </InstrumentScroller>
  );
}

function Neck({ width, height, fretWidth, stringSpacing }: FretboardLayout): ReactElement {
  const { colors } = useTheme();
  const fretWiresPath = FRETS.slice(1)
    .map((fret) => `M${(fret + 1) * fretWidth - 1} 0V${height}`)
    .join('');
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} rx={RADIUS.sm} fill={colors.headstock} />
      <Rect x={fretWidth} width={width - fretWidth} height={height} fill={colors.fretboard} />
      <Path d={fretWiresPath} stroke={colors.fretWire} strokeWidth={2} />
      <Rect
        x={fretWidth - NUT_WIDTH / 2}
        width={NUT_WIDTH}
        height={height}
        fill={colors.guitarString}
      />
      {INLAYS.map(({ fret, row }, index) => (
        <Circle
          key={index}
          cx={(fret + 0.5) * fretWidth}
          cy={row * stringSpacing}
          r={4}
          fill={colors.fretWire}
        />
      ))}
      {OPEN_STRING_MIDIS.map((midi, stringIndex) => (
        <Path
          key={midi}
          d={`M0 ${(stringIndex + 0.5) * stringSpacing}H${width}`}
          stroke={colors.guitarString}
          strokeWidth={0.9 + 0.3 * stringIndex}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  fretNumbers: { flexDirection: 'row', paddingTop: 1 },
});
