import type { HeadlessPhone } from './HeadlessPhone';
import { addGame, addSeason, finishGame } from './logging';
import { getShotMarker, type SimulationLog } from './SimulationLog';
import * as records from '../../src/state/records';

export interface StepContext {
    phone: HeadlessPhone;
    log: SimulationLog;
    /** Unique within a sequence. */
    stepNumber: number;
    /** Requests and responses in transit, from either phone. */
    holds: ReturnType<HeadlessPhone['network']['holdNextRequest']>[];
    /** Calls `action` with the step's generated choice among `items`, unless there are none. */
    applyToOne: <Item>(items: Item[], action: (item: Item) => void) => void;
}

type Step = (context: StepContext) => unknown;

const SYNC_ROUTE = 'POST /sync';

export function keepGame({ phone, log }: Pick<StepContext, 'phone' | 'log'>, gameId: string) {
    log.keptShotMarkers.push(...phone.getGame(gameId)!.shotEvents.map(getShotMarker));
    phone.dispatch(records.keepRejectedGame(gameId, phone.seasons[0]?.id ?? addSeason(phone)));
}

function listShots(phone: HeadlessPhone) {
    return phone.games.flatMap((game) => game.shotEvents);
}

function listRejectedRecords(phone: HeadlessPhone) {
    return phone.problems.filter((problem) => problem.cause !== 'deletionConflict');
}

export const USER_STEPS = {
    createSeason: ({ phone, stepNumber }) => addSeason(phone, `Season ${stepNumber}`),
    renameSeason: ({ phone, stepNumber, applyToOne }) =>
        applyToOne(phone.seasons, ({ id }) => phone.dispatch(records.updateSeason(id, { name: `Season ${stepNumber}` }))),
    invalidateSeason: ({ phone, applyToOne }) =>
        applyToOne(phone.seasons, ({ id }) => phone.dispatch(records.updateSeason(id, { name: '' }))),
    deleteSeason: ({ phone, log, applyToOne }) =>
        applyToOne(phone.seasons, ({ id }) => {
            log.recordUserDeletion(phone.games.filter((game) => game.seasonId === id).flatMap((game) => game.shotEvents));
            phone.dispatch(records.deleteSeason(id));
        }),

    createGame: ({ phone, applyToOne }) => applyToOne(phone.seasons, ({ id }) => addGame(phone, id)),
    renameOpponent: ({ phone, stepNumber, applyToOne }) =>
        applyToOne(phone.games, ({ id }) => phone.dispatch(records.updateGame(id, { opponent: `Team ${stepNumber}` }))),
    invalidateGame: ({ phone, applyToOne }) =>
        applyToOne(phone.games, ({ id }) => phone.dispatch(records.updateGame(id, { opponent: '' }))),
    moveGame: ({ phone, applyToOne }) =>
        applyToOne(phone.games, (game) =>
            applyToOne(phone.seasons, (season) => phone.dispatch(records.updateGame(game.id, { seasonId: season.id })))
        ),
    finishGame: ({ phone, applyToOne }) => applyToOne(phone.games, ({ id }) => finishGame(phone, id)),
    deleteGame: ({ phone, log, applyToOne }) =>
        applyToOne(phone.games, (game) => {
            log.recordUserDeletion(game.shotEvents);
            phone.dispatch(records.deleteGame(game.id));
        }),

    recordShot: ({ phone, stepNumber, applyToOne }) =>
        applyToOne(phone.games, ({ id }) =>
            phone.dispatch(records.recordShot(id, { period: '1', x: stepNumber / 1000, y: 0.8, outcome: 'save' }))
        ),
    editShot: ({ phone, stepNumber, applyToOne }) =>
        applyToOne(listShots(phone), ({ id, gameId }) =>
            phone.dispatch(records.updateShots(gameId, [id], { y: stepNumber / 1000 }))
        ),
    deleteShot: ({ phone, log, applyToOne }) =>
        applyToOne(listShots(phone), (shot) => {
            log.recordUserDeletion([shot]);
            phone.dispatch(records.deleteShots(shot.gameId, [shot.id]));
        }),

    keepRejectedGame: (context) =>
        context.applyToOne(
            listRejectedRecords(context.phone).filter((problem) => problem.recordType === 'game' && problem.cause !== 'invalid'),
            ({ record }) => keepGame(context, record.id)
        ),
    discardRejectedRecord: ({ phone, log, applyToOne }) =>
        applyToOne(listRejectedRecords(phone), (problem) => {
            if (problem.recordType === 'game' && !problem.isOnServer) {
                log.recordUserDeletion(problem.record.shotEvents);
            }
            phone.dispatch(records.discardRejectedChanges(problem.record.id));
        }),
} satisfies Record<string, Step>;

export const DEVICE_STEPS = {
    sync: ({ phone }) => phone.sync(),
    loseResponse: ({ phone }) => {
        phone.network.loseNextResponse(SYNC_ROUTE);
        return phone.sync();
    },
    delayRequest: ({ phone, holds }) => {
        holds.push(phone.network.holdNextRequest(SYNC_ROUTE));
        return phone.sync();
    },
    delayResponse: ({ phone, holds }) => {
        holds.push(phone.network.holdNextResponse(SYNC_ROUTE));
        return phone.sync();
    },
    triggerTimeouts: ({ holds }) => holds.forEach((hold) => hold.triggerTimeout()),
    releaseHold: ({ holds, applyToOne }) =>
        applyToOne(holds, (hold) => {
            holds.splice(holds.indexOf(hold), 1);
            void hold.release();
        }),
    repeatEarlierRequest: ({ phone, applyToOne }) =>
        applyToOne(phone.network.listRequests(SYNC_ROUTE), (request) => phone.server.handleRequest(request)),
    /** The process keeps running, so that changes are also uploaded before they are stored. */
    stopStorageAfterSomeWrites: ({ phone, applyToOne }) =>
        applyToOne([0, 1, 2, 3, 4], (writeCount) => {
            phone.remainingWriteCount = Math.min(writeCount, phone.remainingWriteCount);
        }),
    restart: ({ phone }) => phone.restart(),
} satisfies Record<string, Step>;
