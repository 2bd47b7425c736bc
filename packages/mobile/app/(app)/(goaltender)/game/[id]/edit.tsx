export { EditGameScreen as default } from '../../../../../src/screens/games/EditGameScreen';
