import { type PeriodMove, planPeriodMove, type ShotEvent } from '@creasebook/shared';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameScreenProps } from './GameRoute';
import { type ShotDraft, ShotForm } from './ShotForm';
import { formatCount, PERIOD_LABELS } from '../../formatting';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCurrentPeriod, setCurrentPeriod } from '../../state/preferences';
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
    const currentPeriod = useAppSelector((state) => selectCurrentPeriod(state, game));
    // Unedited fields follow `shot`, so that saving does not revert an edit that arrived from another phone.
    const [editedFields, setEditedFields] = useState<Partial<ShotDraft>>({});
    const shotNumber = game.shotEvents.indexOf(shot) + 1;
    const periodMove = planPeriodMove(game, shot);

    function saveEdits(): void {
        if (Object.keys(editedFields).length > 0) {
            dispatch(updateShots(game.id, [shot.id], editedFields));
        }
        onClose();
    }

    function moveShots({ shotIds, period }: PeriodMove): void {
        saveEdits();
        dispatch(updateShots(game.id, shotIds, { period }));
        // The period selector advances too, unless the user has already changed it.
        if (game.status === 'live' && currentPeriod === shot.period) {
            dispatch(setCurrentPeriod(game.id, period));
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
            <AppButton label="Update shot" onPress={saveEdits} style={styles.submitButton} />
        </View>
    );

    return (
        <BottomSheet title={`Edit shot ${shotNumber}`} dismissLabel="Cancel" onDismiss={onClose} footer={footer}>
            <ShotForm
                game={game}
                goaltender={goaltender}
                draft={{ ...shot, ...editedFields }}
                onChange={(fields) => setEditedFields({ ...editedFields, ...fields })}
                periodAction={periodAction}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: spacing.sm },
    submitButton: { flex: 1 },
});
