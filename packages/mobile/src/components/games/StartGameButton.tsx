import type { Game } from '@creasebook/shared';
import type { ReactElement } from 'react';

import { useStartGame } from '../../hooks/useStartGame';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { AppButton, type ButtonVariant } from '../common';

interface StartGameButtonProps {
    game: Game;
    label: string;
    variant: ButtonVariant;
    onStarted: () => void;
}

export function StartGameButton({ game, label, variant, onStarted }: StartGameButtonProps): ReactElement {
    const startGame = useStartGame();
    const { submit } = useSubmitOnce(async () => {
        if (await startGame(game)) {
            onStarted();
        }
    });
    return <AppButton variant={variant} icon="play" label={label} onPress={submit} />;
}
