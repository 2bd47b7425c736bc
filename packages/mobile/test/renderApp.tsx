import path from 'node:path';

import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DependencyProvider } from '../src/DependencyProvider';
import { FakeDateTimeDialog } from './fakes/FakeDateTimeDialog';
import type { TestPhone } from './TestPhone';
import { signInWithSecret } from '../src/state/session';
import { startApp } from '../src/state/startup';
import { createAppStore } from '../src/state/store';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

interface RenderOptions {
    /** Signs in and downloads the account in an earlier app process. */
    deviceSecret?: string;
    url?: string;
}

/** Runs the timers that are due within `durationMs`, and the promises and renders that they cause. */
export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A string outside a Text component renders in a browser and in Jest, but is an error on a phone. */
function assertStringsAreInsideText() {
    const views = screen.UNSAFE_root.findAll((node) => node.type === 'View');
    expect(views.flatMap((view) => view.children.filter((child) => typeof child === 'string'))).toEqual([]);
}

/** Closes the running store's sockets and discards its timers, leaving the clock unchanged. */
async function terminateProcess(phone: TestPhone) {
    phone.network.dropSockets();
    await jest.advanceTimersByTimeAsync(0);
    jest.useFakeTimers({ now: Date.now() });
}

async function signInPhone(phone: TestPhone, deviceSecret: string) {
    jest.useFakeTimers({ now: Date.now() });
    const store = createAppStore(phone.createServices());
    await store.dispatch(startApp());
    await store.dispatch(signInWithSecret(deviceSecret));
    await jest.advanceTimersByTimeAsync(0);
    await terminateProcess(phone);
}

/** Starts the whole app from the phone's storage, with the real routes and store, and turns fake timers on. */
export async function renderApp(phone: TestPhone, { deviceSecret, url = '/' }: RenderOptions = {}) {
    if (deviceSecret) {
        await signInPhone(phone, deviceSecret);
    }
    const services = phone.createServices({ DateTimeDialog: FakeDateTimeDialog });
    const store = createAppStore(services);
    const { getPathname } = renderRouter(ROUTES_DIRECTORY, {
        initialUrl: url,
        wrapper: ({ children }) => (
            <DependencyProvider services={services} store={store}>
                {children}
            </DependencyProvider>
        ),
    });
    await advanceTime();
    assertStringsAreInsideText();
    return { store, getPathname };
}

/** Terminates the app and starts it again from the phone's storage. */
export async function restartApp(phone: TestPhone, { url }: Pick<RenderOptions, 'url'> = {}) {
    await advanceTime();
    screen.unmount();
    await terminateProcess(phone);
    return renderApp(phone, { url });
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
    assertStringsAreInsideText();
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
}

/** Sets the DateTimeField named `label`. `localDateTime` has the form `2027-01-16T16:30`. */
export async function pickDateTime(label: string, localDateTime: string) {
    await pressButton(new RegExp(`^${label}: `));
    await enterText('Date and time dialog', localDateTime);
}

/** Chooses an option of the Select named `label`. */
export async function chooseOption(label: string, optionLabel: string) {
    if (Platform.OS === 'ios') {
        await pressButton(new RegExp(`^${label}: `));
    }
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
    fireEvent(picker, 'valueChange', picker.props.children.find(({ props }) => props.label === optionLabel).props.value);
    await advanceTime();
    if (Platform.OS === 'ios') {
        await pressButton('Done');
    }
}
