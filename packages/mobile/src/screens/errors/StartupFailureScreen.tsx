import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';
import { useAppDispatch } from '../../state/hooks';
import { startApp } from '../../state/startup';

export function StartupFailureScreen(): ReactElement {
    const dispatch = useAppDispatch();
    return (
        <FailureScreen
            title="Couldn’t open your games"
            message="This phone’s storage didn’t answer. Nothing has been erased."
            onRetry={() => void dispatch(startApp())}
        />
    );
}
