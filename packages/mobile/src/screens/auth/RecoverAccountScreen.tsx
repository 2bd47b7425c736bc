import type { RecoverableAccount, User } from '@creasebook/shared';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AccountChoiceList, EmailCodeForm, EmailForm, Explanation, openStartScreen, RecoveryProgress } from '../../components/auth';
import { AppButton } from '../../components/common';
import { Screen } from '../../components/layout';
import { useAppDispatch } from '../../state/hooks';
import { recoverAccount, requestRecoveryCode } from '../../state/session';

type RecoveryStep =
    | { name: 'email' }
    | { name: 'code' }
    | { name: 'accountChoice'; code: string; accounts: RecoverableAccount[] }
    | { name: 'download'; user: User };

export function RecoverAccountScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const [email, setEmail] = useState('');
    const [step, setStep] = useState<RecoveryStep>({ name: 'email' });
    const showEmailStep = (): void => setStep({ name: 'email' });

    async function sendCode(recipient: string): Promise<void> {
        await dispatch(requestRecoveryCode(recipient));
        setEmail(recipient);
        setStep({ name: 'code' });
    }

    async function verifyCode(code: string, userId?: string): Promise<void> {
        const result = await dispatch(recoverAccount({ email, code, userId }));
        if (result.status === 'choiceRequired') {
            setStep({ name: 'accountChoice', code, accounts: result.accounts });
        } else if (result.user.role === 'goaltender') {
            setStep({ name: 'download', user: result.user });
        } else {
            openStartScreen();
        }
    }

    return (
        <Screen
            hideSyncBanner
            contentKey={step.name}
            title="Restore a profile"
            leading={step.name === 'download' ? 'none' : 'back'}
        >
            {step.name === 'email' && (
                <>
                    <Explanation
                        icon="email-outline"
                        title="Get a code by email"
                        message="Enter the profile’s recovery email to bring it to this phone. It stays on any other phone too."
                    />
                    <EmailForm label="Recovery email" defaultEmail={email} onSubmit={sendCode} />
                    <AppButton
                        variant="text"
                        label="Set up a new profile instead"
                        onPress={() => router.replace('/create-profile')}
                    />
                </>
            )}
            {step.name === 'code' && (
                <>
                    <Explanation
                        icon="email-open-outline"
                        title="Check your email"
                        message={`If a profile uses ${email}, a code is on its way. It works for 15 minutes.`}
                    />
                    <EmailCodeForm
                        email={email}
                        submitLabel="Restore profile"
                        onSubmit={({ code }) => verifyCode(code)}
                        onResend={() => sendCode(email)}
                        onChangeEmail={showEmailStep}
                    />
                </>
            )}
            {step.name === 'accountChoice' && (
                <>
                    <Explanation
                        icon="account-multiple-outline"
                        title="Which profile?"
                        message="Several profiles use this email. You can restore the others afterwards, from Switch profile."
                    />
                    <AccountChoiceList
                        accounts={step.accounts}
                        onChoose={(userId) => verifyCode(step.code, userId)}
                        onRestart={showEmailStep}
                    />
                </>
            )}
            {step.name === 'download' && <RecoveryProgress user={step.user} onContinue={openStartScreen} />}
        </Screen>
    );
}
