import { type Relation, RELATIONS, type ShareLink } from '@creasebook/shared';
import { type ReactElement, useRef, useState } from 'react';

import { RELATION_LABELS } from './shareLinks';
import { useRequest } from '../../hooks/useRequest';
import { describeRequestError, hasErrorCode } from '../../services/api';
import { useAppDispatch } from '../../state/hooks';
import { createInvite } from '../../state/sharing';
import { AppButton, BottomSheet, Notice, SecondaryText, SegmentedControl } from '../common';

interface InviteSheetProps {
    /** Not called if the sheet is dismissed while the request is in flight. */
    onCreated: (link: ShareLink) => void;
    onDismiss: () => void;
}

const RELATION_OPTIONS = RELATIONS.map((relation) => ({ value: relation, label: RELATION_LABELS[relation] }));

function describeInviteError(error: unknown): string {
    return hasErrorCode(error, 'limit_exceeded')
        ? 'You have reached the limit of viewers and open invites. Revoke one to make room.'
        : describeRequestError(error);
}

export function InviteSheet({ onCreated, onDismiss }: InviteSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const [relation, setRelation] = useState<Relation>('parent');
    const isDismissed = useRef(false);
    const { submit, isSubmitting, error } = useRequest(async () => {
        const link = await dispatch(createInvite(relation));
        if (!isDismissed.current) {
            onCreated(link);
        }
    });

    function dismissSheet(): void {
        isDismissed.current = true;
        onDismiss();
    }

    return (
        <BottomSheet title="Who are you inviting?" dismissLabel="Cancel" onDismiss={dismissSheet}>
            <SegmentedControl label="Relation" options={RELATION_OPTIONS} value={relation} onChange={setRelation} />
            <SecondaryText>
                They’ll see your schedule, games and badges until you revoke their access. Only invite someone you know.
            </SecondaryText>
            {error !== null && <Notice tone="error" message={describeInviteError(error)} />}
            <AppButton icon="export-variant" label="Create and send code" loading={isSubmitting} onPress={submit} />
        </BottomSheet>
    );
}
