import type { Game } from '@creasebook/shared';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy, uniqBy } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { createReminderContent, type ReminderSubject } from './content';
import type { ScheduledReminder } from '../../services/push/types';
import { selectProfileGames } from '../records';
import { selectSignedInUsers } from '../session';
import { selectViewedGoaltendersOfUser } from '../sharing';
import type { RootState } from '../types';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 50;
const HOUR_MS = 3_600_000;

type ReminderCandidate = ReminderSubject & { leadHours: number };

export interface PlannedReminder extends ReminderSubject {
    reminder: ScheduledReminder;
}

const filterScheduledGames = weakMapMemoize((games: Game[]) => games.filter((game) => game.status === 'scheduled'));

function listCandidates(state: RootState): ReminderCandidate[] {
    const users = selectSignedInUsers(state).filter((user) => user.reminderLeadHours > 0);
    return users.flatMap(({ id: userId, displayName, reminderLeadHours: leadHours }) => {
        const goaltenders = [{ ownerId: userId, displayName }, ...selectViewedGoaltendersOfUser(state, userId)];
        return goaltenders.flatMap((goaltender) => {
            const games = filterScheduledGames(selectProfileGames(state, userId, goaltender.ownerId));
            return games.map((game) => ({ userId, ownerName: goaltender.displayName, game, leadHours }));
        });
    });
}

/** Returns false after a change to a live or final game. */
export function haveReminderInputsChanged(state: RootState, previousState: RootState): boolean {
    if (
        state.records === previousState.records &&
        state.session === previousState.session &&
        state.sharing === previousState.sharing
    ) {
        return false;
    }
    const candidates = listCandidates(state);
    const previousCandidates = listCandidates(previousState);
    return (
        candidates.length !== previousCandidates.length ||
        candidates.some((candidate, index) => !shallowEqual(candidate, previousCandidates[index]))
    );
}

export function getReminderTime(game: Pick<Game, 'startAt'>, leadHours: number): Date {
    return new Date(Date.parse(game.startAt) - leadHours * HOUR_MS);
}

/** Returns the nearest reminders of games that start after `now`. A game in several profiles gets its owner's reminder. */
export function planReminders(state: RootState, now: Date): PlannedReminder[] {
    const upcomingCandidates = listCandidates(state).filter(({ game }) => new Date(game.startAt) > now);
    const ownersFirst = sortBy(upcomingCandidates, [({ userId, game }) => userId !== game.ownerId]);
    const plannedReminders = uniqBy(ownersFirst, ({ game }) => game.id).map(({ leadHours, ...subject }) => {
        const at = getReminderTime(subject.game, leadHours);
        return { ...subject, reminder: { gameId: subject.game.id, at, content: createReminderContent(subject, at) } };
    });
    return sortBy(plannedReminders, [({ reminder }) => reminder.at.getTime()]).slice(0, MAX_REMINDER_COUNT);
}
