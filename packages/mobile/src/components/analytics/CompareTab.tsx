import type { GameWithShots, Season } from '@creasebook/shared';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildPeriodComparison, buildTotalsComparison } from './buildComparison';
import { ComparisonTable } from './ComparisonTable';
import { HeatLegend } from './Legends';
import { ResponsiveColumns } from './ResponsiveColumns';
import { SeasonHeatMap } from './SeasonHeatMap';
import { useFilteredGames } from '../../hooks/useFilteredGames';
import { spacing } from '../../styles';
import { Card, EmptyState, SectionHeader, Select } from '../common';

interface CompareTabProps {
    /** The seasons that have a final game, newest first. */
    seasons: readonly Season[];
    /** The final games of every season. */
    games: readonly GameWithShots[];
}

export function CompareTab({ seasons, games }: CompareTabProps): ReactElement {
    const [chosenIds, setChosenIds] = useState<{ left?: string; right?: string }>({});
    const right = seasons.find((season) => season.id === chosenIds.right) ?? seasons[0];
    const otherSeasons = seasons.filter((season) => season !== right);
    const left = otherSeasons.find((season) => season.id === chosenIds.left) ?? otherSeasons[0];

    if (!left || !right) {
        return (
            <EmptyState
                icon="compare-horizontal"
                title="Compare needs two seasons"
                message="Once a second season has a finished game, the two appear here side by side."
            />
        );
    }

    const options = seasons.map((season) => ({ value: season.id, label: season.name }));
    // Choosing the season that the other side shows swaps the two.
    const chooseLeftSeason = (id: string): void => setChosenIds({ left: id, right: id === right.id ? left.id : right.id });
    const chooseRightSeason = (id: string): void => setChosenIds({ left: id === left.id ? right.id : left.id, right: id });
    const pickers = (
        <View style={styles.row}>
            <Select label="First season" options={options} value={left.id} onChange={chooseLeftSeason} style={styles.picker} />
            <Select label="Second season" options={options} value={right.id} onChange={chooseRightSeason} style={styles.picker} />
        </View>
    );
    return <SeasonComparison left={left} right={right} games={games} header={pickers} />;
}

interface SeasonComparisonProps {
    games: readonly GameWithShots[];
    left: Season;
    right: Season;
    header: ReactNode;
}

function SeasonComparison({ left, right, games, header }: SeasonComparisonProps): ReactElement {
    const leftGames = useFilteredGames(games, left.id);
    const rightGames = useFilteredGames(games, right.id);
    const totalRows = useMemo(() => buildTotalsComparison(leftGames, rightGames), [leftGames, rightGames]);
    const periodRows = useMemo(() => buildPeriodComparison(leftGames, rightGames), [leftGames, rightGames]);

    return (
        <ResponsiveColumns
            primary={
                <>
                    {header}
                    <ComparisonTable rows={totalRows} />
                </>
            }
            secondary={
                <>
                    <ComparisonTable title="Save % by period" rows={periodRows} />
                    <Card>
                        <SectionHeader title="Where the shots came from" />
                        <View style={styles.row}>
                            <SeasonHeatMap seasonName={left.name} games={leftGames} />
                            <SeasonHeatMap seasonName={right.name} games={rightGames} />
                        </View>
                        <HeatLegend />
                    </Card>
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    picker: { flex: 1 },
});
