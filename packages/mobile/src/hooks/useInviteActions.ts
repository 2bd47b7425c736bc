import type { ShareLink } from '@creasebook/shared';
import * as Clipboard from 'expo-clipboard';

import { useServices } from './useServices';
import { showToast } from '../components/common';
import { createInviteMessage } from '../components/sharing/inviteText';
import { reportError } from '../services/crashReporting/reportError';

type InviteAction = (link: ShareLink) => Promise<void>;

/** Neither action rejects: a failure is shown in a toast. */
export function useInviteActions(): { copyCode: InviteAction; sendInvite: InviteAction } {
    const { crashReporter, share } = useServices();

    function showFailure(message: string, error: unknown): void {
        reportError(crashReporter, error);
        showToast(message, { icon: 'alert-circle-outline' });
    }

    return {
        copyCode: (link) =>
            Clipboard.setStringAsync(link.code).then(
                () => showToast('Code copied'),
                (error: unknown) => showFailure('Couldn’t copy the code. Try Send instead.', error)
            ),
        sendInvite: (link) =>
            share
                .shareText(createInviteMessage(link))
                .catch((error: unknown) => showFailure('Couldn’t send the invite. Try Copy instead.', error)),
    };
}
