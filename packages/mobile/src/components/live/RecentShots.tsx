import type { ShotEvent } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ShotRow } from './ShotRow';
import { spacing } from '../../styles';
import { EmptyState } from '../common';

interface RecentShotsProps {
    shots: readonly ShotEvent[];
    onEdit?: (shotId: string) => void;
}

function RowDivider(): ReactElement {
    return <Divider bold style={styles.divider} />;
}

/** The tablet's list beside the rink, latest shot first. */
export function RecentShots({ shots, onEdit }: RecentShotsProps): ReactElement {
    return (
        <FlatList
            data={[...shots].reverse()}
            renderItem={({ item, index }) => <ShotRow shot={item} shotNumber={shots.length - index} onEdit={onEdit} />}
            ItemSeparatorComponent={RowDivider}
            ListEmptyComponent={
                <EmptyState icon="hockey-puck" title="No shots yet" message="Each shot appears here as it’s logged." />
            }
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    divider: { marginHorizontal: spacing.lg },
});
