import type { RinkView } from '@creasebook/shared';
import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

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
    const changeView = useCallback((view: RinkView) => dispatch(updatePreferences({ rinkView: view })), [dispatch]);
    const openShotList = useCallback(() => router.navigate(`/game/${game.id}/shots`), [game.id]);

    return (
        <RinkPanel
            {...panelProps}
            label="Rink"
            goaltenderName={goaltender.displayName}
            shots={game.shotEvents}
            view={rinkView}
            onChangeView={changeView}
            tools={[...tools, { label: 'Shots', icon: 'format-list-bulleted', onPress: openShotList }]}
        />
    );
}
