/** Usage: tsx packages/mobile/dev/demo/seed.ts [apiUrl] */
import { DEMO_ACCOUNTS } from './demoAccounts';
import { seedDemoAccounts } from './seedDemoAccounts';

const apiUrl = process.argv[2] ?? 'http://127.0.0.1:8000';

seedDemoAccounts(apiUrl).then(
    () => console.log(`Demo accounts are ready: ${DEMO_ACCOUNTS.map((account) => account.profile.displayName).join(', ')}.`),
    (error: unknown) => {
        console.error(`Seeding the demo accounts at ${apiUrl} failed: ${String(error)}`);
        process.exitCode = 1;
    }
);
