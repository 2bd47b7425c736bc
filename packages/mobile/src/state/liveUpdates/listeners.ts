import { isAnyOf } from '@reduxjs/toolkit';

import { ownerDataChanged } from './events';
import { LiveConnection } from './LiveConnection';
import { reportError } from '../../services/crashReporting/reportError';
import { appBackgrounded, appForegrounded, appStarted, connectionRestored } from '../lifecycle';
import { getAccessToken, renewAccessToken, selectSignedInUsers, signedIn, signedOut } from '../session';
import { refreshLinksAndRecords, refreshShareLinks, selectViewedGoaltender } from '../sharing';
import { syncOwner } from '../sync';
import type { AppStartListening, AppThunk } from '../types';

function openConnection(userId: string): AppThunk<LiveConnection> {
    return (dispatch, _getState, { crashReporter, network }) => {
        const connection = new LiveConnection({
            openSocket: () => network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/ws`),
            getAccessToken: (rejectedToken) =>
                dispatch(rejectedToken === null ? getAccessToken(userId) : renewAccessToken(userId, rejectedToken)),
            onOwnerDataChanged: (ownerId) => dispatch(ownerDataChanged({ userId, ownerId })),
            onRefreshNeeded: () => dispatch(refreshLinksAndRecords(userId)),
            onError: (error) => reportError(crashReporter, error),
        });
        connection.open();
        return connection;
    };
}

/** Keeps one connection for each signed-in profile while the app is in the foreground. */
export function addLiveUpdateListeners(startListening: AppStartListening): void {
    let connections: LiveConnection[] = [];

    // A socket that outlives a suspension or a network change can be dead without having closed, so none is reused.
    startListening({
        matcher: isAnyOf(appStarted, appForegrounded, appBackgrounded, connectionRestored, signedIn, signedOut),
        effect: (_action, { dispatch, extra, getState }) => {
            connections.forEach((connection) => connection.close());
            const users = extra.appLifecycle.isForeground() ? selectSignedInUsers(getState()) : [];
            connections = users.map((user) => dispatch(openConnection(user.id)));
        },
    });

    startListening({
        actionCreator: ownerDataChanged,
        effect: ({ payload: { userId, ownerId } }, { dispatch, getState }) => {
            const isKnownOwner = ownerId === userId || selectViewedGoaltender(getState(), userId, ownerId) !== undefined;
            return dispatch(isKnownOwner ? syncOwner({ userId, ownerId }) : refreshShareLinks(userId));
        },
    });
}
