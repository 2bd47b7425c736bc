export { ProfilesScreen as default } from '../../src/screens/auth/ProfilesScreen';
