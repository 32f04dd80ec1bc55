import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** On Android, AsyncStorage refuses writes beyond 6 MB in all unless told otherwise. */
const withStorageCap: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });

export default withStorageCap;
