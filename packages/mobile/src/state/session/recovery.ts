import type { RecoverableAccount, Session, User } from '@creasebook/shared';

import { hasErrorCode, sendRequest } from '../../services/api';
import type { AppThunk } from '../types';
import { createUnassignedSecret, getOrCreateUnassignedSecret } from './credentials';
import { selectSignedInUser } from './selectors';
import { activateSession } from './signIn';
import { profileSwitched } from './slice';

interface RecoveryProof {
    email: string;
    code: string;
    /** Selects one account when several share `email`. */
    userId?: string;
}

type RecoveryResult = { status: 'signedIn'; user: User } | { status: 'choiceRequired'; accounts: RecoverableAccount[] };

export function requestRecoveryCode(email: string): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { network }) => sendRequest(network, { method: 'POST', url: '/auth/recovery', data: { email } });
}

/** Assigns this device's unassigned secret to the account that `proof` identifies, and signs in. */
export function recoverAccount(proof: RecoveryProof): AppThunk<Promise<RecoveryResult>> {
    return async (dispatch, getState, services) => {
        // A second credential for an account on this device would list the device twice.
        const signedInUser = proof.userId && selectSignedInUser(getState(), proof.userId);
        if (signedInUser) {
            dispatch(profileSwitched({ userId: signedInUser.id }));
            return { status: 'signedIn', user: signedInUser };
        }

        const verifyWithSecret = async (deviceSecret: string): Promise<RecoveryResult> => {
            const session = await sendRequest<Session>(services.network, {
                method: 'POST',
                url: '/auth/recovery/verify',
                data: { ...proof, deviceSecret, deviceName: services.deviceName },
            });
            return { status: 'signedIn', user: await dispatch(activateSession({ ...session, deviceSecret })) };
        };

        try {
            return await verifyWithSecret(await getOrCreateUnassignedSecret(services));
        } catch (error) {
            if (hasErrorCode(error, 'account_choice_required')) {
                return { status: 'choiceRequired', accounts: error.body.accounts as RecoverableAccount[] };
            }
            // An earlier request, whose response was lost, assigned the secret to a different account.
            if (hasErrorCode(error, 'device_secret_in_use')) {
                return verifyWithSecret(await createUnassignedSecret(services));
            }
            throw error;
        }
    };
}
