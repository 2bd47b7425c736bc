import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { advanceTime } from './renderApp';
import { AppThemeProvider } from '../src/styles/AppThemeProvider';

/** Renders one component with the theme but without routes or a store, and turns fake timers on. */
export async function renderComponent(element: ReactElement) {
    jest.useFakeTimers();
    render(element, { wrapper: AppThemeProvider });
    await advanceTime();
}
