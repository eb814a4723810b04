import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import ErrorBoundary from 'react-native-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT_ASSETS } from '../components/ui/Icon';
import { ToastProvider } from '../components/ui/ToastProvider';
import { ServicesContext } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import type { Services } from '../services/services';
import { loadStores, type Stores } from '../store/stores';
import { FONT_ASSETS } from '../theme/typography';
import { CrashScreen } from './CrashScreen';
import { Navigation } from './navigation/Navigation';
import { PreferenceProviders } from './PreferenceProviders';

interface AppProps {
  services: Services;
}

/** Renders nothing, behind the splash screen, until the fonts and the stored data have loaded. */
export function App({ services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [stores, setStores] = useState<Stores | null>(null);
  useEffect(() => void loadStores(services.keyValueStore).then(setStores), [services]);
  if (stores === null || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferenceProviders>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ToastProvider>
                <Navigation />
              </ToastProvider>
            </ErrorBoundary>
          </PreferenceProviders>
        </SafeAreaProvider>
      </StoresContext>
    </ServicesContext>
  );
}
