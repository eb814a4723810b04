import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { IconBadge } from '../../../../components/ui/IconBadge';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { Text } from '../../../../components/ui/Text';
import { DIRECTIONS } from '../../../../domain/intervals';
import { tallyByInterval, type Statistics } from '../../../../domain/statistics';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACING } from '../../../../theme/tokens';
import { HorizontalBars, VerticalBars } from './Bars';

interface AccuracyChartProps {
  statistics: Statistics;
}

const FILTERS = ['all', ...DIRECTIONS] as const;
/** At the default text size, 13 labels need this width. Below it the bars become a list. */
const MIN_VERTICAL_WIDTH = 290;

export function AccuracyChart({ statistics }: AccuracyChartProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useLayout();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const tallies = tallyByInterval(statistics, filter === 'all' ? DIRECTIONS : [filter]);
  const width = contentWidth - 2 * SPACING.lg;
  const Bars = width / fontScale >= MIN_VERTICAL_WIDTH ? VerticalBars : HorizontalBars;

  return (
    <Card title={t('statistics.chartTitle')}>
      <SegmentedControl
        label={t('practice.direction')}
        options={FILTERS}
        value={filter}
        onChange={setFilter}
        getLabel={(option) =>
          option === 'all' ? t('statistics.allDirections') : t(`direction.short.${option}`)
        }
      />
      {tallies.some((tally) => tally.attempts > 0) ? (
        <Bars tallies={tallies} width={width} />
      ) : (
        <View style={styles.empty}>
          <IconBadge icon="bar-chart" size={48} />
          <Text variant="label" color="textSecondary" align="center" style={styles.emptyText}>
            {t('statistics.chartEmpty')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: 160, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  emptyText: { alignSelf: 'stretch' },
});
