export { ViewerGamesScreen as default } from '../../../../../src/screens/viewer/ViewerGamesScreen';
