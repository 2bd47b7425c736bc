import { formatSavePercentage, type GameResult, type GameWithShots, isGameStale } from '@creasebook/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { formatSaveCount } from '../../charts';
import { formatMatchup, formatRelativeDateTime, RESULT_LABELS } from '../../formatting';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Figure, ListRow } from '../common';
import { describeFinalGame } from './gameDescriptions';
import { DateTile, ResultTile } from './GameTiles';
import { LiveChip } from './LiveChip';

interface GameRowContentProps {
    game: GameWithShots;
    onPress: () => void;
}

export const GameRow = memo(function GameRow({ game }: { game: GameWithShots }): ReactElement {
    const openGame = (): void => router.navigate(`/game/${game.id}`);
    return game.status === 'final' && game.result !== null ? (
        <FinalGameRow game={game} result={game.result} onPress={openGame} />
    ) : (
        <UnfinishedGameRow game={game} onPress={openGame} />
    );
});

function FinalGameRow({ game, result, onPress }: GameRowContentProps & { result: GameResult }): ReactElement {
    const title = formatMatchup(game);
    const description = describeFinalGame(game);
    const savePercentage = formatSavePercentage(game.saves, game.shots);
    return (
        <ListRow
            title={title}
            description={description}
            leading={<ResultTile result={result} />}
            trailing={<Figure>{savePercentage}</Figure>}
            accessibilityLabel={`${title}, ${RESULT_LABELS[result]}, ${description}, save percentage ${savePercentage}`}
            onPress={onPress}
        />
    );
}

function UnfinishedGameRow({ game, onPress }: GameRowContentProps): ReactElement {
    const now = useCurrentTime();
    const rowProps = { title: formatMatchup(game), leading: <DateTile date={game.startAt} />, onPress };

    if (game.status === 'scheduled') {
        return <ListRow {...rowProps} description={formatRelativeDateTime(game.startAt, now)} />;
    }
    if (isGameStale(game, now)) {
        return <ListRow {...rowProps} description={`Not finished · ${formatSaveCount(game)}`} />;
    }
    return <ListRow {...rowProps} description={formatSaveCount(game)} trailing={<LiveChip />} />;
}
