import type { GameWithShots, Season } from '@creasebook/shared';
import { type ReactElement, useState } from 'react';

import { ExplanationSheet } from './ExplanationSheet';
import { useShareReport } from '../../hooks/useShareReport';
import { useAppTheme } from '../../styles';
import { Icon, ListRow, RowGroup } from '../common';

/** The rows below every tab: the explanation of the statistics and, when `season` is set, its report. */
export function AnalyticsLinks({ games, season }: { games: readonly GameWithShots[]; season?: Season }): ReactElement {
    const { colors } = useAppTheme();
    const { shareSeasonReport } = useShareReport();
    const [isExplanationOpen, setIsExplanationOpen] = useState(false);
    return (
        <>
            <RowGroup>
                <ListRow
                    showChevron
                    title="How save % and GAA work"
                    leading={<Icon name="help-circle-outline" color={colors.primary} />}
                    onPress={() => setIsExplanationOpen(true)}
                />
                {season && (
                    <ListRow
                        showChevron
                        title="Share season report"
                        description="A one-page PDF for a coach"
                        accessibilityLabel="Share season report"
                        leading={<Icon name="export-variant" color={colors.primary} />}
                        onPress={() => shareSeasonReport(season)}
                    />
                )}
            </RowGroup>
            {isExplanationOpen && <ExplanationSheet games={games} onDismiss={() => setIsExplanationOpen(false)} />}
        </>
    );
}
