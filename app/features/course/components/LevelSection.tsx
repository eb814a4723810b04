import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../../../components/ui/Columns';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import type { CourseSection } from '../../../../domain/levels';
import { countStars, findSuggestedLevel, type Progress } from '../../../../domain/progress';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACING } from '../../../../theme/tokens';
import { LevelCard } from './LevelCard';

interface LevelSectionProps {
  section: CourseSection;
  progress: Progress;
}

export function LevelSection({ section, progress }: LevelSectionProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns, isStacked } = useLayout();
  const { earned, total } = countStars(progress, section.levels);
  const suggestedLevel = findSuggestedLevel(progress);

  return (
    <View style={styles.section}>
      <Row wrap gap={SPACING.xs} style={styles.header}>
        <Text grow isHeading variant="heading">
          {t(`direction.name.${section.key}`)}
        </Text>
        <Text grow variant="label" color="textSecondary" align={isStacked ? undefined : 'right'}>
          {t('common.starTotal', { earned, count: total })}
        </Text>
      </Row>
      <Columns columnCount={hasTwoColumns ? 2 : 1} gap={10}>
        {section.levels.map((level) => (
          <LevelCard
            key={level.number}
            level={level}
            sectionKey={section.key}
            levelProgress={progress[level.number]}
            isSuggested={level === suggestedLevel}
          />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { paddingHorizontal: SPACING.xs },
});
