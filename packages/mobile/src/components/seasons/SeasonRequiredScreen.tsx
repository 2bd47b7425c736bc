import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppButton, EmptyState } from '../common';
import { Screen } from '../layout';

/** Replaces a game form while the goaltender has no season. */
export function SeasonRequiredScreen({ title }: { title: string }): ReactElement {
    return (
        <Screen title={title} leading="close">
            <EmptyState icon="calendar-month" title="Create a season first" message="Every game belongs to a season.">
                <AppButton variant="accent" icon="plus" label="New season" onPress={() => router.navigate('/season/new')} />
            </EmptyState>
        </Screen>
    );
}
