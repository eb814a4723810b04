import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/ui/Columns';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { INTERVALS, type Interval } from '../../../domain/intervals';
import { useIsFirstFrameDrawn } from '../../../hooks/useIsFirstFrameDrawn';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import type { RouteProps } from '../../navigation/routes';
import { GuideCard } from './components/GuideCard';

const FIRST_FRAME_CARD_COUNT = 4;

export function GuideScreen({ navigation }: RouteProps<'Guide'>): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const { samplePlayer } = useServices();
  const { defaultInstrument } = useSettings().settings;
  const [activeInterval, setActiveInterval] = useState<Interval | null>(null);
  const cardCount = useIsFirstFrameDrawn() ? INTERVALS.length : FIRST_FRAME_CARD_COUNT;
  useEffect(() => () => samplePlayer.releasePlayers(), [samplePlayer]);

  return (
    <Screen title={t('guide.title')} onBack={navigation.goBack}>
      <Text variant="label" color="textSecondary">
        {t('guide.introduction')}
      </Text>
      <Columns columnCount={hasTwoColumns ? 2 : 1} gap={SPACING.md}>
        {INTERVALS.slice(0, cardCount).map((interval) => (
          <GuideCard
            key={interval}
            interval={interval}
            instrument={defaultInstrument}
            isActive={interval === activeInterval}
            onActivate={setActiveInterval}
          />
        ))}
      </Columns>
    </Screen>
  );
}
