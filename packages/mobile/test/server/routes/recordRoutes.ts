import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { requireAccess, requireReadAccess } from '../access';
import { type ApiResponse, createListResponse, createValidationError, HttpError, parseInput, requireFound } from '../http';
import { type InMemoryDatabase, listOwnedRows, type RecordRow } from '../InMemoryDatabase';
import { listOrderedGames, serializeGame, serializeGameWithShots, serializeRow } from '../recordReads';
import { compareStatuses, deleteGame, deleteSeason, deleteShot, mergeGame, mergeSeason, mergeShot } from '../recordWrites';
import { type GameInput, gameSchema, idSchema, seasonSchema, shotSchema } from '../schemas';
import { requireReadableOwnerId } from './requireReadableOwnerId';
import type { RouteContext, Routes } from './types';

interface RecordFields {
    id: string;
    createdAt?: string;
    updatedAt: string;
}

interface Resource<Fields extends RecordFields, Row extends RecordRow<Fields>> {
    path: string;
    parentField?: string;
    schema: z.ZodType<Fields>;
    getTable: (database: InMemoryDatabase) => Map<string, Row>;
    serializeRecord: (row: Row) => unknown;
    saveRecord: (database: InMemoryDatabase, ownerId: string, fields: Fields) => void;
    deleteRecord: (database: InMemoryDatabase, ownerId: string, id: string) => void;
}

const bodySchema = z.record(z.string(), z.unknown());

/** The CRUD routes report a foreign id as 403, and an absent parent as a field error. */
function translateRejection(error: unknown, parentField?: string): unknown {
    if (error instanceof HttpError && error.code === 'id_conflict') {
        return new HttpError(403, 'no_access', error.message);
    }
    if (error instanceof HttpError && error.code.startsWith('parent_') && parentField) {
        return createValidationError({ [parentField]: [error.message] });
    }
    return error;
}

function createResourceRoutes<Fields extends RecordFields, Row extends RecordRow<Fields>>(resource: Resource<Fields, Row>): Routes {
    function requireOwnRow({ database, user, id }: RouteContext): Row {
        const row = requireFound(resource.getTable(database).get(id));
        requireAccess(row.ownerId === user.id);
        return row;
    }

    function saveFields({ database, user }: RouteContext, input: object, status: number): ApiResponse {
        const fields = parseInput(resource.schema, input);
        try {
            resource.saveRecord(database, user.id, fields);
        } catch (error) {
            throw translateRejection(error, resource.parentField);
        }
        return { status, body: resource.serializeRecord(requireFound(resource.getTable(database).get(fields.id))) };
    }

    function updateRecord(context: RouteContext): ApiResponse {
        const { fields } = requireOwnRow(context);
        const input = {
            ...(context.request.method === 'PATCH' ? fields : { createdAt: fields.createdAt }),
            ...parseInput(bodySchema, context.request.body),
            id: fields.id,
            updatedAt: new Date(Math.max(Date.now(), Date.parse(fields.updatedAt) + 1)).toISOString(),
        };
        return saveFields(context, input, 200);
    }

    return {
        [`POST ${resource.path}`]: (context) => {
            requireAccess(context.user.role === 'goaltender');
            const body = parseInput(bodySchema, context.request.body);
            const storedRow = resource.getTable(context.database).get(String(body.id));
            if (storedRow?.ownerId === context.user.id) {
                return { status: 201, body: resource.serializeRecord(storedRow) };
            }
            const now = new Date().toISOString();
            return saveFields(context, { id: context.database.createId(), createdAt: now, ...body, updatedAt: now }, 201);
        },
        [`GET ${resource.path}/{id}`]: ({ database, user, id }) => {
            const row = requireFound(resource.getTable(database).get(id));
            requireReadAccess(database, user, row.ownerId);
            return { status: 200, body: resource.serializeRecord(row) };
        },
        [`PUT ${resource.path}/{id}`]: updateRecord,
        [`PATCH ${resource.path}/{id}`]: updateRecord,
        [`DELETE ${resource.path}/{id}`]: (context) => {
            resource.deleteRecord(context.database, requireOwnRow(context).ownerId, context.id);
            return { status: 204 };
        },
    };
}

function saveGame(database: InMemoryDatabase, ownerId: string, game: GameInput): void {
    const storedRow = database.games.get(game.id);
    if (storedRow && compareStatuses(game, storedRow.fields) < 0) {
        throw createValidationError({ status: [`status cannot move from ${storedRow.fields.status} to ${game.status}.`] });
    }
    mergeGame(database, ownerId, game);
}

export const recordRoutes: Routes = {
    'GET /seasons': (context) => {
        const seasons = listOwnedRows(context.database.seasons, requireReadableOwnerId(context)).map(serializeRow);
        return createListResponse(context.request, sortBy(seasons, ['startDate', 'id']));
    },
    'GET /games': (context) => {
        const { seasonId } = parseInput(z.object({ seasonId: idSchema.optional() }), context.request.query);
        const games = listOrderedGames(context.database, requireReadableOwnerId(context)).map(serializeGame);
        return createListResponse(context.request, seasonId ? games.filter((game) => game.seasonId === seasonId) : games);
    },
    'GET /shots': ({ database, request, user }) => {
        const { gameId } = parseInput(z.object({ gameId: idSchema }), request.query);
        const gameRow = requireFound(database.games.get(gameId));
        requireReadAccess(database, user, gameRow.ownerId);
        return createListResponse(request, serializeGameWithShots(gameRow).shotEvents);
    },
    ...createResourceRoutes({
        path: '/seasons',
        schema: seasonSchema,
        getTable: (database) => database.seasons,
        serializeRecord: serializeRow,
        saveRecord: mergeSeason,
        deleteRecord: deleteSeason,
    }),
    ...createResourceRoutes({
        path: '/games',
        parentField: 'seasonId',
        schema: gameSchema,
        getTable: (database) => database.games,
        serializeRecord: serializeGame,
        saveRecord: saveGame,
        deleteRecord: deleteGame,
    }),
    ...createResourceRoutes({
        path: '/shots',
        parentField: 'gameId',
        schema: shotSchema,
        getTable: (database) => database.shots,
        serializeRecord: serializeRow,
        saveRecord: mergeShot,
        deleteRecord: deleteShot,
    }),
};
