import { BADGES, type Game } from '@creasebook/shared';
import moment from 'moment';

import type { BadgeAlert } from './history';
import { formatMatchup, formatTime, formatWeekdayDate } from '../../formatting';
import type { NotificationContent } from '../../services/push/types';
import { formatBadgeName } from '../achievements';

const SILENT_START_HOUR = 21;
const SILENT_END_HOUR = 7;

/** A scheduled game of the goaltender `ownerName`, in the profile of `userId`. */
export interface ReminderSubject {
    userId: string;
    ownerName: string;
    game: Game;
}

/** The text names the start time, so it stays true if the system delivers the reminder after `deliveryTime`. */
export function createReminderContent({ userId, ownerName, game }: ReminderSubject, deliveryTime: Date): NotificationContent {
    const hour = deliveryTime.getHours();
    return {
        title: `${moment(game.startAt).isSame(deliveryTime, 'day') ? 'Game day' : 'Game coming up'} for ${ownerName}`,
        body: `${formatWeekdayDate(game.startAt)}, ${formatTime(game.startAt)} ${formatMatchup(game)}`,
        isSilent: hour >= SILENT_START_HOUR || hour < SILENT_END_HOUR,
        target: { type: 'game', userId, gameId: game.id },
    };
}

/** Combines one game's alerts. Returns undefined if this version of the app knows none of their badges. */
export function createAlertContent(userId: string, gameAlerts: BadgeAlert[]): NotificationContent | undefined {
    const badges = BADGES.filter((badge) => gameAlerts.some((alert) => alert.badgeKey === badge.key));
    const [firstAlert] = gameAlerts;
    const [firstBadge] = badges;
    if (!firstAlert || !firstBadge) {
        return undefined;
    }
    return {
        title: `${firstAlert.ownerName} earned ${badges.length === 1 ? 'a badge' : `${badges.length} badges`}!`,
        body: badges.map(formatBadgeName).join(' · '),
        isSilent: false,
        target: { type: 'badge', userId, ownerId: firstAlert.ownerId, badgeKey: firstBadge.key },
    };
}
