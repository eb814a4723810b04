import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OctaveChips } from '../../../components/music/OctaveChips';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { INSTRUMENTS } from '../../../domain/instruments';
import { LANGUAGE_CHOICES, NOTE_NAMINGS, THEME_CHOICES } from '../../../domain/settings';
import { useNoteText } from '../../../hooks/useNoteText';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useStores';
import { createTipSheetStore } from '../../../store/tipSheetStore';
import { SPACING } from '../../../theme/tokens';
import type { RouteProps } from '../../navigation/routes';
import { TipSheet } from '../tips/TipSheet';
import { ChoiceRow, LinkRow, SwitchRow } from './components/SettingRows';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { naming } = useNoteText();
  const [isTipSheetOpen, setIsTipSheetOpen] = useState(false);
  const { tipStore } = useServices();
  const [tipSheetStore] = useState(() => createTipSheetStore(tipStore));

  function openTipSheet(): void {
    void tipSheetStore.getState().loadTiers();
    setIsTipSheetOpen(true);
  }

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <SectionTitle title={t('settings.sound')} />
      <ChoiceRow icon="piano" title={t('settings.instrument')}>
        <SegmentedControl
          label={t('settings.instrument')}
          options={INSTRUMENTS}
          value={settings.defaultInstrument}
          onChange={(defaultInstrument) => updateSettings({ defaultInstrument })}
          getLabel={(instrument) => t(`instrument.${instrument}`)}
        />
      </ChoiceRow>
      <ChoiceRow icon="height" title={t('settings.octaves')} hint={t('settings.octavesHint')}>
        <OctaveChips
          instrument={settings.defaultInstrument}
          octaves={settings.defaultOctaves}
          onChange={(defaultOctaves) => updateSettings({ defaultOctaves })}
        />
      </ChoiceRow>
      <SwitchRow
        icon="play-circle-filled"
        title={t('settings.autoPlay')}
        value={settings.autoPlay}
        onChange={(autoPlay) => updateSettings({ autoPlay })}
      />

      <SectionTitle title={t('settings.display')} />
      <ChoiceRow icon="music-note" title={t('settings.noteNaming')}>
        <SegmentedControl
          label={t('settings.noteNaming')}
          options={NOTE_NAMINGS}
          value={naming}
          onChange={(noteNaming) => updateSettings({ noteNaming })}
          getLabel={(option) => t(`settings.noteNamingOption.${option}`)}
        />
      </ChoiceRow>
      <ChoiceRow icon="language" title={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_CHOICES}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
          getLabel={(option) => t(`settings.languageOption.${option}`)}
        />
      </ChoiceRow>
      <ChoiceRow icon="contrast" title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_CHOICES}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
          getLabel={(option) => t(`settings.themeOption.${option}`)}
        />
      </ChoiceRow>

      <SectionTitle title={t('common.appName')} />
      <LinkRow icon="favorite" title={t('tips.title')} onPress={openTipSheet} />
      <LinkRow icon="info" title={t('about.title')} onPress={() => navigation.navigate('About')} />
      {isTipSheetOpen && (
        <TipSheet sheetStore={tipSheetStore} onClose={() => setIsTipSheetOpen(false)} />
      )}
    </Screen>
  );
}

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text isHeading variant="heading" style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
