import type { Instrument } from './instruments';
import type { PracticeConfig } from './practiceConfig';

export const LANGUAGES = ['en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const NOTE_NAMINGS = ['letters', 'solfege'] as const;
export type NoteNaming = (typeof NOTE_NAMINGS)[number];

export interface Settings {
  defaultInstrument: Instrument;
  /** Empty means any octave. */
  defaultOctaves: readonly number[];
  autoPlay: boolean;
  /** Null until the user chooses; see `resolveNoteNaming`. */
  noteNaming: NoteNaming | null;
  language: (typeof LANGUAGE_CHOICES)[number];
  theme: (typeof THEME_CHOICES)[number];
  /** The Practice form as the user left it, which may be invalid. Null until first edited. */
  lastPracticeConfig: PracticeConfig | null;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultInstrument: 'piano',
  // Phone speakers reproduce these octaves clearly.
  defaultOctaves: [3, 4],
  autoPlay: true,
  noteNaming: null,
  language: 'system',
  theme: 'system',
  lastPracticeConfig: null,
};

/** For "system", returns the first supported entry of `systemLanguageCodes`, else English. */
export function resolveLanguage(
  choice: Settings['language'],
  systemLanguageCodes: readonly (string | null)[],
): Language {
  if (choice !== 'system') return choice;
  const isSupported = (code: string | null): code is Language =>
    LANGUAGES.some((language) => language === code);
  return systemLanguageCodes.find(isSupported) ?? 'en';
}

/** Russian defaults to solfège, because the letter B means B♭ in Russian teaching. */
export function resolveNoteNaming(choice: Settings['noteNaming'], language: Language): NoteNaming {
  return choice ?? (language === 'ru' ? 'solfege' : 'letters');
}

export function getDefaultSound(settings: Settings): {
  instrument: Instrument;
  octaves: readonly number[];
} {
  return { instrument: settings.defaultInstrument, octaves: settings.defaultOctaves };
}

export function getPracticeConfig(settings: Settings): PracticeConfig {
  return (
    settings.lastPracticeConfig ?? {
      intervals: ['m3', 'M3', 'P4', 'P5'],
      directions: ['asc'],
      ...getDefaultSound(settings),
    }
  );
}
