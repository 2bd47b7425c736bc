import { getNextShotNumber } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/layout';
import {
    DoubleTapGuard,
    EditShotSheet,
    GameMenu,
    GameRink,
    GameRoute,
    type GameScreenProps,
    LiveRinkLayout,
    LiveScoreboard,
    NetZonePrompt,
    QuickSaveBar,
    RecentShots,
    RinkActions,
    ShotSheet,
} from '../../components/live';
import { SyncChip } from '../../components/sync';
import { formatMatchup } from '../../formatting';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { useShotLogging } from '../../hooks/useShotLogging';

function LiveRink({ game, goaltender }: GameScreenProps): ReactElement {
    const logging = useShotLogging(game);
    const { period, pendingLocation, promptedGoal, editedShot, isQuickSaveEnabled } = logging;
    const isHintVisible = game.shots === 0 && !pendingLocation && !isQuickSaveEnabled;
    useScreenWakeLock();

    const header = (
        <ScreenHeader
            wide
            title={formatMatchup(game)}
            actions={
                <>
                    <SyncChip />
                    {game.status === 'live' && <GameMenu game={game} />}
                </>
            }
            headerContent={<LiveScoreboard game={game} period={period} onSelectPeriod={logging.selectPeriod} />}
        />
    );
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
            <RinkActions gameId={game.id} isFinal={game.status === 'final'} canUndo={game.shots > 0} onUndo={logging.undoShot} />
            <DoubleTapGuard key={logging.closedSheetCount} />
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
                tools={[
                    { label: 'Quick saves', icon: 'lightning-bolt', isOn: isQuickSaveEnabled, onPress: logging.toggleQuickSaves },
                ]}
                onPressLocation={logging.handleRinkPress}
                onLongPressShot={(shot) => logging.editShot(shot.id)}
            />
        );
    }

    return (
        <>
            <LiveRinkLayout
                header={header}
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
