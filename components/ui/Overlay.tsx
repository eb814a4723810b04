import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';
import { createThemedStyles } from '../../theme/useTheme';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  children: ReactNode;
  /** Called for a tap outside the content, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** A modal layer over a dimmed screen. It contains the screen reader's focus. */
export function Overlay({ label, children, onDismiss }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { isReduceMotionEnabled } = useAccessibility();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.scrim}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
