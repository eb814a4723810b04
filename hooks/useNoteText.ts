import { createContext } from 'react';
import type { NoteText } from '../i18n/musicText';
import { useRequiredContext } from './useRequiredContext';

export const NoteTextContext = createContext<NoteText | null>(null);

/** Names notes in the current language and note naming. */
export function useNoteText(): NoteText {
  return useRequiredContext(NoteTextContext, 'NoteTextContext');
}
