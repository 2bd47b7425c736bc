import { test as base, expect, type Page } from '@playwright/test';

import { installNetworkControl } from './device';

/** Chromium logs each failed request itself, and react-native-web reports that it has no native animation driver. */
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|^WebSocket connection to|`useNativeDriver` is not supported/;

interface Fixtures {
    consoleProblems: string[];
    /** Opens another phone: a page with its own storage and network. */
    openPhone: () => Promise<Page>;
}

async function preparePage(page: Page, consoleProblems: string[]) {
    page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type()) && !BROWSER_MESSAGE_PATTERN.test(message.text())) {
            consoleProblems.push(message.text());
        }
    });
    await installNetworkControl(page);
    return page;
}

/** A test fails if any of its pages throws an uncaught error or logs a warning. */
export const test = base.extend<Fixtures>({
    consoleProblems: async ({}, provide) => {
        const problems: string[] = [];
        await provide(problems);
        expect(problems).toEqual([]);
    },
    page: async ({ page, consoleProblems }, provide) => provide(await preparePage(page, consoleProblems)),
    openPhone: async ({ browser, consoleProblems }, provide) => {
        const pages: Page[] = [];
        await provide(async () => {
            const page = await browser.newPage();
            pages.push(page);
            return preparePage(page, consoleProblems);
        });
        await Promise.all(pages.map((page) => page.close()));
    },
});
