import type { RinkColorRole } from '@creasebook/shared';

import type { AppColors } from '../styles/colors';

export function getRinkPalette(colors: AppColors): Record<RinkColorRole, string> {
    return { redLine: colors.rinkRedLine, blueLine: colors.rinkBlueLine, crease: colors.crease, net: colors.outlineVariant };
}
