import type { Role } from '@creasebook/shared';

export const ROLE_LABELS: Record<Role, string> = { goaltender: 'Goaltender', viewer: 'Viewer' };
