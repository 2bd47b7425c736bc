import { formatMinutes, type GameWithShots, getRegulationMinutes, isGameStale } from '@creasebook/shared';
import moment from 'moment';
import type { ReactElement } from 'react';

import { GameBadges } from '../../components/achievements';
import { HeaderButton } from '../../components/common';
import { formatGameDate, GameFigures } from '../../components/games';
import { Screen } from '../../components/layout';
import { GameMenu, GameRoute, type GameScreenProps } from '../../components/live';
import { DuplicateLoggingNotice, GameBreakdown, ScheduledGameDetails, UnfinishedGameActions } from '../../components/summary';
import { formatMatchup, RESULT_LABELS } from '../../formatting';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useShareReport } from '../../hooks/useShareReport';
import { useAppDispatch } from '../../state/hooks';
import { syncNow } from '../../state/sync';

const NO_BREAK_SPACE = '\u00a0';

/** "Win · Sat, Jan 9 · 45 of 45 min", or the status and date of a game that is not final. */
function describeGame(game: GameWithShots, isStale: boolean): string {
    const date = `${moment(game.startAt).format('ddd')}, ${formatGameDate(game.startAt)}`;
    if (game.status === 'scheduled') {
        return `Scheduled · ${date}`;
    }
    if (game.result === null || game.minutesPlayed === null) {
        return `${isStale ? 'Not finished' : 'Live'} · ${date}`;
    }
    const regulationMinutes = getRegulationMinutes(game);
    const regulationClause = game.minutesPlayed > regulationMinutes ? '' : ` of ${regulationMinutes}`;
    const minutes = `${formatMinutes(game.minutesPlayed)}${regulationClause} min`.replaceAll(' ', NO_BREAK_SPACE);
    return `${RESULT_LABELS[game.result]} · ${date} · ${minutes}`;
}

function GameSummary({ game, goaltender, isOwner }: GameScreenProps): ReactElement {
    const dispatch = useAppDispatch();
    const now = useCurrentTime();
    const { shareGameReport } = useShareReport();
    const isStale = isGameStale(game, now);
    const isScheduled = game.status === 'scheduled';
    const hasActions = game.status === 'live' && (isOwner || !isStale);

    return (
        <Screen
            title={formatMatchup(game)}
            subtitle={describeGame(game, isStale)}
            actions={
                <>
                    {game.status === 'final' && (
                        <HeaderButton icon="export-variant" label="Share game report" onPress={() => shareGameReport(game)} />
                    )}
                    {isOwner && <GameMenu game={game} />}
                </>
            }
            headerContent={!isScheduled && <GameFigures totals={game} />}
            footer={hasActions && <UnfinishedGameActions game={game} isOwner={isOwner} />}
            onRefresh={() => dispatch(syncNow())}
        >
            {isOwner && <DuplicateLoggingNotice game={game} />}
            {game.status === 'final' && <GameBadges game={game} />}
            {isScheduled ? (
                <ScheduledGameDetails game={game} isOwner={isOwner} now={now} />
            ) : (
                <GameBreakdown game={game} goaltender={goaltender} isOwner={isOwner} />
            )}
        </Screen>
    );
}

/** The page of a game in any status, for its owner and for viewers. */
export function GameSummaryScreen(): ReactElement {
    return <GameRoute content={GameSummary} />;
}
