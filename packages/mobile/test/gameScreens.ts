import { randomUUID } from 'node:crypto';

import type { GameWithShots, ShotEvent, User } from '@creasebook/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from './renderApp';
import { buildSingleGameCareer, LIVE_GAME } from './singleGameCareer';
import { TestPhone } from './TestPhone';
import { buildShot } from '../../shared/src/__tests__/builders';
import { selectGame } from '../src/state/records';

interface GameOptions extends Partial<GameWithShots> {
    catchingHand?: User['catchingHand'];
    /** Signs in as a linked viewer instead of the owner. */
    isViewer?: boolean;
}

/** At this size the full rink is drawn at 2.5 points per foot, with a margin of one foot. */
const PANEL_SIZE = { width: 364, height: 533 };
const POINTS_PER_FOOT = 2.5;

/** Seeds one game, which is final unless `options` say otherwise, and opens `/game/<id><subpath>`. */
export async function renderGameScreen(subpath: string, options: GameOptions = {}) {
    const { shotEvents = [], catchingHand = 'left', isViewer, ...gameFields } = options;
    jest.useFakeTimers({ now: new Date('2027-01-16T16:30') });
    const phone = new TestPhone();
    const owner = phone.server.seedAccount({ catchingHand });
    const viewer = phone.server.seedAccount({ role: 'viewer', displayName: 'Demo Parent' });
    const link = phone.server.seedShareLink(owner.user.id, { viewerId: viewer.user.id });
    const career = buildSingleGameCareer(owner.user.id, shotEvents, gameFields);
    phone.server.seedRecords(owner.user.id, career);

    const gameId = career.games[0].id;
    const url = `/game/${gameId}${subpath}`;
    const app = await renderApp(phone, { deviceSecret: (isViewer ? viewer : owner).deviceSecret, url });
    layOutRinks();

    const getGame = () => selectGame(app.store.getState(), owner.user.id, gameId)!;

    async function recordShotOnServer(fields: Partial<ShotEvent> = {}) {
        const shot = buildShot({ id: randomUUID(), gameId, createdAt: new Date(Date.now() + 1_000).toISOString(), ...fields });
        await act(async () => phone.server.seedRecords(owner.user.id, { shots: [shot] }));
        await advanceTime();
    }

    return { ...app, phone, owner, link, gameId, url, getGame, recordShotOnServer };
}

export function renderLiveRink(options: GameOptions = {}) {
    return renderGameScreen('/live', { ...LIVE_GAME, ...options });
}

/** The test renderer computes no layout, so each rink is given its size. */
export function layOutRinks(size = PANEL_SIZE) {
    for (const panel of screen.queryAllByTestId('rink-panel')) {
        fireEvent(panel, 'layout', { nativeEvent: { layout: size } });
    }
}

export async function touchRink(gesture: 'press' | 'longPress', locationX: number, locationY: number, label = 'Rink') {
    const rink = screen.getByRole('button', { name: label });
    fireEvent(rink, 'pressIn', { nativeEvent: { locationX, locationY } });
    fireEvent(rink, gesture);
    await advanceTime();
}

function convertLocationToTouch(x: number, y: number) {
    return [(x * 85 + 1) * POINTS_PER_FOOT, (y * 200 + 1) * POINTS_PER_FOOT] as const;
}

export function tapRink(x = 0.5, y = 0.85, label = 'Rink') {
    return touchRink('press', ...convertLocationToTouch(x, y), label);
}

export function longPressRink(x = 0.5, y = 0.85) {
    return touchRink('longPress', ...convertLocationToTouch(x, y));
}

export async function logShot(outcomeLabel: 'Save' | 'Goal') {
    await tapRink();
    await pressButton(outcomeLabel);
}

/** Returns the scoreboard's labels, such as "Shots: 4". */
export function getTotals() {
    return screen
        .getAllByLabelText(/^(Shots|Saves|GA|Save %): /)
        .map((figure) => figure.props['aria-label'] ?? figure.props.accessibilityLabel);
}

export function countMarkers(outcome: 'save' | 'goal') {
    return screen.queryAllByTestId(`${outcome}-marker`, { includeHiddenElements: true }).length;
}
