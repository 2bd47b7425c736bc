/** Exports the production iOS and Android bundles and fails if their source maps list development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../packages/mobile');
const FORBIDDEN_SOURCE_PATTERN = /\/(dev|test|__tests__)\//;
const REQUIRED_SOURCE = '/src/AppRoot.tsx';

function readProjectSources(platform: string): string[] {
    const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
    return readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources)
        .filter((source) => !source.includes('/node_modules/'));
}

execFileSync('npx', ['expo', 'export', '--clear', '--source-maps', '--output-dir', 'dist'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
    const sources = readProjectSources(platform);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (!sources.some((source) => source.endsWith(REQUIRED_SOURCE))) {
        throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}`);
    }
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains development or test code: ${forbiddenSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} project files, none from dev/ or test/`);
}
