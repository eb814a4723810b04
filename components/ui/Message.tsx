import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { FocusedHeading } from './FocusedHeading';
import type { IconName } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Text } from './Text';

interface MessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Takes the screen reader's focus, for a state that replaces the focused control. */
  shouldAutoFocus?: boolean;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

/** An empty, error or success state. */
export function Message({
  icon,
  tone,
  title,
  message,
  shouldAutoFocus,
  children,
}: MessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} size={72} />
      </View>
      {shouldAutoFocus ? (
        <FocusedHeading variant="heading" align="center">
          {title}
        </FocusedHeading>
      ) : (
        <Text isHeading variant="heading" align="center">
          {title}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 480,
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  badge: { alignItems: 'center', marginBottom: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
