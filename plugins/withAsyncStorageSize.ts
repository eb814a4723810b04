import { withGradleProperties } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets the size limit of the Android AsyncStorage database, which defaults to 6 MB. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMegabytes: number }> = (
  config,
  { sizeInMegabytes },
) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ];
    return modConfig;
  });

export default withAsyncStorageSize;
