import { findCurrentSeason, type Game } from '@creasebook/shared';
import { router } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { clearProblem, discardRejectedChanges, keepRejectedGame, selectSeasons, type SyncProblem } from '../../state/records';
import { spacing } from '../../styles';
import { AppButton, SelectField, showToast } from '../common';
import { describeDiscard } from './problemDescriptions';

/** The screen on which the refused value can be changed. */
function getFixPath(problem: SyncProblem): string {
    const recordPath = `/${problem.recordType}/${problem.record.id}`;
    if (problem.recordType === 'game' && problem.rejectedShotCount > 0) {
        return `${recordPath}/shots`;
    }
    if (problem.cause === 'limitExceeded') {
        return '/seasons';
    }
    const isEndingInvalid = problem.fieldNames.includes('result') || problem.fieldNames.includes('minutesPlayed');
    return `${recordPath}/${isEndingInvalid ? 'end' : 'edit'}`;
}

export function ProblemChoices({ problem }: { problem: SyncProblem }): ReactElement {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const { cause, record, recordType } = problem;

    async function confirmDiscard(): Promise<void> {
        if (await requestConfirmation(describeDiscard(problem))) {
            dispatch(discardRejectedChanges(record.id));
        }
    }
    const discardButton = <AppButton compact variant="destructiveText" label="Discard" onPress={confirmDiscard} />;

    if (cause === 'deletionConflict') {
        return (
            <ButtonRow>
                <AppButton compact variant="text" label="Dismiss" onPress={() => dispatch(clearProblem(record.id))} />
                <AppButton compact label={`Open ${recordType}`} onPress={() => router.navigate(`/${recordType}/${record.id}`)} />
            </ButtonRow>
        );
    }
    if (cause === 'invalid' || cause === 'limitExceeded') {
        return (
            <ButtonRow>
                {discardButton}
                <AppButton compact variant="text" label="Try again" onPress={() => dispatch(clearProblem(record.id))} />
                <AppButton compact icon="pencil-outline" label="Fix" onPress={() => router.navigate(getFixPath(problem))} />
            </ButtonRow>
        );
    }
    return recordType === 'game' ? (
        <KeepGameForm game={record}>{discardButton}</KeepGameForm>
    ) : (
        <ButtonRow>{discardButton}</ButtonRow>
    );
}

function KeepGameForm({ game, children }: PropsWithChildren<{ game: Game }>): ReactElement {
    const dispatch = useAppDispatch();
    const seasons = useAppSelector((state) => selectSeasons(state, game.ownerId));
    const [selectedSeasonId, setSelectedSeasonId] = useState(game.seasonId);
    const season = seasons.find(({ id }) => id === selectedSeasonId) ?? findCurrentSeason(seasons, new Date(game.startAt));

    if (!season) {
        return (
            <ButtonRow>
                {children}
                <AppButton compact label="Create a season" onPress={() => router.navigate('/season/new')} />
            </ButtonRow>
        );
    }

    const keepGame = (): void => {
        dispatch(keepRejectedGame(game.id, season.id));
        showToast(`Game kept in ${season.name}`);
    };
    return (
        <>
            <SelectField
                label="Season"
                options={seasons.map(({ id, name }) => ({ value: id, label: name })).reverse()}
                value={season.id}
                onChange={setSelectedSeasonId}
            />
            <ButtonRow>
                {children}
                <AppButton compact label="Keep game" onPress={keepGame} />
            </ButtonRow>
        </>
    );
}

function ButtonRow({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.buttonRow}>{children}</View>;
}

const styles = StyleSheet.create({
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
});
