export { DisplayNameScreen as default } from '../../../src/screens/settings/DisplayNameScreen';
