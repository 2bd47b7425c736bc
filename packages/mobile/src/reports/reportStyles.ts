import { html } from './markup';
import { lightColors as colors } from '../styles/colors';
import { FIGURE_FONT_FAMILY } from '../styles/metrics';

/** A Letter page is 816 × 1056 CSS pixels in Chromium and 765 × 990 in WebKit. Widths are fluid, and the content fits both. */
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
        font:
            13px/1.35 -apple-system,
            Roboto,
            system-ui,
            sans-serif;
        color: ${colors.onSurface};
        overflow-wrap: anywhere;
    }
    svg {
        display: block;
        width: 100%;
    }
    header {
        padding: 28px 36px 20px;
        background: ${colors.scoreboard};
        color: ${colors.onScoreboard};
    }
    header p,
    header .overline {
        color: ${colors.onScoreboardVariant};
    }
    h1 {
        font-size: 24px;
        line-height: 1.2;
        font-weight: 600;
    }
    h1.long {
        font-size: 18px;
    }
    h2 {
        font-size: 15px;
        font-weight: 600;
        margin-bottom: 6px;
    }
    main {
        padding: 18px 36px 0;
    }
    section {
        padding: 12px 16px;
        border: 1px solid ${colors.outlineVariant};
        border-radius: 16px;
    }
    table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
        text-align: right;
    }
    th,
    td {
        padding: 6px 0;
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
        font-size: 19px;
        line-height: 1.15;
    }
    .overline {
        font-size: 10px;
        font-weight: 600;
        letter-spacing: 0.8px;
        text-transform: uppercase;
        color: ${colors.onSurfaceVariant};
    }
    .row {
        display: flex;
        justify-content: space-between;
        align-items: flex-start;
        gap: 16px;
    }
    .brand {
        display: flex;
        flex: none;
        align-items: center;
        gap: 4px;
        font-size: 22px;
    }
    .brand svg {
        width: 30px;
        height: 30px;
    }
    .scoreboard {
        margin-top: 12px;
        text-align: center;
        white-space: nowrap;
    }
    .scoreboard .figure {
        font-size: 42px;
    }
    .scoreboard > :first-child {
        color: ${colors.accent};
    }
    .columns {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 12px;
        margin-bottom: 12px;
    }
    .stack {
        display: grid;
        gap: 12px;
    }
    .note {
        margin-top: 6px;
        font-size: 11px;
        color: ${colors.onSurfaceVariant};
    }
    .legend {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 4px;
    }
    .swatch {
        width: 18px;
        height: 8px;
        border-radius: 4px;
    }
    .swatch.dot {
        width: 8px;
    }
    .swatch.line {
        height: 3px;
        margin-left: 10px;
    }
</style>`;
