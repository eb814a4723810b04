import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DIRECTION_ICONS } from '../../../../components/music/directionIcons';
import { createCardSurface } from '../../../../components/ui/Card';
import { IconLabel } from '../../../../components/ui/IconLabel';
import { Row } from '../../../../components/ui/Row';
import { Stars } from '../../../../components/ui/Stars';
import { Tag } from '../../../../components/ui/Tag';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { INTERVALS } from '../../../../domain/intervals';
import type { CourseSection, Level } from '../../../../domain/levels';
import type { LevelProgress } from '../../../../domain/progress';
import { MAX_STARS, QUESTIONS_PER_LEVEL } from '../../../../domain/scoring';
import { useLayout } from '../../../../hooks/useLayout';
import { useServices } from '../../../../hooks/useServices';
import { formatDate } from '../../../../i18n/formatDate';
import { RADIUS, SPACING } from '../../../../theme/tokens';
import { createThemedStyles } from '../../../../theme/useTheme';

interface LevelCardProps {
  level: Level;
  sectionKey: CourseSection['key'];
  levelProgress: LevelProgress | undefined;
  isSuggested: boolean;
}

const BADGE_SIZE = 40;

export const LevelCard = memo(function LevelCard(props: LevelCardProps): ReactElement {
  const { level, sectionKey, levelProgress, isSuggested } = props;
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { isStacked, fontScale } = useLayout();
  const { getCurrentDate } = useServices();
  const navigation = useNavigation();

  const hasAllIntervals = level.intervals.length === INTERVALS.length;
  const starCount = levelProgress?.bestStars ?? 0;
  const title = t(`level.title.${level.titleKey}`);
  const direction = t(`direction.short.${sectionKey}`);
  const history = levelProgress && {
    best: t('level.best', { score: levelProgress.bestScore, total: QUESTIONS_PER_LEVEL }),
    date: formatDate(i18n, new Date(levelProgress.lastPlayedAt), getCurrentDate()),
  };
  const label = [
    t('level.number', { number: level.number }),
    title,
    t('common.starTotal', { earned: starCount, count: MAX_STARS }),
    direction,
    ...(hasAllIntervals
      ? [t('level.allIntervalsSpoken')]
      : level.intervals.map((interval) => t(`interval.name.${interval}`))),
    ...(history ? [history.best, t('level.lastPlayed', { date: history.date })] : []),
  ].join(', ');

  const badgeSize = BADGE_SIZE * Math.max(1, 0.6 * fontScale);
  const badge = (
    <View
      style={[
        styles.badge,
        { minWidth: badgeSize, minHeight: badgeSize },
        isSuggested && styles.suggestedBadge,
      ]}
    >
      <Text weight="bold" color={isSuggested ? 'onPrimary' : 'primary'} align="center">
        {level.number}
      </Text>
    </View>
  );
  const stars = <Stars earnedCount={starCount} size={isStacked ? 32 : 20} />;

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Quiz', { mode: 'level', levelNumber: level.number })}
      style={[styles.card, !isStacked && styles.row, isSuggested && styles.suggestedCard]}
    >
      {isStacked ? (
        <Row style={styles.stackedHeader}>
          {badge}
          {stars}
        </Row>
      ) : (
        badge
      )}
      <View style={[styles.details, !isStacked && styles.rowDetails]}>
        <Text weight="semibold">{title}</Text>
        <Row wrap gap={SPACING.xs}>
          {hasAllIntervals ? (
            <Tag label={t('level.allIntervals')} />
          ) : (
            level.intervals.map((interval) => (
              <Tag key={interval} label={t(`interval.label.${interval}`)} />
            ))
          )}
          <View style={styles.direction}>
            <IconLabel
              icon={DIRECTION_ICONS[sectionKey]}
              iconSize={14}
              variant="caption"
              color="textSecondary"
            >
              {direction}
            </IconLabel>
          </View>
        </Row>
        {history && (
          <Text variant="caption" color="textSecondary">{`${history.best} · ${history.date}`}</Text>
        )}
      </View>
      {!isStacked && stars}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...createCardSurface(colors),
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  suggestedCard: { borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center' },
  stackedHeader: { justifyContent: 'space-between' },
  badge: {
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  suggestedBadge: { backgroundColor: colors.primary },
  details: { gap: SPACING.xs },
  rowDetails: { flex: 1 },
  direction: { flexGrow: 1, flexShrink: 1, paddingLeft: 2 },
}));
