import { findPracticeConfigError } from '../../domain/practiceConfig';
import {
  DEFAULT_SETTINGS,
  getDefaultSound,
  getPracticeConfig,
  resolveLanguage,
  resolveNoteNaming,
} from '../../domain/settings';

describe('resolveLanguage', () => {
  it('prefers an explicit choice to the system language', () => {
    expect(resolveLanguage('en', ['ru'])).toBe('en');
  });

  it('uses the first supported system language', () => {
    expect(resolveLanguage('system', [null, 'de', 'ru', 'en'])).toBe('ru');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['de'])).toBe('en');
  });
});

describe('resolveNoteNaming', () => {
  it.each([
    [null, 'en', 'letters'],
    [null, 'ru', 'solfege'],
    ['letters', 'ru', 'letters'],
    ['solfege', 'en', 'solfege'],
  ])('resolves the choice %s in language %s to %s', (choice, language, expected) => {
    expect(resolveNoteNaming(choice, language)).toBe(expected);
  });
});

describe('getDefaultSound', () => {
  it('is the piano in octaves 3 and 4 on a fresh install', () => {
    expect(getDefaultSound(DEFAULT_SETTINGS)).toEqual({ instrument: 'piano', octaves: [3, 4] });
  });
});

describe('getPracticeConfig', () => {
  it('starts from the default instrument and octaves', () => {
    const settings = { ...DEFAULT_SETTINGS, defaultInstrument: 'guitar', defaultOctaves: [2] };
    expect(getPracticeConfig(settings)).toMatchObject({ instrument: 'guitar', octaves: [2] });
  });

  it('starts with a valid setup', () => {
    expect(findPracticeConfigError(getPracticeConfig(DEFAULT_SETTINGS))).toBeNull();
  });

  it('returns the remembered setup', () => {
    const lastPracticeConfig = {
      intervals: ['TT'],
      directions: [],
      instrument: 'both',
      octaves: [],
    };
    expect(getPracticeConfig({ ...DEFAULT_SETTINGS, lastPracticeConfig })).toEqual(
      lastPracticeConfig,
    );
  });
});
