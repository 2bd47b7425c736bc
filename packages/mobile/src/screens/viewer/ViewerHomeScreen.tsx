import type { ShareLink } from '@creasebook/shared';
import { zipWith } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { EmptyState, showToast } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { ProfileHeaderActions } from '../../components/settings';
import { ShareLinkLoader } from '../../components/sharing';
import {
    EnterCodeCard,
    FollowLiveCard,
    getGoaltenderActivity,
    GoaltenderRow,
    LostAccessNotice,
    NotificationOfferSheet,
    sortByLatestGame,
} from '../../components/viewer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGames } from '../../state/records';
import { refreshLinksAndRecords, selectLostLinks, selectViewedGoaltendersOfUser } from '../../state/sharing';
import { spacing } from '../../styles';

export function ViewerHomeScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const user = useCurrentUser();
    const now = useCurrentTime();
    const goaltenders = useAppSelector((state) => selectViewedGoaltendersOfUser(state, user.id));
    const careers = useAppSelector((state) => goaltenders.map(({ ownerId }) => selectGames(state, ownerId)), shallowEqual);
    const lostLinks = useAppSelector((state) => selectLostLinks(state, user.id));
    const [offerOwnerName, setOfferOwnerName] = useState<string | null>(null);

    const activities = sortByLatestGame(
        zipWith(goaltenders, careers, (goaltender, games) => getGoaltenderActivity(goaltender, games, now))
    );
    const liveGames = activities.flatMap(({ displayName, liveGame }) => (liveGame ? [{ displayName, game: liveGame }] : []));
    const headerCards = [
        ...liveGames.map(({ displayName, game }, index) => (
            <FollowLiveCard key={game.id} displayName={displayName} game={game} isEmphasized={index === 0} />
        )),
        ...lostLinks.map((link) => <LostAccessNotice key={link.id} link={link} />),
    ];

    function confirmRedemption({ ownerName }: ShareLink): void {
        if (user.reminderLeadHours === 0 && !user.achievementAlerts) {
            setOfferOwnerName(ownerName);
        } else {
            showToast(`You’re following ${ownerName}`);
        }
    }

    return (
        <>
            <ListScreen
                title="Your goaltenders"
                leading="none"
                actions={<ProfileHeaderActions />}
                items={activities}
                listHeader={headerCards.length > 0 && headerCards}
                renderRow={(activity) => <GoaltenderRow activity={activity} now={now} />}
                emptyState={
                    <View style={styles.emptyState}>
                        <ShareLinkLoader userId={user.id} subject="goaltenders">
                            <EmptyState
                                icon="account-group"
                                title="Ask your goaltender for an invite code"
                                message="It’s in their Sharing tab."
                            />
                        </ShareLinkLoader>
                    </View>
                }
                listFooter={<EnterCodeCard onRedeemed={confirmRedemption} />}
                onRefresh={() => dispatch(refreshLinksAndRecords(user.id))}
            />
            {offerOwnerName !== null && (
                <NotificationOfferSheet ownerName={offerOwnerName} onDismiss={() => setOfferOwnerName(null)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // Does not grow, so the code field stays above the keyboard.
    emptyState: { alignSelf: 'center', width: '100%', maxWidth: 288, paddingTop: spacing.sm },
});
