import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';
import { spacing } from '../../styles';

interface ScreenProps extends ScrollingScreenProps {
    /** A change of this value scrolls the body to the top. */
    contentKey?: string;
}

/** A screen whose children scroll in one evenly spaced column. */
export function Screen({ contentKey, children, ...props }: PropsWithChildren<ScreenProps>): ReactElement {
    const scrollProps = useScrollProps(props);
    const scrollViewRef = useRef<ScrollView>(null);

    useEffect(() => {
        scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }, [contentKey]);

    return (
        <ScreenFrame {...props}>
            <ScrollView
                ref={scrollViewRef}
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
