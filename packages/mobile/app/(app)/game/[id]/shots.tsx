export { ShotListScreen as default } from '../../../../src/screens/live/ShotListScreen';
