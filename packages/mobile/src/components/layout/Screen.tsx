import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

/** A screen whose children scroll in one evenly spaced column. */
export function Screen({ children, ...props }: PropsWithChildren<ScrollingScreenProps>): ReactElement {
    const scrollProps = useScrollProps(props);
    return (
        <ScreenFrame {...props}>
            <ScrollView {...scrollProps} contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}>
                {children}
            </ScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md },
});
