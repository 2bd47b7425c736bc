export * from './InviteCard';
export * from './InviteSheet';
export * from './inviteText';
export * from './ShareLinkLoader';
export * from './ShareLinkRow';
export * from './shareLinks';
