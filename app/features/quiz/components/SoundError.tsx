import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { Message } from '../../../../components/ui/Message';
import { Screen } from '../../../../components/ui/Screen';
import { useToast } from '../../../../hooks/useToast';

interface SoundErrorProps {
  onRetry: () => void;
  onHome: () => void;
}

export function SoundError({ onRetry, onHome }: SoundErrorProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  // The earlier failures' toast would repeat this screen's title.
  useEffect(() => showToast(null), [showToast]);
  return (
    <Screen>
      <Message
        shouldAutoFocus
        icon="volume-off"
        tone="incorrect"
        title={t('common.soundError')}
        message={t('quiz.soundErrorHelp')}
      >
        <Button icon="replay" label={t('common.retry')} onPress={onRetry} />
        <Button variant="tonal" icon="home" label={t('common.home')} onPress={onHome} />
      </Message>
    </Screen>
  );
}
