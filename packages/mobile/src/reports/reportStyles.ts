import { html } from './markup';
import { lightColors as colors } from '../styles/colors';
import { FIGURE_FONT_FAMILY } from '../styles/metrics';

/**
 * expo-print sets the paper size, but each web view chooses how many CSS pixels span it. Lengths are therefore in `cqw`,
 * hundredths of the body's width, so the layout is the same at any scale. A US Letter page is 129.4 cqw tall.
 */
export const REPORT_STYLES = html`<style>
    @page {
        margin: 0;
    }
    * {
        box-sizing: border-box;
        margin: 0;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }
    body {
        container-type: inline-size;
        -webkit-text-size-adjust: 100%;
        font-family: -apple-system, Roboto, system-ui, sans-serif;
        line-height: 1.35;
        color: ${colors.onSurface};
        overflow-wrap: anywhere;
    }
    body > * {
        font-size: 1.6cqw;
    }
    svg {
        display: block;
        width: 100%;
    }
    header {
        padding: 3.5cqw 4.5cqw 2.5cqw;
        background: ${colors.scoreboard};
        color: ${colors.onScoreboard};
    }
    header p,
    header .overline {
        color: ${colors.onScoreboardVariant};
    }
    h1 {
        font-size: 3cqw;
        line-height: 1.2;
        font-weight: 600;
    }
    h1.long {
        font-size: 2.2cqw;
    }
    h2 {
        font-size: 1.9cqw;
        font-weight: 600;
        margin-bottom: 0.8cqw;
    }
    main {
        padding: 2.2cqw 4.5cqw 0;
    }
    section {
        padding: 1.5cqw 2cqw;
        border: 1px solid ${colors.outlineVariant};
        border-radius: 2cqw;
    }
    table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
        text-align: right;
    }
    th,
    td {
        padding: 0.8cqw 0;
        font-weight: 600;
    }
    tbody tr {
        border-top: 1px solid ${colors.outlineVariant};
    }
    th:first-child {
        width: 28%;
        text-align: left;
    }
    .figure {
        font-family: ${FIGURE_FONT_FAMILY};
        font-weight: normal;
        font-size: 2.4cqw;
        line-height: 1.15;
    }
    .overline {
        font-size: 1.2cqw;
        font-weight: 600;
        letter-spacing: 0.1cqw;
        text-transform: uppercase;
        color: ${colors.onSurfaceVariant};
    }
    .row {
        display: flex;
        justify-content: space-between;
        align-items: flex-start;
        gap: 2cqw;
    }
    .brand {
        display: flex;
        flex: none;
        align-items: center;
        gap: 0.5cqw;
        font-size: 2.8cqw;
    }
    .brand svg {
        width: 3.8cqw;
        height: 3.8cqw;
    }
    .scoreboard {
        margin-top: 1.5cqw;
        text-align: center;
        white-space: nowrap;
    }
    .scoreboard .figure {
        font-size: 5.2cqw;
    }
    .scoreboard > :first-child {
        color: ${colors.accent};
    }
    .columns {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 1.5cqw;
        margin-bottom: 1.5cqw;
    }
    .stack {
        display: grid;
        gap: 1.5cqw;
    }
    .note {
        margin-top: 0.8cqw;
        font-size: 1.4cqw;
        color: ${colors.onSurfaceVariant};
    }
    .legend {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 0.5cqw;
    }
    .swatch {
        width: 2.2cqw;
        height: 1cqw;
        border-radius: 0.5cqw;
    }
    .swatch.dot {
        width: 1cqw;
    }
    .swatch.line {
        height: 0.4cqw;
        margin-left: 1.2cqw;
    }
</style>`;
