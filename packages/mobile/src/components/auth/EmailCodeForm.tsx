import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useRequest } from '../../hooks/useRequest';
import { hasErrorCode } from '../../services/api';
import type { EmailCodes } from '../../state/account';
import { FIGURE_FONT_FAMILY, MAX_CHROME_FONT_SCALE } from '../../styles';
import { AppButton, FormTextField, showToast } from '../common';
import { RequestErrorNotice } from './RequestErrorNotice';

interface EmailCodeFormProps {
    email: string;
    /** The address being replaced, whose code is also required. */
    currentEmail?: string | null;
    submitLabel: string;
    onSubmit: (codes: EmailCodes) => Promise<void>;
    onResend: () => Promise<void>;
    onChangeEmail: () => void;
}

const codeSchema = z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6 digits from the email');

const codesSchema = z.object({ code: codeSchema, currentEmailCode: codeSchema });
const singleCodeSchema = codesSchema.extend({ currentEmailCode: z.string() });

/** Asks for the emailed 6-digit code. A plain field is used so that the system can autofill or paste it. */
export function EmailCodeForm(props: EmailCodeFormProps): ReactElement {
    const { email, currentEmail, submitLabel, onSubmit, onResend, onChangeEmail } = props;
    const { control, handleSubmit, reset, setError } = useForm({
        resolver: zodResolver(currentEmail ? codesSchema : singleCodeSchema),
        defaultValues: { code: '', currentEmailCode: '' },
    });

    const verification = useRequest(async ({ code, currentEmailCode }: Required<EmailCodes>) => {
        try {
            await onSubmit(currentEmail ? { code, currentEmailCode } : { code });
        } catch (error) {
            if (!hasErrorCode(error, 'code_invalid')) {
                throw error;
            }
            const fieldName = 'currentEmailCode' in error.fields ? 'currentEmailCode' : 'code';
            setError(fieldName, { message: 'That code is wrong or has expired. Check it, or send a new one.' });
        }
    });
    const resend = useRequest(async () => {
        await onResend();
        reset();
        showToast(currentEmail ? 'New codes sent' : 'New code sent', { icon: 'email-outline' });
    });

    const submitForm = handleSubmit(verification.submit);
    const inputProps = {
        control,
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
        contentStyle: styles.code,
        onSubmitEditing: submitForm,
    } as const;

    return (
        <>
            <FormTextField {...inputProps} autoFocus name="code" label={currentEmail ? `Code sent to ${email}` : '6-digit code'} />
            {currentEmail ? <FormTextField {...inputProps} name="currentEmailCode" label={`Code sent to ${currentEmail}`} /> : null}
            <RequestErrorNotice error={verification.error ?? resend.error} />
            <AppButton variant="accent" label={submitLabel} loading={verification.isSubmitting} onPress={submitForm} />
            <View style={styles.alternatives}>
                <AppButton compact variant="text" label="Send again" loading={resend.isSubmitting} onPress={resend.submit} />
                <AppButton compact variant="text" label="Use another email" onPress={onChangeEmail} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: FIGURE_FONT_FAMILY, fontWeight: 'normal', fontSize: 30, letterSpacing: 10, textAlign: 'center' },
    alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
