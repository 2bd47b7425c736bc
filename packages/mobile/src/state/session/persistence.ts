import type { AppThunk } from '../types';
import { storedProfiles } from './storedValues';

export function loadSession(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { keyValueStorage }) => {
        if (!getState().session.isLoaded) {
            dispatch(storedProfiles.createLoadedAction(JSON.parse((await keyValueStorage.getItem('session')) ?? '{}')));
        }
    };
}

export function saveSession(): AppThunk<Promise<void>> {
    return (_dispatch, getState, { keyValueStorage }) =>
        keyValueStorage.setItem('session', JSON.stringify(getState().session.profilesByUserId));
}
