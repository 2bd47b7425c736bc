import type { ReactElement } from 'react';

import { Explanation } from '../../components/auth';
import { Card, type IconName } from '../../components/common';
import { Screen } from '../../components/layout';

const SECTIONS: { icon: IconName; title: string; paragraphs: string[] }[] = [
    {
        icon: 'database-outline',
        title: 'What we keep',
        paragraphs: [
            'The name you chose, your settings, your seasons, games, shots and badges, and who you share with. They are on this phone and on Creasebook’s server.',
            'The server also knows each signed-in phone’s model, when it was last used and its address for notifications. A recovery email, if you add one, is used only to send you codes.',
        ],
    },
    {
        icon: 'eye-outline',
        title: 'Who can see it',
        paragraphs: [
            'Only people a goaltender invites with a code. They see the goaltender’s name, games, statistics and badges, including who and when they play next. They can’t change anything, and can be removed at any time.',
            'A goaltender sees the names of their viewers. A card, report or export that you share can be seen by anyone who gets it.',
            'Anyone who can read the recovery email’s inbox can sign in to the account.',
        ],
    },
    {
        icon: 'cancel',
        title: 'What we never ask for',
        paragraphs: ['No last name, birthday, photo, contacts or location. There are no ads, no public profiles and no search.'],
    },
    {
        icon: 'bug-outline',
        title: 'If the app goes wrong',
        paragraphs: [
            'It sends a crash report through Google’s Firebase Crashlytics. The report has the error, details about the phone and a random account number. It has no names, emails or codes.',
        ],
    },
    {
        icon: 'trash-can-outline',
        title: 'Taking it back',
        paragraphs: [
            'A goaltender can export every game from Settings. Deleting an account erases it from the server and from this phone.',
        ],
    },
];

export function PrivacyScreen(): ReactElement {
    return (
        <Screen title="Your data and privacy">
            {SECTIONS.map(({ icon, title, paragraphs }) => (
                <Card key={title}>
                    <Explanation icon={icon} title={title} message={paragraphs.join('\n\n')} />
                </Card>
            ))}
        </Screen>
    );
}
