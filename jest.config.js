const babelTransform = ['babel-jest', { configFile: require.resolve('./packages/mobile/babel.config.js') }];

/** Packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGE_PREFIXES = [
    '@expo',
    '@react-native',
    '@reduxjs/toolkit',
    'd3-',
    'expo',
    'immer',
    'internmap',
    'react-native',
    'react-redux',
    'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`];

function createNativeProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: 'packages/mobile',
        testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
        transform: { '\\.mjs$': babelTransform },
        transformIgnorePatterns,
        setupFilesAfterEnv: [
            '<rootDir>/test/setup/mockNativeModules.ts',
            '<rootDir>/test/setup/setPhoneDimensions.ts',
            '<rootDir>/test/setup/failOnConsoleOutput.ts',
        ],
    };
}

// Date expectations are literals, so every worker uses one time zone, which is deliberately not UTC.
process.env.TZ = 'America/Vancouver';

module.exports = {
    testTimeout: 120_000,
    // Each screen test file loads the whole app, and a worker does not release that memory.
    workerIdleMemoryLimit: '700MB',
    projects: [
        {
            displayName: 'node',
            roots: ['<rootDir>/packages'],
            testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
            transform: { '\\.(mjs|[jt]sx?)$': babelTransform },
            transformIgnorePatterns,
        },
        createNativeProject('ios'),
        createNativeProject('android'),
    ],
};
