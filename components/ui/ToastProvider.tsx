import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FOCUS_DELAY_MS } from '../../hooks/useInitialFocus';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { ToastContext, type ToastContent } from '../../hooks/useToast';
import { RADIUS, SPACING, TOAST_DURATION_MS } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { IconLabel } from './IconLabel';

interface ToastProviderProps {
  children: ReactNode;
}

/** A toast often comes with a focus change, whose speech would interrupt an earlier announcement. */
const ANNOUNCEMENT_DELAY_MS = FOCUS_DELAY_MS + 100;

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const { accessibility } = useServices();
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (content === null) return;
    const timers = [
      setTimeout(() => accessibility.announceMessage(content.message), ANNOUNCEMENT_DELAY_MS),
      setTimeout(() => setContent(null), TOAST_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [accessibility, content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast {...content} />}
    </ToastContext>
  );
}

function Toast({ message, kind }: ToastContent): ReactElement {
  const styles = useStyles();
  const { insets, contentWidth, isStacked } = useLayout();
  const icon = kind === 'error' ? 'error' : 'check-circle';
  return (
    <View
      testID="toast"
      pointerEvents="none"
      style={[styles.toast, { top: insets.top + SPACING.sm, width: contentWidth }]}
    >
      <IconLabel
        icon={isStacked ? undefined : icon}
        iconSize={20}
        variant="label"
        weight="medium"
        color="background"
      >
        {message}
      </IconLabel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
