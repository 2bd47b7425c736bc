import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { DeviceProfileRow, openStartScreen, RequestErrorNotice, RevokedProfileNotice } from '../../components/auth';
import { Avatar, ListRow, RowGroup, SecondaryText } from '../../components/common';
import { Screen } from '../../components/layout';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { discoverProfiles, selectDeviceUsers, selectSessionStatus, switchProfile } from '../../state/session';

export function ProfilesScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const users = useAppSelector(selectDeviceUsers);
    const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
    const [chosenUserId, setChosenUserId] = useState<string | null>(null);
    const { submit, isSubmitting, error } = useRequest(async (userId: string) => {
        setChosenUserId(userId);
        await dispatch(switchProfile(userId));
        openStartScreen();
    });

    useEffect(() => {
        void dispatch(discoverProfiles());
    }, [dispatch]);

    return (
        <Screen hideSyncBanner title={isSignedIn ? 'Switch profile' : 'Choose a profile'}>
            <RequestErrorNotice error={error} offlineMessage="That profile is signed out. Connect to sign in." />
            {error === null && <RevokedProfileNotice />}
            <RowGroup>
                {users.map((user) => (
                    <DeviceProfileRow
                        key={user.id}
                        user={user}
                        isLoading={isSubmitting && user.id === chosenUserId}
                        onPress={() => submit(user.id)}
                    />
                ))}
            </RowGroup>
            <RowGroup>
                <ListRow
                    showChevron
                    title="Add a profile"
                    description="Another goaltender, or a viewer"
                    leading={<Avatar icon="plus" />}
                    onPress={() => router.navigate('/create-profile')}
                />
                <ListRow
                    showChevron
                    title="Restore a profile"
                    description="Bring one here with its recovery email"
                    leading={<Avatar icon="email-outline" />}
                    onPress={() => router.navigate('/recover')}
                />
            </RowGroup>
            <SecondaryText>Every signed-in profile keeps syncing and keeps its reminders, whichever one is open.</SecondaryText>
        </Screen>
    );
}
