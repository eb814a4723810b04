import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/images/logo.png';
import { Card } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { RouteProps } from '../../navigation/routes';

const SECTIONS = [
  { titleKey: 'privacyTitle', paragraphKeys: ['privacy'] },
  { titleKey: 'recordingsTitle', paragraphKeys: ['pianoCredit', 'guitarCredit'] },
  { titleKey: 'fontsTitle', paragraphKeys: ['onestCredit', 'bravuraCredit', 'iconsCredit'] },
] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <View style={styles.identity}>
        <View aria-hidden>
          <Image source={logo} style={styles.logo} />
        </View>
        <Text variant="title" align="center">
          {t('common.appName')}
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      {SECTIONS.map(({ titleKey, paragraphKeys }) => (
        <Card key={titleKey} title={t(`about.${titleKey}`)} style={styles.card}>
          {paragraphKeys.map((key) => (
            <Text key={key} variant="label" color="textSecondary">
              {t(`about.${key}`)}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { marginBottom: SPACING.xs },
  logo: {
    alignSelf: 'center',
    width: 88,
    height: 88,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.xl,
  },
  card: { gap: SPACING.sm },
});
