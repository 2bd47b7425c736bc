import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';

import { AppButton } from './AppButton';
import { SecondaryText } from './Typography';
import { ConfirmationContext, type ConfirmationOptions } from '../../hooks/useConfirmation';
import { radius, spacing } from '../../styles';

interface ConfirmationRequest extends ConfirmationOptions {
    resolve: (isConfirmed: boolean) => void;
}

const MAX_DIALOG_WIDTH = 400;

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
    const [request, setRequest] = useState<ConfirmationRequest | null>(null);

    const requestConfirmation = useCallback((options: ConfirmationOptions) => {
        Keyboard.dismiss();
        return new Promise<boolean>((resolve) => setRequest({ ...options, resolve }));
    }, []);

    function closeDialog(isConfirmed: boolean): void {
        setRequest(null);
        request?.resolve(isConfirmed);
    }

    return (
        <ConfirmationContext value={requestConfirmation}>
            {/* This host is inside the context, so a sheet's content can request a confirmation too. */}
            <Portal.Host>{children}</Portal.Host>
            {request && <ConfirmationDialog options={request} onClose={closeDialog} />}
        </ConfirmationContext>
    );
}

function ConfirmationDialog({
    options,
    onClose,
}: {
    options: ConfirmationOptions;
    onClose: (isConfirmed: boolean) => void;
}): ReactElement {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = options;
    const { width, height } = useWindowDimensions();
    // On iOS, Paper applies width and maxWidth to different views, so the width is calculated here.
    const dialogWidth = Math.min(width - 2 * spacing.xl, MAX_DIALOG_WIDTH);
    return (
        <Dialog visible onDismiss={() => onClose(false)} style={[styles.dialog, { width: dialogWidth }]}>
            <ScrollView
                role="alertdialog"
                aria-label={title}
                alwaysBounceVertical={false}
                style={{ maxHeight: height * 0.8 }}
                contentContainerStyle={styles.content}
            >
                <Text variant="titleLarge" role="heading">
                    {title}
                </Text>
                {message !== undefined && <SecondaryText variant="bodyLarge">{message}</SecondaryText>}
                <View style={styles.actions}>
                    <AppButton
                        variant={destructive ? 'destructive' : 'primary'}
                        label={confirmLabel}
                        onPress={() => onClose(true)}
                    />
                    <AppButton variant="text" label={cancelLabel} onPress={() => onClose(false)} />
                </View>
            </ScrollView>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dialog: { alignSelf: 'center', borderRadius: radius.sheet },
    content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
    actions: { marginTop: spacing.md, gap: spacing.xs },
});
