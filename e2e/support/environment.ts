import { execSync } from 'node:child_process';
import path from 'node:path';

export const API_PORT = Number(process.env.API_PORT ?? 8100);
export const WEB_PORT = Number(process.env.WEB_PORT ?? 8110);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output');
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mail');

export function findChromiumPath(): string {
    const chromiumPath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium || true', { encoding: 'utf8' }).trim();
    if (!chromiumPath) {
        throw new Error('No `chromium` executable is on PATH and CHROMIUM_PATH is not set');
    }
    return chromiumPath;
}
