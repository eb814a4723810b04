import { createContext, useContext } from 'react';
import { getItemAt } from '../../../domain/collections';
import { getHighMidi, orderByDirection, type Question } from '../../../domain/questions';
import { useIsNoteSounding } from '../../../hooks/usePlayback';
import { NOTE_COLORS, type NoteColors } from '../../../theme/colors';

/** Identifies one of a question's two notes. */
export interface IntervalNoteProps {
  question: Question;
  /** 0 or 1, in playing order. */
  noteIndex: number;
}

/** False inside an example that is not the one being played, though it may share a pitch with it. */
export const HighlightContext = createContext(true);

/** Gives the note's colours and whether it is sounding, alike for its name and every picture. */
export function useIntervalNote({ question, noteIndex }: IntervalNoteProps): {
  noteColors: NoteColors;
  isSounding: boolean;
} {
  const midis = orderByDirection(question.direction, question.lowMidi, getHighMidi(question));
  const isMelodicUnison = question.interval === 'P1' && question.direction !== 'harm';
  const isSounding = useIsNoteSounding(
    getItemAt(midis, noteIndex),
    isMelodicUnison ? noteIndex : undefined,
  );
  const canHighlight = useContext(HighlightContext);
  return { noteColors: getItemAt(NOTE_COLORS, noteIndex), isSounding: canHighlight && isSounding };
}
