export { ScoresheetScreen as default } from '../../../../../src/screens/live/ScoresheetScreen';
