import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { LabelledView } from '../../../../components/ui/LabelledView';
import { ProgressBar } from '../../../../components/ui/ProgressBar';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { calculateAccuracy, type IntervalTally } from '../../../../domain/statistics';
import { SPACING } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { describeTally, formatAccuracy, NO_VALUE } from '../accuracyText';

interface BarsProps {
  tallies: IntervalTally[];
  width: number;
}

const PLOT_HEIGHT = 126;
const LABEL_HEIGHT = 17;
const BAR_WIDTH_RATIO = 0.72;

function getFraction(tally: IntervalTally): number {
  return (calculateAccuracy(tally) ?? 0) / 100;
}

function LabelledBar({ tally, ...viewProps }: ViewProps & { tally: IntervalTally }): ReactElement {
  const { t } = useTranslation();
  const label = describeTally(t, t(`interval.name.${tally.interval}`), tally);
  return <LabelledView role="img" label={label} {...viewProps} />;
}

export function VerticalBars({ tallies, width }: BarsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const columnWidth = width / tallies.length;
  const renderBar = (index: number, fraction: number, fill: string): ReactElement => (
    <Rect
      key={index}
      x={(index + (1 - BAR_WIDTH_RATIO) / 2) * columnWidth}
      y={(1 - fraction) * PLOT_HEIGHT}
      width={BAR_WIDTH_RATIO * columnWidth}
      height={fraction * PLOT_HEIGHT}
      rx={4}
      fill={fill}
    />
  );

  return (
    <View style={styles.columns}>
      <View aria-hidden style={styles.plot}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {tallies.map((_tally, index) => renderBar(index, 1, colors.fill))}
          {tallies.map((tally, index) => renderBar(index, getFraction(tally), colors.primary))}
        </Svg>
      </View>
      {tallies.map((tally) => (
        <LabelledBar key={tally.interval} tally={tally} style={styles.column}>
          <Text variant="drawing" color="textSecondary" align="center">
            {calculateAccuracy(tally) ?? NO_VALUE}
          </Text>
          <Text variant="drawing" align="center">
            {t(`interval.label.${tally.interval}`)}
          </Text>
        </LabelledBar>
      ))}
    </View>
  );
}

export function HorizontalBars({ tallies }: BarsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {tallies.map((tally) => (
        <LabelledBar key={tally.interval} tally={tally} style={styles.listItem}>
          <Row wrap>
            <Text grow variant="label" weight="semibold">
              {t(`interval.label.${tally.interval}`)}
            </Text>
            <Text grow variant="label" color="textSecondary" align="right">
              {formatAccuracy(tally)}
            </Text>
          </Row>
          <ProgressBar fraction={getFraction(tally)} trackColor="fill" />
        </LabelledBar>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', height: PLOT_HEIGHT + 2 * LABEL_HEIGHT },
  plot: { position: 'absolute', top: LABEL_HEIGHT },
  column: { flex: 1, justifyContent: 'space-between' },
  list: { gap: SPACING.sm },
  listItem: { gap: 2 },
});
