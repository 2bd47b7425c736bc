const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** "1,000" or "22.5" */
export function formatNumber(value: number): string {
    return NUMBER_FORMAT.format(value);
}

/** "1 game" or "1,000 games" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
