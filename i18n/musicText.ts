import type { TFunction } from 'i18next';
import type { FretPosition } from '../domain/guitar';
import type { Direction, Interval } from '../domain/intervals';
import type { Question } from '../domain/questions';
import type { NoteNaming } from '../domain/settings';
import { spellQuestion, type Accidental, type SpelledNote } from '../domain/spelling';

/** The accidental stays a value because it is drawn as an outline, not as a character. */
export interface NoteNameParts {
  name: string;
  accidental: Accidental;
  octave: string;
}

export interface NoteText {
  naming: NoteNaming;
  getNameParts(note: SpelledNote): NoteNameParts;
  /** Returns screen-reader text such as "E flat 4". */
  describeNote(note: SpelledNote): string;
  /** Returns screen-reader text such as "string 2, fret 5, E 4". */
  describeFret(position: FretPosition, note: SpelledNote): string;
  /** Returns screen-reader text such as "E 4, then G 4". */
  describeNotes(question: Question): string;
}

export function createNoteText(t: TFunction, naming: NoteNaming): NoteText {
  const describeNote = ({ letter, accidental, octave }: SpelledNote): string =>
    t(`note.spoken.${accidental}`, {
      name: t(`note.spokenName.${naming}.${letter}`),
      octave: t(`note.spokenOctave.octave${octave}`),
    });

  return {
    naming,
    describeNote,
    getNameParts: ({ letter, accidental, octave }) => ({
      name: t(`note.name.${naming}.${letter}`),
      accidental,
      octave: t(`note.octave.${naming}.octave${octave}`),
    }),
    describeFret: ({ stringNumber, fret }, note) =>
      t(fret === 0 ? 'note.openString' : 'note.frettedString', {
        stringNumber,
        fret,
        note: describeNote(note),
      }),
    describeNotes: (question) => {
      const [first, second] = spellQuestion(question).map(describeNote);
      const key = question.direction === 'harm' ? 'note.harmonicPair' : 'note.melodicPair';
      return t(key, { first, second });
    },
  };
}

/** Returns a phrase such as "Ascending Minor 3rd", with the adjective in the right gender. */
export function formatDirectedInterval(
  t: TFunction,
  interval: Interval,
  direction: Direction,
): string {
  return interval === 'TT'
    ? t(`interval.directedTritone.${direction}`)
    : t(`interval.directed.${direction}`, { name: t(`interval.name.${interval}`) });
}
