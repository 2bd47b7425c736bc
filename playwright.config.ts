import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromiumPath, MAIL_DIRECTORY, WEB_PORT, WEB_URL } from './e2e/support/environment';
import { API_URL_OVERRIDE_KEY } from './packages/mobile/dev/apiAddress';

const gracefulShutdown = { signal: 'SIGTERM', timeout: 15_000 } as const;

export default defineConfig({
    outputDir: 'output/playwright',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: WEB_URL,
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        storageState: {
            cookies: [],
            origins: [{ origin: WEB_URL, localStorage: [{ name: API_URL_OVERRIDE_KEY, value: API_URL }] }],
        },
        locale: 'en-US',
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromiumPath() },
    },
    projects: [
        { name: 'tests', testDir: 'e2e/tests', testMatch: '*.spec.ts' },
        { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts', timeout: 600_000 },
        { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.benchmark.ts', timeout: 1_200_000, workers: 1 },
    ],
    webServer: [
        {
            command: `poetry -C server run python manage.py run_test_server --port ${API_PORT}`,
            url: `${API_URL}/health`,
            env: { EMAIL_BACKEND: 'django.core.mail.backends.filebased.EmailBackend', EMAIL_FILE_PATH: MAIL_DIRECTORY },
            timeout: 120_000,
            gracefulShutdown,
        },
        {
            command: `npx sirv packages/mobile/dev/dist --single --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
            url: WEB_URL,
            gracefulShutdown,
        },
    ],
});
