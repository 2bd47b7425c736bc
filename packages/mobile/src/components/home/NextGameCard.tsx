import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatRelativeDateTime, formatTime } from '../../formatting';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppSelector } from '../../state/hooks';
import { getReminderTime, selectNotificationPermission } from '../../state/notifications';
import { Card, Overline } from '../common';
import { GameHeading, isGameToday, StartGameButton } from '../games';

/** Mentions the reminder only while it is still to come. A `leadHours` of 0 means no reminder. */
function describeNextGame(game: Game, leadHours: number, now: Date): string {
    const startTime = formatRelativeDateTime(game.startAt, now);
    const reminderTime = getReminderTime(game, leadHours);
    if (leadHours === 0 || reminderTime <= now) {
        return startTime;
    }
    return leadHours === 24 ? `${startTime}\nReminder a day before` : `${startTime}\nReminder at ${formatTime(reminderTime)}`;
}

export function NextGameCard({ game, now, isEmphasized }: { game: Game; now: Date; isEmphasized: boolean }): ReactElement {
    const { reminderLeadHours } = useCurrentUser();
    const canNotify = useAppSelector(selectNotificationPermission) === 'granted';
    return (
        <Card>
            <Overline>Next game</Overline>
            <GameHeading game={game} description={describeNextGame(game, canNotify ? reminderLeadHours : 0, now)} />
            {isGameToday(game, now) && (
                <StartGameButton
                    game={game}
                    label="Start game"
                    variant={isEmphasized ? 'accent' : 'outlined'}
                    onStarted={() => router.navigate(`/game/${game.id}/live`)}
                />
            )}
        </Card>
    );
}
