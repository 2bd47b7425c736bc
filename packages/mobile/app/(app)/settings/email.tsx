export { RecoveryEmailScreen as default } from '../../../src/screens/settings/RecoveryEmailScreen';
