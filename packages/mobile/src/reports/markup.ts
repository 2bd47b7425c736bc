import { escape } from 'es-toolkit';

/** HTML that is safe to insert as it is. */
export interface Markup {
    source: string;
}

type Interpolation = string | number | Markup | readonly Markup[] | null | undefined;

function convertToSource(value: Interpolation): string {
    if (value === null || value === undefined) {
        return '';
    }
    if (typeof value !== 'object') {
        return escape(String(value));
    }
    return 'source' in value ? value.source : value.map(convertToSource).join('');
}

/** A template tag that escapes every interpolated string, so that users' text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
    return { source: literals.map((literal, index) => literal + convertToSource(values[index])).join('') };
}
