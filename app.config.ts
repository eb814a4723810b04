import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Earspan',
  slug: 'earspan',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
};

export default config;
