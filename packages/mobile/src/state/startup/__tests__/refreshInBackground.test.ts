import { refreshInBackground, selectStartupStatus, startApp } from '..';
import { addSaves, flushPromises, installFakeClock, startPhoneWithGame } from '../../../../test/sync';

installFakeClock();

async function launchWithPendingShots() {
    const { phone, gameId } = await startPhoneWithGame();
    addSaves(phone, gameId, 2);
    await flushPromises();
    phone.createProcess();
    phone.foreground.setValue(false);
    return phone;
}

it('uploads pending shots in a process that has no screens', async () => {
    const phone = await launchWithPendingShots();

    await phone.dispatch(refreshInBackground());

    expect(phone.serverGames).toMatchObject([{ shots: 2 }]);
});

it('has stored the result when it resolves', async () => {
    const phone = await launchWithPendingShots();
    await phone.dispatch(refreshInBackground());

    phone.createProcess();
    phone.goOffline();
    await phone.dispatch(startApp());

    expect(phone.pendingCount).toBe(0);
});

it('shares one load with a user interface that starts at the same time', async () => {
    const phone = await launchWithPendingShots();
    const multiGet = jest.spyOn(phone.keyValueStorage, 'multiGet');

    await Promise.all([phone.dispatch(startApp()), phone.dispatch(refreshInBackground())]);

    expect(multiGet).toHaveBeenCalledTimes(1);
    expect(phone.serverGames).toMatchObject([{ shots: 2 }]);
});

it('sends nothing when storage cannot be read', async () => {
    const phone = await launchWithPendingShots();
    jest.spyOn(phone.keyValueStorage, 'getAllKeys').mockRejectedValue(new Error('The device is locked'));
    phone.network.requests.length = 0;

    await phone.dispatch(refreshInBackground());

    expect(phone.select(selectStartupStatus)).toBe('failed');
    expect(phone.network.requests).toEqual([]);
});
