import {
    type GameWithShots,
    type Outcome,
    type Period,
    type RinkLocation,
    type ShotEvent,
    type ShotType,
} from '@creasebook/shared';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState } from 'react';

import { useDispatchWithinLimits } from './useDispatchWithinLimits';
import { showToast } from '../components/common';
import { PERIOD_LABELS } from '../formatting';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectCurrentPeriod, selectPreferences, updatePreferences } from '../state/preferences';
import { recordShot, type ShotFields, undoLastShot, updateShots } from '../state/records';

type OpenSheet = { type: 'new'; location: RinkLocation } | { type: 'edit'; shotId: string };

interface ShotLogging {
    period: Period;
    selectPeriod: (period: Period) => void;
    isQuickSaveEnabled: boolean;
    toggleQuickSaves: () => void;
    /** The tapped location, while the sheet asks for its outcome. */
    pendingLocation: RinkLocation | null;
    editedShot: ShotEvent | undefined;
    editShot: (shotId: string) => void;
    closeSheet: () => void;
    /** Increases whenever a sheet closes and reveals the controls below it. */
    closedSheetCount: number;
    /** The goal for which the net zone prompt is shown. */
    promptedGoal: ShotEvent | undefined;
    dismissPrompt: () => void;
    handleRinkPress: (location: RinkLocation) => void;
    submitPendingShot: (outcome: Outcome, shotType: ShotType | null) => void;
    updateShot: (shotId: string, fields: Partial<ShotFields>) => void;
    undoShot: () => void;
}

/** One pulse for a save and several for a goal, so that the user can confirm a shot without looking. */
function playOutcomeHaptic(outcome: Outcome): void {
    void (outcome === 'save' ? impactAsync(ImpactFeedbackStyle.Medium) : notificationAsync(NotificationFeedbackType.Error));
}

export function useShotLogging(game: GameWithShots): ShotLogging {
    const dispatch = useAppDispatch();
    const dispatchWithinLimits = useDispatchWithinLimits();
    const { isQuickSaveEnabled } = useAppSelector(selectPreferences);
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const [closedSheetCount, setClosedSheetCount] = useState(0);
    const [promptedShotId, setPromptedShotId] = useState<string | null>(null);
    const period = useAppSelector((state) => selectCurrentPeriod(state, game));
    const pendingLocation = sheet?.type === 'new' ? sheet.location : null;

    function closeSheet(): void {
        setSheet(null);
        setClosedSheetCount((count) => count + 1);
    }

    function acknowledgeOutcome(shotId: string, outcome: Outcome): void {
        playOutcomeHaptic(outcome);
        setPromptedShotId(outcome === 'goal' ? shotId : null);
    }

    function logShot(fields: Omit<ShotFields, 'period'>): void {
        const shot = dispatchWithinLimits(recordShot(game.id, { ...fields, period }));
        if (shot) {
            acknowledgeOutcome(shot.id, shot.outcome);
        }
    }

    function handleRinkPress(location: RinkLocation): void {
        setPromptedShotId(null);
        if (isQuickSaveEnabled && !pendingLocation) {
            logShot({ ...location, outcome: 'save' });
        } else {
            setSheet({ type: 'new', location });
        }
    }

    function submitPendingShot(outcome: Outcome, shotType: ShotType | null): void {
        closeSheet();
        if (pendingLocation) {
            logShot({ ...pendingLocation, outcome, shotType });
        }
    }

    function updateShot(shotId: string, fields: Partial<ShotFields>): void {
        dispatch(updateShots(game.id, [shotId], fields));
        if (fields.outcome) {
            acknowledgeOutcome(shotId, fields.outcome);
        }
    }

    function selectPeriod(selectedPeriod: Period): void {
        dispatch(updatePreferences({ periodSelection: { gameId: game.id, period: selectedPeriod } }));
    }

    // These three are stable, so that the memoized controls that receive them do not render again for each shot.
    const editShot = useCallback((shotId: string) => setSheet({ type: 'edit', shotId }), []);
    const toggleQuickSaves = useCallback(
        () => dispatch(updatePreferences({ isQuickSaveEnabled: !isQuickSaveEnabled })),
        [dispatch, isQuickSaveEnabled]
    );
    const undoShot = useCallback(() => {
        const shot = dispatch(undoLastShot(game.id));
        if (shot) {
            showToast(`Removed a ${shot.outcome} from ${PERIOD_LABELS[shot.period]}`, { icon: 'undo' });
        }
    }, [dispatch, game.id]);

    return {
        period,
        selectPeriod,
        isQuickSaveEnabled,
        toggleQuickSaves,
        pendingLocation,
        editedShot: sheet?.type === 'edit' ? game.shotEvents.find((shot) => shot.id === sheet.shotId) : undefined,
        editShot,
        closeSheet,
        closedSheetCount,
        promptedGoal: game.shotEvents.find(
            (shot) => shot.id === promptedShotId && shot.outcome === 'goal' && shot.netZone === null
        ),
        dismissPrompt: () => setPromptedShotId(null),
        handleRinkPress,
        submitPendingShot,
        updateShot,
        undoShot,
    };
}
