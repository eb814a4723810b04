import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/ui/Icon';
import { Row } from '../../../../components/ui/Row';
import { Touchable } from '../../../../components/ui/Touchable';
import { getItemAt } from '../../../../domain/collections';
import { chooseFretPositions } from '../../../../domain/fretboardLayout';
import type { Question } from '../../../../domain/questions';
import { spellQuestion } from '../../../../domain/spelling';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import { useNoteText } from '../../../../hooks/useNoteText';
import { usePlayback } from '../../../../hooks/usePlayback';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useIntervalNote, type IntervalNoteProps } from '../useIntervalNote';
import { NoteLabel } from './NoteLabel';

interface NoteNamesProps {
  question: Question;
  onPlay?: () => void;
}

const MELODIC_LABEL_KEYS = ['explanation.firstNote', 'explanation.secondNote'] as const;
const HARMONIC_LABEL_KEYS = ['explanation.lowerNote', 'explanation.upperNote'] as const;
const BUTTON_WIDTH = 58;

/** Both note names in playing order. Each plays its note, and on the guitar speaks its position. */
export function NoteNames({ question, onPlay }: NoteNamesProps): ReactElement {
  return (
    <Row wrap gap={SPACING.xs}>
      <NoteButton question={question} onPlay={onPlay} noteIndex={0} />
      <Icon
        isInline
        name={question.direction === 'harm' ? 'add' : 'arrow-forward'}
        size={16}
        color="textSecondary"
      />
      <NoteButton question={question} onPlay={onPlay} noteIndex={1} />
    </Row>
  );
}

function NoteButton({
  question,
  noteIndex,
  onPlay,
}: IntervalNoteProps & NoteNamesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useAccessibility();
  const { describeNote, describeFret } = useNoteText();
  const { playNote } = usePlayback();
  const { noteColors, isSounding } = useIntervalNote({ question, noteIndex });

  const note = getItemAt(spellQuestion(question), noteIndex);
  const description =
    question.instrument === 'guitar'
      ? describeFret(getItemAt(chooseFretPositions(question), noteIndex), note)
      : describeNote(note);
  const labelKeys = question.direction === 'harm' ? HARMONIC_LABEL_KEYS : MELODIC_LABEL_KEYS;
  const backgroundColor = colors[isSounding ? noteColors.fill : noteColors.tint];

  return (
    <Touchable
      label={t(getItemAt(labelKeys, noteIndex), { note: description })}
      onPress={() => {
        playNote(question.instrument, note.midi);
        onPlay?.();
      }}
      style={[styles.button, { minWidth: BUTTON_WIDTH * fontScale, backgroundColor }]}
    >
      <NoteLabel
        note={note}
        variant="body"
        color={isSounding ? noteColors.onFill : noteColors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
