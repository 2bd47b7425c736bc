import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Asset } from 'expo-asset';

import { FIGURE_FONT_FAMILY } from '../styles/metrics';

export function getFigureFontAsset(): Asset {
    return Asset.fromModule(BarlowCondensed_600SemiBold);
}

/** Adds an `@font-face` rule for the figure typeface to the head of `html`. */
export function embedFigureFont(html: string, fontUrl: string): string {
    return html.replace(
        '</head>',
        `<style>@font-face { font-family: ${FIGURE_FONT_FAMILY}; src: url("${fontUrl}"); }</style></head>`
    );
}
