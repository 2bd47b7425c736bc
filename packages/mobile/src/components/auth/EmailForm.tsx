import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRequest } from '../../hooks/useRequest';
import { hasErrorCode } from '../../services/api';
import { AppButton, FormTextField } from '../common';
import { RequestErrorNotice } from './RequestErrorNotice';

interface EmailFormProps {
    label: string;
    defaultEmail: string;
    /** The address that the account already has, which the form refuses. */
    currentEmail?: string | null;
    onSubmit: (email: string) => Promise<void>;
}

const INVALID_EMAIL_MESSAGE = 'Enter a full email address, like name@example.com';

// The server validates addresses. This pattern catches only typing mistakes, so it refuses no address that the server accepts.
const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

/** Asks for the address to which a code is sent. */
export function EmailForm({ label, defaultEmail, currentEmail, onSubmit }: EmailFormProps): ReactElement {
    const schema = z.object({ email: emailSchema.refine((email) => email !== currentEmail, 'This is already the recovery email') });
    const { control, handleSubmit, setError } = useForm({ resolver: zodResolver(schema), defaultValues: { email: defaultEmail } });

    const request = useRequest(async ({ email }: { email: string }) => {
        try {
            await onSubmit(email);
        } catch (error) {
            if (!hasErrorCode(error, 'validation_failed')) {
                throw error;
            }
            setError('email', { message: INVALID_EMAIL_MESSAGE });
        }
    });
    const submitForm = handleSubmit(request.submit);

    return (
        <>
            <FormTextField
                control={control}
                name="email"
                label={label}
                placeholder="name@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="send"
                onSubmitEditing={submitForm}
            />
            <RequestErrorNotice error={request.error} offlineMessage="Sending a code needs a connection. Connect and try again." />
            <AppButton variant="accent" label="Send code" loading={request.isSubmitting} onPress={submitForm} />
        </>
    );
}
