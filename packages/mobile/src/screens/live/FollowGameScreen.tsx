import { findLatestShot, getCurrentPeriod, isGameStale, type Period } from '@creasebook/shared';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveChip } from '../../components/games';
import { ScreenHeader } from '../../components/layout';
import {
    FollowStatus,
    GameRink,
    GameRoute,
    type GameScreenProps,
    LiveRinkLayout,
    LiveScoreboard,
    RecentShots,
} from '../../components/live';
import { formatMatchup } from '../../formatting';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { spacing } from '../../styles';

function FollowGame({ game, goaltender }: GameScreenProps): ReactElement {
    const now = useCurrentTime();
    // A selected period applies only until the shot count changes, so that a new shot is never drawn faded.
    const [selection, setSelection] = useState<{ period: Period; shotCount: number }>();
    const selectedPeriod = selection?.shotCount === game.shots ? selection.period : undefined;
    const period = getCurrentPeriod(game, selectedPeriod ?? findLatestShot(game.shotEvents)?.period);
    const isStale = isGameStale(game, now);
    const isLive = game.status === 'live' && !isStale;
    useScreenWakeLock(isLive);

    const header = (
        <ScreenHeader
            wide
            title={formatMatchup(game)}
            subtitle={isStale ? 'Not finished' : undefined}
            actions={
                isLive && (
                    <View style={styles.liveChip}>
                        <LiveChip />
                    </View>
                )
            }
            headerContent={
                <LiveScoreboard
                    game={game}
                    period={period}
                    onSelectPeriod={(value) => setSelection({ period: value, shotCount: game.shots })}
                />
            }
        />
    );

    return (
        <LiveRinkLayout
            header={header}
            renderRink={() => <GameRink game={game} goaltender={goaltender} period={period} highlightedLocation={null} />}
            sidebar={<RecentShots shots={game.shotEvents} />}
            controls={<FollowStatus game={game} now={now} />}
        />
    );
}

/** The read-only Live Rink. */
export function FollowGameScreen(): ReactElement {
    return <GameRoute requiresStartedGame content={FollowGame} />;
}

const styles = StyleSheet.create({
    liveChip: { marginRight: spacing.sm },
});
