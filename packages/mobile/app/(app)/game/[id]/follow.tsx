export { FollowGameScreen as default } from '../../../../src/screens/live/FollowGameScreen';
