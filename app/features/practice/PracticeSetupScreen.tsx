import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OctaveChips } from '../../../components/music/OctaveChips';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Columns } from '../../../components/ui/Columns';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { toggleItem } from '../../../domain/collections';
import { INSTRUMENT_CHOICES } from '../../../domain/instruments';
import { DIRECTIONS } from '../../../domain/intervals';
import { findPracticeConfigError, type PracticeConfig } from '../../../domain/practiceConfig';
import { getPracticeConfig } from '../../../domain/settings';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { useSettings } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import { IntervalPicker } from './components/IntervalPicker';

export function PracticeSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide, isStacked } = useLayout();
  const { settings, updateSettings } = useSettings();
  const config = getPracticeConfig(settings);
  const error = findPracticeConfigError(config);
  const hint = error && t(`practice.${error}`);
  useAnnouncement(useIsFocused() ? hint : null);

  const updateConfig = (changes: Partial<PracticeConfig>): void =>
    updateSettings({ lastPracticeConfig: { ...config, ...changes } });

  const footer = (
    <>
      {hint && (
        <IconLabel
          isCentered
          icon={isStacked ? undefined : 'info-outline'}
          variant="label"
          weight="medium"
          color="incorrect"
        >
          {hint}
        </IconLabel>
      )}
      <Button
        icon="play-arrow"
        label={t('practice.start')}
        disabled={error !== null}
        onPress={() => navigation.navigate('Quiz', { mode: 'practice', config })}
      />
    </>
  );

  return (
    <Screen isTab title={t('practice.title')} footer={isWide ? undefined : footer}>
      <Columns columnCount={isWide ? 2 : 1} gap={SPACING.md}>
        <IntervalPicker
          intervals={config.intervals}
          onChange={(intervals) => updateConfig({ intervals })}
        />
        <View style={styles.field}>
          <Card style={styles.card}>
            <Field title={t('practice.direction')}>
              <Row wrap gap={6}>
                {DIRECTIONS.map((direction) => (
                  <Chip
                    key={direction}
                    label={t(`direction.short.${direction}`)}
                    isChecked={config.directions.includes(direction)}
                    onPress={() =>
                      updateConfig({
                        directions: toggleItem(DIRECTIONS, config.directions, direction),
                      })
                    }
                  />
                ))}
              </Row>
            </Field>
            <Field title={t('practice.instrument')}>
              <SegmentedControl
                label={t('practice.instrument')}
                options={INSTRUMENT_CHOICES}
                value={config.instrument}
                onChange={(instrument) => updateConfig({ instrument })}
                getLabel={(instrument) => t(`instrument.${instrument}`)}
              />
            </Field>
            <Field title={t('practice.octaves')}>
              <OctaveChips
                instrument={config.instrument}
                octaves={config.octaves}
                onChange={(octaves) => updateConfig({ octaves })}
              />
            </Field>
          </Card>
          {isWide && footer}
        </View>
      </Columns>
    </Screen>
  );
}

function Field({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text isHeading weight="semibold" style={styles.fieldTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  field: { gap: SPACING.sm },
  fieldTitle: { paddingLeft: SPACING.xs },
});
