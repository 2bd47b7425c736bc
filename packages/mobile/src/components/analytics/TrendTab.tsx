import { calculateTrend, type GameWithShots, ROLLING_GAME_COUNT, summarizeGames, type TrendPoint } from '@creasebook/shared';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ResponsiveColumns } from './ResponsiveColumns';
import { SummaryTiles } from './SummaryTiles';
import { TrendCard } from './TrendCard';
import { TrendHeadline } from './TrendHeadline';
import { formatCount } from '../../formatting';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Card, RowGroup, SecondaryText, SectionHeader } from '../common';
import { GameRow } from '../games';

function getTrendNote(pointCount: number, gameCount: number): string | null {
    if (gameCount > pointCount) {
        return `Not shown: ${formatCount(gameCount - pointCount, 'game')} with no shots.`;
    }
    return pointCount === 1 ? 'The trend line starts with the second game.' : null;
}

function RecentGames({ points }: { points: readonly TrendPoint[] }): ReactElement {
    const recentPoints = points.slice(-ROLLING_GAME_COUNT).reverse();
    return (
        <>
            <SectionHeader title="Latest games" />
            <RowGroup>
                {recentPoints.map(({ game }) => (
                    <GameRow key={game.id} game={game} />
                ))}
            </RowGroup>
        </>
    );
}

export function TrendTab({ games }: { games: readonly GameWithShots[] }): ReactElement {
    const isTablet = useIsTablet();
    const points = useMemo(() => calculateTrend(games), [games]);
    const summary = useMemo(() => summarizeGames(games), [games]);
    const [selectedGameId, setSelectedGameId] = useState<string>();
    const selectedPoint = points.find((point) => point.game.id === selectedGameId) ?? points.at(-1);
    const note = getTrendNote(points.length, games.length);

    const chart = selectedPoint ? (
        <>
            <TrendCard
                points={points}
                totals={summary}
                selectedIndex={points.indexOf(selectedPoint)}
                onSelectIndex={(index) => setSelectedGameId(points[index]?.game.id)}
            />
            {note !== null && (
                <SecondaryText variant="bodySmall" style={styles.note}>
                    {note}
                </SecondaryText>
            )}
        </>
    ) : (
        <Card>
            <TrendHeadline totals={summary} />
            <SecondaryText>No shots yet. The trend starts with the first game that has a shot on goal.</SecondaryText>
        </Card>
    );

    return (
        <ResponsiveColumns
            primary={chart}
            secondary={
                <>
                    {selectedPoint && (
                        <RowGroup>
                            <GameRow game={selectedPoint.game} />
                        </RowGroup>
                    )}
                    <SummaryTiles summary={summary} />
                    {isTablet && points.length > 1 && <RecentGames points={points} />}
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    note: { textAlign: 'center' },
});
