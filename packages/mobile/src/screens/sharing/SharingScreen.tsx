import type { ShareLink } from '@creasebook/shared';
import { type ReactElement, useState } from 'react';

import { AppButton, EmptyState, SectionHeader } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { getLinkState, InviteCard, InviteSheet, listVisibleLinks, ShareLinkLoader, ShareLinkRow } from '../../components/sharing';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useInviteActions } from '../../hooks/useInviteActions';
import { useShareLinkRefresh } from '../../hooks/useShareLinkRefresh';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { refreshShareLinks, selectShareLinks } from '../../state/sharing';

export function SharingScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const ownerId = useCurrentUser().id;
    const now = useCurrentTime();
    const { sendInvite } = useInviteActions();
    const links = useAppSelector((state) => selectShareLinks(state, ownerId));
    const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
    const [selectedLinkId, setSelectedLinkId] = useState<string>();
    const [listKey, setListKey] = useState(0);
    useShareLinkRefresh(ownerId);

    const visibleLinks = listVisibleLinks(links, now);
    const pendingLinks = links.filter((link) => getLinkState(link, now) === 'pending');
    const selectedLink = pendingLinks.find(({ id }) => id === selectedLinkId) ?? pendingLinks[0];

    function showInvite(link: ShareLink): void {
        setSelectedLinkId(link.id);
        // Remounting the list scrolls it to the top, where the selected code is.
        setListKey((key) => key + 1);
    }

    function showAndSendInvite(link: ShareLink): void {
        setIsInviteSheetOpen(false);
        showInvite(link);
        void sendInvite(link);
    }

    return (
        <>
            <ListScreen
                key={listKey}
                title="Sharing"
                subtitle="Viewers can see your games. They can’t change them."
                leading="none"
                items={visibleLinks}
                listHeader={
                    visibleLinks.length > 0 && (
                        <>
                            {selectedLink && <InviteCard link={selectedLink} />}
                            <SectionHeader title="Your viewers" />
                        </>
                    )
                }
                renderRow={(link) => (
                    <ShareLinkRow link={link} state={getLinkState(link, now)} onShowCode={() => showInvite(link)} />
                )}
                emptyState={
                    <ShareLinkLoader userId={ownerId} subject="viewers">
                        <EmptyState
                            icon="account-group"
                            title="No viewers yet"
                            message="Invite a parent, coach or trainer to follow your games live and see your statistics."
                        />
                    </ShareLinkLoader>
                }
                floatingAction={
                    <AppButton variant="accent" icon="account-plus" label="Invite" onPress={() => setIsInviteSheetOpen(true)} />
                }
                onRefresh={() => dispatch(refreshShareLinks(ownerId))}
            />
            {isInviteSheetOpen && <InviteSheet onCreated={showAndSendInvite} onDismiss={() => setIsInviteSheetOpen(false)} />}
        </>
    );
}
