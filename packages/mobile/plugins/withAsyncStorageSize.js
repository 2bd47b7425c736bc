const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = 512;

/**
 * Raises AsyncStorage's total limit on Android from 6 MB, which a coach's cache of several careers exceeds.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
    return withGradleProperties(config, (gradleConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(DATABASE_SIZE_MB)
        );
        return gradleConfig;
    });
};
