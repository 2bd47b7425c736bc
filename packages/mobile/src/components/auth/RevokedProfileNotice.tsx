import type { ReactElement } from 'react';

import { useAppSelector } from '../../state/hooks';
import { selectLastSignOut } from '../../state/session';
import { Notice } from '../common';

/** Explains a sign-out that the user did not request on this device. Renders nothing otherwise. */
export function RevokedProfileNotice(): ReactElement | null {
    const lastSignOut = useAppSelector(selectLastSignOut);
    if (lastSignOut?.reason !== 'revoked') {
        return null;
    }
    const message = lastSignOut.isRecoverable
        ? 'Nothing here was erased. You can restore it with its recovery email.'
        : 'If it still opens on your old phone, add a recovery email there, then restore it here.';
    return <Notice title="This phone lost access to a profile" message={message} />;
}
