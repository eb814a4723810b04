// Lets Node load the root config, which is TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import rootConfig from '../app.config';

const { name, slug, version, orientation, userInterfaceStyle } = rootConfig;

/** Expo Go and the browser use none of the root config's native build settings. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  icon: '../assets/images/icon.png',
  ios: { supportsTablet: true },
};

export default config;
