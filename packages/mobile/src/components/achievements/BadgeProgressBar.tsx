import type { BadgeStatus } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { formatBadgeProgress } from '../../state/achievements';
import { ProgressBar } from '../common';

export function BadgeProgressBar({ status }: { status: BadgeStatus }): ReactElement {
    return <ProgressBar progress={status.progress / status.badge.threshold} label={formatBadgeProgress(status)} />;
}
