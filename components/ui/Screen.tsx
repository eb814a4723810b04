import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { FocusedHeading } from './FocusedHeading';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  onBack?: () => void;
  /** Fixed at the bottom, or at the end of the content when the height is short. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
}

/** A scrolling page inside the safe area. */
export function Screen({ children, title, onBack, footer, isTab }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { insets, contentWidth, hasFixedBars } = useLayout();
  const isFooterFixed = footer !== undefined && hasFixedBars;
  const bottomInset = isTab ? 0 : insets.bottom;
  const column = [styles.column, { width: contentWidth }];

  const header = title !== undefined && (
    <Row wrap gap={0} style={[column, styles.header]}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <View style={styles.title}>
        <FocusedHeading variant="display">{title}</FocusedHeading>
      </View>
    </Row>
  );
  const isHeaderFixed = onBack !== undefined && hasFixedBars;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isHeaderFixed && header}
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: SPACING.lg + (isFooterFixed ? 0 : bottomInset) },
        ]}
      >
        {!isHeaderFixed && header}
        <View style={[column, styles.content]}>{children}</View>
        {footer !== undefined && !isFooterFixed && (
          <View style={[column, styles.inlineFooter]}>{footer}</View>
        )}
      </ScrollView>
      {isFooterFixed && (
        <View style={[column, styles.footer, { paddingBottom: SPACING.sm + bottomInset }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  column: { alignSelf: 'center' },
  header: { minHeight: 56, paddingTop: SPACING.sm, alignContent: 'center' },
  back: { marginLeft: -SPACING.sm, marginRight: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
  inlineFooter: { gap: SPACING.sm, paddingTop: SPACING.lg },
}));
