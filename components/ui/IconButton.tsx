import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isRaised?: boolean;
}

export function IconButton({ icon, label, onPress, isRaised }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, isRaised && styles.raised]}>
      <Icon name={icon} color={isRaised ? 'primary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: {
    width: 48,
    height: 48,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
