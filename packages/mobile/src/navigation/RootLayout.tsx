import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { ConfirmationProvider, ToastHost } from '../components/common';
import { StartupFailureScreen } from '../screens/errors/StartupFailureScreen';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectStartupStatus, startApp } from '../state/startup';
import { FIGURE_FONT_FAMILY } from '../styles';
import { RootStack } from './RootStack';

const FONTS = { [FIGURE_FONT_FAMILY]: BarlowCondensed_600SemiBold, ...MaterialCommunityIcons.font };

export function RootLayout(): ReactElement | null {
    const dispatch = useAppDispatch();
    const startupStatus = useAppSelector(selectStartupStatus);
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const isLoading = startupStatus === 'loading' || (!areFontsLoaded && fontError === null);

    useEffect(() => {
        void dispatch(startApp());
    }, [dispatch]);

    useEffect(() => {
        if (!isLoading) {
            hideSplashScreen();
        }
    }, [isLoading]);

    if (isLoading) {
        return null;
    }
    return (
        <>
            <StatusBar style="light" />
            <ConfirmationProvider>{startupStatus === 'failed' ? <StartupFailureScreen /> : <RootStack />}</ConfirmationProvider>
            <ToastHost />
        </>
    );
}
