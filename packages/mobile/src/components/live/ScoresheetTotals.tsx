import { LIMITS } from '@creasebook/shared';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { countSchema, type ScoresheetValues } from './scoresheetSchema';
import { GameFigures } from '../games';

const previewCountSchema = countSchema.refine((count) => count <= LIMITS.maxShotsPerGame).catch(0);

/** Previews the totals of the scoresheet form while it is edited. An invalid field counts as 0. */
export function ScoresheetTotals(): ReactElement {
    const rows = useWatch<ScoresheetValues, 'rows'>({ name: 'rows' });
    const shots = sumBy(rows, (row) => previewCountSchema.parse(row.shots));
    const goalsAgainst = sumBy(rows, (row) => previewCountSchema.parse(row.goals));
    return <GameFigures size={28} totals={{ shots, saves: Math.max(0, shots - goalsAgainst), goalsAgainst }} />;
}
