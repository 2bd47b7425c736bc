export { AchievementsScreen as default } from '../../../../../src/screens/achievements/AchievementsScreen';
