import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DoubleTapGuardProps {
  children: ReactNode;
}

const DOUBLE_TAP_WINDOW_MS = 300;

/**
 * Ignores touches just after mounting. Otherwise the second tap of a double tap would press
 * whichever control has appeared under the finger.
 */
export function DoubleTapGuard({ children }: DoubleTapGuardProps): ReactElement {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {children}
      {isGuarding && (
        <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
