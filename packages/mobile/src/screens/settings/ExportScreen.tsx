import { sumShotTotals } from '@creasebook/shared';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { Explanation, RequestErrorNotice } from '../../components/auth';
import { AppButton, Figure, Icon, ListRow, Notice, ProgressBar, RowGroup, SecondaryText } from '../../components/common';
import { Screen } from '../../components/layout';
import { formatCount, formatNumber } from '../../formatting';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequest } from '../../hooks/useRequest';
import { exportRecords, type ExportStage } from '../../state/account';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGames, selectPendingCount, selectSeasons } from '../../state/records';
import { useAppTheme } from '../../styles';

const STAGES: Record<ExportStage, { message: string; progress: number }> = {
    syncing: { message: 'Syncing your latest changes…', progress: 0.15 },
    building: { message: 'Preparing the files…', progress: 0.5 },
    downloading: { message: 'Downloading…', progress: 0.85 },
};

export function ExportScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { colors } = useAppTheme();
    const userId = useCurrentUser().id;
    const seasons = useAppSelector((state) => selectSeasons(state, userId));
    const games = useAppSelector((state) => selectGames(state, userId));
    const pendingCount = useAppSelector((state) => selectPendingCount(state, userId));
    const [stage, setStage] = useState<ExportStage>('syncing');

    const abortController = useRef<AbortController>(null);
    useEffect(() => () => abortController.current?.abort(), []);
    const { submit, isSubmitting, error } = useRequest(() => {
        abortController.current = new AbortController();
        return dispatch(exportRecords(userId, { onStageChange: setStage, signal: abortController.current.signal }));
    });

    const files = [
        { title: 'Seasons', description: 'Names and dates', rowCount: seasons.length },
        { title: 'Games', description: 'Opponents, results and totals', rowCount: games.length },
        { title: 'Shots', description: 'Periods, spots and outcomes', rowCount: sumShotTotals(games).shots },
    ];

    const footer = (
        <>
            {isSubmitting && (
                <>
                    <SecondaryText accessibilityLiveRegion="polite">{STAGES[stage].message}</SecondaryText>
                    <ProgressBar label="Export progress" progress={STAGES[stage].progress} />
                </>
            )}
            <RequestErrorNotice error={error} offlineMessage="Exporting needs a connection. Connect and try again." />
            <AppButton variant="accent" icon="export-variant" label="Export and share" loading={isSubmitting} onPress={submit} />
        </>
    );

    return (
        <Screen title="Export" footer={footer}>
            <Explanation
                icon="table-arrow-right"
                title="Take your numbers with you"
                message="You get a zip with three CSV files, which open in Excel, Numbers or Google Sheets."
            />
            <RowGroup>
                {files.map(({ rowCount, ...rowProps }) => (
                    <ListRow
                        key={rowProps.title}
                        {...rowProps}
                        leading={<Icon name="file-table-outline" color={colors.primary} />}
                        trailing={<Figure>{formatNumber(rowCount)}</Figure>}
                    />
                ))}
            </RowGroup>
            {pendingCount > 0 && (
                <Notice
                    tone="warning"
                    title={`${formatCount(pendingCount, 'change')} to sync`}
                    message="The export has only what has synced from this phone."
                />
            )}
        </Screen>
    );
}
