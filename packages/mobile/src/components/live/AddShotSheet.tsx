import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';
import type { GameScreenProps } from './GameRoute';
import { type ShotDraft, ShotForm } from './ShotForm';
import { PERIOD_LABELS } from '../../formatting';
import { useDispatchWithinLimits } from '../../hooks/useDispatchWithinLimits';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentPeriod } from '../../state/preferences';
import { recordShot } from '../../state/records';
import { AppButton, BottomSheet, showToast } from '../common';

interface AddShotSheetProps extends Pick<GameScreenProps, 'game' | 'goaltender'> {
    onClose: () => void;
}

/** Adds a shot without a tap on the rink, which a screen reader cannot perform. */
export function AddShotSheet({ game, goaltender, onClose }: AddShotSheetProps): ReactElement {
    const dispatchWithinLimits = useDispatchWithinLimits();
    const period = useAppSelector((state) => selectCurrentPeriod(state, game));
    const [draft, setDraft] = useState<ShotDraft>({ period, outcome: 'save', x: null, y: null, shotType: null, netZone: null });

    const { submit: addShot } = useSubmitOnce(() => {
        if (dispatchWithinLimits(recordShot(game.id, draft))) {
            showToast(`Added a ${draft.outcome} to ${PERIOD_LABELS[draft.period]}`);
            onClose();
        }
    });

    const footer = (
        <View>
            <AppButton label="Add shot" onPress={addShot} />
            <DoubleTapGuard />
        </View>
    );

    return (
        <BottomSheet title="New shot" dismissLabel="Cancel" onDismiss={onClose} footer={footer}>
            <ShotForm game={game} goaltender={goaltender} draft={draft} onChange={(fields) => setDraft({ ...draft, ...fields })} />
        </BottomSheet>
    );
}
