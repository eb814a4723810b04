import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { IconBadge } from '../../../../components/ui/IconBadge';
import { IconButton } from '../../../../components/ui/IconButton';
import { ProgressBar } from '../../../../components/ui/ProgressBar';
import { Row } from '../../../../components/ui/Row';
import { Stars } from '../../../../components/ui/Stars';
import { Text } from '../../../../components/ui/Text';
import { LEVELS } from '../../../../domain/levels';
import { countStars, findSuggestedLevel, type Progress } from '../../../../domain/progress';
import { useLayout } from '../../../../hooks/useLayout';
import { RADIUS, SPACING } from '../../../../theme/tokens';
import { createThemedStyles, useTheme } from '../../../../theme/useTheme';
import { ContinueButton } from './ContinueButton';

interface HomeHeaderProps {
  progress: Progress;
}

export function HomeHeader({ progress }: HomeHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { insets, contentWidth } = useLayout();
  const navigation = useNavigation();
  const { earned, total } = countStars(progress, LEVELS);

  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      style={[styles.header, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.content, { width: contentWidth }]}>
        <Row wrap>
          <View style={styles.titles}>
            <Text variant="label" color="textSecondary">
              {t('home.tagline')}
            </Text>
            <Text isHeading variant="display">
              {t('common.appName')}
            </Text>
          </View>
          <Row>
            <IconButton
              isRaised
              icon="menu-book"
              label={t('guide.title')}
              onPress={() => navigation.navigate('Guide')}
            />
            <IconButton
              isRaised
              icon="settings"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </Row>
        </Row>
        <Row wrap>
          <View style={styles.starTotal}>
            <Row>
              <Stars earnedCount={1} totalCount={1} size={22} />
              <Text grow variant="label" weight="semibold">
                {t('common.starTotal', { earned, count: total })}
              </Text>
            </Row>
          </View>
          <View style={styles.progressBar}>
            <ProgressBar fraction={earned / total} trackColor="headerTrack" />
          </View>
        </Row>
        {findSuggestedLevel(progress) ? (
          <ContinueButton progress={progress} />
        ) : (
          <Card>
            <Row wrap gap={SPACING.md}>
              <IconBadge icon="emoji-events" size={48} />
              <View style={styles.congratulation}>
                <Text variant="heading">{t('home.completeTitle')}</Text>
                <Text variant="label" color="textSecondary">
                  {t('home.completeMessage')}
                </Text>
              </View>
            </Row>
          </Card>
        )}
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    alignItems: 'center',
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  content: { gap: SPACING.md, paddingVertical: SPACING.lg },
  titles: { flexGrow: 1, flexShrink: 1 },
  starTotal: { flexGrow: 0.1, flexShrink: 1 },
  progressBar: { flexGrow: 1, flexBasis: 100 },
  congratulation: { flexGrow: 1, flexBasis: 220, flexShrink: 1 },
}));
