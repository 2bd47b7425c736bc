export { LiveRinkScreen as default } from '../../../../../src/screens/live/LiveRinkScreen';
