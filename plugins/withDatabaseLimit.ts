import type { ConfigPlugin } from 'expo/config-plugins';

import withGradleProperty from './withGradleProperty';

/** On Android, async-storage refuses to grow past 6 MB unless it is built with another limit. */
const withDatabaseLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperty(config, ['AsyncStorage_db_size_in_MB', String(megabytes)]);

export default withDatabaseLimit;
