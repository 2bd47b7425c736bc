import { countBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { flushPromises, type HeadlessPhone, runWithClockOffset, startTwoPhonesWithGame } from '../../../../test/sync';
import { getShotMarker, SimulationLog } from '../../../../test/sync/SimulationLog';
import { DEVICE_STEPS, keepGame, type StepContext, USER_STEPS } from '../../../../test/sync/simulationSteps';
import { clearProblem, discardRejectedChanges, type SyncProblem, updateGame, updateSeason } from '../../records';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 100);
const TIMEOUT_PER_SEQUENCE_MS = 2_000;
const MAX_SETTLING_ROUNDS = 8;
const ONE_YEAR_MS = 365 * 24 * 60 * 60_000;

function listNames<Steps extends object>(steps: Steps) {
    return Object.keys(steps) as (keyof Steps)[];
}

/** A user's action, usually followed by a network or process event. Repeated values are generated more often. */
const stepArbitrary = fc.record({
    userStep: fc.constantFrom(
        'recordShot',
        'recordShot',
        'recordShot',
        'editShot',
        'editShot',
        'createGame',
        ...listNames(USER_STEPS)
    ),
    clockOffsetMs: fc.constantFrom(0, 0, 1, -60_000, 60_000, ONE_YEAR_MS, -ONE_YEAR_MS),
    deviceStep: fc.option(
        fc.constantFrom('sync', 'sync', 'delayResponse', 'releaseHold', 'releaseHold', ...listNames(DEVICE_STEPS))
    ),
    choice: fc.oneof(fc.constant(0), fc.nat(59)),
});

/** Steps come in runs on one phone, because most races need several consecutive steps on the same record. */
const sequenceArbitrary = fc.array(
    fc.record({ phoneIndex: fc.nat(1), steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 7 }) }),
    { maxLength: 14, size: 'max' }
);

type GeneratedStep = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function startSimulation() {
    jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00Z') });
    const { phoneA, phoneB } = await startTwoPhonesWithGame();
    const phones = [phoneA, phoneB];
    const log = new SimulationLog();

    for (const { keyValueStorage } of phones) {
        keyValueStorage.setItem = async (key, json) => {
            keyValueStorage.values.set(key, json);
            log.recordStorageWrite(key, json);
        };
        keyValueStorage.removeItem = async (key) => {
            keyValueStorage.values.delete(key);
            log.recordStorageRemoval(key);
        };
    }
    const handleRequest = phoneA.server.handleRequest.bind(phoneA.server);
    phoneA.server.handleRequest = (request) => {
        const response = handleRequest(request);
        log.recordResponse(response.body);
        return response;
    };
    return { phones, log, holds: [] as StepContext['holds'] };
}

type Simulation = Awaited<ReturnType<typeof startSimulation>>;

async function runStep({ log, holds }: Simulation, phone: HeadlessPhone, step: GeneratedStep, stepNumber: number) {
    const applyToOne: StepContext['applyToOne'] = (items, action) => {
        if (items.length > 0) {
            action(items.at(-1 - (step.choice % items.length))!);
        }
    };
    const context = { phone, log, holds, stepNumber, applyToOne };
    runWithClockOffset(step.clockOffsetMs, () => USER_STEPS[step.userStep](context));
    if (step.deviceStep) {
        await DEVICE_STEPS[step.deviceStep](context);
        await flushPromises();
    }
}

/** Resolves the problem with the choice that keeps every game. */
function resolveProblem(phone: HeadlessPhone, log: SimulationLog, { cause, recordType, record }: SyncProblem) {
    if (cause === 'deletionConflict') {
        phone.dispatch(clearProblem(record.id));
    } else if (cause === 'invalid') {
        phone.dispatch(
            recordType === 'game' ? updateGame(record.id, { opponent: 'Fixed' }) : updateSeason(record.id, { name: 'Fixed' })
        );
    } else if (recordType === 'game') {
        keepGame({ phone, log }, record.id);
    } else {
        phone.dispatch(discardRejectedChanges(record.id));
    }
}

/** Restarts both phones and ends the faults, then syncs until neither has a pending change. */
async function settleSimulation({ phones, log, holds }: Simulation) {
    for (const phone of phones) {
        phone.network.clearFaults();
        await phone.restart();
    }
    await Promise.all(holds.map((hold) => hold.release()));

    for (let round = 0, hadChanges = true; hadChanges && round < MAX_SETTLING_ROUNDS; round++) {
        hadChanges = phones.some((phone) => phone.pendingCount > 0);
        for (const phone of phones) {
            phone.problems.forEach((problem) => resolveProblem(phone, log, problem));
            await phone.sync();
        }
    }
}

function listServerSeasons({ server, userId }: HeadlessPhone) {
    return (server.requestAs(userId, 'GET /seasons').body as { results: { id: string }[] }).results;
}

function expectConvergence({ phones }: Simulation) {
    for (const phone of phones) {
        expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
        expect(phone.pendingCount).toBe(0);
        expect(phone.games).toEqual(phone.serverGames);
        expect(sortBy(phone.seasons, ['id'])).toEqual(sortBy(listServerSeasons(phone), ['id']));
    }
}

function expectNoLostOrRestoredRecords({ phones: [phone], log }: Simulation) {
    const shots = phone.serverGames.flatMap((game) => game.shotEvents);
    const shotCounts = countBy(shots, getShotMarker);
    const keepCounts = countBy(log.keptShotMarkers, (marker) => marker);
    const recordIds = [...listServerSeasons(phone), ...phone.serverGames, ...shots].map(({ id }) => id);

    expect({
        lostShots: [...log.storedShotMarkers].filter((marker) => !shotCounts[marker] && !log.userDeletedShotMarkers.has(marker)),
        lostShotEdits: shots.filter((shot) => shot.updatedAt < log.latestStoredUpdateByShotId.get(shot.id)!),
        duplicatedShots: shots.map(getShotMarker).filter((marker) => shotCounts[marker] > 1 + (keepCounts[marker] ?? 0)),
        restoredIds: recordIds.filter((id) => log.storedDeletionIds.has(id) && !log.refusedDeletionIds.has(id)),
    }).toEqual({ lostShots: [], lostShotEdits: [], duplicatedShots: [], restoredIds: [] });
}

it(
    'two phones and the server converge, with no stored shot lost and nothing deleted restored',
    async () => {
        const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
            const simulation = await startSimulation();
            let stepNumber = 0;
            for (const { phoneIndex, steps } of sequence) {
                for (const step of steps) {
                    await runStep(simulation, simulation.phones[phoneIndex], step, ++stepNumber);
                }
            }
            await settleSimulation(simulation);

            expectConvergence(simulation);
            expectNoLostOrRestoredRecords(simulation);
        });

        await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true, includeErrorInReport: true });
    },
    SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS
);
