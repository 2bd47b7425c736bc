export * from './FirstSeasonPrompt';
export * from './GameActions';
export * from './RecentGames';
