import type { ShareLink } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWeekdayDate } from '../../formatting';
import { useInviteActions } from '../../hooks/useInviteActions';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { radius, spacing, useAppTheme } from '../../styles';
import { AppButton, Card, Figure, Overline, SecondaryText } from '../common';

export function InviteCard({ link }: { link: ShareLink }): ReactElement {
    const { colors } = useAppTheme();
    const { copyCode, sendInvite } = useInviteActions();
    const { submit: sendInviteOnce } = useSubmitOnce(sendInvite);
    const characters = Array.from(link.code);

    return (
        <Card>
            <Overline style={styles.centeredText}>Invite for a {link.relation}</Overline>
            <View accessible role="group" aria-label={`Invite code ${characters.join(' ')}`} style={styles.code}>
                {characters.map((character, index) => (
                    <View key={index} style={[styles.cell, { backgroundColor: colors.primaryContainer }]}>
                        <Figure size={34} color={colors.primary} allowFontScaling={false}>
                            {character}
                        </Figure>
                    </View>
                ))}
            </View>
            <SecondaryText style={styles.centeredText}>Works once · good until {formatWeekdayDate(link.expiresAt)}</SecondaryText>
            <View style={styles.buttons}>
                <AppButton
                    variant="outlined"
                    icon="content-copy"
                    label="Copy"
                    onPress={() => copyCode(link)}
                    style={styles.button}
                />
                <AppButton icon="export-variant" label="Send" onPress={() => sendInviteOnce(link)} style={styles.button} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    centeredText: { textAlign: 'center' },
    code: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
    cell: { flex: 1, maxWidth: 48, height: 58, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
});
