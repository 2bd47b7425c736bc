import { ROLES } from '@creasebook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { DISPLAY_NAME_FIELDS, displayNameSchema, openStartScreen, RequestErrorNotice, RolePicker } from '../../components/auth';
import { AppButton, FormTextField } from '../../components/common';
import { Screen } from '../../components/layout';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createProfile, type NewProfile, selectDeviceUsers } from '../../state/session';

const profileSchema = z.object({ role: z.enum(ROLES, 'Choose Goaltender or Viewer'), displayName: displayNameSchema });

export function CreateProfileScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const [isFirstProfile] = useState(useAppSelector(selectDeviceUsers).length === 0);
    const { control, handleSubmit } = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName: '' } });
    const { field: role, fieldState: roleState } = useController({ control, name: 'role' });

    const request = useRequest(async (profile: NewProfile) => {
        await dispatch(createProfile(profile));
        openStartScreen();
    });
    const submitForm = handleSubmit(request.submit);

    return (
        <Screen
            hideSyncBanner
            title={isFirstProfile ? 'Set up your profile' : 'Add a profile'}
            subtitle="No password or email needed"
            footer={
                <>
                    <RequestErrorNotice
                        error={request.error}
                        offlineMessage="Creating a profile needs a connection. Connect and try again."
                    />
                    <AppButton variant="accent" label="Create profile" loading={request.isSubmitting} onPress={submitForm} />
                </>
            }
        >
            <RolePicker value={role.value} error={roleState.error?.message} onChange={role.onChange} />
            {role.value && (
                <FormTextField
                    {...DISPLAY_NAME_FIELDS[role.value]}
                    control={control}
                    name="displayName"
                    onSubmitEditing={submitForm}
                />
            )}
            <AppButton variant="text" label="I already have an account" onPress={() => router.replace('/recover')} />
        </Screen>
    );
}
