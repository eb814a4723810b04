import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { TabParams } from './routes';

const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'Practice', icon: 'tune' },
  { name: 'Statistics', icon: 'insights' },
];

/** VoiceOver has no tab role, so on iOS a tab is a button whose translated label says what it is. */
const HAS_TAB_ROLE = Platform.OS !== 'ios';

/** Unlike the library's bar, this one grows with its labels. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { insets, isLandscape } = useLayout();

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View collapsable={false} role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'primary' : 'textSecondary';
          const title = t(`tabs.${name}`);
          return (
            <Touchable
              key={name}
              role={HAS_TAB_ROLE ? 'tab' : 'button'}
              aria-selected={isSelected}
              label={
                HAS_TAB_ROLE
                  ? title
                  : t('tabs.position', { name: title, number: index + 1, total: TABS.length })
              }
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isLandscape && styles.landscapeTab]}
            >
              <View style={isLandscape ? styles.landscapeIcon : styles.portraitIcon}>
                <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                  <Icon name={icon} color={color} />
                </View>
              </View>
              <Text
                grow={isLandscape}
                variant="tab"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                align={isLandscape ? undefined : 'center'}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, gap: 2, paddingVertical: 6 },
  landscapeTab: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  portraitIcon: { alignItems: 'center' },
  landscapeIcon: { flexGrow: 1, alignItems: 'flex-end' },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
