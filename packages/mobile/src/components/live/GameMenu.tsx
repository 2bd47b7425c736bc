import type { GameWithShots } from '@creasebook/shared';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { useDeleteGame } from '../../hooks/useDeleteGame';
import { useAppTheme } from '../../styles';
import { BottomSheet, HeaderButton, Icon, type IconName, ListRow, RowGroup } from '../common';
import { navigateBack } from '../layout';

interface MenuLink {
    /** The route segment after `/game/[id]/`. */
    segment: string;
    icon: IconName;
    title: string;
    description: string;
    requiresFinalGame?: boolean;
}

const MENU_LINKS: MenuLink[] = [
    { segment: 'edit', icon: 'calendar-edit', title: 'Game details', description: 'Opponent, date and format' },
    {
        segment: 'end',
        icon: 'scoreboard-outline',
        title: 'Result and minutes',
        description: 'How it ended and time in net',
        requiresFinalGame: true,
    },
    {
        segment: 'live',
        icon: 'hockey-puck',
        title: 'Shots on the rink',
        description: 'Add, move or delete shots',
        requiresFinalGame: true,
    },
    { segment: 'scoresheet', icon: 'clipboard-text-outline', title: 'From scoresheet', description: 'Shots and goals by period' },
];

/** The owner's header button, and the sheet of edit actions that it opens. */
export function GameMenu({ game }: { game: GameWithShots }): ReactElement {
    const { colors } = useAppTheme();
    const confirmAndDeleteGame = useDeleteGame();
    const [isOpen, setIsOpen] = useState(false);
    const openMenu = useCallback(() => setIsOpen(true), []);
    const isLive = game.status === 'live';
    const title = isLive ? 'Game menu' : 'Edit game';
    const links = MENU_LINKS.filter((link) => game.status === 'final' || !link.requiresFinalGame);

    function openLink({ segment }: MenuLink): void {
        setIsOpen(false);
        router.navigate(`/game/${game.id}/${segment}`);
    }

    async function deleteGame(): Promise<void> {
        setIsOpen(false);
        if (await confirmAndDeleteGame(game)) {
            navigateBack();
        }
    }

    return (
        <>
            <HeaderButton icon={isLive ? 'dots-vertical' : 'pencil-outline'} label={title} onPress={openMenu} />
            {isOpen && (
                <BottomSheet title={title} onDismiss={() => setIsOpen(false)}>
                    <RowGroup>
                        {links.map((link) => (
                            <ListRow
                                key={link.segment}
                                showChevron
                                title={link.title}
                                description={link.description}
                                accessibilityLabel={link.title}
                                leading={<Icon name={link.icon} color={colors.primary} />}
                                onPress={() => openLink(link)}
                            />
                        ))}
                        <ListRow
                            destructive
                            title="Delete game"
                            leading={<Icon name="trash-can-outline" color={colors.error} />}
                            onPress={deleteGame}
                        />
                    </RowGroup>
                </BottomSheet>
            )}
        </>
    );
}
