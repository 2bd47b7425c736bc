import type { ReactElement } from 'react';

import { AppButton, EmptyState } from '../common';
import { navigateBack } from './navigateBack';
import { Screen } from './Screen';

/** Shown for an unknown route or for a record that is not in the store. `recordName` is a lower-case noun such as "game". */
export function NotFoundScreen({ recordName = 'page' }: { recordName?: string }): ReactElement {
    return (
        <Screen title="Not found">
            <EmptyState
                icon="hockey-puck"
                title={`This ${recordName} isn’t here`}
                message="It may have been deleted, or it isn’t shared with you."
            >
                <AppButton label="Go back" onPress={navigateBack} />
            </EmptyState>
        </Screen>
    );
}
