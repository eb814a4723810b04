import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/**
 * Keeps Android from recreating the Activity, and discarding a quiz in progress, when the system
 * text size changes. React Native lays text out again in `ReactHostImpl.onConfigurationChanged`
 * and sends the new `fontScale` to JavaScript in `DeviceInfoModule.onHostResume`.
 */
const withFontScaleConfigChange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|'));
    configChanges.add('fontScale');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

export default withFontScaleConfigChange;
