import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';
import { spacing } from '../../styles';

interface ScreenProps extends ScrollingScreenProps {
    /** A change of this value remounts the body, which resets its scroll position. */
    contentKey?: string;
}

/** A screen whose children scroll in one evenly spaced column. */
export function Screen({ contentKey, children, ...props }: PropsWithChildren<ScreenProps>): ReactElement {
    const scrollProps = useScrollProps(props);
    return (
        <ScreenFrame {...props}>
            <ScrollView
                key={contentKey}
                {...scrollProps}
                contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
            >
                {children}
            </ScrollView>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md },
});
