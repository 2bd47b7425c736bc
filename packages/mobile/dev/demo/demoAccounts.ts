import type { User } from '@creasebook/shared';

export interface DemoAccount {
    deviceSecret: string;
    profile: Pick<User, 'displayName' | 'role'>;
    description: string;
}

export const DEMO_GOALTENDER: DemoAccount = {
    deviceSecret: '1'.repeat(64),
    profile: { displayName: 'Demo Goalie', role: 'goaltender' },
    description: 'Two seasons and an upcoming game',
};

export const DEMO_VIEWER: DemoAccount = {
    deviceSecret: '2'.repeat(64),
    profile: { displayName: 'Demo Parent', role: 'viewer' },
    description: 'Follows Demo Goalie',
};

export const DEMO_NEW_USER: DemoAccount = {
    deviceSecret: '3'.repeat(64),
    profile: { displayName: 'Demo Rookie', role: 'goaltender' },
    description: 'Starts with no seasons',
};

export const DEMO_ACCOUNTS = [DEMO_GOALTENDER, DEMO_VIEWER, DEMO_NEW_USER];
