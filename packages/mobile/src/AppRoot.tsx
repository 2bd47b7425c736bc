import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { DependencyProvider, type DependencyProviderProps } from './DependencyProvider';
import { routeContext } from './routeContext';

// RootLayout hides the splash screen once the fonts and the stored data have loaded.
void preventAutoHideAsync();

/** The root component of both entry points. `children` render above the routes. */
export function AppRoot({ children, ...dependencies }: DependencyProviderProps): ReactElement {
    return (
        <DependencyProvider {...dependencies}>
            <ExpoRoot context={routeContext} />
            {children}
        </DependencyProvider>
    );
}
