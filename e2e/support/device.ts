import { expect, type Page, type WebSocketRoute } from '@playwright/test';

import { API_URL } from './environment';

interface NetworkState {
    isOffline: boolean;
    sockets: WebSocketRoute[];
}

const networkStates = new WeakMap<Page, NetworkState>();

/** Routes the page's sockets through the test, so that `goOffline` can close them. */
export async function installNetworkControl(page: Page) {
    const state: NetworkState = { isOffline: false, sockets: [] };
    networkStates.set(page, state);
    await page.routeWebSocket('**/ws', async (socket) => {
        if (state.isOffline) {
            await socket.close();
        } else {
            state.sockets.push(socket, socket.connectToServer());
        }
    });
}

/** Makes the API unreachable. The app's own files still load, so `page.reload()` is an offline restart. */
export async function goOffline(page: Page) {
    const state = networkStates.get(page)!;
    state.isOffline = true;
    await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    await Promise.all(state.sockets.splice(0).map((socket) => socket.close()));
    await signalConnectivityChange(page);
}

export async function goOnline(page: Page) {
    networkStates.get(page)!.isOffline = false;
    await page.unroute(`${API_URL}/**`);
    await signalConnectivityChange(page);
}

/** Drops and restores the browser's link, which makes the app try the API at once. */
async function signalConnectivityChange(page: Page) {
    for (const isOffline of [true, false]) {
        await page.context().setOffline(isOffline);
        await expect.poll(() => page.evaluate(() => navigator.onLine)).toBe(!isOffline);
    }
}

/** Navigates inside the running app, as a link would. */
export async function openRoute(page: Page, path: string) {
    await page.evaluate((href) => window.creasebook.router.navigate(href), path);
}

export async function pressButton(page: Page, name: string | RegExp) {
    await page.getByRole('button', { name, exact: true }).click();
}

/** Sets the DateTimeField named `label` to a `YYYY-MM-DD` date or an `HH:mm` time. */
export async function pickDateTime(page: Page, label: string, value: string) {
    await pressButton(page, new RegExp(`^${label}: `));
    await page.getByLabel(/^New (date|time)$/).fill(value);
    await pressButton(page, 'Done');
}
