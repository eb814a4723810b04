import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../../components/ui/Icon';
import { IconBadge } from '../../../../components/ui/IconBadge';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { useLayout } from '../../../../hooks/useLayout';
import type { TipId, TipTier } from '../../../../services/tips/tipStore';
import { RADIUS, SPACING } from '../../../../theme/tokens';
import { createThemedStyles } from '../../../../theme/useTheme';

interface TierButtonProps {
  tier: TipTier;
  disabled: boolean;
  onPress: () => void;
}

const TIER_ICONS: Record<TipId, IconName> = {
  tip_small: 'local-cafe',
  tip_medium: 'cake',
  tip_large: 'card-giftcard',
};

export function TierButton({ tier, disabled, onPress }: TierButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const name = t(`tips.tier.${tier.id}`);
  return (
    <Touchable
      label={`${name}, ${tier.localizedPrice}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !isStacked && styles.row, disabled && styles.disabled]}
    >
      <IconBadge icon={TIER_ICONS[tier.id]} />
      <Text grow weight="medium" color={disabled ? 'textSecondary' : 'text'}>
        {name}
      </Text>
      <Text
        grow
        weight="bold"
        color={disabled ? 'textSecondary' : 'primary'}
        align={isStacked ? undefined : 'right'}
      >
        {tier.localizedPrice}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    padding: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: RADIUS.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  disabled: { backgroundColor: colors.fill },
}));
