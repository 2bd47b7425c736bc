import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { DISPLAY_NAME_FIELDS, displayNameSchema } from '../../components/auth';
import { AppButton, FormTextField } from '../../components/common';
import { navigateBack, Screen } from '../../components/layout';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppDispatch } from '../../state/hooks';
import { updateProfile } from '../../state/session';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const { displayName, role } = useCurrentUser();
    const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
    const submitForm = useFormSubmit(form, (fields) => {
        dispatch(updateProfile(fields));
        navigateBack();
    });

    return (
        <Screen title="Change name" footer={<AppButton variant="accent" label="Save name" onPress={submitForm} />}>
            <FormTextField
                {...DISPLAY_NAME_FIELDS[role]}
                autoFocus
                control={form.control}
                name="displayName"
                onSubmitEditing={submitForm}
            />
        </Screen>
    );
}
