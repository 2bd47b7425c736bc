import { getNextShotNumber } from '@creasebook/shared';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import {
    DoubleTapGuard,
    EditShotSheet,
    GameRink,
    GameRoute,
    type GameScreenProps,
    LiveRinkHeader,
    LiveRinkLayout,
    NetZonePrompt,
    QuickSaveBar,
    RecentShots,
    RinkActions,
    ShotSheet,
} from '../../components/live';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { useShotLogging } from '../../hooks/useShotLogging';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCurrentPeriod, selectPreferences, updatePreferences } from '../../state/preferences';

function LiveRink({ game, goaltender }: GameScreenProps): ReactElement {
    const dispatch = useAppDispatch();
    const isFocused = useIsFocused();
    const period = useAppSelector((state) => selectCurrentPeriod(state, game));
    const { isQuickSaveEnabled } = useAppSelector(selectPreferences);
    const logging = useShotLogging(game, period, isQuickSaveEnabled);
    const { pendingLocation, promptedGoal, editedShot } = logging;
    const isHintVisible = game.shots === 0 && !pendingLocation && !isQuickSaveEnabled;
    const areControlsVisible = isFocused && !pendingLocation && !editedShot;
    const toggleQuickSaves = useCallback(
        () => dispatch(updatePreferences({ isQuickSaveEnabled: !isQuickSaveEnabled })),
        [dispatch, isQuickSaveEnabled]
    );
    useScreenWakeLock();

    const sheet = pendingLocation && (
        <ShotSheet
            shotNumber={getNextShotNumber(game, period)}
            location={pendingLocation}
            onMove={logging.handleRinkPress}
            onSubmit={logging.submitPendingShot}
            onCancel={logging.closeSheet}
        />
    );
    const prompt = promptedGoal ? (
        <NetZonePrompt
            catchingHand={goaltender.catchingHand}
            onSelectZone={(netZone) => logging.updateShot(promptedGoal.id, { netZone })}
            onSkip={logging.dismissPrompt}
        />
    ) : null;
    const controls = (
        <>
            {isQuickSaveEnabled && <QuickSaveBar shots={game.shotEvents} onChange={logging.updateShot} prompt={prompt} />}
            <RinkActions gameId={game.id} isFinal={game.status === 'final'} canUndo={game.shots > 0} />
            {areControlsVisible && <DoubleTapGuard />}
        </>
    );

    function renderRink(coveredHeight: number): ReactElement {
        return (
            <GameRink
                game={game}
                goaltender={goaltender}
                period={period}
                hint={isHintVisible ? 'Tap where the\nshot came from' : undefined}
                highlightedLocation={pendingLocation}
                coveredHeight={coveredHeight}
                tools={[{ label: 'Quick saves', icon: 'lightning-bolt', isChecked: isQuickSaveEnabled, onPress: toggleQuickSaves }]}
                onPressLocation={logging.handleRinkPress}
                onLongPressShot={(shot) => logging.editShot(shot.id)}
            />
        );
    }

    return (
        <>
            <LiveRinkLayout
                header={<LiveRinkHeader game={game} period={period} />}
                renderRink={renderRink}
                sidebar={<RecentShots shots={game.shotEvents} onEdit={logging.editShot} />}
                controls={controls}
                sheet={sheet}
                prompt={isQuickSaveEnabled ? null : prompt}
            />
            {editedShot && <EditShotSheet game={game} goaltender={goaltender} shot={editedShot} onClose={logging.closeSheet} />}
        </>
    );
}

/** Logs a live game's shots, and edits those of a final game. */
export function LiveRinkScreen(): ReactElement {
    return <GameRoute requiresStartedGame content={LiveRink} />;
}
