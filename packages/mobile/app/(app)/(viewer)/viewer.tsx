export { ViewerHomeScreen as default } from '../../../src/screens/viewer/ViewerHomeScreen';
