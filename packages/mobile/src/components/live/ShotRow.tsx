import { getDangerZone, hasLocation, type ShotEvent } from '@creasebook/shared';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';

import { OutcomeIcon } from './OutcomeIcon';
import { DANGER_ZONE_LABELS, NET_ZONE_LABELS, OUTCOME_LABELS, PERIOD_LABELS, SHOT_TYPE_LABELS } from '../../formatting';
import { useAppTheme } from '../../styles';
import { Figure, ListRow } from '../common';

interface ShotRowProps {
    shot: ShotEvent;
    shotNumber: number;
    /** Without this handler the row is read-only. */
    onEdit?: (shotId: string) => void;
}

export const ShotRow = memo(function ShotRow({ shot, shotNumber, onEdit }: ShotRowProps): ReactElement {
    const { colors } = useAppTheme();
    const details = compact([
        hasLocation(shot) ? DANGER_ZONE_LABELS[getDangerZone(shot)] : 'No location',
        shot.shotType && SHOT_TYPE_LABELS[shot.shotType],
        shot.netZone && NET_ZONE_LABELS[shot.netZone],
    ]);
    const titleParts = [`Shot ${shotNumber}`, OUTCOME_LABELS[shot.outcome]];

    return (
        <ListRow
            title={titleParts.join(' · ')}
            description={details.join(' · ')}
            accessibilityLabel={[...titleParts, PERIOD_LABELS[shot.period], ...details].join(', ')}
            leading={<OutcomeIcon outcome={shot.outcome} />}
            trailing={
                <Figure size={18} color={colors.onSurfaceVariant}>
                    {PERIOD_LABELS[shot.period]}
                </Figure>
            }
            showChevron={Boolean(onEdit)}
            onPress={onEdit && (() => onEdit(shot.id))}
        />
    );
});
