export { EndGameScreen as default } from '../../../../../src/screens/live/EndGameScreen';
