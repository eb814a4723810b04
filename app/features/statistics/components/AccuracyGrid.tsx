import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { LabelledView } from '../../../../components/ui/LabelledView';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { DIRECTIONS, INTERVALS, type Direction, type Interval } from '../../../../domain/intervals';
import {
  calculateAccuracy,
  getStat,
  type Statistics,
  type Tally,
} from '../../../../domain/statistics';
import { useLayout } from '../../../../hooks/useLayout';
import { formatDirectedInterval } from '../../../../i18n/musicText';
import type { ColorName } from '../../../../theme/colors';
import { RADIUS, SPACING } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { describeTally, formatAccuracy } from '../accuracyText';

interface AccuracyGridProps {
  statistics: Statistics;
}

interface CellProps {
  interval: Interval;
  direction: Direction;
  tally: Tally;
  /** In a list, each cell names its own direction. */
  isListItem: boolean;
}

/** The limits are the accuracies that earn one, two and three stars in a level. */
const COLOR_SCALE: { maximum: number; label: string; color: ColorName }[] = [
  { maximum: 59, label: '0–59%', color: 'incorrectTint' },
  { maximum: 79, label: '60–79%', color: 'accentTint' },
  { maximum: 94, label: '80–94%', color: 'correctTint' },
  { maximum: 100, label: '95–100%', color: 'correctStrongTint' },
];
/** At the default text size. */
const MIN_TABLE_WIDTH = 280;

function getCellColor(tally: Tally): ColorName {
  const accuracy = calculateAccuracy(tally);
  return (
    COLOR_SCALE.find(({ maximum }) => accuracy !== null && accuracy <= maximum)?.color ?? 'fill'
  );
}

export function AccuracyGrid({ statistics }: AccuracyGridProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useLayout();
  const isList = contentWidth / fontScale < MIN_TABLE_WIDTH;
  const hasFullNames = isList || contentWidth / fontScale >= 340;
  const nameStyle = !isList && (hasFullNames ? styles.name : { width: 32 * fontScale });

  return (
    <Card title={t('statistics.gridTitle')}>
      <Legend />
      <View style={isList ? styles.list : styles.table}>
        {!isList && (
          <View aria-hidden style={styles.row}>
            <View style={nameStyle} />
            {DIRECTIONS.map((direction) => (
              <Text
                key={direction}
                variant="caption"
                color="textSecondary"
                align="center"
                style={styles.column}
              >
                {t(`direction.short.${direction}`)}
              </Text>
            ))}
          </View>
        )}
        {INTERVALS.map((interval) => (
          <View key={interval} style={isList ? styles.table : styles.row}>
            <View aria-hidden style={nameStyle}>
              <Text variant="label" weight={isList ? 'bold' : 'medium'}>
                {t(`interval.${hasFullNames ? 'name' : 'label'}.${interval}`)}
              </Text>
            </View>
            {DIRECTIONS.map((direction) => (
              <Cell
                key={direction}
                interval={interval}
                direction={direction}
                tally={getStat(statistics, interval, direction)}
                isListItem={isList}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

function Cell({ interval, direction, tally, isListItem }: CellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = describeTally(t, formatDirectedInterval(t, interval, direction), tally);
  const background = { backgroundColor: colors[getCellColor(tally)] };
  const hasAttempts = tally.attempts > 0;

  if (isListItem) {
    return (
      <LabelledView label={label} style={[styles.cell, styles.listCell, background]}>
        <Text variant="caption">{t(`direction.short.${direction}`)}</Text>
        <Text variant="label" weight="bold">
          {formatAccuracy(tally)}
        </Text>
        {hasAttempts && (
          <Text variant="caption">{t('common.answerCount', { count: tally.attempts })}</Text>
        )}
      </LabelledView>
    );
  }
  return (
    <LabelledView label={label} style={[styles.cell, styles.column, background]}>
      <Text
        variant="label"
        weight={hasAttempts ? 'bold' : 'regular'}
        color={hasAttempts ? 'text' : 'textSecondary'}
        align="center"
      >
        {formatAccuracy(tally)}
      </Text>
      {hasAttempts && (
        <Text variant="caption" align="center">
          {tally.attempts}
        </Text>
      )}
    </LabelledView>
  );
}

function Legend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.table}>
      <Text variant="caption" color="textSecondary">
        {t('statistics.legend')}
      </Text>
      <View aria-hidden>
        <Row wrap gap={SPACING.xs}>
          {COLOR_SCALE.map(({ label, color }) => (
            <View key={label} style={[styles.swatch, { backgroundColor: colors[color] }]}>
              <Text variant="caption" align="center">
                {label}
              </Text>
            </View>
          ))}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs },
  list: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1.15 },
  column: { flex: 1 },
  cell: {
    alignSelf: 'stretch',
    minHeight: 42,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  listCell: { paddingHorizontal: SPACING.sm },
  swatch: { flexGrow: 1, padding: 2, borderRadius: RADIUS.pill },
});
