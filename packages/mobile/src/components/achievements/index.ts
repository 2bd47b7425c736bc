export { BadgeArt } from './BadgeArt';
export { BADGE_CARD_SIZE, BadgeCard } from './BadgeCard';
export { BadgeCollection } from './BadgeCollection';
export { BadgeProgressBar } from './BadgeProgressBar';
export { GameBadges } from './GameBadges';
export { NextBadgeCard } from './NextBadgeCard';
export { openBadge } from './openBadge';
