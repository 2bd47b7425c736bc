import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './environment';

/** The phone is last, so that the page ends at its default size. */
const VIEWPORTS = {
    small: { width: 320, height: 568 },
    tablet: { width: 834, height: 1112 },
    phone: { width: 390, height: 844 },
};

/** The axe rules that also apply to a native screen: names, roles and contrast. */
const ACCESSIBILITY_RULES = [
    'aria-command-name',
    'aria-dialog-name',
    'aria-input-field-name',
    'aria-progressbar-name',
    'aria-required-attr',
    'aria-toggle-field-name',
    'button-name',
    'color-contrast',
    'label',
    'link-name',
    'nested-interactive',
    'role-img-alt',
    'select-name',
    'svg-img-alt',
];

export const LONG_NAME = 'Northern Lakes Regional Academy Wolfpack';

/** A resize needs several frames: the window event, each onLayout callback, and the renders that follow them. */
async function waitForLayout(page: Page) {
    await page.evaluate(async () => {
        for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
            await new Promise(requestAnimationFrame);
        }
    });
}

/** Select's picker is a transparent overlay. The button under it draws the text whose contrast matters. */
function isTransparentPicker(ruleId: string, html: string) {
    return ruleId === 'color-contrast' && html.startsWith('<select');
}

async function checkAccessibility(page: Page, description: string) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(ACCESSIBILITY_RULES).analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
        nodes
            .filter((node) => !isTransparentPicker(id, node.html))
            .map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`)
    );
    expect.soft(failures, description).toEqual([]);
}

/** Saves the current screen as `output/screenshots/<name>.<size>.<scheme>.png` for every size and colour scheme. */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
    await page.mouse.move(0, 0);
    for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            await waitForLayout(page);
            await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', `${name}.${sizeName}.${colorScheme}.png`) });
            if (sizeName === 'phone') {
                await checkAccessibility(page, `${name} in ${colorScheme} mode`);
            }
        }
    }
}
