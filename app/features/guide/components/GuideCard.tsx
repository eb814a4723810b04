import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DIRECTION_ICONS } from '../../../../components/music/directionIcons';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { LabelledView } from '../../../../components/ui/LabelledView';
import { Row } from '../../../../components/ui/Row';
import { Tag } from '../../../../components/ui/Tag';
import { Text } from '../../../../components/ui/Text';
import type { Instrument } from '../../../../domain/instruments';
import {
  DIRECTIONS,
  getSemitoneCount,
  type Direction,
  type Interval,
} from '../../../../domain/intervals';
import type { Question } from '../../../../domain/questions';
import { useLayout } from '../../../../hooks/useLayout';
import { usePlayback } from '../../../../hooks/usePlayback';
import { formatDirectedInterval } from '../../../../i18n/musicText';
import { SPACING } from '../../../../theme/tokens';
import { NoteNames } from '../../explanation/components/NoteNames';
import { Staff } from '../../explanation/components/Staff';
import { HighlightContext } from '../../explanation/useIntervalNote';

interface GuideCardProps {
  interval: Interval;
  instrument: Instrument;
  /** Whether this card played the latest sound. */
  isActive: boolean;
  onActivate: (interval: Interval) => void;
}

/** Both are written as middle C. */
const EXAMPLE_LOW_MIDIS: Record<Instrument, number> = { piano: 60, guitar: 48 };

export const GuideCard = memo(function GuideCard(props: GuideCardProps): ReactElement {
  const { interval, instrument, isActive, onActivate } = props;
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const { playInterval } = usePlayback();
  const [direction, setDirection] = useState<Direction>('asc');
  const example: Question = {
    interval,
    direction,
    instrument,
    lowMidi: EXAMPLE_LOW_MIDIS[instrument],
  };

  function playExample(newDirection: Direction): void {
    playInterval({ ...example, direction: newDirection });
    setDirection(newDirection);
    onActivate(interval);
  }

  return (
    <Card style={styles.card}>
      <Row wrap>
        <View style={styles.titles}>
          <Text isHeading variant="heading">
            {t(`interval.name.${interval}`)}
          </Text>
          <Text variant="label" color="textSecondary">
            {t('interval.semitoneCount', { count: getSemitoneCount(interval) })}
          </Text>
        </View>
        <View aria-hidden>
          <Tag label={t(`interval.label.${interval}`)} />
        </View>
      </Row>
      <View style={[styles.example, !isStacked && styles.exampleRow]}>
        <HighlightContext value={isActive}>
          <NoteNames question={example} onPlay={() => onActivate(interval)} />
          <Staff question={example} style={isStacked ? styles.staffBelow : styles.staffBeside} />
        </HighlightContext>
      </View>
      <View style={[styles.buttons, !isStacked && styles.buttonRow]}>
        {DIRECTIONS.map((option) => (
          <Button
            key={option}
            isCompact
            variant="tonal"
            icon={DIRECTION_ICONS[option]}
            label={t(`direction.motion.${option}`)}
            spokenLabel={t('guide.listen', {
              motion: t(`direction.motion.${option}`),
              interval: formatDirectedInterval(t, interval, option),
            })}
            onPress={() => playExample(option)}
            style={styles.button}
          />
        ))}
      </View>
      <Cues interval={interval} />
    </Card>
  );
});

/** A cue that serves both directions appears once. */
function Cues({ interval }: { interval: Interval }): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const ascending = t(`guide.cue.${interval}.asc`);
  const descending = t(`guide.cue.${interval}.desc`);
  const cues =
    ascending === descending
      ? ([{ key: 'both', icon: 'lightbulb-outline', text: ascending }] as const)
      : ([
          { key: 'asc', icon: DIRECTION_ICONS.asc, text: ascending },
          { key: 'desc', icon: DIRECTION_ICONS.desc, text: descending },
        ] as const);

  return (
    <View style={styles.cues}>
      {cues.map(({ key, icon, text }) => (
        <LabelledView
          key={key}
          label={t('common.labelledValue', { label: t(`guide.cueLabel.${key}`), value: text })}
          style={!isStacked && styles.cue}
        >
          <Icon isInline name={icon} size={18} color="textSecondary" />
          <Text grow variant="label">
            {text}
          </Text>
        </LabelledView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  example: { gap: SPACING.sm },
  exampleRow: { flexDirection: 'row', alignItems: 'center' },
  staffBeside: { flex: 1, height: 84 },
  staffBelow: { height: 140 },
  buttons: { gap: 6 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
  cues: { gap: 6, paddingTop: SPACING.xs },
  cue: { flexDirection: 'row', gap: SPACING.sm },
});
