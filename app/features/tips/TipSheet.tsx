import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { Button } from '../../../components/ui/Button';
import { Message } from '../../../components/ui/Message';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { TipSheetState } from '../../../store/tipSheetStore';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { TierButton } from './components/TierButton';

interface TipSheetProps {
  /** Outlives the sheet, so that reopening it shows a purchase that is still in progress. */
  sheetStore: StoreApi<TipSheetState>;
  onClose: () => void;
}

const FINAL_STATE_ICONS = {
  success: 'favorite',
  pending: 'hourglass-top',
  unavailable: 'cloud-off',
} as const;

function formatStatus(t: TFunction, status: TipSheetState['status']): string | null {
  switch (status) {
    case 'available':
      return null;
    case 'loading':
    case 'purchasing':
    case 'failed':
      return t(`tips.${status}`);
    default:
      return t(`tips.${status}.title`);
  }
}

export function TipSheet({ sheetStore, onClose }: TipSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, tiers, loadTiers, buyTip } = useStore(sheetStore);
  const statusText = formatStatus(t, status);
  const isBusy = status === 'loading' || status === 'purchasing';
  useAnnouncement(statusText);

  return (
    <Sheet title={t('tips.title')} onClose={onClose}>
      <Text variant="label" color="textSecondary" align="center">
        {t('tips.introduction')}
      </Text>
      <View style={styles.body}>
        {status === 'success' || status === 'pending' || status === 'unavailable' ? (
          <Message
            icon={FINAL_STATE_ICONS[status]}
            title={t(`tips.${status}.title`)}
            message={t(`tips.${status}.message`)}
          >
            {status === 'unavailable' ? (
              <Button
                variant="tonal"
                icon="refresh"
                label={t('common.retry')}
                onPress={loadTiers}
              />
            ) : (
              <Button label={t('tips.done')} onPress={onClose} />
            )}
          </Message>
        ) : (
          <>
            {tiers.map((tier) => (
              <TierButton
                key={tier.id}
                tier={tier}
                disabled={isBusy}
                onPress={() => buyTip(tier.id)}
              />
            ))}
            <View style={styles.status}>
              {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
              {statusText !== null && (
                <Text
                  variant="label"
                  weight="medium"
                  color={isBusy ? 'textSecondary' : 'incorrect'}
                  align="center"
                >
                  {statusText}
                </Text>
              )}
            </View>
          </>
        )}
      </View>
    </Sheet>
  );
}

// The minimum heights keep the sheet's size steady from state to state.
const styles = StyleSheet.create({
  body: { minHeight: 260, justifyContent: 'center', gap: SPACING.sm },
  status: { minHeight: 44, justifyContent: 'center', gap: SPACING.xs },
});
