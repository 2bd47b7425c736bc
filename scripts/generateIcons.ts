/** Renders the app icons and the splash image from the logo's paths. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/environment';
import { brandColors } from '../packages/mobile/src/styles/colors';
import { LOGO_LAYERS, LOGO_VIEW_BOX } from '../packages/mobile/src/styles/logo';

const OUTPUT_DIRECTORY = path.join(__dirname, '../packages/mobile/assets');

function renderLayers(mapColor: (color: string) => string): string {
    const getPaint = (color = 'none'): string => (color === 'none' ? color : mapColor(color));
    return LOGO_LAYERS.map(
        ({ d, fill, stroke, strokeWidth = 0 }) =>
            `<path d="${d}" fill="${getPaint(fill)}" stroke="${getPaint(stroke)}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`
    ).join('');
}

const COLOR_LOGO = renderLayers((color) => color);
const LOGO_MASK = renderLayers((color) => (color === brandColors.scoreboard ? 'black' : 'white'));
const MONOCHROME_LOGO = `<mask id="logo">${LOGO_MASK}</mask><rect width="100" height="100" fill="white" mask="url(#logo)"/>`;
const ICON_BACKGROUND = `radial-gradient(circle at 50% 40%, ${brandColors.scoreboardGlow}, ${brandColors.scoreboard} 72%)`;

const IMAGES = [
    { fileName: 'icon.png', sizePx: 1024, logoScale: 0.72, logo: COLOR_LOGO, background: ICON_BACKGROUND },
    { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.5, logo: COLOR_LOGO },
    { fileName: 'monochrome-icon.png', sizePx: 1024, logoScale: 0.5, logo: MONOCHROME_LOGO },
    { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.92, logo: MONOCHROME_LOGO },
    { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 1, logo: COLOR_LOGO },
];

async function generateIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    for (const { fileName, sizePx, logoScale, logo, background = 'none' } of IMAGES) {
        const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
        await page.setContent(`
            <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
                <svg viewBox="${LOGO_VIEW_BOX}" width="${sizePx * logoScale}">${logo}</svg>
            </body>`);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: background === 'none' });
    }
    await browser.close();
}

void generateIcons();
