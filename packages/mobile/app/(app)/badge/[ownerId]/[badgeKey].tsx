export { BadgeScreen as default } from '../../../../src/screens/achievements/BadgeScreen';
