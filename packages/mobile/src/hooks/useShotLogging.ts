import type { GameWithShots, Outcome, Period, RinkLocation, ShotEvent, ShotType } from '@creasebook/shared';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState } from 'react';

import { useDispatchWithinLimits } from './useDispatchWithinLimits';
import { useAppDispatch } from '../state/hooks';
import { recordShot, type ShotFields, updateShots } from '../state/records';

type OpenSheet = { type: 'new'; location: RinkLocation } | { type: 'edit'; shotId: string };

interface ShotLogging {
    /** The tapped location, while the sheet asks for its outcome. */
    pendingLocation: RinkLocation | null;
    editedShot: ShotEvent | undefined;
    editShot: (shotId: string) => void;
    closeSheet: () => void;
    /** The goal for which the net zone prompt is shown. */
    promptedGoal: ShotEvent | undefined;
    dismissPrompt: () => void;
    handleRinkPress: (location: RinkLocation) => void;
    submitPendingShot: (outcome: Outcome, shotType: ShotType | null) => void;
    updateShot: (shotId: string, fields: Partial<ShotFields>) => void;
}

/** One pulse for a save and several for a goal, so that the user can confirm a shot without looking. */
function playOutcomeHaptic(outcome: Outcome): void {
    void (outcome === 'save' ? impactAsync(ImpactFeedbackStyle.Medium) : notificationAsync(NotificationFeedbackType.Error));
}

/** Records shots in `period`, and holds the state of Live Rink's sheets and net zone prompt. */
export function useShotLogging(game: GameWithShots, period: Period, isQuickSaveEnabled: boolean): ShotLogging {
    const dispatch = useAppDispatch();
    const dispatchWithinLimits = useDispatchWithinLimits();
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const [promptedShotId, setPromptedShotId] = useState<string | null>(null);
    const pendingLocation = sheet?.type === 'new' ? sheet.location : null;

    function closeSheet(): void {
        setSheet(null);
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

    // The reference is stable, so that the memoized shot rows do not render again for each shot.
    const editShot = useCallback((shotId: string) => setSheet({ type: 'edit', shotId }), []);

    return {
        pendingLocation,
        editedShot: sheet?.type === 'edit' ? game.shotEvents.find((shot) => shot.id === sheet.shotId) : undefined,
        editShot,
        closeSheet,
        promptedGoal: game.shotEvents.find(
            (shot) => shot.id === promptedShotId && shot.outcome === 'goal' && shot.netZone === null
        ),
        dismissPrompt: () => setPromptedShotId(null),
        handleRinkPress,
        submitPendingShot,
        updateShot,
    };
}
