import { type ReactElement, useState } from 'react';

import { EmailCodeForm, EmailForm, Explanation } from '../../components/auth';
import { showToast } from '../../components/common';
import { navigateBack, Screen } from '../../components/layout';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { type EmailCodes, requestEmailVerification, verifyEmail } from '../../state/account';
import { useAppDispatch } from '../../state/hooks';

export function RecoveryEmailScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const user = useCurrentUser();
    // Fixed at mount, so that the form does not change shape when verification updates the user.
    const [currentEmail] = useState(user.email);
    const [email, setEmail] = useState('');
    const [step, setStep] = useState<'email' | 'code'>('email');

    async function sendCodes(recipient: string): Promise<void> {
        await dispatch(requestEmailVerification(user.id, recipient));
        setEmail(recipient);
        setStep('code');
    }

    async function verifyCodes(codes: EmailCodes): Promise<void> {
        await dispatch(verifyEmail(user.id, codes));
        showToast('Recovery email saved');
        navigateBack();
    }

    if (step === 'code') {
        return (
            <Screen title="Recovery email">
                <Explanation
                    icon="email-open-outline"
                    title={currentEmail ? 'Check both inboxes' : 'Check your email'}
                    message={
                        currentEmail
                            ? 'Each address got its own code. They work for 15 minutes.'
                            : `We sent a code to ${email}. It works for 15 minutes.`
                    }
                />
                <EmailCodeForm
                    email={email}
                    currentEmail={currentEmail}
                    submitLabel="Save email"
                    onSubmit={verifyCodes}
                    onResend={() => sendCodes(email)}
                    onChangeEmail={() => setStep('email')}
                />
            </Screen>
        );
    }

    return (
        <Screen title="Recovery email">
            {currentEmail ? (
                <Explanation
                    icon="shield-check-outline"
                    title="This account is protected"
                    message={`A code sent to ${currentEmail} restores it on any phone. Changing the address takes a code from both the old and the new one.`}
                />
            ) : (
                <Explanation
                    icon="shield-outline"
                    title="Protect this account"
                    message="An email restores it on a new phone, or adds a second phone. A parent’s address works best, and siblings can share one."
                />
            )}
            <EmailForm
                label={currentEmail ? 'New email address' : 'Email address'}
                defaultEmail={email}
                currentEmail={currentEmail}
                onSubmit={sendCodes}
            />
        </Screen>
    );
}
