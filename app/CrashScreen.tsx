import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { Message } from '../components/ui/Message';
import { Screen } from '../components/ui/Screen';

interface CrashScreenProps {
  resetError: () => void;
}

export function CrashScreen({ resetError }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  // An error in the first render leaves the splash screen up.
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <Message
        shouldAutoFocus
        icon="music-off"
        tone="incorrect"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button icon="refresh" label={t('crash.restart')} onPress={resetError} />
      </Message>
    </Screen>
  );
}
