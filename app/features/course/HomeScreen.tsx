import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { COURSE_SECTIONS } from '../../../domain/levels';
import { useIsFirstFrameDrawn } from '../../../hooks/useIsFirstFrameDrawn';
import { useLayout } from '../../../hooks/useLayout';
import { useProgress } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { HomeHeader } from './components/HomeHeader';
import { LevelSection } from './components/LevelSection';

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const progress = useProgress();
  const { insets, contentWidth } = useLayout();
  // The first section fills a phone's screen, so the others mount after the first frame.
  const sectionCount = useIsFirstFrameDrawn() ? COURSE_SECTIONS.length : 1;

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView>
        <HomeHeader progress={progress} />
        <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
          <View style={[styles.sections, { width: contentWidth }]}>
            {COURSE_SECTIONS.slice(0, sectionCount).map((section) => (
              <LevelSection key={section.key} section={section} progress={progress} />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.headerStart },
  sections: { alignSelf: 'center', gap: SPACING.xl, paddingVertical: SPACING.lg },
}));
