import { LIMITS, type ShareLink } from '@creasebook/shared';
import * as Clipboard from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CodeInput } from './CodeInput';
import { describeRedemptionError } from './describeRedemptionError';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { useAppDispatch } from '../../state/hooks';
import { redeemInvite } from '../../state/sharing';
import { AppButton, Card, Notice, SecondaryText } from '../common';
import { findInviteCode } from '../sharing';

export function EnterCodeCard({ onRedeemed }: { onRedeemed: (link: ShareLink) => void }): ReactElement {
    const dispatch = useAppDispatch();
    const [code, setCode] = useState('');
    const [inputKey, setInputKey] = useState(0);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const isCodeComplete = code.length === LIMITS.inviteCodeLength;

    function replaceCode(newCode: string): void {
        setCode(newCode);
        setInputKey((key) => key + 1);
    }

    const { submit: redeemCode, isSubmitting } = useSubmitOnce(async (completeCode: string) => {
        Keyboard.dismiss();
        setErrorMessage(null);
        try {
            onRedeemed(await dispatch(redeemInvite(completeCode)));
            replaceCode('');
        } catch (error) {
            setErrorMessage(describeRedemptionError(error));
        }
    });

    /** An edit to a complete code does not submit it, because each keystroke would count against the limit on wrong codes. */
    function handleTypedText(text: string): void {
        setCode(text);
        setErrorMessage(null);
        if (!isCodeComplete && text.length === LIMITS.inviteCodeLength) {
            void redeemCode(text);
        }
    }

    function handlePastedText(text: string): void {
        const pastedCode = findInviteCode(text);
        replaceCode(pastedCode ?? code);
        if (pastedCode === null) {
            setErrorMessage(
                `There’s no ${LIMITS.inviteCodeLength}-character code to paste. Copy it from the invite, or type it in.`
            );
        } else {
            void redeemCode(pastedCode);
        }
    }

    async function pasteFromClipboard(): Promise<void> {
        handlePastedText(await Clipboard.getStringAsync().catch(() => ''));
    }

    return (
        <Card>
            <View>
                <Text variant="titleMedium" role="heading">
                    Enter code
                </Text>
                <SecondaryText>Add a goaltender with their invite code.</SecondaryText>
            </View>
            <CodeInput
                key={inputKey}
                value={code}
                hasError={errorMessage !== null}
                onChange={handleTypedText}
                onPaste={handlePastedText}
            />
            {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
            {isCodeComplete && <AppButton label="Add goaltender" loading={isSubmitting} onPress={() => redeemCode(code)} />}
            <AppButton
                variant="outlined"
                icon="content-paste"
                label="Paste code"
                disabled={isSubmitting}
                onPress={pasteFromClipboard}
            />
        </Card>
    );
}
