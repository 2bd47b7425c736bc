const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const MOBILE_DIRECTORY = './packages/mobile';

/** A layer may import only from itself and from the layers after it. */
const LAYERS = [
    ['dev', 'test'],
    ['app', 'index.tsx'],
    ['src/navigation'],
    ['src/screens'],
    ['src/components', 'src/hooks'],
    ['src/state'],
    ['src/storage', 'src/services'],
];

const resolvePaths = (paths) => paths.map((path) => `${MOBILE_DIRECTORY}/${path}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(LAYERS.slice(0, index + 1).flat()),
}));

const TEST_FILES = ['**/__tests__/**', 'packages/mobile/test/**', 'e2e/**'];

module.exports = defineConfig([
    globalIgnores([
        'output',
        'server',
        '**/.expo',
        '**/dist',
        'packages/mobile/{android,ios}',
        'packages/shared/src/api/schema.ts',
    ]),
    expoConfig,
    {
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '@creasebook/**', group: 'external' }],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
        },
    },
    {
        // Playwright requires a fixture's first parameter to be a destructuring pattern, even an empty one.
        files: ['e2e/**'],
        rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: resolvePaths(['src']), from: resolvePaths(['dev', 'test']) },
                        { target: './packages/shared', from: MOBILE_DIRECTORY },
                    ],
                },
            ],
        },
    },
]);
