import type { Outcome } from '@creasebook/shared';

import { type HeadlessPhone, startPhone, startSecondPhone } from './HeadlessPhone';
import { createGame, createSeason, endGame, type GameFields, recordShots } from '../../src/state/records';

export function addSeason(phone: HeadlessPhone, name = '2026–27') {
    return phone.dispatch(createSeason({ name, startDate: '2026-09-01', endDate: '2027-08-31' })).id;
}

export function addGame(phone: HeadlessPhone, seasonId: string, fields: Partial<GameFields> = {}) {
    const defaults = { opponent: 'Wolves', startAt: '2027-01-09T17:00:00.000Z', periodLengthMin: 15 };
    return phone.dispatch(createGame({ ...defaults, homeAway: 'home', periodCount: 3, seasonId, ...fields })).id;
}

/** Returns the ids of the new shots. */
export function addShots(phone: HeadlessPhone, gameId: string, outcomes: Outcome[]) {
    const fieldsList = outcomes.map((outcome) => ({ period: '1' as const, x: 0.5, y: 0.85, outcome }));
    return phone.dispatch(recordShots(gameId, fieldsList)).map((shot) => shot.id);
}

export function addSaves(phone: HeadlessPhone, gameId: string, saveCount: number) {
    return addShots(phone, gameId, Array(saveCount).fill('save'));
}

export function finishGame(phone: HeadlessPhone, gameId: string) {
    phone.dispatch(endGame(gameId, { result: 'win', minutesPlayed: 45 }));
}

/** Starts a phone with one season and one scheduled game, both synced. */
export async function startPhoneWithGame() {
    const phone = await startPhone();
    const seasonId = addSeason(phone);
    const gameId = addGame(phone, seasonId);
    await phone.sync();
    return { phone, seasonId, gameId };
}

export async function startTwoPhonesWithGame() {
    const { phone, ...recordIds } = await startPhoneWithGame();
    return { phoneA: phone, phoneB: await startSecondPhone(phone), ...recordIds };
}

/** Runs the synchronous `action` on a clock that is wrong by `offsetMs`. */
export function runWithClockOffset(offsetMs: number, action: () => void) {
    const correctTimeMs = Date.now();
    jest.setSystemTime(correctTimeMs + offsetMs);
    action();
    jest.setSystemTime(correctTimeMs);
}

/** Gives each test of the calling file a fixed clock and no timer left by an earlier test. */
export function installFakeClock() {
    beforeEach(() => {
        jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00Z') });
    });
}
