import type { Role } from '@creasebook/shared';

import { createNameSchema } from '../../validation/fieldRules';
import type { TextFieldProps } from '../common';

export const displayNameSchema = createNameSchema('Enter a name');

const INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false, returnKeyType: 'done' } as const;

export const DISPLAY_NAME_FIELDS = {
    goaltender: {
        ...INPUT_PROPS,
        label: 'Goaltender’s first name or nickname',
        hint: 'Shown to people you invite, and on cards and reports you share.',
    },
    viewer: { ...INPUT_PROPS, label: 'Your name', hint: 'Shown to the goaltenders you follow, so use one they know you by.' },
} satisfies Record<Role, TextFieldProps>;
