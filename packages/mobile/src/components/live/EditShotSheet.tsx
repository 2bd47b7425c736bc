import { type PeriodMove, planPeriodMove, type ShotEvent } from '@creasebook/shared';
import { isEqual, pick } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameScreenProps } from './GameRoute';
import { type ShotDraft, ShotForm } from './ShotForm';
import { formatCount, PERIOD_LABELS } from '../../formatting';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch } from '../../state/hooks';
import { updatePreferences } from '../../state/preferences';
import { deleteShots, updateShots } from '../../state/records';
import { spacing } from '../../styles';
import { AppButton, BottomSheet, showToast } from '../common';

interface EditShotSheetProps extends Pick<GameScreenProps, 'game' | 'goaltender'> {
    shot: ShotEvent;
    onClose: () => void;
}

export function EditShotSheet({ game, goaltender, shot, onClose }: EditShotSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const storedFields = pick(shot, ['period', 'x', 'y', 'outcome', 'shotType', 'netZone']);
    const [draft, setDraft] = useState<ShotDraft>(storedFields);
    const shotNumber = game.shotEvents.indexOf(shot) + 1;
    const periodMove = planPeriodMove(game, shot);

    function saveDraft(): void {
        if (!isEqual(draft, storedFields)) {
            dispatch(updateShots(game.id, [shot.id], draft));
        }
        onClose();
    }

    function moveShots({ shotIds, period }: PeriodMove): void {
        saveDraft();
        dispatch(updateShots(game.id, shotIds, { period }));
        // The user forgot to change the period, so the selector follows the moved shots if they are the latest ones.
        if (game.status === 'live' && game.shotEvents.at(-1)?.period === shot.period) {
            dispatch(updatePreferences({ periodSelection: { gameId: game.id, period } }));
        }
        showToast(`Moved ${formatCount(shotIds.length, 'shot')} to ${PERIOD_LABELS[period]}`);
    }

    async function deleteShot(): Promise<void> {
        const title = `Delete shot ${shotNumber}, a ${shot.outcome} in ${PERIOD_LABELS[shot.period]}?`;
        if (await requestConfirmation({ title, confirmLabel: 'Delete', destructive: true })) {
            dispatch(deleteShots(game.id, [shot.id]));
            onClose();
        }
    }

    const periodAction = periodMove && (
        <AppButton
            compact
            variant="text"
            label={`Move this and later shots to ${PERIOD_LABELS[periodMove.period]}`}
            onPress={() => moveShots(periodMove)}
        />
    );
    const footer = (
        <View style={styles.footer}>
            <AppButton variant="destructiveText" label="Delete shot" onPress={deleteShot} />
            <AppButton label="Update shot" onPress={saveDraft} style={styles.submitButton} />
        </View>
    );

    return (
        <BottomSheet title={`Edit shot ${shotNumber}`} dismissLabel="Cancel" onDismiss={onClose} footer={footer}>
            <ShotForm game={game} goaltender={goaltender} draft={draft} onChange={setDraft} periodAction={periodAction} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: spacing.sm },
    submitButton: { flex: 1 },
});
