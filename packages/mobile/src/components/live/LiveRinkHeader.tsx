import type { GameWithShots, Period } from '@creasebook/shared';
import { memo, type ReactElement } from 'react';

import { GameMenu } from './GameMenu';
import { LiveScoreboard } from './LiveScoreboard';
import { formatMatchup } from '../../formatting';
import { useAppDispatch } from '../../state/hooks';
import { setCurrentPeriod } from '../../state/preferences';
import { ScreenHeader } from '../layout';
import { SyncChip } from '../sync';

interface LiveRinkHeaderProps {
    game: GameWithShots;
    period: Period;
}

export const LiveRinkHeader = memo(function LiveRinkHeader({ game, period }: LiveRinkHeaderProps): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <ScreenHeader
            wide
            title={formatMatchup(game)}
            actions={
                <>
                    <SyncChip />
                    {game.status === 'live' && <GameMenu game={game} />}
                </>
            }
            headerContent={
                <LiveScoreboard
                    game={game}
                    period={period}
                    onSelectPeriod={(value) => dispatch(setCurrentPeriod(game.id, value))}
                />
            }
        />
    );
});
