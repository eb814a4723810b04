import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { ConfirmDialog } from '../../../../components/ui/ConfirmDialog';
import { useStores } from '../../../../hooks/useStores';
import { useToast } from '../../../../hooks/useToast';

export function ResetButton(): ReactElement {
  const { t } = useTranslation();
  const { statisticsStore } = useStores();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    statisticsStore.getState().resetStatistics();
    showToast({ kind: 'success', message: t('statistics.resetDone') });
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="delete-outline"
        label={t('statistics.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('statistics.resetTitle')}
          message={t('statistics.resetMessage')}
          confirmLabel={t('statistics.resetConfirm')}
          cancelLabel={t('statistics.resetCancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
