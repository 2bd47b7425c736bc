import { findCurrentSeason, type Game, isDateInSeason, type Season } from '@creasebook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AppButton, Card, Overline, SectionHeader } from '../../components/common';
import {
    createGameFormSchema,
    createNewGameValues,
    formatGameFormat,
    GameFormatFields,
    GameHeading,
    isGameToday,
    OpponentFields,
    SeasonField,
    StartGameButton,
} from '../../components/games';
import { Screen } from '../../components/layout';
import { SeasonRequiredScreen } from '../../components/seasons';
import { formatTime } from '../../formatting';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDispatchWithinLimits } from '../../hooks/useDispatchWithinLimits';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppSelector } from '../../state/hooks';
import { createGame, selectGames, selectSeasons } from '../../state/records';

const TITLE = 'Log game now';

function openLiveRink(game: Game): void {
    router.replace(`/game/${game.id}/live`);
}

export function LogGameNowScreen(): ReactElement {
    const ownerId = useCurrentUser().id;
    const now = useCurrentTime();
    const seasons = useAppSelector((state) => selectSeasons(state, ownerId));
    const season = findCurrentSeason(seasons, now);
    return season ? <LogGameNowForm seasons={seasons} season={season} now={now} /> : <SeasonRequiredScreen title={TITLE} />;
}

function LogGameNowForm({ seasons, season, now }: { seasons: readonly Season[]; season: Season; now: Date }): ReactElement {
    const dispatchWithinLimits = useDispatchWithinLimits();
    const games = useAppSelector((state) => selectGames(state, season.ownerId));
    const scheduledGames = games.filter((game) => game.status === 'scheduled' && isGameToday(game, now));
    const hasScheduledGame = scheduledGames.length > 0;
    const isSeasonAmbiguous = seasons.filter((candidate) => isDateInSeason(candidate, now)).length !== 1;

    const form = useForm({
        defaultValues: createNewGameValues(games, season, now),
        resolver: zodResolver(createGameFormSchema([])),
    });
    const submitForm = useFormSubmit(form, (fields) => {
        const game = dispatchWithinLimits(createGame({ ...fields, startAt: new Date().toISOString() }, 'live'));
        if (game) {
            openLiveRink(game);
        }
    });
    const submitButton = hasScheduledGame ? (
        <AppButton variant="outlined" label="Start a different game" onPress={submitForm} />
    ) : (
        <AppButton variant="accent" icon="play" label="Start game" onPress={submitForm} />
    );

    return (
        <FormProvider {...form}>
            <Screen title={TITLE} leading="close" footer={submitButton}>
                {scheduledGames.map((game, index) => (
                    <Card key={game.id}>
                        <Overline>Scheduled today</Overline>
                        <GameHeading
                            game={game}
                            description={`${formatTime(game.startAt)} · ${formatGameFormat(game)}`}
                            onPress={() => router.replace(`/game/${game.id}`)}
                        />
                        <StartGameButton
                            game={game}
                            label="Start game"
                            variant={index === 0 ? 'accent' : 'outlined'}
                            onStarted={() => openLiveRink(game)}
                        />
                    </Card>
                ))}
                {hasScheduledGame && <SectionHeader title="Playing someone else?" />}
                <OpponentFields />
                <GameFormatFields />
                {isSeasonAmbiguous && <SeasonField seasons={seasons} />}
            </Screen>
        </FormProvider>
    );
}
