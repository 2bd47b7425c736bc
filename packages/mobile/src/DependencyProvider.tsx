import type { PropsWithChildren, ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/types';
import type { AppStore } from './state/types';
import { AppThemeProvider } from './styles/AppThemeProvider';

export type DependencyProviderProps = PropsWithChildren<{ services: Services; store: AppStore }>;

export function DependencyProvider({ services, store, children }: DependencyProviderProps): ReactElement {
    return (
        <ServicesContext value={services}>
            <StoreProvider store={store}>
                <AppThemeProvider>{children}</AppThemeProvider>
            </StoreProvider>
        </ServicesContext>
    );
}
