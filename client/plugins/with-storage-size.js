const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's cap on Android, whose 6 MB a diary would fill in about four years. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: String(megabytes) },
    ],
  }));
