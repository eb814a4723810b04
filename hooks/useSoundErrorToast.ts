import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** Returns a function that reports a sample failure to the user. */
export function useSoundErrorToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    () => showToast({ kind: 'error', message: t('common.soundError') }),
    [showToast, t],
  );
}
