import type { CatchingHand } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch } from '../../state/hooks';
import { updateProfile } from '../../state/session';
import { Card, type Option, SecondaryText, SegmentedControl } from '../common';

const OPTIONS: Option<CatchingHand>[] = [
    { value: 'left', label: 'Left' },
    { value: 'right', label: 'Right' },
];

export function CatchingHandSetting(): ReactElement {
    const dispatch = useAppDispatch();
    const user = useCurrentUser();
    return (
        <Card>
            <View>
                <Text variant="titleSmall">Catching hand</Text>
                <SecondaryText>Sets the glove side on net drawings.</SecondaryText>
            </View>
            <SegmentedControl
                label="Catching hand"
                options={OPTIONS}
                value={user.catchingHand}
                onChange={(catchingHand) => dispatch(updateProfile({ catchingHand }))}
            />
        </Card>
    );
}
