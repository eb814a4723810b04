import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabelledView } from '../../../../components/ui/LabelledView';
import { Tag } from '../../../../components/ui/Tag';
import { Text } from '../../../../components/ui/Text';
import type { Interval } from '../../../../domain/intervals';
import { useLayout } from '../../../../hooks/useLayout';
import { SPACING } from '../../../../theme/tokens';

interface IntervalRowProps {
  interval: Interval;
  detail: string;
  value: string;
  spokenValue?: string;
}

/** An interval with a line of detail and a figure, read as one element. */
export function IntervalRow({
  interval,
  detail,
  value,
  spokenValue = value,
}: IntervalRowProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked, fontScale } = useLayout();
  const name = t(`interval.name.${interval}`);
  return (
    <LabelledView label={`${name}, ${detail}, ${spokenValue}`} style={!isStacked && styles.row}>
      {!isStacked && (
        <View style={{ minWidth: 38 * fontScale }}>
          <Tag label={t(`interval.label.${interval}`)} />
        </View>
      )}
      <View style={!isStacked && styles.names}>
        <Text variant="label" weight="semibold">
          {name}
        </Text>
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      </View>
      <Text
        weight="bold"
        align={isStacked ? undefined : 'right'}
        style={{ minWidth: 44 * fontScale }}
      >
        {value}
      </Text>
    </LabelledView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});
