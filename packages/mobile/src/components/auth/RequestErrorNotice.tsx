import type { ReactElement } from 'react';

import { describeRequestError } from '../../services/api';
import { Notice } from '../common';

interface RequestErrorNoticeProps {
    /** Null renders nothing. */
    error: unknown;
    offlineMessage?: string;
}

export function RequestErrorNotice({ error, offlineMessage }: RequestErrorNoticeProps): ReactElement | null {
    return error === null ? null : <Notice tone="error" message={describeRequestError(error, offlineMessage)} />;
}
