import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { resolveLanguage, resolveNoteNaming } from '../domain/settings';
import { AccessibilityContext } from '../hooks/useAccessibility';
import { NoteTextContext } from '../hooks/useNoteText';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useStores';
import { createI18n } from '../i18n/createI18n';
import { createNoteText } from '../i18n/musicText';
import { setNativeColorScheme, setWindowBackground } from '../services/appearance';
import { SPACING } from '../theme/tokens';
import { ThemeContext, THEMES, type Theme } from '../theme/useTheme';

interface PreferenceProvidersProps {
  children: ReactNode;
}

/** The margins of a screen, a card and a control, on both sides. */
const LINE_MARGINS = 2 * (SPACING.lg + SPACING.lg + SPACING.sm);

function useResolvedTheme(): Theme {
  const choice = useSettings().settings.theme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? systemScheme : choice];
  useEffect(() => setNativeColorScheme(choice), [choice]);
  useEffect(() => setWindowBackground(theme.colors.background), [theme]);
  return theme;
}

/** Resolves the user's and the system's settings into the theme, language and accessibility contexts. */
export function PreferenceProviders({ children }: PreferenceProvidersProps): ReactElement {
  const { accessibility: service } = useServices();
  const { settings } = useSettings();
  const theme = useResolvedTheme();

  const systemLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(settings.language, systemLanguageCodes);
  const naming = resolveNoteNaming(settings.noteNaming, language);
  const i18n = useMemo(() => createI18n(language), [language]);
  const noteText = useMemo(() => createNoteText(i18n.t, naming), [i18n, naming]);

  const systemSettings = useSyncExternalStore(service.subscribe, service.getSettings);
  const accessibilityLanguage = language === systemLanguageCodes[0] ? undefined : language;
  const { width, height } = useWindowDimensions();
  const minLineWidth = Math.min(width, height) - LINE_MARGINS;
  const accessibility = useMemo(
    () => ({ ...systemSettings, accessibilityLanguage, minLineWidth }),
    [systemSettings, accessibilityLanguage, minLineWidth],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <I18nextProvider i18n={i18n}>
        <NoteTextContext value={noteText}>
          <AccessibilityContext value={accessibility}>{children}</AccessibilityContext>
        </NoteTextContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
