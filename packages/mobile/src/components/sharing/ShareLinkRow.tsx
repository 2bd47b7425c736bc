import type { ShareLink } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type LinkState, RELATION_LABELS } from './shareLinks';
import { type ConfirmationOptions, useConfirmation } from '../../hooks/useConfirmation';
import { useRequest } from '../../hooks/useRequest';
import { describeRequestError } from '../../services/api';
import { useAppDispatch } from '../../state/hooks';
import { revokeShareLink } from '../../state/sharing';
import { spacing } from '../../styles';
import { AppButton, Avatar, ListRow, Notice } from '../common';

interface ShareLinkRowProps {
    link: ShareLink;
    state: LinkState;
    /** Called when the row of a pending link is pressed. */
    onShowCode: () => void;
}

const STATE_LABELS: Record<LinkState, string> = { active: 'Active', pending: 'Pending', expired: 'Expired', revoked: 'Revoked' };

function createConfirmationOptions({ viewerName, code }: ShareLink): ConfirmationOptions {
    const text =
        viewerName === null
            ? { title: `Revoke code ${code}?`, message: 'Nobody will be able to use it.' }
            : {
                  title: `Revoke access for ${viewerName}?`,
                  message: 'They’ll lose access to your games right away. You can invite them again later.',
              };
    return { ...text, confirmLabel: 'Revoke access', destructive: true };
}

export function ShareLinkRow({ link, state, onShowCode }: ShareLinkRowProps): ReactElement {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const { submit, isSubmitting, error } = useRequest(() => dispatch(revokeShareLink(link.id)));
    const title = link.viewerName ?? `Code ${link.code}`;
    const isExpired = state === 'expired';
    const actionLabel = isExpired ? 'Remove' : 'Revoke';

    async function confirmAndRevokeLink(): Promise<void> {
        if (isExpired || (await requestConfirmation(createConfirmationOptions(link)))) {
            await submit();
        }
    }

    return (
        <>
            <View style={styles.container}>
                <View style={styles.row}>
                    <ListRow
                        title={title}
                        description={`${RELATION_LABELS[link.relation]} · ${STATE_LABELS[state]}`}
                        leading={link.viewerName === null ? <Avatar icon="clock-outline" /> : <Avatar name={link.viewerName} />}
                        onPress={state === 'pending' ? onShowCode : undefined}
                    />
                </View>
                {state !== 'revoked' && (
                    <AppButton
                        compact
                        variant="destructiveText"
                        label={actionLabel}
                        accessibilityLabel={`${actionLabel} ${title}`}
                        loading={isSubmitting}
                        onPress={confirmAndRevokeLink}
                    />
                )}
            </View>
            {error !== null && state !== 'revoked' && (
                <View style={styles.error}>
                    <Notice
                        tone="error"
                        title={isExpired ? 'Not removed yet' : 'Not revoked yet'}
                        message={describeRequestError(error)}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    row: { flex: 1, marginRight: -spacing.md },
    error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
