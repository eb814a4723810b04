import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { LabelledView } from '../../../../components/ui/LabelledView';
import { getItemAt } from '../../../../domain/collections';
import { FONT_UNITS_PER_SPACE, MUSIC_GLYPHS } from '../../../../domain/musicGlyphs';
import type { Question } from '../../../../domain/questions';
import {
  createStaffLayout,
  getGlyphBounds,
  HEAD_WIDTH,
  HIGHLIGHT_RADIUS,
  LEDGER_LINE_OVERHANG,
  STAFF_LINE_YS,
  STAFF_WIDTH,
  type GlyphPlacement,
  type StaffLayout,
  type StaffNote,
} from '../../../../domain/staffLayout';
import { useNoteText } from '../../../../hooks/useNoteText';
import { NOTE_COLORS } from '../../../../theme/colors';
import { useTheme } from '../../../../theme/useTheme';
import { useIntervalNote, type IntervalNoteProps } from '../useIntervalNote';

interface StaffProps {
  question: Question;
  /** Gives the staff its size. The drawing scales to fit. */
  style: StyleProp<ViewStyle>;
}

const STAFF_LINES_PATH = STAFF_LINE_YS.map((y) => `M0 ${y}H${STAFF_WIDTH}`).join('');
const LEDGER_LINE_WIDTH = HEAD_WIDTH + 2 * LEDGER_LINE_OVERHANG;

function createLedgerLinesPath(notes: StaffNote[]): string {
  return notes
    .flatMap(({ head, ledgerLineYs }) =>
      ledgerLineYs.map((y) => `M${head.x - LEDGER_LINE_OVERHANG} ${y}h${LEDGER_LINE_WIDTH}`),
    )
    .join('');
}

export function Staff({ question, style }: StaffProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeNotes } = useNoteText();
  const { notation, clef, notes, ottava, top, bottom } = createStaffLayout(question);

  return (
    <LabelledView
      role="img"
      label={t(`staff.${notation}`, { notes: describeNotes(question) })}
      style={style}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 ${top} ${STAFF_WIDTH} ${bottom - top}`}>
          {notes.map(({ head }, noteIndex) => (
            <Highlight key={noteIndex} question={question} noteIndex={noteIndex} head={head} />
          ))}
          <Path
            d={STAFF_LINES_PATH + createLedgerLinesPath(notes)}
            stroke={colors.textSecondary}
            strokeWidth={0.1}
          />
          <Glyph placement={clef} color={colors.text} />
          {ottava && <Ottava {...ottava} />}
          {notes.map((note, noteIndex) => (
            <Note
              key={noteIndex}
              note={note}
              color={colors[getItemAt(NOTE_COLORS, noteIndex).notation]}
            />
          ))}
        </Svg>
      </View>
    </LabelledView>
  );
}

function Glyph({ placement, color }: { placement: GlyphPlacement; color: string }): ReactElement {
  const { name, x, y, scale } = placement;
  return (
    <Path
      d={MUSIC_GLYPHS[name].path}
      transform={`translate(${x} ${y}) scale(${scale / FONT_UNITS_PER_SPACE})`}
      fill={color}
    />
  );
}

function Note({ note, color }: { note: StaffNote; color: string }): ReactElement {
  return (
    <>
      {note.accidental && <Glyph placement={note.accidental} color={color} />}
      <Glyph placement={note.head} color={color} />
    </>
  );
}

function Ottava({ sign, endX }: NonNullable<StaffLayout['ottava']>): ReactElement {
  const { colors } = useTheme();
  const { right, top } = getGlyphBounds(sign);
  const lineY = top + 0.3;
  const lineProps = { stroke: colors.text, strokeWidth: 0.1, fill: 'none' };
  return (
    <>
      <Glyph placement={sign} color={colors.text} />
      <Path {...lineProps} d={`M${endX} ${lineY}H${right + 0.2}`} strokeDasharray="0.4 0.3" />
      <Path {...lineProps} d={`M${endX} ${lineY}v0.8`} />
    </>
  );
}

function Highlight({
  head,
  ...noteProps
}: IntervalNoteProps & { head: GlyphPlacement }): ReactElement | null {
  const { colors } = useTheme();
  const { noteColors, isSounding } = useIntervalNote(noteProps);
  if (!isSounding) return null;
  return (
    <Circle
      cx={head.x + HEAD_WIDTH / 2}
      cy={head.y}
      r={HIGHLIGHT_RADIUS}
      fill={colors[noteColors.fill]}
      opacity={0.28}
    />
  );
}
