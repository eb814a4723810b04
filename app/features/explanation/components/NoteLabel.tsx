import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../../components/ui/Text';
import { FONT_UNITS_PER_SPACE, MUSIC_GLYPHS } from '../../../../domain/musicGlyphs';
import type { SpelledNote } from '../../../../domain/spelling';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import { useNoteText } from '../../../../hooks/useNoteText';
import type { ColorName } from '../../../../theme/colors';
import { TEXT_VARIANTS } from '../../../../theme/typography';
import { useTheme } from '../../../../theme/useTheme';

interface NoteLabelProps {
  note: SpelledNote;
  color: ColorName;
  /** A label inside a drawing does not scale with the text size. */
  variant: 'body' | 'drawing';
  /** Leaves out an octave that is a word, where there is room for one line only. */
  isSingleLine?: boolean;
}

interface AccidentalSignProps {
  name: 'flat' | 'sharp';
  height: number;
  color: ColorName;
}

/** A note's name, such as "E♭4". An octave that is a word («1 окт.») goes on a second line. */
export function NoteLabel({ note, color, variant, isSingleLine }: NoteLabelProps): ReactElement {
  const { fontScale } = useAccessibility();
  const { name, accidental, octave } = useNoteText().getNameParts(note);
  const isOctaveWord = octave.length > 1;
  const signHeight = TEXT_VARIANTS[variant].fontSize * (variant === 'drawing' ? 1 : fontScale);
  const textProps = { variant, color, weight: 'bold', align: 'center' } as const;
  const suffix = isOctaveWord ? '' : octave;

  return (
    <View>
      {accidental === 'natural' ? (
        <Text {...textProps}>{name + suffix}</Text>
      ) : (
        <View style={styles.row}>
          <Text {...textProps} grow align="right">
            {name}
          </Text>
          <AccidentalSign name={accidental} height={signHeight} color={color} />
          <Text {...textProps} grow align={undefined}>
            {suffix}
          </Text>
        </View>
      )}
      {isOctaveWord && !isSingleLine && (
        <Text {...textProps} variant={variant === 'body' ? 'caption' : variant} weight="medium">
          {octave}
        </Text>
      )}
    </View>
  );
}

const SIGN_STROKE_WIDTH = 14;
const SIGN_MARGIN = 40;

function AccidentalSign({ name, height, color }: AccidentalSignProps): ReactElement {
  const { colors } = useTheme();
  const glyph = MUSIC_GLYPHS[name];
  const boxTop = glyph.top * FONT_UNITS_PER_SPACE - SIGN_MARGIN;
  const boxWidth = glyph.width * FONT_UNITS_PER_SPACE + 2 * SIGN_MARGIN;
  const boxHeight = (glyph.bottom - glyph.top) * FONT_UNITS_PER_SPACE + 2 * SIGN_MARGIN;
  return (
    <Svg
      width={(height * boxWidth) / boxHeight}
      height={height}
      viewBox={`${-SIGN_MARGIN} ${boxTop} ${boxWidth} ${boxHeight}`}
    >
      <Path
        d={glyph.path}
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={SIGN_STROKE_WIDTH}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
