import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { GameScreenProps } from './GameRoute';
import { RinkPanel, type RinkPanelProps } from './RinkPanel';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPreferences, updatePreferences } from '../../state/preferences';

type GameRinkProps = Pick<GameScreenProps, 'game' | 'goaltender'> &
    Omit<RinkPanelProps, 'label' | 'goaltenderName' | 'shots' | 'view' | 'onChangeView'>;

/** A RinkPanel with the game's shots, the remembered zoom, and a tool that opens the shot list. */
export function GameRink({ game, goaltender, tools = [], ...panelProps }: GameRinkProps): ReactElement {
    const dispatch = useAppDispatch();
    const { rinkView } = useAppSelector(selectPreferences);

    return (
        <RinkPanel
            {...panelProps}
            label="Rink"
            goaltenderName={goaltender.displayName}
            shots={game.shotEvents}
            view={rinkView}
            onChangeView={(view) => dispatch(updatePreferences({ rinkView: view }))}
            tools={[
                ...tools,
                { label: 'Shots', icon: 'format-list-bulleted', onPress: () => router.navigate(`/game/${game.id}/shots`) },
            ]}
        />
    );
}
