import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RevokedProfileNotice, SignInArtwork } from '../../components/auth';
import { AppButton, Figure, Logo, Notice, SecondaryText } from '../../components/common';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { describeRequestError, OfflineError } from '../../services/api';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSignedInUsers, signIn } from '../../state/session';
import { brandColors, darkTheme, radius, spacing } from '../../styles';

const ROUTES_BY_SIGN_IN_RESULT = {
    chooseProfile: '/profiles',
    createProfile: '/create-profile',
    recoverAccount: '/recover',
} as const;

export function SignInScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const insets = useSafeAreaInsets();
    const { submit, isSubmitting, error } = useRequest(async () => {
        const result = await dispatch(signIn());
        if (result !== 'signedIn') {
            router.push(ROUTES_BY_SIGN_IN_RESULT[result]);
        }
    });

    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.content]}>
                <View style={styles.brand}>
                    <Logo size={104} />
                    <Figure role="heading" size={52} color={brandColors.onScoreboard} allowFontScaling={false}>
                        Creasebook
                    </Figure>
                    <SecondaryText variant="bodyLarge" color={brandColors.onScoreboardVariant} style={styles.tagline}>
                        Every shot. Every save. Every season.
                    </SecondaryText>
                </View>
                <SignInArtwork />
                <ThemeProvider theme={darkTheme}>
                    <SignInNotice error={error} />
                </ThemeProvider>
            </ScrollView>
            <View style={[styles.column, styles.footer]}>
                <AppButton variant="accent" label="Sign in" loading={isSubmitting} onPress={submit} style={styles.button} />
            </View>
        </View>
    );
}

function SignInNotice({ error }: { error: unknown }): ReactElement | null {
    const { network } = useServices();
    const hasCachedSession = useAppSelector(selectSignedInUsers).length > 0;
    const [isConnected, setIsConnected] = useState(true);
    useEffect(() => network.addConnectivityListener(setIsConnected), [network]);

    if (error instanceof OfflineError || (!isConnected && !hasCachedSession)) {
        const message = 'You need a connection only once. After that, Creasebook works without one.';
        return <Notice tone="warning" icon="cloud-off-outline" title="Connect to sign in" message={message} />;
    }
    if (error !== null) {
        return <Notice tone="error" title="Couldn’t sign in" message={describeRequestError(error)} />;
    }
    return <RevokedProfileNotice />;
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: brandColors.scoreboard },
    column: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: spacing.xl },
    content: { flexGrow: 1, gap: spacing.lg },
    brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xxl },
    tagline: { textAlign: 'center' },
    footer: { paddingVertical: spacing.xl },
    button: { minHeight: 56, borderRadius: radius.pill },
});
