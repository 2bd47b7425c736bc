import type { Game } from '@creasebook/shared';
import type { ComponentProps, ReactElement } from 'react';

import { useStartGame } from '../../hooks/useStartGame';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { AppButton } from '../common';

interface StartGameButtonProps extends Omit<ComponentProps<typeof AppButton>, 'onPress'> {
    game: Game;
    onStarted: () => void;
}

export function StartGameButton({ game, onStarted, ...buttonProps }: StartGameButtonProps): ReactElement {
    const startGame = useStartGame();
    const { submit } = useSubmitOnce(async () => {
        if (await startGame(game)) {
            onStarted();
        }
    });
    return <AppButton icon="play" {...buttonProps} onPress={submit} />;
}
