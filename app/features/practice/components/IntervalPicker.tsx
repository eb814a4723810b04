import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IntervalGrid } from '../../../../components/music/IntervalGrid';
import { IntervalTile } from '../../../../components/music/IntervalTile';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { toggleItem } from '../../../../domain/collections';
import { INTERVALS, type Interval } from '../../../../domain/intervals';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACING } from '../../../../theme/tokens';

interface IntervalPickerProps {
  intervals: readonly Interval[];
  onChange: (intervals: readonly Interval[]) => void;
}

export function IntervalPicker({ intervals, onChange }: IntervalPickerProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useLayout();
  const isEverySelected = intervals.length === INTERVALS.length;

  return (
    <Card style={styles.card}>
      <Row wrap>
        <View style={styles.titles}>
          <Text isHeading weight="semibold">
            {t('practice.intervals')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('practice.selectedCount', { value: intervals.length })}
          </Text>
        </View>
        <Button
          isCompact
          variant="tonal"
          label={t(isEverySelected ? 'practice.clearAll' : 'practice.selectAll')}
          onPress={() => onChange(isEverySelected ? [] : INTERVALS)}
          style={styles.selectAll}
        />
      </Row>
      <IntervalGrid
        intervals={INTERVALS}
        width={contentWidth - 2 * SPACING.sm}
        renderTile={(interval, size) => (
          <IntervalTile
            key={interval}
            role="checkbox"
            aria-checked={intervals.includes(interval)}
            interval={interval}
            size={size}
            appearance={intervals.includes(interval) ? 'checked' : 'unchecked'}
            onPress={() => onChange(toggleItem(INTERVALS, intervals, interval))}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingHorizontal: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.sm },
  selectAll: { minWidth: 116, maxWidth: '100%' },
});
