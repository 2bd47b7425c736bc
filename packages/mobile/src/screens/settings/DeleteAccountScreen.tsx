import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Explanation, RequestErrorNotice } from '../../components/auth';
import { AppButton, FormTextField, showToast } from '../../components/common';
import { Screen } from '../../components/layout';
import { formatCount } from '../../formatting';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequest } from '../../hooks/useRequest';
import { deleteAccount } from '../../state/account';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGames, selectSeasons } from '../../state/records';

/** Removes the differences that a keyboard introduces: letter case, surrounding spaces, apostrophe style and accent encoding. */
function normalizeName(name: string): string {
    return name.trim().normalize().toLowerCase().replaceAll('’', "'");
}

export function DeleteAccountScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { id: userId, displayName, role } = useCurrentUser();
    const seasonCount = useAppSelector((state) => selectSeasons(state, userId).length);
    const gameCount = useAppSelector((state) => selectGames(state, userId).length);

    const formSchema = z.object({
        typedName: z
            .string()
            .refine((name) => normalizeName(name) === normalizeName(displayName), 'That isn’t this profile’s name'),
    });
    const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { typedName: '' } });

    const request = useRequest(async () => {
        await dispatch(deleteAccount());
        showToast('Account deleted');
    });

    const consequences =
        role === 'goaltender'
            ? `This erases ${formatCount(seasonCount, 'season')}, ${formatCount(gameCount, 'game')} and every shot and badge. Viewers lose access.`
            : 'You stop following every goaltender. Their games aren’t affected.';

    return (
        <Screen title="Delete account">
            <Explanation
                icon="trash-can-outline"
                title={`Delete ${displayName} for good?`}
                message={`${consequences} Every phone is signed out, and it can’t be undone.`}
            />
            <FormTextField
                control={control}
                name="typedName"
                label={`Type “${displayName}” to confirm`}
                hint="Deleting needs a connection."
                autoCapitalize="none"
                autoCorrect={false}
            />
            <RequestErrorNotice error={request.error} offlineMessage="Creasebook can’t be reached. Connect and try again." />
            <AppButton
                variant="destructive"
                label="Delete for good"
                loading={request.isSubmitting}
                onPress={handleSubmit(request.submit)}
            />
            {gameCount > 0 && (
                <AppButton variant="text" label="Export my games first" onPress={() => router.navigate('/settings/export')} />
            )}
        </Screen>
    );
}
