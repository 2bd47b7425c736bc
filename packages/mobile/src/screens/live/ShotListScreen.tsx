import { type ReactElement, useState } from 'react';

import { AppButton, EmptyState, SecondaryText } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { AddShotSheet, EditShotSheet, GameRoute, type GameScreenProps, ShotRow } from '../../components/live';
import { formatMatchup } from '../../formatting';

function ShotList({ game, goaltender, isOwner }: GameScreenProps): ReactElement {
    const [editedShotId, setEditedShotId] = useState<string | null>(null);
    const [isAddingShot, setIsAddingShot] = useState(false);
    const editedShot = game.shotEvents.find((shot) => shot.id === editedShotId);
    const canEdit = isOwner && game.status !== 'scheduled';
    const emptyMessage = canEdit
        ? 'Tap the rink where a shot came from, or add one here. Shootout attempts and empty-net goals aren’t logged.'
        : 'Each shot appears here as it’s logged.';

    return (
        <>
            <ListScreen
                title="Shots"
                subtitle={formatMatchup(game)}
                items={game.shotEvents}
                renderRow={(shot, index) => (
                    <ShotRow shot={shot} shotNumber={index + 1} onEdit={canEdit ? setEditedShotId : undefined} />
                )}
                listHeader={
                    canEdit &&
                    game.shots > 0 && (
                        <SecondaryText>
                            Forgot to change the period? Open the first shot that’s wrong to move it and the rest.
                        </SecondaryText>
                    )
                }
                emptyState={<EmptyState icon="hockey-puck" title="No shots yet" message={emptyMessage} />}
                footer={canEdit && <AppButton icon="plus" label="Add a shot" onPress={() => setIsAddingShot(true)} />}
            />
            {editedShot && (
                <EditShotSheet game={game} goaltender={goaltender} shot={editedShot} onClose={() => setEditedShotId(null)} />
            )}
            {isAddingShot && <AddShotSheet game={game} goaltender={goaltender} onClose={() => setIsAddingShot(false)} />}
        </>
    );
}

export function ShotListScreen(): ReactElement {
    return <GameRoute content={ShotList} />;
}
