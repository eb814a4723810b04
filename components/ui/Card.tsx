import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Text isHeading variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** The surface of a card, for cards that are also controls. */
export function createCardSurface(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderRadius: RADIUS.lg,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...createCardSurface(colors), gap: SPACING.md, padding: SPACING.lg },
}));
