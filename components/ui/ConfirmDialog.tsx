import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from './Button';
import { Columns } from './Columns';
import { FocusedHeading } from './FocusedHeading';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

const WIDTH_AT_DEFAULT_TEXT_SIZE = 360;

/** Asks before a destructive action. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { insets, contentWidth, fontScale, isStacked } = useLayout();
  const width = Math.min(contentWidth, WIDTH_AT_DEFAULT_TEXT_SIZE * Math.max(fontScale, 1));

  return (
    <Overlay label={title} onDismiss={onCancel}>
      <View
        pointerEvents="box-none"
        style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <ScrollView style={[styles.dialog, { width }]} contentContainerStyle={styles.content}>
          <FocusedHeading variant="title">{title}</FocusedHeading>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Columns columnCount={isStacked ? 1 : 2}>
            <Button variant="tonal" label={cancelLabel} onPress={onCancel} />
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          </Columns>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.lg },
  dialog: { flexGrow: 0, borderRadius: RADIUS.xl, backgroundColor: colors.card },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xl },
  message: { marginBottom: SPACING.lg },
}));
