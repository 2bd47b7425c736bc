export { NewGameScreen as default } from '../../../../src/screens/games/NewGameScreen';
